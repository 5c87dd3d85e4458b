import * as z from 'zod';
import {defineRecord} from '../records/defineRecord';
import {
  centsSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../records/fieldSchemas';
import {mediaKeySchema} from './media';

export const MAX_SUPPLIER_LENGTH = 80;

export const receiptRecord = defineRecord(
  {
    imageKey: mediaKeySchema,
    capturedAt: timestampSchema,
    /** The expense that the user confirmed. It can be set offline, before the upload. */
    transactionId: idSchema.nullable().default(null),
  },
  {
    /** The progress of recognition. Screens use `getReceiptStatus`, which adds `filed`. */
    status: z.enum(['uploading', 'parsing', 'review', 'failed']).default('uploading'),
    parsedTotalCents: centsSchema.nullable().default(null),
    parsedDate: dateSchema.nullable().default(null),
    parsedSupplier: createTextSchema(MAX_SUPPLIER_LENGTH).nullable().default(null),
  },
);

export type Receipt = z.output<typeof receiptRecord.schema>;
