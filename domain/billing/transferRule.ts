import type {SetAside} from '../setAside/setAside';
import type {TaxPosition} from '../tax/computeTaxPosition';
import {splitIncome, type IncomeSplit} from '../tax/splitIncome';
import type {Transaction} from '../transactions/transaction';
import {getTransferLimitCents} from './transferLimit';

export const EXAMPLE_INCOME_CENTS = 100_000;

/** The fields of an income on which the amount of its transfer depends. */
const FIGURE_FIELDS = [
  'type',
  'date',
  'amountCents',
  'vatCents',
  'withholdingCents',
  'deletedAt',
] as const;

/** Whether the rule applies. An imported income is history, and a negative one is a refund. */
export function isNewIncome({type, amountCents, importId, deletedAt}: Transaction): boolean {
  return type === 'income' && amountCents > 0 && importId === null && deletedAt === null;
}

export function hasChangedFigures(before: Transaction, after: Transaction): boolean {
  return FIGURE_FIELDS.some(field => before[field] !== after[field]);
}

/** Returns the tax share of `income`, which `position` includes, within the transfer limit. */
export function getRuleTransferCents(position: TaxPosition, income: Transaction): number {
  const shareCents = isNewIncome(income) ? splitIncome(position, income, income).setAsideCents : 0;
  return Math.min(shareCents, getTransferLimitCents(position.setAside));
}

/**
 * Whether `transfer` still follows edits of its income. The rule deletes a transfer with
 * `amountCents` 0 and can restore it. One that the user cancelled keeps its amount, and is final.
 */
export function isRevisable({status, deletedAt, amountCents}: SetAside): boolean {
  return status !== 'done' && (deletedAt === null || amountCents === 0);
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
