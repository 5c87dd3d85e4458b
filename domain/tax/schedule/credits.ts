import {sumCents} from '../../money/cents';
import type {Calculation} from '../calculation/calculation';
import {CalculationBuilder, citeRule} from '../calculation/CalculationBuilder';
import {getTaxParameters} from '../parameters';
import type {TaxContext} from '../taxContext';
import {isAccontoOf} from './saldoRows';
import type {TaxRow} from './taxRow';

/** A part of a credit that pays a part of a debit. */
export interface Offset {
  credit: TaxRow;
  debit: TaxRow;
  amountCents: number;
}

/** The part of a finished year's credit that offsets no row. `amountCents` is positive. */
export interface CreditToClaim {
  row: TaxRow;
  amountCents: number;
}

function getUsableCents(credit: TaxRow): number {
  const {maxCreditOffsetCents} = getTaxParameters(credit.key.taxYear).f24;
  const usedCents = -credit.paidCents;
  return Math.min(-credit.openCents, maxCreditOffsetCents - usedCents);
}

/** Offsets each credit against the rows due on or after it, in the order of `sortedRows`. */
export function allocateCredits(sortedRows: readonly TaxRow[]): Offset[] {
  const debits = sortedRows
    .filter(row => row.openCents > 0)
    .map(row => ({row, remainingCents: row.openCents}));
  const offsets: Offset[] = [];
  for (const credit of sortedRows.filter(row => row.openCents < 0)) {
    let usableCents = getUsableCents(credit);
    for (const debit of debits.filter(({row}) => row.dueDate >= credit.dueDate)) {
      const amountCents = Math.min(usableCents, debit.remainingCents);
      if (amountCents > 0) {
        offsets.push({credit, debit: debit.row, amountCents});
        debit.remainingCents -= amountCents;
        usableCents -= amountCents;
      }
    }
  }
  return offsets;
}

export function sumOffsets(offsets: readonly Offset[]): number {
  return sumCents(offsets, offset => offset.amountCents);
}

/** A credit is real only when its year is over and the acconti that caused it were paid. */
function isCreditCertain(context: TaxContext, rows: readonly TaxRow[], credit: TaxRow) {
  return (
    credit.key.taxYear < context.currentYear &&
    !rows.some(row => isAccontoOf(row.key, credit.key) && row.openCents > 0)
  );
}

export function listCreditsToClaim(
  context: TaxContext,
  rows: readonly TaxRow[],
  offsets: readonly Offset[],
): CreditToClaim[] {
  return rows
    .filter(row => row.openCents < 0 && isCreditCertain(context, rows, row))
    .map(row => ({
      row,
      amountCents: -row.openCents - sumOffsets(offsets.filter(offset => offset.credit === row)),
    }))
    .filter(credit => credit.amountCents > 0);
}

export function explainCreditToClaim({row, amountCents}: CreditToClaim): Calculation {
  const builder = new CalculationBuilder({year: row.key.taxYear}).subtractResult(row.amount);
  return builder
    .subtractAmount('creditUsed', builder.getRunningCents() - amountCents, citeRule('credits'))
    .build('creditToClaim');
}
