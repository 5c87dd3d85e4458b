import {getWeightedMedian, isElongated} from '../geometry';
import type {TextBox} from '../TextRecognizer';

/** One printed line of the receipt. */
export interface Row {
  text: string;
  /** Left to right. */
  boxes: TextBox[];
}

const MIN_BOX_CONFIDENCE = 0.5;
const SLOPE_SAMPLE_COUNT = 5;
/** The largest vertical offset between two boxes of one row, as a fraction of their mean height. */
const MAX_OFFSET_RATIO = 0.55;

/** Curled paper and perspective change the slope along the receipt, so it is measured nearby. */
function getLocalSlope(box: TextBox, elongatedBoxes: TextBox[]): number {
  const getDistance = (other: TextBox) => Math.abs(other.center.y - box.center.y);
  const nearestBoxes = elongatedBoxes
    .toSorted((left, right) => getDistance(left) - getDistance(right))
    .slice(0, SLOPE_SAMPLE_COUNT);
  return Math.tan(getWeightedMedian(nearestBoxes, nearest => nearest.angle));
}

function getOffsetRatio(left: TextBox, right: TextBox, slope: number): number {
  const expectedY = left.center.y + slope * (right.center.x - left.center.x);
  return Math.abs(right.center.y - expectedY) / ((left.height + right.height) / 2);
}

/** Tolerates the overlap that the detector's padding causes between adjacent boxes. */
function isLeftOf(left: TextBox, right: TextBox): boolean {
  const overlap = left.center.x + left.width / 2 - (right.center.x - right.width / 2);
  return overlap < Math.min(left.height, right.height, left.width / 2, right.width / 2);
}

/** Returns the pairs of boxes that could share a row, best aligned first. */
function listAlignedPairs(boxes: TextBox[]) {
  const elongatedBoxes = boxes.filter(isElongated);
  return boxes
    .flatMap(left => {
      const slope = getLocalSlope(left, elongatedBoxes);
      return boxes
        .filter(right => isLeftOf(left, right))
        .map(right => ({left, right, offsetRatio: getOffsetRatio(left, right, slope)}))
        .filter(pair => pair.offsetRatio <= MAX_OFFSET_RATIO);
    })
    .sort((left, right) => left.offsetRatio - right.offsetRatio);
}

function canMergeGroups(first: TextBox[], second: TextBox[]): boolean {
  return first.every(box => second.every(other => isLeftOf(box, other) || isLeftOf(other, box)));
}

function getMeanY(group: TextBox[]): number {
  return group.reduce((sum, box) => sum + box.center.y, 0) / group.length;
}

/** Joins the legible boxes of each printed line, such as a label and its amount. Top to bottom. */
export function groupRows(textBoxes: readonly TextBox[]): Row[] {
  const legibleBoxes = textBoxes.filter(box => box.confidence >= MIN_BOX_CONFIDENCE);
  const groupByBox = new Map(legibleBoxes.map(box => [box, [box]]));
  for (const {left, right} of listAlignedPairs(legibleBoxes)) {
    const leftGroup = groupByBox.get(left) ?? [];
    const rightGroup = groupByBox.get(right) ?? [];
    if (canMergeGroups(leftGroup, rightGroup)) {
      const mergedGroup = [...leftGroup, ...rightGroup];
      mergedGroup.forEach(box => groupByBox.set(box, mergedGroup));
    }
  }
  return [...new Set(groupByBox.values())]
    .sort((left, right) => getMeanY(left) - getMeanY(right))
    .map(group => group.toSorted((left, right) => left.center.x - right.center.x))
    .map(boxes => ({boxes, text: boxes.map(box => box.text).join(' ')}));
}
