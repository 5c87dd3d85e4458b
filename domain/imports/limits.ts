import {AppError, type ErrorDetails} from '../errors/AppError';

const MEGABYTE = 1024 * 1024;

export const MAX_ROW_COUNT = 20_000;

/** Each limit applies to a whole import, and is expressed in multiples of `unit`. */
const LIMITS = {
  uploadBytes: {limit: 10, unit: MEGABYTE, errorCode: 'importTooLarge'},
  unpackedBytes: {limit: 100, unit: MEGABYTE, errorCode: 'importUnpackedTooLarge'},
  fileCount: {limit: 2000, unit: 1, errorCode: 'importTooManyFiles'},
  rowCount: {limit: MAX_ROW_COUNT, unit: 1, errorCode: 'importTooManyRows'},
} as const;

export type LimitName = keyof typeof LIMITS;

export function assertWithinLimit(name: LimitName, value: number): void {
  const {limit, unit, errorCode} = LIMITS[name];
  if (value > limit * unit) {
    const message = `${name} must be at most ${limit * unit}, received ${value}`;
    throw new AppError(errorCode, message, {limit});
  }
}

export function isLimitError(error: ErrorDetails): boolean {
  return Object.values(LIMITS).some(({errorCode}) => errorCode === error.code);
}
