import {postponeDueDate} from '../../calendar/workingDays';
import {buildDate, getMonth, getYear, toDayjs, type IsoDate} from '../../dates/isoDate';
import {roundHalfUp} from '../../money/cents';
import {CalculationBuilder, citeRule} from '../calculation/CalculationBuilder';
import {getTaxParameters} from '../parameters';
import {buildRow, type ScheduledRow} from './taxRow';

export interface InstalmentTerm {
  dueDate: IsoDate;
  interestRate: number;
}

const INSTALMENT_DAY = 16;

function roundRate(rate: number): number {
  return roundHalfUp(rate * 10_000) / 10_000;
}

/** Returns every possible instalment: `firstDueDate`, then each 16th through December. */
export function listInstalmentTerms(firstDueDate: IsoDate): InstalmentTerm[] {
  const year = getYear(firstDueDate);
  const {yearlyRate, monthlyRate} = getTaxParameters(year).instalments;
  // Interest runs on the commercial calendar, in which every month has 30 days.
  const firstDay = Math.min(30, toDayjs(firstDueDate).date());
  const monthOffset = firstDay < INSTALMENT_DAY ? 0 : 1;
  const secondMonth = getMonth(firstDueDate) + monthOffset;
  const secondRate = roundRate((yearlyRate * (monthOffset * 30 + INSTALMENT_DAY - firstDay)) / 360);
  const laterTerms = Array.from({length: 13 - secondMonth}, (_, index) => ({
    dueDate: postponeDueDate(buildDate(year, secondMonth + index, INSTALMENT_DAY)),
    interestRate: roundRate(secondRate + index * monthlyRate),
  }));
  return [{dueDate: firstDueDate, interestRate: 0}, ...laterTerms];
}

/** Returns a principal row and an interest row per instalment. The last takes the remainder. */
export function splitRow(row: ScheduledRow, instalmentCount: number): ScheduledRow[] {
  const {amount, isEstimate} = row;
  const terms = listInstalmentTerms(row.dueDate).slice(0, instalmentCount);
  const {minRowCents} = getTaxParameters(getYear(row.dueDate)).f24;
  const regularCents = roundHalfUp(amount.amountCents / terms.length);

  return terms.flatMap(({dueDate, interestRate}, index) => {
    const key = {...row.key, instalmentNumber: index + 1};
    const principal = new CalculationBuilder().addResult(amount);
    if (key.instalmentNumber < terms.length) {
      principal.divideBy('instalmentCount', terms.length);
    } else {
      principal.subtractAmount('earlierInstalments', regularCents * index, citeRule('instalments'));
    }
    const principalRow = buildRow({key, dueDate, isEstimate}, principal);
    const interest = new CalculationBuilder()
      .addResult(principalRow.amount)
      .multiplyBy('instalmentInterestRate', interestRate, 'instalments')
      .dropUpTo('belowMinimum', minRowCents - 1, 'instalments');
    const interestKey = {...key, isInterest: true};
    return [principalRow, buildRow({key: interestKey, dueDate, isEstimate}, interest)];
  });
}
