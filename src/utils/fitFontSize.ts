/** The advance of a tabular digit in San Francisco and Roboto, at most, per point of font size. */
const DIGIT_WIDTH_RATIO = 0.58;

/** Returns the largest font size, up to `maxFontSize`, at which `digitCount` digits fit `width`. */
export function fitFontSize(maxFontSize: number, digitCount: number, width: number): number {
  return Math.min(maxFontSize, Math.floor(width / (digitCount * DIGIT_WIDTH_RATIO)));
}
