import type {IsoDate} from '../dates/isoDate';
import {AppError} from '../errors/AppError';
import {multiplyCents} from '../money/cents';
import {DEFAULT_CATEGORIES} from '../transactions/categories';
import type {Transaction} from '../transactions/transaction';
import type {InvoiceBalance} from './balances';
import {getClientName} from './clients';
import type {Invoice} from './invoice';

export interface Payment {
  /** The day on which the money moved, which decides the tax year of the income. */
  date: IsoDate;
  /** The money that moved, so net of ritenuta. Positive for a refund too. */
  cashCents: number;
}

/** The amount that settles `balance` in full, as a payment or as a refund. */
export function getSettlementCents(balance: InvoiceBalance): number {
  return Math.abs(balance.outstandingCents);
}

export function getSettlementKind(balance: InvoiceBalance): 'payment' | 'refund' {
  return balance.state === 'refundDue' ? 'refund' : 'payment';
}

/**
 * Returns the fields of the income transaction for a payment, negative if a refund is due. VAT and
 * ritenuta are shares of what is outstanding, so instalments add up to the invoice exactly.
 */
export function buildPaymentTransaction(
  invoice: Invoice,
  balance: InvoiceBalance,
  {date, cashCents}: Payment,
) {
  const settlementCents = getSettlementCents(balance);
  if (cashCents <= 0 || cashCents > settlementCents) {
    throw new AppError(
      cashCents <= 0 ? 'amountZero' : 'invoicePaymentTooLarge',
      `cashCents must be from 1 to ${settlementCents}, received ${cashCents}`,
    );
  }
  const share = cashCents / settlementCents;
  const withholdingCents = multiplyCents(balance.outstandingWithholdingCents, share);
  return {
    type: 'income',
    date,
    amountCents: Math.sign(balance.outstandingCents) * cashCents + withholdingCents,
    vatCents: multiplyCents(balance.outstandingVatCents, share),
    withholdingCents,
    category: DEFAULT_CATEGORIES.income,
    counterparty: getClientName(invoice.client),
    invoiceId: invoice.id,
  } satisfies Partial<Transaction>;
}
