import {createStore} from 'zustand/vanilla';
import type {Locale} from '../../domain/locale';
import type {AuthUser} from '../services/backend/AuthService';
import {getDeviceLocale, loadPreferences, savePreferences} from '../services/preferences';
import type {Services} from '../services/Services';
import {openRepository, type Repository} from '../services/sync/repository';
import {createSerialQueue} from '../utils/createSerialQueue';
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
  /** True from the end of the intro until the first sign-in. */
  isFirstRun: boolean;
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
  // A sign-in must not load the data that the previous sign-out is still removing.
  const runTransition = createSerialQueue();
  let unsubscribeFromAuth = () => {};

  return createStore<SessionState>((set, get) => {
    async function stopBackgroundWork(session: Session | null) {
      unsubscribeFromAuth();
      await session?.repository.close();
    }

    async function openSession(user: AuthUser) {
      // Two open repositories of one user would overwrite each other's outbox entries.
      await stopBackgroundWork(get().session);
      const repository = await openRepository(user.userId, services);
      crashReporter.setUserId(user.userId);
      set({session: {...user, repository}, hasExpired: false, isFirstRun: false});
      unsubscribeFromAuth = auth.subscribeToSessionEnd(() => {
        runTransition(() => expireSession(user))
          .then(() => removeDeletedAccounts(services))
          .catch(reportError);
      });
    }

    async function closeSession() {
      const {session} = get();
      crashReporter.setUserId(null);
      set({session: null});
      await stopBackgroundWork(session);
      await notifications.cancelAllReminders().catch(reportError);
      await savePreferences(storage, {user: null}).catch(reportError);
    }

    /** Unless the account was deleted, the local data stays for the user's next sign-in. */
    async function expireSession({userId}: AuthUser) {
      set({hasExpired: true});
      await closeSession();
      await recordEndedSession(storage, userId);
    }

    async function restoreSession() {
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
    }

    async function startSession(user: AuthUser) {
      await savePreferences(storage, {user});
      await openSession(user);
    }

    async function signOut() {
      const {session} = get();
      if (session) {
        await closeSession();
        await auth.signOut().finally(() => removeUserData(services, session.userId));
      }
    }

    return {
      status: 'restoring',
      session: null,
      hasExpired: false,
      hasSeenIntro: false,
      isFirstRun: false,
      locale: getDeviceLocale(),
      restoreSession: () => runTransition(restoreSession),
      startSession: user => runTransition(() => startSession(user)),
      signOut: () => runTransition(signOut),

      releaseSession() {
        void runTransition(() => stopBackgroundWork(get().session));
      },

      completeIntro() {
        set({hasSeenIntro: true, isFirstRun: true});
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
