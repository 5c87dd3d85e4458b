const UPRIGHT_ORIENTATION = 1;
const START_OF_IMAGE_MARKER = 0xffd8;
const APP1_MARKER = 0xffe1;
const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_SIGNATURE = 0x4949;
const ORIENTATION_TAG = 0x0112;
/** The marker, the segment length and `Exif\0\0`. */
const APP1_HEADER_SIZE = 10;
const DIRECTORY_ENTRY_SIZE = 12;
const ENTRY_VALUE_OFFSET = 8;

function findTiffOffset(jpeg: DataView): number {
  let offset = 2;
  while (jpeg.getUint16(offset) !== APP1_MARKER || jpeg.getUint32(offset + 4) !== EXIF_SIGNATURE) {
    offset += 2 + jpeg.getUint16(offset + 2);
  }
  return offset + APP1_HEADER_SIZE;
}

function readOrientationTag(jpeg: DataView, tiffOffset: number): number {
  const isLittleEndian = jpeg.getUint16(tiffOffset) === LITTLE_ENDIAN_SIGNATURE;
  const directoryOffset = tiffOffset + jpeg.getUint32(tiffOffset + 4, isLittleEndian);
  const entryCount = jpeg.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * DIRECTORY_ENTRY_SIZE;
    if (jpeg.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return jpeg.getUint16(entryOffset + ENTRY_VALUE_OFFSET, isLittleEndian);
    }
  }
  return UPRIGHT_ORIENTATION;
}

/** Returns the EXIF orientation, 1 to 8, from the first bytes of a file. The default is 1. */
export function parseExifOrientation(header: Uint8Array): number {
  const view = new DataView(header.buffer, header.byteOffset, header.byteLength);
  try {
    return view.getUint16(0) === START_OF_IMAGE_MARKER
      ? readOrientationTag(view, findTiffOffset(view))
      : UPRIGHT_ORIENTATION;
  } catch {
    // DataView throws at the end of `header`, so it holds no complete EXIF directory.
    return UPRIGHT_ORIENTATION;
  }
}
