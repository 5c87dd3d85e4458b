import type {Image} from 'paddleocr';
import {getAxisDifference, getDominantAxis, isElongated, type OrientedBox} from '../geometry';
import type {PaddleModels} from './paddleModels';

interface TextLocation {
  boxes: OrientedBox[];
  /** The reading direction, in radians clockwise from the x axis. */
  angle: number;
  isReliable: boolean;
}

const COARSE_PIXEL_COUNT = 640 * 480;
const SMALL_TEXT_PIXEL_COUNT = 1120 * 840;
const MIN_RELIABLE_LINE_COUNT = 10;
const MIN_RELIABLE_CONFIDENCE = 0.8;
const MAX_SAMPLE_COUNT = 6;
/** The difference in summed confidence at which further samples are unnecessary. */
const DECISIVE_CONFIDENCE_MARGIN = 0.5;

function alignWithLongerSide(box: OrientedBox): OrientedBox {
  return box.width >= box.height
    ? box
    : {...box, width: box.height, height: box.width, angle: box.angle + Math.PI / 2};
}

/** Reads the longest lines in both directions of the text axis, and returns the more legible. */
async function findReadingDirection(models: PaddleModels, bitmap: Image, lines: OrientedBox[]) {
  const axis = getDominantAxis(lines);
  const forward = {angle: axis, confidenceSum: 0};
  const reversed = {angle: axis + Math.PI, confidenceSum: 0};
  const samples = lines.toSorted((left, right) => right.width - left.width);
  let sampleCount = 0;
  for (const sample of samples.slice(0, MAX_SAMPLE_COUNT)) {
    for (const direction of [forward, reversed]) {
      const angle = direction.angle + getAxisDifference(sample.angle, axis);
      const {confidence} = await models.recognizeLine(bitmap, {...sample, angle});
      direction.confidenceSum += confidence;
    }
    sampleCount++;
    if (Math.abs(forward.confidenceSum - reversed.confidenceSum) >= DECISIVE_CONFIDENCE_MARGIN) {
      break;
    }
  }
  const best = forward.confidenceSum >= reversed.confidenceSum ? forward : reversed;
  return {angle: best.angle, confidence: best.confidenceSum / sampleCount};
}

async function locateTextAtResolution(
  models: PaddleModels,
  bitmap: Image,
  pixelCount: number,
): Promise<TextLocation | null> {
  const boxes = await models.detectLines(bitmap, pixelCount);
  const lines = boxes.map(alignWithLongerSide).filter(isElongated);
  if (lines.length === 0) {
    return null;
  }
  const {angle, confidence} = await findReadingDirection(models, bitmap, lines);
  const isReliable =
    lines.length >= MIN_RELIABLE_LINE_COUNT && confidence >= MIN_RELIABLE_CONFIDENCE;
  return {boxes, angle, isReliable};
}

/**
 * Finds the position and direction of the text, or returns null if there is none. The small lines
 * of a long or distant receipt merge at the coarse resolution, and need a second attempt.
 */
export async function locateText(
  models: PaddleModels,
  bitmap: Image,
): Promise<TextLocation | null> {
  const coarseLocation = await locateTextAtResolution(models, bitmap, COARSE_PIXEL_COUNT);
  if (coarseLocation?.isReliable) {
    return coarseLocation;
  }
  return (await locateTextAtResolution(models, bitmap, SMALL_TEXT_PIXEL_COUNT)) ?? coarseLocation;
}
