import {getYear, type IsoDate} from '../dates/isoDate';
import type {Category} from '../transactions/categories';
import type {Transaction} from '../transactions/transaction';
import {getExpenseTreatment} from './expenseRules';

export interface IssuedInvoice {
  id: string;
  date: IsoDate;
  /** Negative for a credit note. */
  vatCents: number;
  hasBollo: boolean;
}

export interface Asset {
  transactionId: string;
  purchaseYear: number;
  category: Category;
  costCents: number;
  depreciationRate: number;
}

function createMonthTotals() {
  return {
    // By the date of collection or payment.
    revenueCents: 0,
    withholdingCents: 0,
    /** Includes all VAT, reverse-charge VAT too. */
    grossExpenseCents: 0,
    recoverableVatCents: 0,
    // By the date of the invoice.
    invoiceVatCents: 0,
    incomeVatCents: 0,
    inputVatCents: 0,
    reverseChargeVatCents: 0,
    bolloCount: 0,
  };
}

export type MonthTotals = ReturnType<typeof createMonthTotals>;

interface YearTotals {
  months: MonthTotals[];
  /** Excludes depreciated assets. */
  costCentsByCategory: Map<Category, number>;
}

/** The totals of all records. Nothing after it depends on the number of transactions. */
export interface Ledger {
  years: Map<number, YearTotals>;
  assets: Asset[];
}

function createYearTotals(): YearTotals {
  return {months: Array.from({length: 12}, createMonthTotals), costCentsByCategory: new Map()};
}

const EMPTY_YEAR_TOTALS = createYearTotals();

export function getYearTotals(ledger: Ledger, year: number): YearTotals {
  return ledger.years.get(year) ?? EMPTY_YEAR_TOTALS;
}

/** Sums `field` over `year`, or over one `quarter` of it. */
export function sumLedger(
  ledger: Ledger,
  field: keyof MonthTotals,
  {year, quarter}: {year: number; quarter?: number},
): number {
  const {months} = getYearTotals(ledger, year);
  const selectedMonths = quarter ? months.slice(quarter * 3 - 3, quarter * 3) : months;
  return selectedMonths.reduce((sum, month) => sum + month[field], 0);
}

const ZERO_CHAR_CODE = 48;

/** Unlike `getYear` and `getMonth` it allocates no substring, which would dominate this pass. */
function parseDigits(text: string, startIndex: number, endIndex: number): number {
  let value = 0;
  for (let index = startIndex; index < endIndex; index++) {
    value = value * 10 + text.charCodeAt(index) - ZERO_CHAR_CODE;
  }
  return value;
}

function ensureYearTotals(ledger: Ledger, date: IsoDate): YearTotals {
  const year = parseDigits(date, 0, 4);
  let totals = ledger.years.get(year);
  if (!totals) {
    totals = createYearTotals();
    ledger.years.set(year, totals);
  }
  return totals;
}

function ensureMonthTotals(ledger: Ledger, date: IsoDate): MonthTotals {
  const totals = ensureYearTotals(ledger, date).months[parseDigits(date, 5, 7) - 1];
  if (!totals) {
    throw new RangeError(`date must have a month from 01 to 12, received ${date}`);
  }
  return totals;
}

function postIncome(ledger: Ledger, income: Transaction, invoiceIds: ReadonlySet<string>): void {
  const month = ensureMonthTotals(ledger, income.date);
  month.revenueCents += income.amountCents - income.vatCents;
  month.withholdingCents += income.withholdingCents;
  const isVatOnInvoice = income.invoiceId !== null && invoiceIds.has(income.invoiceId);
  if (!isVatOnInvoice) {
    const vatMonth = income.invoiceDate ? ensureMonthTotals(ledger, income.invoiceDate) : month;
    vatMonth.incomeVatCents += income.vatCents;
  }
}

function postExpense(ledger: Ledger, expense: Transaction): void {
  const {date, invoiceDate, category} = expense;
  const {reverseChargeVatCents, recoverableVatCents, costCents, depreciationRate} =
    getExpenseTreatment(expense);
  const month = ensureMonthTotals(ledger, date);
  month.grossExpenseCents += expense.amountCents + reverseChargeVatCents;
  month.recoverableVatCents += recoverableVatCents;

  const vatMonth = invoiceDate ? ensureMonthTotals(ledger, invoiceDate) : month;
  vatMonth.inputVatCents += recoverableVatCents;
  vatMonth.reverseChargeVatCents += reverseChargeVatCents;

  if (depreciationRate === null) {
    const {costCentsByCategory} = ensureYearTotals(ledger, date);
    costCentsByCategory.set(category, (costCentsByCategory.get(category) ?? 0) + costCents);
  } else {
    ledger.assets.push({
      transactionId: expense.id,
      purchaseYear: getYear(date),
      category,
      costCents,
      depreciationRate,
    });
  }
}

export function buildLedger(
  transactions: readonly Transaction[],
  invoices: readonly IssuedInvoice[],
): Ledger {
  const ledger: Ledger = {years: new Map(), assets: []};
  for (const invoice of invoices) {
    const month = ensureMonthTotals(ledger, invoice.date);
    month.invoiceVatCents += invoice.vatCents;
    month.bolloCount += invoice.hasBollo ? 1 : 0;
  }
  const invoiceIds = new Set(invoices.map(invoice => invoice.id));
  for (const transaction of transactions) {
    if (transaction.deletedAt !== null) {
      continue;
    }
    if (transaction.type === 'income') {
      postIncome(ledger, transaction, invoiceIds);
    } else {
      postExpense(ledger, transaction);
    }
  }
  return ledger;
}
