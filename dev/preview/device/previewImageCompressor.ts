import {
  assertSupportedResolution,
  computeOutputSize,
  selectJpegQuality,
} from '../../../src/services/device/compressionPolicy';
import type {CompressedImage, ImageCompressor} from '../../../src/services/device/ImageCompressor';
import {runWithErrorCode} from '../../../src/services/device/runWithErrorCode';

async function compressImage(sourceUri: string): Promise<CompressedImage> {
  const response = await fetch(sourceUri);
  // Decoding applies the EXIF orientation, and a canvas holds no metadata.
  const bitmap = await window.createImageBitmap(await response.blob());
  assertSupportedResolution(bitmap);
  const {width, height} = computeOutputSize(bitmap);
  const canvas = new window.OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const encodeJpeg = (quality: number) =>
    canvas.convertToBlob({type: 'image/jpeg', quality: quality / 100});
  const jpegQuality = await selectJpegQuality(async quality => (await encodeJpeg(quality)).size);
  const blob = await encodeJpeg(jpegQuality);
  return {uri: URL.createObjectURL(blob), byteCount: blob.size};
}

export const previewImageCompressor: ImageCompressor = {
  compressImage: sourceUri => runWithErrorCode('mediaCorrupt', () => compressImage(sourceUri)),
};
