import type {TaxPosition} from '../tax/computeTaxPosition';
import {splitIncome} from '../tax/splitIncome';
import type {Transaction} from '../transactions/transaction';

export const EXAMPLE_INCOME_CENTS = 100_000;

/** Whether the rule applies. An imported income is history, and a negative one is a refund. */
export function isNewIncome({type, amountCents, importId, deletedAt}: Transaction): boolean {
  return type === 'income' && amountCents > 0 && importId === null && deletedAt === null;
}

/** Returns the tax share of `EXAMPLE_INCOME_CENTS` collected today, without VAT or ritenuta. */
export function getExampleShareCents(position: TaxPosition): number {
  return splitIncome(position, {
    date: position.context.today,
    amountCents: EXAMPLE_INCOME_CENTS,
    vatCents: 0,
    withholdingCents: 0,
  }).setAsideCents;
}
