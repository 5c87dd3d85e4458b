export type FileEncoding = 'base64' | 'utf8';

/**
 * Durable app storage. A path is relative, such as `<userId>/<key>.jpg`, and its parent
 * directories are created on demand. Writing to an existing path replaces the file.
 */
export interface Files {
  /** Copies a picked, captured or compressed file to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  write(path: string, content: string, encoding: FileEncoding): Promise<void>;
  readBase64(path: string): Promise<string>;
  exists(path: string): Promise<boolean>;
  /** Returns a URI for `Image`. Never store it: iOS moves the app's container on each update. */
  getUri(path: string): Promise<string>;
  /** `onProgress` receives 0 to 1, and is not called for a response of unknown length. */
  download(url: string, path: string, onProgress?: (fraction: number) => void): Promise<void>;
  /** Resolves when the file is missing too. */
  remove(path: string): Promise<void>;
  /** Recursive. Resolves when the directory is missing too. */
  removeDirectory(path: string): Promise<void>;
  /** Removes the copies that the camera, the pickers and the compressor leave behind. */
  removeTemporaryFiles(): Promise<void>;
}
