/** Encrypted key-value storage. On iOS it survives uninstalling the app. */
export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  /** Resolves when `key` is missing too. */
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}
