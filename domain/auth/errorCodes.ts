export type AuthErrorCode =
  | 'credentialsInvalid'
  | 'emailInUse'
  | 'passwordTooShort'
  | 'accountDisabled'
  | 'signInCodeFormat'
  | 'signInCodeIncorrect'
  | 'signInCodeExpired'
  | 'signInCodeLocked'
  | 'signInCodeNotSent';
