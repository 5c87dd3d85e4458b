export interface Links {
  openUrl(url: string): Promise<void>;
  /** Opens the app's page in the system settings, which holds its permissions. */
  openSystemSettings(): Promise<void>;
}
