import type {IsoDate} from '../dates/isoDate';

interface DatedRecord {
  id: string;
  date: IsoDate;
}

/** Orders by code unit. `localeCompare` makes a native call for each comparison on Hermes. */
export function compareText(left: string, right: string): number {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/** Ids are time-ordered, so within one date the record added last comes first. */
export function compareNewestFirst(left: DatedRecord, right: DatedRecord): number {
  return compareText(right.date, left.date) || compareText(right.id, left.id);
}

/** Returns a copy of `items`, oldest first. */
export function sortByDate<Item extends {date: IsoDate}>(items: readonly Item[]): Item[] {
  return [...items].sort((left, right) => compareText(left.date, right.date));
}
