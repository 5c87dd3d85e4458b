import {compareNewestFirst} from '../lists/ordering';
import {sumCents} from '../money/cents';
import type {Calculation, StepSource} from '../tax/calculation/calculation';
import {CalculationBuilder} from '../tax/calculation/CalculationBuilder';
import type {TaxContext} from '../tax/taxContext';
import type {SetAside} from './setAside';

/** The id of the record that holds the money already set aside at setup. */
export const OPENING_BALANCE_ID = 'opening';

/** Positive for money in, negative for money out. */
export function getSignedCents({kind, amountCents}: SetAside): number {
  return kind === 'opening' || kind === 'transfer' ? amountCents : -amountCents;
}

/** Returns the records, newest first, without the withdrawal of a payment that was undone. */
export function listHistory({setAsides, deadlines}: TaxContext): SetAside[] {
  const paymentIds = new Set(deadlines.payments.map(payment => payment.id));
  return setAsides
    .filter(({deadlineId}) => deadlineId === null || paymentIds.has(deadlineId))
    .sort(compareNewestFirst);
}

export function sumSetAsides(
  history: readonly SetAside[],
  kind: SetAside['kind'],
  status: SetAside['status'] = 'done',
): number {
  return sumCents(
    history.filter(record => record.kind === kind && record.status === status),
    record => record.amountCents,
  );
}

export function computeBalance(history: readonly SetAside[]): Calculation {
  const source: StepSource = {kind: 'setAsideHistory'};
  return new CalculationBuilder()
    .addAmount('openingBalance', sumSetAsides(history, 'opening'), source)
    .addAmount('transfers', sumSetAsides(history, 'transfer'), source)
    .subtractAmount('withdrawals', sumSetAsides(history, 'withdrawal'), source)
    .subtractAmount('taxPayments', sumSetAsides(history, 'taxPayment'), source)
    .floorAtZero()
    .build('balance');
}

/** Returns how much of a transfer must remain for the withdrawals and tax payments to be funded. */
export function getSpentCents(history: readonly SetAside[], recordId: string | null): number {
  const record = history.find(({id}) => id === recordId);
  const recordCents = record ? getSignedCents(record) : 0;
  return Math.max(0, recordCents - computeBalance(history).amountCents);
}
