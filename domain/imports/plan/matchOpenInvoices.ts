import {computeBalances} from '../../invoices/balances';
import {getClientName} from '../../invoices/clients';
import type {Invoice} from '../../invoices/invoice';
import type {Transaction} from '../../transactions/transaction';
import {matchInvoices, type CashFlow} from './matchPayments';

interface OpenInvoice extends CashFlow {
  number: string;
}

function listOpenInvoices(
  invoices: readonly Invoice[],
  transactions: readonly Transaction[],
): OpenInvoice[] {
  const balances = computeBalances(invoices, transactions);
  return invoices
    .map(({id, date, number, client}) => ({
      id,
      date,
      number: number ?? '',
      cashCents: balances.get(id)?.outstandingCents ?? 0,
      counterparty: getClientName(client),
      description: '',
    }))
    .filter(({cashCents}) => cashCents > 0);
}

/**
 * Returns, by payment id, the issued invoice that each payment settles: either what its credit
 * notes have left, or the amount that was due before them.
 */
export function matchOpenInvoices(
  payments: readonly CashFlow[],
  invoices: readonly Invoice[],
  transactions: readonly Transaction[],
): Map<string, OpenInvoice> {
  const netMatches = matchInvoices(payments, listOpenInvoices(invoices, transactions));
  const settledIds = new Set([...netMatches.values()].map(({id}) => id));
  const creditedIds = new Set(invoices.map(invoice => invoice.creditedInvoiceId));
  const creditedInvoices = invoices.filter(({id}) => creditedIds.has(id) && !settledIds.has(id));
  const grossMatches = matchInvoices(
    payments.filter(payment => !netMatches.has(payment.id)),
    listOpenInvoices(creditedInvoices, transactions),
  );
  return new Map([...netMatches, ...grossMatches]);
}
