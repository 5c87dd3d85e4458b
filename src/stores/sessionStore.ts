import {createStore} from 'zustand/vanilla';
import type {Locale} from '../../domain/locale';
import type {AuthUser} from '../services/backend/AuthService';
import {getDeviceLocale, loadPreferences, savePreferences} from '../services/preferences';
import type {Services} from '../services/Services';
import {openRepository, type Repository} from '../services/sync/repository';
import {recordEndedSession, removeDeletedAccounts, removeUserData} from './endedSessions';

export interface Session extends AuthUser {
  repository: Repository;
}

export interface SessionState {
  status: 'restoring' | 'ready' | 'failed';
  session: Session | null;
  /** True after the server ended the session, until the next sign-in. */
  hasExpired: boolean;
  hasSeenIntro: boolean;
  locale: Locale;
  /** Opens the held session from the device alone, so that it works offline. */
  restoreSession: () => Promise<void>;
  startSession: (user: AuthUser) => Promise<void>;
  /** Removes the user's data from the device, unsent changes included. */
  signOut: () => Promise<void>;
  /** Stops the session's background work and keeps it held. */
  releaseSession: () => void;
  completeIntro: () => void;
  setLocale: (locale: Locale) => void;
}

export function createSessionStore(services: Services) {
  const {auth, crashReporter, notifications, secureStorage, storage} = services;
  const reportError = (error: unknown) => crashReporter.reportError(error);
  let unsubscribeFromAuth = () => {};

  return createStore<SessionState>((set, get) => {
    async function openSession(user: AuthUser) {
      const repository = await openRepository(user.userId, services);
      crashReporter.setUserId(user.userId);
      set({session: {...user, repository}, hasExpired: false});
      // Unless the account was deleted, the local data stays for the user's next sign-in.
      unsubscribeFromAuth = auth.subscribeToSessionEnd(() => {
        set({hasExpired: true});
        closeSession()
          .then(() => recordEndedSession(storage, user.userId))
          .then(() => removeDeletedAccounts(services))
          .catch(reportError);
      });
    }

    async function closeSession() {
      const {session} = get();
      unsubscribeFromAuth();
      crashReporter.setUserId(null);
      set({session: null});
      await session?.repository.close();
      await notifications.cancelAllReminders().catch(reportError);
      await savePreferences(storage, {user: null});
    }

    return {
      status: 'restoring',
      session: null,
      hasExpired: false,
      hasSeenIntro: false,
      locale: getDeviceLocale(),

      async restoreSession() {
        try {
          const {user, ...preferences} = await loadPreferences(storage);
          if (user) {
            await openSession(user);
          } else if (!preferences.hasSeenIntro) {
            // The iOS Keychain survives uninstalling the app.
            await secureStorage.clear().catch(reportError);
          }
          set({...preferences, status: 'ready'});
          removeDeletedAccounts(services).catch(reportError);
        } catch (error) {
          reportError(error);
          set({status: 'failed'});
        }
      },

      async startSession(user) {
        await savePreferences(storage, {user});
        await openSession(user);
      },

      async signOut() {
        const {session} = get();
        if (session) {
          await closeSession().catch(reportError);
          await Promise.all([auth.signOut(), removeUserData(services, session.userId)]);
        }
      },

      releaseSession() {
        unsubscribeFromAuth();
        void get().session?.repository.close();
      },

      completeIntro() {
        set({hasSeenIntro: true});
        savePreferences(storage, {hasSeenIntro: true}).catch(reportError);
      },

      setLocale(locale) {
        set({locale});
        savePreferences(storage, {locale}).catch(reportError);
      },
    };
  });
}

export type SessionStore = ReturnType<typeof createSessionStore>;
