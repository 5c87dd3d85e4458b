import {Image} from 'paddleocr';
import sharp, {type Sharp} from 'sharp';
import {AppError} from '../../../../domain/errors/AppError';
import {getCorners, rotatePoint, type OrientedBox} from '../geometry';

const MAX_SIDE_PIXELS = 2400;
/** Keeps the lines that the low-resolution detection missed. A fraction of the text's extent. */
const CROP_MARGIN_RATIO = 0.2;

// Every image is processed once, so libvips's operation cache would only hold memory.
sharp.cache(false);

function openBitmap({data, width, height}: Image): Sharp {
  return sharp(data, {raw: {width, height, channels: 3}});
}

async function toBitmap(pipeline: Sharp): Promise<Image> {
  const {data, info} = await pipeline.raw().toBuffer({resolveWithObject: true});
  return new Image(info.width, info.height, info.channels, data);
}

/** Decodes to RGB and applies the EXIF orientation. */
export async function decodeBitmap(imageBytes: Buffer): Promise<Image> {
  try {
    return await toBitmap(
      sharp(imageBytes, {autoOrient: true, failOn: 'error'})
        .resize(MAX_SIDE_PIXELS, MAX_SIDE_PIXELS, {fit: 'inside', withoutEnlargement: true})
        .flatten({background: 'white'})
        .toColourspace('srgb'),
    );
  } catch (error) {
    throw new AppError('mediaCorrupt', `imageBytes cannot be decoded: ${error}`);
  }
}

export function resizeBitmap(bitmap: Image, width: number, height: number): Promise<Image> {
  return toBitmap(openBitmap(bitmap).resize(width, height, {fit: 'fill'}));
}

/** `offsets` are relative to the middle of an axis of `axisLength` pixels. */
function getCropRange(offsets: number[], axisLength: number) {
  const [minimum, maximum] = [Math.min(...offsets), Math.max(...offsets)];
  const margin = (maximum - minimum) * CROP_MARGIN_RATIO;
  const start = Math.max(0, Math.floor(axisLength / 2 + minimum - margin));
  const end = Math.min(axisLength, Math.ceil(axisLength / 2 + maximum + margin));
  return {start, length: end - start};
}

/** Rotates `bitmap` so that text at `textAngle` becomes upright, and crops it around `boxes`. */
export async function extractUprightPage(
  bitmap: Image,
  boxes: OrientedBox[],
  textAngle: number,
): Promise<Image> {
  const rotated = await toBitmap(
    openBitmap(bitmap).rotate((-textAngle * 180) / Math.PI, {background: 'white'}),
  );
  const corners = boxes
    .flatMap(getCorners)
    .map(({x, y}) => rotatePoint({x: x - bitmap.width / 2, y: y - bitmap.height / 2}, -textAngle));
  const xOffsets = corners.map(corner => corner.x);
  const yOffsets = corners.map(corner => corner.y);
  const {start: left, length: width} = getCropRange(xOffsets, rotated.width);
  const {start: top, length: height} = getCropRange(yOffsets, rotated.height);
  return toBitmap(openBitmap(rotated).extract({left, top, width, height}));
}
