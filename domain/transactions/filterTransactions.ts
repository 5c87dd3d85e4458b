import {getIsoMonth, getQuarter, getYear, type IsoMonth} from '../dates/isoDate';
import {getExpenseTreatment} from '../tax/expenseRules';
import type {Category} from './categories';
import type {Transaction} from './transaction';

/** A transaction must meet every criterion that is present. */
export interface TransactionFilter {
  type?: Transaction['type'];
  year?: number;
  month?: IsoMonth;
  category?: Category;
  isForeignService?: boolean;
  isDepreciated?: boolean;
  /** Selects transactions whose own VAT, not an issued invoice's, counts in that quarter. */
  vatPeriod?: {year: number; quarter: number};
}

function hasVatIn(transaction: Transaction, year: number, quarter: number): boolean {
  const {invoiceId, invoiceDate, date, vatCents, isForeignService} = transaction;
  const vatDate = invoiceDate ?? date;
  const hasOwnVat = invoiceId === null && (vatCents !== 0 || isForeignService);
  return hasOwnVat && getYear(vatDate) === year && getQuarter(vatDate) === quarter;
}

function isAsset(transaction: Transaction): boolean {
  return getExpenseTreatment(transaction).depreciationRate !== null;
}

export function filterTransactions(
  transactions: readonly Transaction[],
  {type, year, month, category, isForeignService, isDepreciated, vatPeriod}: TransactionFilter,
): Transaction[] {
  return transactions.filter(
    transaction =>
      transaction.deletedAt === null &&
      (type === undefined || transaction.type === type) &&
      (year === undefined || getYear(transaction.date) === year) &&
      (month === undefined || getIsoMonth(transaction.date) === month) &&
      (category === undefined || transaction.category === category) &&
      (isForeignService === undefined || transaction.isForeignService === isForeignService) &&
      (isDepreciated === undefined || isAsset(transaction) === isDepreciated) &&
      (vatPeriod === undefined || hasVatIn(transaction, vatPeriod.year, vatPeriod.quarter)),
  );
}
