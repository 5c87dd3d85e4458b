import type {IsoDate} from '../dates/isoDate';
import {AppError} from '../errors/AppError';
import {sumCents} from '../money/cents';
import {computeBalance} from '../setAside/balance';
import {setAsideRecord, type SetAside} from '../setAside/setAside';
import type {DeadlinePosition, TaxPosition} from '../tax/computeTaxPosition';
import {isBeforeSetup} from '../tax/taxContext';
import type {CalendarEntry} from './calendarEntry';
import {createDeadline} from './createDeadline';
import type {Deadline, RecordedRow} from './deadline';
import type {F24Row} from './f24Rows';

/** Signed amounts by row id. A row that is absent keeps its own amount. */
export type RowAmounts = Readonly<Record<string, number>>;

export interface PaymentDetails {
  paidDate: IsoDate;
  amounts?: RowAmounts;
  /** Penalties and late interest paid with the rows. */
  lateChargesCents?: number | null;
  /** False leaves the remainder of an underpaid row open. Default: true. */
  isFinal?: boolean;
  /** True leaves the set-aside balance alone. Default: false. */
  isPaidFromElsewhere?: boolean;
}

/** Two records with the same id, to be saved in one batch. */
export interface PaymentRecords {
  payment: Deadline;
  withdrawal: SetAside | null;
}

function getPaidCents(row: F24Row, amounts: RowAmounts): number {
  return amounts[row.id] ?? row.amount.amountCents;
}

/** A credit stays available, and an estimate can still grow. */
function canCloseRow({schedule}: DeadlinePosition, row: F24Row): boolean {
  const isEstimate = schedule.rows.find(({id}) => id === row.id)?.isEstimate;
  return row.amount.amountCents > 0 && !isEstimate;
}

/** Returns the part of the set-aside that a payment of `entry` on `paidDate` can withdraw. */
function getAvailableCents(
  {context, setAside}: TaxPosition,
  entry: CalendarEntry,
  paidDate: IsoDate,
): number {
  // The opening balance is what remained after the payments made before setup.
  if (isBeforeSetup(context, paidDate)) {
    return 0;
  }
  // Another device may have recorded this payment meanwhile. Saving replaces its withdrawal.
  const paymentId = getPaymentId(entry);
  return computeBalance(setAside.history.filter(({id}) => id !== paymentId)).amountCents;
}

/** Returns the figures that a payment form shows before it is saved. */
export function previewPayment(
  position: TaxPosition,
  entry: CalendarEntry,
  {paidDate, amounts = {}, lateChargesCents}: PaymentDetails,
) {
  const totalCents =
    sumCents(entry.rows, row => getPaidCents(row, amounts)) + (lateChargesCents ?? 0);
  const closableRows = entry.rows.filter(row => canCloseRow(position, row));
  return {
    totalCents,
    /** When positive, the user must say whether the payment is final. */
    shortfallCents: sumCents(closableRows, row =>
      Math.max(0, row.amount.amountCents - getPaidCents(row, amounts)),
    ),
    withdrawalCents: Math.max(
      0,
      Math.min(totalCents, getAvailableCents(position, entry, paidDate)),
    ),
  };
}

/** Two devices that record the same payment derive the same id. */
function getPaymentId(entry: CalendarEntry): string {
  const usedIds = entry.payments.map(({record}) => record.id);
  let number = 1;
  while (usedIds.includes(`payment-${entry.id}-${number}`)) {
    number++;
  }
  return `payment-${entry.id}-${number}`;
}

function recordRow(
  position: DeadlinePosition,
  row: F24Row,
  {amounts = {}, isFinal = true}: PaymentDetails,
): RecordedRow {
  const scheduledRow = position.schedule.rows.find(({id}) => id === row.id);
  const dueCents = row.amount.amountCents;
  const amountCents = getPaidCents(row, amounts);
  return {
    ...row.key,
    amountCents,
    isFinal: canCloseRow(position, row) && (isFinal || amountCents >= dueCents),
    estimateCents: scheduledRow?.estimateCents ?? null,
  };
}

export function buildPaymentRecord(
  id: string,
  position: DeadlinePosition,
  entry: CalendarEntry,
  details: PaymentDetails,
): Deadline {
  return createDeadline(position.context, {
    id,
    kind: 'payment',
    date: entry.date,
    paidDate: details.paidDate,
    lateChargesCents: details.lateChargesCents,
    rows: entry.rows.map(row => recordRow(position, row, details)),
  });
}

/** Marks the unpaid rows of `entry` as paid, and withdraws their total up to the balance. */
export function buildPayment(
  position: TaxPosition,
  entry: CalendarEntry,
  details: PaymentDetails,
): PaymentRecords {
  const {context} = position;
  const {paidDate, isPaidFromElsewhere} = details;
  const {totalCents, withdrawalCents} = previewPayment(position, entry, details);
  if (entry.rows.length === 0) {
    throw new AppError('deadlineAlreadyPaid', `entry ${entry.id} has no unpaid rows`);
  }
  if (paidDate > context.today) {
    throw new AppError('dateInFuture', `paidDate ${paidDate} is after today, ${context.today}`);
  }
  if (totalCents < 0) {
    throw new AppError(
      'creditExceedsDebits',
      `amounts must total 0 or more, received ${totalCents}`,
    );
  }
  const payment = buildPaymentRecord(getPaymentId(entry), position, entry, details);
  if (isPaidFromElsewhere || withdrawalCents === 0) {
    return {payment, withdrawal: null};
  }
  const withdrawal = setAsideRecord.schema.parse({
    id: payment.id,
    userId: payment.userId,
    kind: 'taxPayment',
    date: paidDate,
    amountCents: withdrawalCents,
    deadlineId: payment.id,
  });
  return {payment, withdrawal};
}

/** Returns the tombstones that undo `payment` and its withdrawal. */
export function buildPaymentUndo(
  {setAside}: TaxPosition,
  payment: Deadline,
  deletedAt: string,
): PaymentRecords {
  const withdrawal = setAside.history.find(record => record.deadlineId === payment.id);
  return {
    payment: {...payment, deletedAt},
    withdrawal: withdrawal ? {...withdrawal, deletedAt} : null,
  };
}
