import {
  addDays,
  addMonths,
  buildDate,
  getMonthEnd,
  getQuarter,
  getYear,
  type IsoDate,
} from '../dates/isoDate';
import type {AccountantRequest} from './accountantRequest';

/** Both ends are inclusive. */
export type Period = Pick<AccountantRequest, 'periodFrom' | 'periodTo'>;

export const PERIOD_PRESETS = ['lastQuarter', 'lastYear', 'yearToDate'] as const;

type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export function isInPeriod(date: IsoDate, {periodFrom, periodTo}: Period): boolean {
  return date >= periodFrom && date <= periodTo;
}

export function getQuarterPeriod(date: IsoDate): Period {
  const periodFrom = buildDate(getYear(date), getQuarter(date) * 3 - 2, 1);
  return {periodFrom, periodTo: getMonthEnd(addMonths(periodFrom, 2))};
}

export function getNextQuarterStart(date: IsoDate): IsoDate {
  return addDays(getQuarterPeriod(date).periodTo, 1);
}

export function getPresetPeriod(preset: PeriodPreset, today: IsoDate): Period {
  const year = getYear(today);
  switch (preset) {
    case 'lastQuarter':
      return getQuarterPeriod(addMonths(today, -3));
    case 'lastYear':
      return {periodFrom: buildDate(year - 1, 1, 1), periodTo: buildDate(year - 1, 12, 31)};
    case 'yearToDate':
      return {periodFrom: buildDate(year, 1, 1), periodTo: today};
  }
}

export function findPreset(period: Period, today: IsoDate): PeriodPreset | undefined {
  return PERIOD_PRESETS.find(preset => {
    const {periodFrom, periodTo} = getPresetPeriod(preset, today);
    return periodFrom === period.periodFrom && periodTo === period.periodTo;
  });
}
