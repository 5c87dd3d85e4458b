export interface AuthUser {
  userId: string;
  email: string;
}

/** Every method rejects with an AppError. */
export interface AuthService {
  signUp(email: string, password: string): Promise<AuthUser>;
  signInWithPassword(email: string, password: string): Promise<AuthUser>;
  signInWithToken(customToken: string): Promise<AuthUser>;
  /** Sets the password of the user of `customToken`, and signs in with it. */
  resetPassword(customToken: string, password: string): Promise<AuthUser>;
  signOut(): Promise<void>;
  /** Calls `listener` when there is no valid session. Being offline does not end one. */
  subscribeToSessionEnd(listener: () => void): () => void;
}
