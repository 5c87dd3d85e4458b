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
  const documentIds = new Set(documents.map(({id}) => id));
  const ledgers = new Map<string, Ledger>();
  const ledgersByDocumentId = new Map<string | null, Ledger>();
  for (const entry of documents) {
    const creditedId = entry.type === 'creditNote' ? entry.creditedInvoiceId : null;
    const ledgerId = creditedId !== null && documentIds.has(creditedId) ? creditedId : entry.id;
    const ledger = ledgers.get(ledgerId) ?? {documents: [], payments: []};
    ledger.documents.push(entry);
    ledgers.set(ledgerId, ledger);
    ledgersByDocumentId.set(entry.id, ledger);
  }
  for (const transaction of transactions) {
    if (transaction.type === 'income' && transaction.deletedAt === null) {
      ledgersByDocumentId.get(transaction.invoiceId)?.payments.push(transaction);
    }
  }
  return new Map([...ledgers].map(([id, ledger]) => [id, computeBalance(ledger)]));
}
