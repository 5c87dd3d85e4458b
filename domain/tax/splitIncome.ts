import {getYear} from '../dates/isoDate';
import type {Transaction} from '../transactions/transaction';
import type {TaxPosition} from './computeTaxPosition';
import {estimateYear} from './estimate/estimateYear';
import {isBeforeSetup, type TaxContext} from './taxContext';

export type Income = Pick<Transaction, 'date' | 'amountCents' | 'vatCents' | 'withholdingCents'>;

/** `netIncomeCents`, `taxAndInpsCents` and `vatCents` add up to the income's amount. */
export interface IncomeSplit {
  netIncomeCents: number;
  taxAndInpsCents: number;
  vatCents: number;
  /** The tax that the client has already paid on the user's behalf. */
  withholdingCents: number;
  /** The VAT, and the tax and INPS beyond the ritenuta, up to the money received. */
  setAsideCents: number;
  /** True when this income ends regime forfettario. Its share then includes the year's extra tax. */
  crossesExitLimit: boolean;
}

function getRevenueCents({amountCents, vatCents}: Income): number {
  return amountCents - vatCents;
}

/** Returns the revenue of `income` that its saved version or an opening total already counts. */
function getCountedCents(
  context: TaxContext,
  income: Income,
  replacedIncome: Income | null,
): number {
  const year = getYear(income.date);
  const replacedCents =
    replacedIncome && getYear(replacedIncome.date) === year ? getRevenueCents(replacedIncome) : 0;
  if (!isBeforeSetup(context, income.date)) {
    return replacedCents;
  }
  const addedCents = Math.max(0, getRevenueCents(income) - replacedCents);
  const openingCents = context.openingRemainders.get(year)?.revenueCents ?? 0;
  return replacedCents + Math.min(addedCents, openingCents);
}

/**
 * Splits `income` by what it adds to its year's estimate. `replacedIncome` is its saved version,
 * if the position includes one. The duration does not depend on the number of transactions.
 */
export function splitIncome(
  {context}: TaxPosition,
  income: Income,
  replacedIncome: Income | null = null,
): IncomeSplit {
  const {amountCents, vatCents, withholdingCents} = income;
  const taxYear = getYear(income.date);
  const estimateWith = (revenueCents: number) =>
    estimateYear(
      {...context, hypotheticalIncome: {taxYear, revenueCents, withholdingCents: 0}},
      taxYear,
    );
  const countedCents = getCountedCents(context, income, replacedIncome);
  const before = estimateWith(-countedCents);
  const after = estimateWith(getRevenueCents(income) - countedCents);
  const taxAndInpsCents = after.taxAndInps.amountCents - before.taxAndInps.amountCents;
  const owedCents = vatCents + Math.max(0, taxAndInpsCents - withholdingCents);
  return {
    netIncomeCents: amountCents - vatCents - taxAndInpsCents,
    taxAndInpsCents,
    vatCents,
    withholdingCents,
    setAsideCents: Math.max(0, Math.min(owedCents, amountCents - withholdingCents)),
    crossesExitLimit: before.regime === 'forfettario' && after.regime === 'ordinario',
  };
}
