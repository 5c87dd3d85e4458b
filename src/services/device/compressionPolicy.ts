import {AppError} from '../../../domain/errors/AppError';
import {MAX_IMAGE_MEGAPIXELS} from '../../../domain/receipts/media';

interface ImageSize {
  width: number;
  height: number;
}

const TARGET_BYTE_COUNT = 300 * 1024;
const MAX_OUTPUT_PIXEL_COUNT = 3_000_000;
const JPEG_QUALITIES = [80, 65, 50, 40];
/** Below this quality, artifacts make small print illegible. */
const MIN_JPEG_QUALITY = 30;

export function assertSupportedResolution({width, height}: ImageSize): void {
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new AppError(
      'mediaResolutionTooHigh',
      `Image size ${width}x${height} exceeds ${MAX_IMAGE_MEGAPIXELS} megapixels`,
    );
  }
}

/** Limits the area and not the longer side, so that a long receipt keeps a legible width. */
export function computeOutputSize({width, height}: ImageSize): ImageSize {
  const scale = Math.min(1, Math.sqrt(MAX_OUTPUT_PIXEL_COUNT / (width * height)));
  return {width: Math.round(width * scale), height: Math.round(height * scale)};
}

/** Returns the highest quality, from 0 to 100, that meets the target size, or else the minimum. */
export async function selectJpegQuality(
  measureByteCount: (quality: number) => Promise<number>,
): Promise<number> {
  for (const quality of JPEG_QUALITIES) {
    if ((await measureByteCount(quality)) <= TARGET_BYTE_COUNT) {
      return quality;
    }
  }
  return MIN_JPEG_QUALITY;
}
