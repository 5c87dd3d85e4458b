import * as z from 'zod';
import {defineRecord} from '../records/defineRecord';
import {centsSchema, createTextSchema, dateSchema, idSchema} from '../records/fieldSchemas';

export const MAX_NOTE_LENGTH = 200;

export const setAsideRecord = defineRecord(
  {
    /** `opening` and `transfer` add to the balance; `withdrawal` and `taxPayment` subtract. */
    kind: z.enum(['opening', 'transfer', 'withdrawal', 'taxPayment']),
    date: dateSchema,
    amountCents: centsSchema,
    note: createTextSchema(MAX_NOTE_LENGTH).nullable().default(null),
    /** The payment record of a `taxPayment`. The two are saved and undone together. */
    deadlineId: idSchema.nullable().default(null),
  },
  {
    source: z.enum(['manual', 'auto']).default('manual'),
    status: z.enum(['pending', 'done', 'failed']).default('done'),
    /** The income that caused an automatic transfer. */
    transactionId: idSchema.nullable().default(null),
    paymentReference: createTextSchema(140).nullable().default(null),
    destinationIban: createTextSchema(34).nullable().default(null),
    failureCode: createTextSchema(60).nullable().default(null),
  },
);

export type SetAside = z.output<typeof setAsideRecord.schema>;
