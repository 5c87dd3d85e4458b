// Income that is not linked to its invoice counts twice: its VAT at once, and its revenue when the
// invoice's payment is recorded too. These matches let each of the two forms offer the link.
import {addDays} from '../dates/isoDate';
import {NAMED_INVOICE_WINDOW} from '../imports/plan/matchPayments';
import {getNameWords} from '../receipts/counterpartyName';
import type {Transaction} from '../transactions/transaction';
import {getCashFlowCents} from '../transactions/transactionAmounts';
import type {TransactionDraft} from '../transactions/transactionDraft';
import type {InvoiceBalance} from './balances';
import {getClientName} from './clients';
import type {Invoice} from './invoice';
import type {InvoiceListItem} from './invoiceList';
import {buildPaymentTransaction, type Payment} from './payments';

export interface PaymentMatch {
  invoice: Invoice;
  payment: Payment;
  isFull: boolean;
}

/** Accepts the outstanding amount both before and after ritenuta. */
function isFullPayment(income: TransactionDraft, balance: InvoiceBalance): boolean {
  return (
    getCashFlowCents(income) === balance.outstandingCents ||
    income.amountCents === balance.outstandingCents + balance.outstandingWithholdingCents
  );
}

function namesClient({counterparty}: TransactionDraft, invoice: Invoice): boolean {
  const words = getNameWords(counterparty);
  const clientWords = getNameWords(getClientName(invoice.client));
  return words.length > 0 && words.every(word => clientWords.includes(word));
}

/**
 * Returns the invoice that a new `income` probably pays: by amount and client, then by amount, then
 * by client for a part payment. `unpaidItems` are newest first, and the oldest match wins.
 */
export function findInvoiceForIncome(
  income: TransactionDraft,
  unpaidItems: readonly InvoiceListItem[],
): PaymentMatch | null {
  const cashCents = getCashFlowCents(income);
  if (income.type !== 'income' || cashCents <= 0) {
    return null;
  }
  const candidates = [...unpaidItems].reverse().flatMap(({invoice, balance}) => {
    if (!balance) {
      return [];
    }
    const isFull = isFullPayment(income, balance);
    const payment = {date: income.date, cashCents: isFull ? balance.outstandingCents : cashCents};
    return payment.cashCents <= balance.outstandingCents ? {invoice, payment, isFull} : [];
  });
  return (
    candidates.find(({invoice, isFull}) => isFull && namesClient(income, invoice)) ??
    candidates.find(({isFull}) => isFull) ??
    candidates.find(({invoice}) => namesClient(income, invoice)) ??
    null
  );
}

/** Returns a recorded income that belongs to no invoice, and would settle this one. */
export function findIncomeForInvoice(
  invoice: Invoice,
  balance: InvoiceBalance,
  transactions: readonly Transaction[],
): Transaction | null {
  if (balance.outstandingCents <= 0) {
    return null;
  }
  const firstDate = addDays(invoice.date, -NAMED_INVOICE_WINDOW.daysBefore);
  const candidates = transactions
    .filter(({type, invoiceId}) => type === 'income' && invoiceId === null)
    .filter(income => income.date >= firstDate && isFullPayment(income, balance));
  return candidates.find(income => namesClient(income, invoice)) ?? candidates[0] ?? null;
}

/** Makes `income` the payment that settles `invoice`, with the invoice's VAT and ritenuta. */
export function linkIncome(
  income: Transaction,
  invoice: Invoice,
  balance: InvoiceBalance,
): Transaction {
  const payment = {date: income.date, cashCents: balance.outstandingCents};
  return {
    ...income,
    ...buildPaymentTransaction(invoice, balance, payment),
    category: income.category,
    invoiceDate: null,
  };
}
