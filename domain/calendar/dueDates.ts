import {buildDate, type IsoDate} from '../dates/isoDate';
import {getYearRules} from '../tax/estimate/yearRules';
import {getTaxParameters} from '../tax/parameters';
import type {TaxContext} from '../tax/taxContext';
import {postponeDueDate} from './workingDays';

export const QUARTERS = [1, 2, 3, 4] as const;

export type Quarter = (typeof QUARTERS)[number];

function buildDueDate(year: number, month: number, day: number): IsoDate {
  return postponeDueDate(buildDate(year, month, day));
}

/** Returns the date in `paymentYear` of last year's saldo and this year's first acconto. */
export function getSaldoDueDate(context: TaxContext, paymentYear: number): IsoDate {
  const {regime, settings} = getYearRules(context, paymentYear - 1);
  const {extendedSaldoDate} = getTaxParameters(paymentYear);
  return extendedSaldoDate && (regime === 'forfettario' || settings.hasIsa)
    ? extendedSaldoDate
    : buildDueDate(paymentYear, 6, 30);
}

export function getSecondAccontoDueDate(taxYear: number): IsoDate {
  return buildDueDate(taxYear, 11, 30);
}

/** The 16th of the second month after the quarter: fixed INPS and reverse-charge VAT. */
export function getQuarterDueDate(taxYear: number, quarter: Quarter): IsoDate {
  return quarter === 4
    ? buildDueDate(taxYear + 1, 2, 16)
    : buildDueDate(taxYear, quarter * 3 + 2, 16);
}

/** The fourth quarter is paid with the annual balance. */
export function getVatDueDate(taxYear: number, quarter: Quarter): IsoDate {
  return quarter === 4 ? buildDueDate(taxYear + 1, 3, 16) : getQuarterDueDate(taxYear, quarter);
}

export function getVatAccontoDueDate(taxYear: number): IsoDate {
  return buildDueDate(taxYear, 12, 27);
}

/** The date of a quarter's LIPE, and of its bollo before any deferral. */
export function getQuarterFilingDate(taxYear: number, quarter: Quarter): IsoDate {
  switch (quarter) {
    case 1:
      return buildDueDate(taxYear, 5, 31);
    case 2:
      return buildDueDate(taxYear, 9, 30);
    case 3:
      return buildDueDate(taxYear, 11, 30);
    case 4:
      return buildDueDate(taxYear + 1, 2, (taxYear + 1) % 4 === 0 ? 29 : 28);
  }
}

export function getIncomeTaxReturnDate(taxYear: number): IsoDate {
  return buildDueDate(taxYear + 1, 10, 31);
}

export function getVatReturnDate(taxYear: number): IsoDate {
  return buildDueDate(taxYear + 1, 4, 30);
}

/** Returns the earliest quarter of `taxYear` whose VAT is due on or after `date`, or else the fourth. */
export function getFirstUnpaidVatQuarter(taxYear: number, date: IsoDate): Quarter {
  return QUARTERS.find(quarter => getVatDueDate(taxYear, quarter) >= date) ?? 4;
}
