import type {CalendarEntry} from '../calendar/calendarEntry';
import type {Levy} from '../calendar/deadline';
import {getIncomeTaxReturnDate, getVatReturnDate} from '../calendar/dueDates';
import type {F24Row} from '../calendar/f24Rows';
import {isInpsLevy} from '../calendar/rowKey';
import {buildDate, countDaysBetween, getYear, type IsoDate} from '../dates/isoDate';
import type {Calculation} from './calculation/calculation';
import {CalculationBuilder} from './calculation/CalculationBuilder';
import type {TaxPosition} from './computeTaxPosition';
import {getYearRules} from './estimate/yearRules';
import {getTaxParameters} from './parameters';
import type {TaxContext} from './taxContext';

interface RavvedimentoCodes {
  penaltyCode: string;
  interestCode: string;
}

export interface LateRow extends RavvedimentoCodes {
  row: F24Row;
  penalty: Calculation;
  interest: Calculation;
}

export interface Ravvedimento {
  daysLate: number;
  lateRows: LateRow[];
  /** The entry's total with the penalties and the interest. */
  total: Calculation;
  extraCents: number;
  /** INPS charges its own civil penalties, which `total` leaves out. */
  hasInpsRows: boolean;
}

const SUBSTITUTE_TAX_CODES = {penaltyCode: '8944', interestCode: '1944'};

const CODES_BY_LEVY: Partial<Record<Levy, RavvedimentoCodes>> = {
  incomeTax: {penaltyCode: '8901', interestCode: '1989'},
  regionalTax: {penaltyCode: '8902', interestCode: '1994'},
  municipalTax: {penaltyCode: '8926', interestCode: '1998'},
  vat: {penaltyCode: '8904', interestCode: '1991'},
  reverseChargeVat: {penaltyCode: '8904', interestCode: '1991'},
  bollo: {penaltyCode: '2525', interestCode: '2526'},
};

function findCodes(context: TaxContext, {key}: F24Row): RavvedimentoCodes | undefined {
  return key.levy === 'incomeTax' && getYearRules(context, key.taxYear).regime === 'forfettario'
    ? SUBSTITUTE_TAX_CODES
    : CODES_BY_LEVY[key.levy];
}

function getPenaltyRate(levy: Levy, dueDate: IsoDate, today: IsoDate): number {
  const year = getYear(dueDate);
  const {daily, tiers, rateUntilFiling, rateAfterFiling} = getTaxParameters(year).ravvedimento;
  const daysLate = countDaysBetween(dueDate, today);
  if (daysLate <= daily.maxDayCount) {
    return daily.rate * daysLate;
  }
  const tier = tiers.find(({maxDayCount}) => daysLate <= maxDayCount);
  if (tier) {
    return tier.rate;
  }
  const isVat = levy === 'vat' || levy === 'reverseChargeVat';
  const filingDate = isVat ? getVatReturnDate(year) : getIncomeTaxReturnDate(year);
  return today <= filingDate ? rateUntilFiling : rateAfterFiling;
}

function computePenalty({key, amount}: F24Row, dueDate: IsoDate, today: IsoDate): Calculation {
  return new CalculationBuilder({row: key, count: countDaysBetween(dueDate, today)})
    .startWith(amount)
    .multiplyBy('penaltyRate', getPenaltyRate(key.levy, dueDate, today), 'ravvedimento')
    .build('penalty');
}

/** Each calendar year's days accrue at that year's legal rate. */
function computeLateInterest({key, amount}: F24Row, dueDate: IsoDate, today: IsoDate): Calculation {
  const builder = new CalculationBuilder({row: key});
  for (let year = getYear(dueDate); year <= getYear(today); year++) {
    const startDate = year === getYear(dueDate) ? dueDate : buildDate(year - 1, 12, 31);
    const endDate = year === getYear(today) ? today : buildDate(year, 12, 31);
    const count = countDaysBetween(startDate, endDate);
    builder.addResult(
      new CalculationBuilder({year, count})
        .startWith(amount)
        .multiplyBy('legalInterestRate', getTaxParameters(year).legalInterestRate, 'ravvedimento')
        .multiplyBy('lateDayShare', count / 365, 'ravvedimento')
        .build('yearLateInterest'),
    );
  }
  return builder.build('lateInterest');
}

/** Returns the cost of paying `entry` today with ravvedimento operoso, or null unless overdue. */
export function computeRavvedimento(
  {context}: TaxPosition,
  entry: CalendarEntry,
): Ravvedimento | null {
  if (entry.state !== 'overdue' || entry.custom) {
    return null;
  }
  const {today} = context;
  const debits = entry.rows.filter(row => row.amount.amountCents > 0 && !row.key.isInterest);
  const lateRows = debits.flatMap(row => {
    const codes = findCodes(context, row);
    if (!codes) {
      return [];
    }
    const penalty = computePenalty(row, entry.date, today);
    return [{...codes, row, penalty, interest: computeLateInterest(row, entry.date, today)}];
  });
  const total = new CalculationBuilder({date: today})
    .startWith(entry.total)
    .addResults(lateRows.flatMap(({penalty, interest}) => [penalty, interest]))
    .build('ravvedimentoTotal');
  return {
    daysLate: countDaysBetween(entry.date, today),
    lateRows,
    total,
    extraCents: total.amountCents - entry.total.amountCents,
    hasInpsRows: debits.some(row => isInpsLevy(row.key.levy)),
  };
}
