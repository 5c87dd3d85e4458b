import type {IsoDate} from '../../dates/isoDate';
import {computeBalances} from '../../invoices/balances';
import type {Invoice} from '../../invoices/invoice';
import {buildPaymentTransaction, getSettlementCents, type Payment} from '../../invoices/payments';
import type {Transaction} from '../../transactions/transaction';

type PaymentFields = ReturnType<typeof buildPaymentTransaction>;

export type PaymentLedger = ReturnType<typeof createPaymentLedger>;

/** Tracks the balances of `invoices` while an import records payments against them. */
export function createPaymentLedger(
  invoices: readonly Invoice[],
  transactions: readonly Transaction[],
) {
  const invoicesById = new Map(invoices.map(invoice => [invoice.id, invoice]));
  const balances = computeBalances(invoices, transactions);
  const uncreditedBalances = computeBalances(
    invoices.filter(({type}) => type === 'invoice'),
    transactions,
  );

  function postPayment(fields: PaymentFields): PaymentFields {
    const balance = balances.get(fields.invoiceId);
    if (balance) {
      balance.outstandingCents -= fields.amountCents - fields.withholdingCents;
      balance.outstandingVatCents -= fields.vatCents;
      balance.outstandingWithholdingCents -= fields.withholdingCents;
    }
    return fields;
  }

  /** Returns null if the invoice is unknown, or was never owed that much. */
  function recordPayment(invoiceId: string, payment: Payment): PaymentFields | null {
    const invoice = invoicesById.get(invoiceId);
    const balance = [balances.get(invoiceId), uncreditedBalances.get(invoiceId)].find(
      candidate => candidate && candidate.outstandingCents >= payment.cashCents,
    );
    return invoice && balance
      ? postPayment(buildPaymentTransaction(invoice, balance, payment))
      : null;
  }

  /** Collects what remains of an invoice, or refunds what a credit note leaves overpaid. */
  function recordSettlement(
    {id, type, creditedInvoiceId}: Invoice,
    date: IsoDate,
  ): PaymentFields | null {
    const ledgerId = balances.has(id) ? id : (creditedInvoiceId ?? id);
    const invoice = invoicesById.get(ledgerId);
    const balance = balances.get(ledgerId);
    const dueSign = type === 'creditNote' ? -1 : 1;
    if (!invoice || !balance || Math.sign(balance.outstandingCents) !== dueSign) {
      return null;
    }
    return postPayment(
      buildPaymentTransaction(invoice, balance, {date, cashCents: getSettlementCents(balance)}),
    );
  }

  function getOutstandingCents(invoiceId: string): number {
    return balances.get(invoiceId)?.outstandingCents ?? 0;
  }

  return {recordPayment, recordSettlement, getOutstandingCents};
}
