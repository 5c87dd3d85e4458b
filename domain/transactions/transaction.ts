import * as z from 'zod';
import {defineRecord} from '../records/defineRecord';
import {centsSchema, createTextSchema, dateSchema, idSchema} from '../records/fieldSchemas';

export const transactionRecord = defineRecord(
  {
    type: z.enum(['income', 'expense']),
    /** The day on which the money was collected or paid. */
    date: dateSchema,
    /** Includes VAT and is before ritenuta d'acconto. */
    amountCents: centsSchema,
    vatCents: centsSchema.default(0),
    withholdingCents: centsSchema.default(0),
    category: createTextSchema(40),
    counterparty: createTextSchema(200).default(''),
    note: createTextSchema(1000).nullable().default(null),
    attachmentKey: idSchema.nullable().default(null),
    invoiceId: idSchema.nullable().default(null),
  },
  {importId: idSchema.nullable().default(null)},
);

export type Transaction = z.output<typeof transactionRecord.schema>;
