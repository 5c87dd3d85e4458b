import {getFirstUnpaidVatQuarter, QUARTERS, type Quarter} from '../calendar/dueDates';
import {buildDate, getYear, type IsoDate} from '../dates/isoDate';
import {sumCents} from '../money/cents';
import type {OpeningFigures} from '../taxProfile/taxProfile';
import type {Transaction} from '../transactions/transaction';
import {buildLedger, sumLedger, type IssuedInvoice, type Ledger} from './ledger';

/** The part of a year's opening figures that no transaction before the cutoff itemises. */
export interface OpeningRemainder {
  revenueCents: number;
  expenseCents: number;
  withholdingCents: number;
  /** The quarter that carries `vatCents` and `vatCreditCents`. */
  vatQuarter: Quarter;
  vatCents: number;
  vatCreditCents: number;
}

type OpeningTotals = Record<Exclude<keyof OpeningRemainder, 'vatQuarter'>, number | null>;

function subtractItemised(openingCents: number | null, itemisedCents: number): number {
  return openingCents ? Math.max(0, openingCents - itemisedCents) : 0;
}

/** `figures.vatCents` covers the quarters from `vatQuarter` on. */
function computeRemainder(
  figures: OpeningTotals,
  itemised: Ledger,
  year: number,
  vatQuarter: Quarter,
): OpeningRemainder {
  const expenseCents =
    sumLedger(itemised, 'grossExpenseCents', {year}) -
    sumLedger(itemised, 'recoverableVatCents', {year});
  const vatCents = sumCents(
    QUARTERS.filter(quarter => quarter >= vatQuarter),
    quarter =>
      sumLedger(itemised, 'invoiceVatCents', {year, quarter}) +
      sumLedger(itemised, 'incomeVatCents', {year, quarter}) +
      sumLedger(itemised, 'reverseChargeVatCents', {year, quarter}) -
      sumLedger(itemised, 'inputVatCents', {year, quarter}),
  );
  // If these quarters owe VAT, all of the credit is older, and their purchases cannot itemise it.
  const itemisedCreditCents = figures.vatCents ? 0 : Math.max(0, -vatCents);
  const revenueCents = sumLedger(itemised, 'revenueCents', {year});
  const withholdingCents = sumLedger(itemised, 'withholdingCents', {year});
  return {
    revenueCents: subtractItemised(figures.revenueCents, revenueCents),
    expenseCents: subtractItemised(figures.expenseCents, expenseCents),
    withholdingCents: subtractItemised(figures.withholdingCents, withholdingCents),
    vatQuarter,
    vatCents: subtractItemised(figures.vatCents, vatCents),
    vatCreditCents: subtractItemised(figures.vatCreditCents, itemisedCreditCents),
  };
}

/** Returns the remainders of the cutoff's year and the year before it, by year. */
export function computeOpeningRemainders(
  opening: OpeningFigures | null,
  transactions: readonly Transaction[],
  invoices: readonly IssuedInvoice[],
): Map<number, OpeningRemainder> {
  if (!opening) {
    return new Map();
  }
  const {cutoffDate, priorYear, currentYear} = opening;
  const year = getYear(cutoffDate);
  const firstDate = buildDate(year - 1, 1, 1);
  const isItemising = ({date}: {date: IsoDate}) => date >= firstDate && date < cutoffDate;
  const itemised = buildLedger(transactions.filter(isItemising), invoices.filter(isItemising));
  const priorTotals = {...priorYear, vatCents: priorYear.lastQuarterVatCents};
  const currentTotals = {...currentYear, vatCents: currentYear.unpaidVatCents};
  return new Map([
    [year - 1, computeRemainder(priorTotals, itemised, year - 1, 4)],
    [
      year,
      computeRemainder(currentTotals, itemised, year, getFirstUnpaidVatQuarter(year, cutoffDate)),
    ],
  ]);
}
