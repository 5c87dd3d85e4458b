import {v7 as createUuid} from 'uuid';

/** Returns a time-ordered UUID, so that records of one day sort by creation. */
export function createId(): string {
  return createUuid();
}
