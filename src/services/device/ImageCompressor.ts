export interface CompressedImage {
  /** A temporary file. Keep it with `Files.importFile`. */
  uri: string;
  byteCount: number;
}

export interface ImageCompressor {
  /**
   * Encodes an upright JPEG of about 300 KB without metadata. Rejects with
   * `mediaResolutionTooHigh` above 50 megapixels, and `mediaCorrupt` if decoding fails.
   */
  compressImage(sourceUri: string): Promise<CompressedImage>;
}
