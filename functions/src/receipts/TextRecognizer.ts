import type {OrientedBox} from './geometry';

export interface TextBox extends OrientedBox {
  text: string;
  /** The mean probability of the characters of `text`, from 0 to 1. */
  confidence: number;
}

export interface TextRecognizer {
  /**
   * Returns the text of an encoded image, with coordinates in which the text is roughly upright.
   * Throws the AppError `mediaCorrupt` if `imageBytes` cannot be decoded.
   */
  recognizeText(imageBytes: Buffer): Promise<TextBox[]>;
}
