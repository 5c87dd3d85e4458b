import {getYear, type IsoDate} from '../dates/isoDate';
import {groupBy} from '../lists/groupBy';
import {compareText} from '../lists/ordering';
import type {Calculation} from '../tax/calculation/calculation';
import {CalculationBuilder} from '../tax/calculation/CalculationBuilder';
import type {Deadline, RecordedRow} from './deadline';
import {getRowId, getUnsplitRowId, toRowKey} from './rowKey';

export interface PaidRow extends RecordedRow {
  dueDate: IsoDate;
  paidDate: IsoDate;
}

export interface DeadlineIndex {
  records: Deadline[];
  payments: Deadline[];
  overrides: Deadline[];
  customDeadlines: Deadline[];
  /** By the calendar year in which the instalments are paid. */
  instalmentPlans: Map<number, Deadline>;
  paidRows: PaidRow[];
  paidRowsByUnsplitId: Map<string, PaidRow[]>;
  overrideCentsByRowId: Map<string, number>;
}

export function listPaidRows({rows, date, paidDate}: Deadline): PaidRow[] {
  return rows.map(row => ({dueDate: date, paidDate: paidDate ?? date, ...row}));
}

export function explainPayment(payment: PaidRow): Calculation {
  return new CalculationBuilder({row: toRowKey(payment), date: payment.paidDate})
    .addAmount('recordedPayment', payment.amountCents, {
      kind: 'deadline',
      entryId: payment.customId ?? payment.dueDate,
    })
    .build('rowPayment');
}

export function indexDeadlines(deadlines: readonly Deadline[]): DeadlineIndex {
  const sortedDeadlines = [...deadlines].sort(
    (left, right) => compareText(left.date, right.date) || compareText(left.id, right.id),
  );
  const listByKind = (kind: Deadline['kind']) =>
    sortedDeadlines.filter(deadline => deadline.kind === kind);
  const payments = listByKind('payment');
  const overrides = listByKind('override');
  const paidRows = payments.flatMap(listPaidRows);
  return {
    records: sortedDeadlines,
    payments,
    overrides,
    customDeadlines: listByKind('custom'),
    instalmentPlans: new Map(listByKind('instalmentPlan').map(plan => [getYear(plan.date), plan])),
    paidRows,
    paidRowsByUnsplitId: groupBy(paidRows, getUnsplitRowId),
    overrideCentsByRowId: new Map(
      overrides.flatMap(override => override.rows).map(row => [getRowId(row), row.amountCents]),
    ),
  };
}
