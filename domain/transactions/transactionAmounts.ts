import {getYear, type IsoDate} from '../dates/isoDate';
import {multiplyCents, sumCents} from '../money/cents';
import {getTaxParameters} from '../tax/parameters';
import type {TransactionErrorCode} from './errorCodes';
import type {Transaction} from './transaction';

type Amounts = Pick<Transaction, 'amountCents' | 'vatCents' | 'withholdingCents'>;

/** Returns the VAT that `amountCents` includes at `vatRate`. */
export function extractVat(amountCents: number, vatRate: number): number {
  return amountCents - multiplyCents(amountCents, 1 / (1 + vatRate));
}

/** Returns the usual ritenuta d'acconto, which applies to the amount net of VAT. */
export function computeStandardWithholding(amountCents: number, vatCents: number, date: IsoDate) {
  return multiplyCents(amountCents - vatCents, getTaxParameters(getYear(date)).withholdingRate);
}

/** Returns the money that moved: positive into the bank account, negative out of it. */
export function getCashFlowCents(transaction: Amounts & Pick<Transaction, 'type'>): number {
  const {type, amountCents, withholdingCents} = transaction;
  return type === 'income' ? amountCents - withholdingCents : withholdingCents - amountCents;
}

/** Returns the amount as a list shows it: before ritenuta, and negative for money spent. */
export function getListedAmountCents({type, amountCents}: Transaction): number {
  return type === 'income' ? amountCents : -amountCents;
}

/** Sums the amounts as a list shows them: with VAT, before ritenute and less refunds. */
export function sumTransactions(transactions: readonly Transaction[]) {
  const sumType = (type: Transaction['type']) =>
    sumCents(transactions, item => (item.type === type ? item.amountCents : 0));
  return {incomeCents: sumType('income'), expenseCents: sumType('expense')};
}

/** Checks the amounts of a form against each other. */
export function findAmountsError(amounts: Amounts): TransactionErrorCode | null {
  const netCents = Math.abs(amounts.amountCents) - Math.abs(amounts.vatCents);
  if (netCents < 0) {
    return 'vatExceedsAmount';
  }
  return Math.abs(amounts.withholdingCents) > netCents ? 'withholdingExceedsAmount' : null;
}
