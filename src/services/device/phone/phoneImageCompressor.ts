import {read, stat} from '@dr.pogodin/react-native-fs';
import {Image, Platform} from 'react-native';
import {type Image as Bitmap, Images} from 'react-native-nitro-image';
import {
  assertSupportedResolution,
  computeOutputSize,
  selectJpegQuality,
} from '../compressionPolicy';
import type {CompressedImage, ImageCompressor} from '../ImageCompressor';
import {runWithErrorCode} from '../runWithErrorCode';
import {toFileUri, toReadablePath} from './fileUri';
import {parseExifOrientation} from './parseExifOrientation';

const HEADER_BYTE_COUNT = 64 * 1024;
const MIRRORED_ORIENTATIONS = [2, 4, 5, 7];
/** Clockwise, applied after mirroring. */
const DEGREES_BY_ORIENTATION: Record<number, number> = {
  3: 180,
  4: 180,
  5: 270,
  6: 90,
  7: 90,
  8: 270,
};

async function applyExifOrientation(bitmap: Bitmap, sourcePath: string): Promise<Bitmap> {
  const header = await read(sourcePath, HEADER_BYTE_COUNT, 0, 'ascii');
  const orientation = parseExifOrientation(
    Uint8Array.from(header, character => character.charCodeAt(0)),
  );
  const unmirrored = MIRRORED_ORIENTATIONS.includes(orientation)
    ? await bitmap.mirrorHorizontallyAsync()
    : bitmap;
  const degrees = DEGREES_BY_ORIENTATION[orientation];
  return degrees ? unmirrored.rotateAsync(degrees) : unmirrored;
}

async function compressImage(sourceUri: string): Promise<CompressedImage> {
  // `getSize` reads the header only, whereas decoding an oversized image can exhaust memory.
  assertSupportedResolution(await Image.getSize(sourceUri));
  const sourcePath = toReadablePath(sourceUri);
  const original = await Images.loadFromFileAsync(sourcePath);
  const {width, height} = computeOutputSize(original);
  // A bitmap holds no metadata. iOS redraws it upright here, and Android ignores the orientation.
  const resized = await original.resizeAsync(width, height);
  const upright =
    Platform.OS === 'android' ? await applyExifOrientation(resized, sourcePath) : resized;

  const jpegQuality = await selectJpegQuality(async quality => {
    const {buffer} = await upright.toEncodedImageDataAsync('jpg', quality);
    return buffer.byteLength;
  });
  const outputPath = await upright.saveToTemporaryFileAsync('jpg', jpegQuality);
  return {uri: toFileUri(outputPath), byteCount: (await stat(outputPath)).size};
}

export const phoneImageCompressor: ImageCompressor = {
  compressImage: sourceUri => runWithErrorCode('mediaCorrupt', () => compressImage(sourceUri)),
};
