import type {Image} from 'paddleocr';
import {getWeightedMedian} from '../geometry';
import type {TextBox} from '../TextRecognizer';
import {decodeBitmap, extractUprightPage} from './bitmap';
import {locateText} from './locateText';
import type {PaddleModels} from './paddleModels';

const PAGE_PIXEL_COUNT = 960 * 720;
const MAX_STRETCH = 2;

async function recognizeUprightPage(models: PaddleModels, page: Image): Promise<TextBox[]> {
  const boxes = await models.detectLines(page, PAGE_PIXEL_COUNT);
  const medianHeight = getWeightedMedian(boxes, box => box.height);
  const textBoxes: TextBox[] = [];
  for (const box of boxes) {
    // Totals are printed at double height but normal width, which is too narrow for the model.
    const stretch = Math.min(MAX_STRETCH, Math.max(1, box.height / medianHeight));
    textBoxes.push({...box, ...(await models.recognizeLine(page, box, stretch))});
  }
  return textBoxes;
}

/** Rotates and crops the photo first, so that detection spends its resolution on upright text. */
export async function recognizePage(models: PaddleModels, imageBytes: Buffer): Promise<TextBox[]> {
  const bitmap = await decodeBitmap(imageBytes);
  const location = await locateText(models, bitmap);
  if (!location) {
    return [];
  }
  const page = await extractUprightPage(bitmap, location.boxes, location.angle);
  return recognizeUprightPage(models, page);
}
