import {explainPayment, type PaidRow} from '../../calendar/deadlineIndex';
import {getRowId, getUnsplitRowId, isSplittable, type RowKey} from '../../calendar/rowKey';
import {getYear} from '../../dates/isoDate';
import {sumCents} from '../../money/cents';
import type {Calculation} from '../calculation/calculation';
import {CalculationBuilder} from '../calculation/CalculationBuilder';
import type {TaxContext} from '../taxContext';
import {splitRow} from './instalments';
import {buildRow, type ScheduledRow, type TaxRow} from './taxRow';

/** An unsplit row also counts the instalments that were paid under a plan since removed. */
export function listRowPayments({deadlines}: TaxContext, key: RowKey): PaidRow[] {
  return (deadlines.paidRowsByUnsplitId.get(getUnsplitRowId(key)) ?? []).filter(
    payment =>
      payment.isInterest === key.isInterest &&
      (key.instalmentNumber === null || payment.instalmentNumber === key.instalmentNumber),
  );
}

function applyOverride({deadlines}: TaxContext, row: ScheduledRow): ScheduledRow {
  const overrideCents = deadlines.overrideCentsByRowId.get(getRowId(row.key));
  if (overrideCents === undefined) {
    return row;
  }
  const builder = new CalculationBuilder()
    .startWith(row.amount)
    .replaceWith('accountantAmount', overrideCents, {kind: 'deadline', entryId: row.dueDate});
  return buildRow({...row, isEstimate: false}, builder);
}

function applyInstalmentPlan(context: TaxContext, row: ScheduledRow): ScheduledRow[] {
  const count = context.deadlines.instalmentPlans.get(getYear(row.dueDate))?.instalmentCount;
  if (!count || !isSplittable(row.key) || row.amount.amountCents <= 0) {
    return [row];
  }
  const isPaidUnsplit = listRowPayments(context, row.key).some(
    payment => payment.instalmentNumber === null,
  );
  return isPaidUnsplit
    ? [row]
    : splitRow(row, count).map(instalment => applyOverride(context, instalment));
}

/** The real F24 wins over the estimate: paying or offsetting more never reverses a row's sign. */
function getRemainderCents(amountCents: number, paidCents: number): number {
  if (paidCents === 0) {
    return amountCents;
  }
  const remainderCents = amountCents - paidCents;
  return paidCents > 0 ? Math.max(0, remainderCents) : Math.min(0, remainderCents);
}

function applyPayments(context: TaxContext, row: ScheduledRow, estimateCents: number): TaxRow {
  const {key, dueDate, amount, isEstimate} = row;
  const payments = listRowPayments(context, key);
  const paidCents = sumCents(payments, payment => payment.amountCents);
  const isClosed = payments.some(
    ({isFinal, amountCents, instalmentNumber}) =>
      isFinal && amountCents >= 0 && instalmentNumber === key.instalmentNumber,
  );
  const openCents = isClosed ? 0 : getRemainderCents(amount.amountCents, paidCents);
  const id = getRowId(key);
  return {id, key, dueDate, amount, isEstimate, estimateCents, paidCents, openCents, isClosed};
}

/** Applies what the user recorded to `row`. A split row becomes several. */
export function resolveRow(context: TaxContext, row: ScheduledRow): TaxRow[] {
  return applyInstalmentPlan(context, applyOverride(context, row)).map(part =>
    applyPayments(context, part, row.amount.amountCents),
  );
}

/** Explains `row.openCents` of a row that is still open. */
export function explainOpenAmount(context: TaxContext, row: TaxRow): Calculation {
  if (row.paidCents === 0) {
    return row.amount;
  }
  const builder = new CalculationBuilder(row.amount.params).addResult(row.amount);
  for (const payment of listRowPayments(context, row.key)) {
    builder.subtractResult(explainPayment(payment));
  }
  return builder.build('row');
}
