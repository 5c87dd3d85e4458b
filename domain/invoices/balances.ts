import {sumCents} from '../money/cents';
import type {Transaction} from '../transactions/transaction';
import type {Invoice, InvoiceTotals} from './invoice';
import {applySign, isLocked, type LockedInvoice} from './invoiceStatus';

export type PaymentState = 'unpaid' | 'partlyPaid' | 'paid' | 'credited' | 'refundDue';

/** The position of an invoice together with its credit notes, payments and refunds. */
export interface InvoiceBalance {
  state: PaymentState;
  /** The money received, less refunds. */
  paidCents: number;
  /** The money that the client still has to pay. Negative when a refund is due. */
  outstandingCents: number;
  /** The VAT and ritenuta that no payment has recorded yet. */
  outstandingVatCents: number;
  outstandingWithholdingCents: number;
  creditNotes: LockedInvoice[];
  payments: Transaction[];
}

interface Ledger {
  /** The id of the first of `documents`. */
  id: string;
  documents: LockedInvoice[];
  payments: Transaction[];
}

function sumDueAmounts(documents: LockedInvoice[]) {
  const sumTotals = (getCents: (totals: InvoiceTotals) => number) =>
    sumCents(documents, entry => applySign(entry, getCents(entry.totals)));
  // Partial credit notes round separately, so a fully credited invoice can be off by a cent.
  if (sumTotals(totals => totals.subtotalCents) === 0) {
    const payableCents = sumTotals(totals => totals.rechargedBolloCents);
    return {payableCents, vatCents: 0, withholdingCents: 0};
  }
  return {
    payableCents: sumTotals(totals => totals.payableCents),
    vatCents: sumTotals(totals => totals.vatCents),
    withholdingCents: sumTotals(totals => totals.withholdingCents),
  };
}

function getPaymentState(payableCents: number, paidCents: number): PaymentState {
  if (paidCents > payableCents) {
    return 'refundDue';
  }
  if (paidCents === payableCents) {
    return payableCents > 0 ? 'paid' : 'credited';
  }
  return paidCents > 0 ? 'partlyPaid' : 'unpaid';
}

function computeBalance({documents, payments}: Ledger): InvoiceBalance {
  const due = sumDueAmounts(documents);
  const withheldCents = sumCents(payments, payment => payment.withholdingCents);
  const paidCents = sumCents(payments, payment => payment.amountCents) - withheldCents;
  return {
    state: getPaymentState(due.payableCents, paidCents),
    paidCents,
    outstandingCents: due.payableCents - paidCents,
    outstandingVatCents: due.vatCents - sumCents(payments, payment => payment.vatCents),
    outstandingWithholdingCents: due.withholdingCents - withheldCents,
    creditNotes: documents.filter(entry => entry.type === 'creditNote'),
    payments,
  };
}

/**
 * Returns the balance of each locked invoice by its id. A credit note has an entry of its own only
 * if the invoice that it credits is unknown, which can happen after an import.
 */
export function computeBalances(
  invoices: readonly Invoice[],
  transactions: readonly Transaction[],
): Map<string, InvoiceBalance> {
  const documents = invoices.filter(isLocked).filter(invoice => invoice.deletedAt === null);
  const ledgers = new Map<string, Ledger>();
  for (const invoice of documents.filter(({type}) => type === 'invoice')) {
    ledgers.set(invoice.id, {id: invoice.id, documents: [invoice], payments: []});
  }
  // A credit note shares the ledger of its invoice, so that a payment can refer to either.
  for (const note of documents.filter(({type}) => type === 'creditNote')) {
    const creditedLedger = ledgers.get(note.creditedInvoiceId ?? note.id);
    const ledger = creditedLedger ?? {id: note.id, documents: [], payments: []};
    ledger.documents.push(note);
    ledgers.set(note.id, ledger);
  }
  for (const transaction of transactions) {
    if (transaction.invoiceId && transaction.type === 'income' && transaction.deletedAt === null) {
      ledgers.get(transaction.invoiceId)?.payments.push(transaction);
    }
  }
  const balances = new Map<string, InvoiceBalance>();
  ledgers.forEach(ledger => balances.set(ledger.id, computeBalance(ledger)));
  return balances;
}
