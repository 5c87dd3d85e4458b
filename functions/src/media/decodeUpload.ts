import type * as z from 'zod';
import {AppError} from '../../../domain/errors/AppError';
import type {uploadMediaContract} from '../../../domain/receipts/contracts';
import {
  hasMediaType,
  isMediaType,
  MAX_IMAGE_MEGAPIXELS,
  MAX_MEDIA_BYTES,
  type MediaType,
} from '../../../domain/receipts/media';
import type {MediaFile} from './MediaStore';

export type Upload = z.output<typeof uploadMediaContract.inputSchema>;

/** PDF readers accept the signature anywhere in this many leading bytes. */
const HEADER_BYTE_COUNT = 1024;

const SIGNATURE_CHECKS: Record<MediaType, (header: string) => boolean> = {
  'image/jpeg': header => header.startsWith('\xff\xd8\xff'),
  'image/png': header => header.startsWith('\x89PNG\r\n\x1a\n'),
  'application/pdf': header => header.includes('%PDF-'),
};

/** Reads only the image's header, so that an oversized image is refused without being decoded. */
async function assertResolution(bytes: Buffer): Promise<void> {
  const {default: sharp} = await import('sharp');
  const {width, height} = await sharp(bytes, {limitInputPixels: false})
    .metadata()
    .catch(error => {
      throw new AppError('mediaCorrupt', `image header cannot be parsed: ${error}`);
    });
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new AppError(
      'mediaResolutionTooHigh',
      `image must have at most ${MAX_IMAGE_MEGAPIXELS} megapixels, received ${width}x${height}`,
    );
  }
}

function decodeContent(contentBase64: string): Buffer {
  const byteCount = Buffer.byteLength(contentBase64, 'base64');
  if (byteCount > MAX_MEDIA_BYTES) {
    throw new AppError(
      'mediaTooLarge',
      `content must have at most ${MAX_MEDIA_BYTES} bytes, received ${byteCount}`,
    );
  }
  if (byteCount === 0) {
    throw new AppError('mediaCorrupt', 'contentBase64 is empty');
  }
  return Buffer.from(contentBase64, 'base64');
}

/** Returns the uploaded file, or throws an AppError whose code names the violated limit. */
export async function decodeUpload({key, contentType, contentBase64}: Upload): Promise<MediaFile> {
  if (!isMediaType(contentType)) {
    throw new AppError('mediaTypeUnsupported', `contentType ${contentType} is not supported`);
  }
  const bytes = decodeContent(contentBase64);
  const header = bytes.toString('latin1', 0, HEADER_BYTE_COUNT);
  if (!hasMediaType(key, contentType) || !SIGNATURE_CHECKS[contentType](header)) {
    throw new AppError('mediaTypeMismatch', `key ${key} and its content must be ${contentType}`);
  }
  if (contentType !== 'application/pdf') {
    await assertResolution(bytes);
  }
  return {contentType, bytes};
}
