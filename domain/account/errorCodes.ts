export type AccountErrorCode = 'exportRequired' | 'exportExpired' | 'deletionStarted';
