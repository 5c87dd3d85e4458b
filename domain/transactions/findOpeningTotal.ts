import {getYear} from '../dates/isoDate';
import type {OpeningFigures} from '../taxProfile/taxProfile';
import type {Transaction} from './transaction';

/** Returns the opening total, in cents, that the transaction itemises instead of adding to. */
export function findOpeningTotal(
  openingFigures: OpeningFigures | null,
  {type, date}: Pick<Transaction, 'type' | 'date'>,
): number | null {
  if (!openingFigures || date >= openingFigures.cutoffDate) {
    return null;
  }
  const yearsBeforeCutoff = getYear(openingFigures.cutoffDate) - getYear(date);
  const figures = [openingFigures.currentYear, openingFigures.priorYear][yearsBeforeCutoff];
  return (type === 'income' ? figures?.revenueCents : figures?.expenseCents) || null;
}
