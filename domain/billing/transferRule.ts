import type {TaxPosition} from '../tax/computeTaxPosition';
import {splitIncome, type IncomeSplit} from '../tax/splitIncome';
import type {Transaction} from '../transactions/transaction';

export const EXAMPLE_INCOME_CENTS = 100_000;

/** Whether the rule applies. An imported income is history, and a negative one is a refund. */
export function isNewIncome({type, amountCents, importId, deletedAt}: Transaction): boolean {
  return type === 'income' && amountCents > 0 && importId === null && deletedAt === null;
}

/** Splits `EXAMPLE_INCOME_CENTS` collected today, without VAT or ritenuta. */
export function splitExampleIncome(position: TaxPosition): IncomeSplit {
  return splitIncome(position, {
    date: position.context.today,
    amountCents: EXAMPLE_INCOME_CENTS,
    vatCents: 0,
    withholdingCents: 0,
  });
}
