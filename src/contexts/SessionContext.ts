import {createContext} from 'react';
import {useStore} from 'zustand';
import type {Repository} from '../services/sync/repository';
import type {Session, SessionState, SessionStore} from '../stores/sessionStore';
import {useRequiredContext} from './useRequiredContext';

export const SessionStoreContext = createContext<SessionStore | null>(null);

export const SessionContext = createContext<Session | null>(null);

export function useSessionStore<Selection>(
  selector: (state: SessionState) => Selection,
): Selection {
  return useStore(useRequiredContext(SessionStoreContext, 'SessionStoreContext'), selector);
}

/** For containers that render only while a user is signed in. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useRepository(): Repository {
  return useSession().repository;
}
