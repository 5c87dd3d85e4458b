import {getVatDueDate, QUARTERS, type Quarter} from '../calendar/dueDates';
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
  /** The quarter that carries the unpaid VAT. Null when the user entered none. */
  vatQuarter: Quarter | null;
  vatCents: number;
}

function subtractItemised(openingCents: number | null, itemisedCents: number): number {
  return openingCents ? Math.max(0, openingCents - itemisedCents) : 0;
}

function computeRemainder(
  figures: OpeningFigures['currentYear'],
  itemised: Ledger,
  year: number,
  firstUnpaidQuarter: Quarter,
): OpeningRemainder {
  const expenseCents =
    sumLedger(itemised, 'grossExpenseCents', {year}) -
    sumLedger(itemised, 'recoverableVatCents', {year});
  const vatCents = sumCents(
    QUARTERS.filter(quarter => quarter >= firstUnpaidQuarter),
    quarter =>
      sumLedger(itemised, 'invoiceVatCents', {year, quarter}) +
      sumLedger(itemised, 'incomeVatCents', {year, quarter}) +
      sumLedger(itemised, 'reverseChargeVatCents', {year, quarter}) -
      sumLedger(itemised, 'inputVatCents', {year, quarter}),
  );
  const revenueCents = sumLedger(itemised, 'revenueCents', {year});
  const withholdingCents = sumLedger(itemised, 'withholdingCents', {year});
  return {
    revenueCents: subtractItemised(figures.revenueCents, revenueCents),
    expenseCents: subtractItemised(figures.expenseCents, expenseCents),
    withholdingCents: subtractItemised(figures.withholdingCents, withholdingCents),
    vatQuarter: figures.unpaidVatCents ? firstUnpaidQuarter : null,
    vatCents: subtractItemised(figures.unpaidVatCents, vatCents),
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
  const {cutoffDate} = opening;
  const year = getYear(cutoffDate);
  const firstDate = buildDate(year - 1, 1, 1);
  const isItemising = ({date}: {date: IsoDate}) => date >= firstDate && date < cutoffDate;
  const itemised = buildLedger(transactions.filter(isItemising), invoices.filter(isItemising));
  const firstUnpaidQuarter =
    QUARTERS.find(quarter => getVatDueDate(year, quarter) >= cutoffDate) ?? 4;
  return new Map([
    [year - 1, computeRemainder(opening.priorYear, itemised, year - 1, 4)],
    [year, computeRemainder(opening.currentYear, itemised, year, firstUnpaidQuarter)],
  ]);
}
