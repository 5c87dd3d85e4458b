import {buildDate, toDayjs, toIsoDate, type IsoDate} from './isoDate';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns 01:00 UTC on the last Sunday of `month`, which must have 31 days. */
function getTransitionMs(year: number, month: number): number {
  return (
    toDayjs(buildDate(year, month, 31))
      .day(0)
      .valueOf() + HOUR_MS
  );
}

/** Applies the EU daylight saving rule, because dayjs's timezone plugin fails on Hermes. */
export function getRomeOffsetMs(epochMs: number): number {
  const year = toDayjs(epochMs).year();
  const isSummerTime = epochMs >= getTransitionMs(year, 3) && epochMs < getTransitionMs(year, 10);
  return isSummerTime ? 2 * HOUR_MS : HOUR_MS;
}

export function getRomeDate(epochMs: number): IsoDate {
  return toIsoDate(toDayjs(epochMs + getRomeOffsetMs(epochMs)));
}

/** Returns the instant at which Rome's clocks show `hour`:00 on `date`. */
export function getRomeEpochMs(date: IsoDate, hour: number): number {
  const wallClockMs = toDayjs(date).valueOf() + hour * HOUR_MS;
  return wallClockMs - getRomeOffsetMs(wallClockMs - HOUR_MS);
}
