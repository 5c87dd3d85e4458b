import type {MediaType} from '../../../domain/receipts/media';

/** A key is meaningful only with its owner, so one user cannot address another's file. */
export interface MediaReference {
  userId: string;
  key: string;
}

export interface MediaFile {
  contentType: MediaType;
  bytes: Buffer;
}

export interface MediaUrl {
  url: string;
  expiresAt: string;
}

export interface MediaStore {
  /** Files are immutable: if `reference` exists already, it keeps its content. */
  put(reference: MediaReference, file: MediaFile): Promise<void>;
  /** Returns null for a missing file. */
  read(reference: MediaReference): Promise<MediaFile | null>;
  /** Returns the size without reading the content, or null for a missing file. */
  getByteCount(reference: MediaReference): Promise<number | null>;
  /** Returns a short-lived URL that needs no session, or null for a missing file. */
  getUrl(reference: MediaReference): Promise<MediaUrl | null>;
  /** Does nothing for a missing file. */
  remove(reference: MediaReference): Promise<void>;
}
