import {buildDate, getMonth, getYear, toDayjs, type IsoDate, type IsoMonth} from '../dates/isoDate';

const DAYS_PER_WEEK = 7;

/** Returns the weeks of `month`, Monday first. A day of another month is null. */
export function listMonthWeeks(month: IsoMonth): (IsoDate | null)[][] {
  const firstDay = toDayjs(month);
  const dayCount = firstDay.daysInMonth();
  const leadingCount = (firstDay.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK);
  return Array.from({length: weekCount}, (_week, weekIndex) =>
    Array.from({length: DAYS_PER_WEEK}, (_day, weekdayIndex) => {
      const day = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCount + 1;
      return day >= 1 && day <= dayCount ? buildDate(getYear(month), getMonth(month), day) : null;
    }),
  );
}
