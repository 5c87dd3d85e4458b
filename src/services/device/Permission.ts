/** After `denied` the system shows no further prompt, and only its settings can grant access. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permission {
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<'granted' | 'denied'>;
}
