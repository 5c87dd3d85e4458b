import * as z from 'zod';
import {defineRecord} from '../records/defineRecord';
import {
  centsSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  signedCentsSchema,
} from '../records/fieldSchemas';

const recordedRowSchema = z.object({
  taxYear: z.int(),
  levy: z.enum([
    'incomeTax',
    'regionalTax',
    'municipalTax',
    'inps',
    'inpsFixed',
    'vat',
    'reverseChargeVat',
    'bollo',
    'custom',
  ]),
  paymentKind: z.enum(['saldo', 'acconto1', 'acconto2', 'q1', 'q2', 'q3', 'q4']),
  /** Counts from 1 in a split F24. */
  instalmentNumber: z.int().min(1).nullable().default(null),
  /** True for the interest on an instalment. */
  isInterest: z.boolean().default(false),
  /** The id of the user-added deadline, when `levy` is `custom`. */
  customId: idSchema.nullable().default(null),
  /** Negative for a credit. */
  amountCents: signedCentsSchema,
  /** False when a payment leaves the remainder of its row open. */
  isFinal: z.boolean().default(true),
  /** The app's estimate at the time of payment, which reveals VAT that is recorded later. */
  estimateCents: signedCentsSchema.nullable().default(null),
});

/** What the user recorded about a due date. Estimates and unpaid deadlines are never stored. */
export const deadlineRecord = defineRecord(
  {
    kind: z.enum(['payment', 'override', 'instalmentPlan', 'custom']),
    /** The due date. */
    date: dateSchema,
    /** The amounts of a `payment`, or the accountant's amounts of an `override`. */
    rows: z.array(recordedRowSchema).max(60).default([]),
    paidDate: dateSchema.nullable().default(null),
    /** The penalties and late interest of a `payment`, beyond its rows. */
    lateChargesCents: centsSchema.nullable().default(null),
    instalmentCount: z.int().min(2).max(7).nullable().default(null),
    /** Only a `custom` deadline has a title and an amount of its own. */
    title: createTextSchema(80).nullable().default(null),
    amountCents: centsSchema.nullable().default(null),
  },
  {importId: idSchema.nullable().default(null)},
);

export type Deadline = z.output<typeof deadlineRecord.schema>;

export type RecordedRow = z.output<typeof recordedRowSchema>;

export type Levy = RecordedRow['levy'];

export type PaymentKind = RecordedRow['paymentKind'];
