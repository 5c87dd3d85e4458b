import {assertWithinLimit, type LimitName} from '../../../../domain/imports/limits';

/** Adds `amount` to an import's running total, and throws once that exceeds its limit. */
export type AddUsage = (name: LimitName, amount: number) => void;

export function createUsageMeter(): AddUsage {
  const totals = {uploadBytes: 0, unpackedBytes: 0, fileCount: 0, rowCount: 0};
  return (name, amount) => {
    totals[name] += amount;
    assertWithinLimit(name, totals[name]);
  };
}
