import type {Locale} from '../../../domain/locale';

export interface AuthUser {
  userId: string;
  email: string;
}

/** Every method rejects with an AppError. */
export interface AuthService {
  signUp(email: string, password: string): Promise<AuthUser>;
  signInWithPassword(email: string, password: string): Promise<AuthUser>;
  signInWithToken(customToken: string): Promise<AuthUser>;
  sendPasswordReset(email: string, locale: Locale): Promise<void>;
  signOut(): Promise<void>;
  /** Calls `listener` when there is no valid session. Being offline does not end one. */
  subscribeToSessionEnd(listener: () => void): () => void;
}
