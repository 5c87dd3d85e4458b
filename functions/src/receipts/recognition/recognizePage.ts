import type {Image} from 'paddleocr';
import {
  getAxisDifference,
  getDominantAxis,
  getWeightedMedian,
  isElongated,
  type OrientedBox,
} from '../geometry';
import type {TextBox} from '../TextRecognizer';
import {decodeBitmap, extractUprightPage} from './bitmap';
import type {PaddleModels} from './paddleModels';

const COARSE_DETECTION_PIXEL_COUNT = 640 * 480;
const FINE_DETECTION_PIXEL_COUNT = 960 * 720;
const SMALL_TEXT_DETECTION_PIXEL_COUNT = 1200 * 900;
const MIN_COARSE_LINE_COUNT = 10;
const MAX_STRETCH = 2;
const MAX_DIRECTION_SAMPLE_COUNT = 6;
/** The summed confidence difference at which further samples are unnecessary. */
const DECISIVE_CONFIDENCE_MARGIN = 0.5;

function alignWithLongerSide(box: OrientedBox): OrientedBox {
  return box.width >= box.height
    ? box
    : {...box, width: box.height, height: box.width, angle: box.angle + Math.PI / 2};
}

function selectLines(boxes: OrientedBox[]): OrientedBox[] {
  return boxes.map(alignWithLongerSide).filter(isElongated);
}

/** Repeats the detection at a higher resolution for the small text of a long or distant receipt. */
async function locateText(models: PaddleModels, bitmap: Image): Promise<OrientedBox[]> {
  const boxes = await models.detectLines(bitmap, COARSE_DETECTION_PIXEL_COUNT);
  return selectLines(boxes).length >= MIN_COARSE_LINE_COUNT
    ? boxes
    : models.detectLines(bitmap, SMALL_TEXT_DETECTION_PIXEL_COUNT);
}

/** Reads the longest lines in both directions of the text axis, and returns the more legible. */
async function findTextAngle(models: PaddleModels, bitmap: Image, lines: OrientedBox[]) {
  const axis = getDominantAxis(lines);
  const samples = lines
    .toSorted((left, right) => right.width - left.width)
    .slice(0, MAX_DIRECTION_SAMPLE_COUNT);
  let confidenceMargin = 0;
  for (const sample of samples) {
    const angle = axis + getAxisDifference(sample.angle, axis);
    const forward = await models.recognizeLine(bitmap, {...sample, angle});
    const reversed = await models.recognizeLine(bitmap, {...sample, angle: angle + Math.PI});
    confidenceMargin += forward.confidence - reversed.confidence;
    if (Math.abs(confidenceMargin) >= DECISIVE_CONFIDENCE_MARGIN) {
      break;
    }
  }
  return confidenceMargin >= 0 ? axis : axis + Math.PI;
}

async function recognizeUprightPage(models: PaddleModels, page: Image): Promise<TextBox[]> {
  const boxes = await models.detectLines(page, FINE_DETECTION_PIXEL_COUNT);
  const medianHeight = getWeightedMedian(boxes, box => box.height);
  const textBoxes: TextBox[] = [];
  for (const box of boxes) {
    // Totals are printed at double height but normal width, which is too narrow for the model.
    const stretch = Math.min(MAX_STRETCH, Math.max(1, box.height / medianHeight));
    textBoxes.push({...box, ...(await models.recognizeLine(page, box, stretch))});
  }
  return textBoxes;
}

/**
 * Detects twice. The coarse pass finds the position and angle of the text, so that the fine pass
 * sees an upright page and spends its resolution on the text instead of the background.
 */
export async function recognizePage(models: PaddleModels, imageBytes: Buffer): Promise<TextBox[]> {
  const bitmap = await decodeBitmap(imageBytes);
  const coarseBoxes = await locateText(models, bitmap);
  const lines = selectLines(coarseBoxes);
  if (lines.length === 0) {
    return [];
  }
  const textAngle = await findTextAngle(models, bitmap, lines);
  return recognizeUprightPage(models, await extractUprightPage(bitmap, coarseBoxes, textAngle));
}
