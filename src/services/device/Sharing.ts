export type ShareResult = 'shared' | 'cancelled';

export interface SharedFile {
  /** A path in `Files`. Its last segment is the file name that the recipient sees. */
  path: string;
  mimeType: string;
}

/** Opens the system share sheet. */
export interface Sharing {
  shareText(text: string): Promise<ShareResult>;
  shareFiles(sharedFiles: SharedFile[]): Promise<ShareResult>;
}
