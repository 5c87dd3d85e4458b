import * as z from 'zod';
import {subscriptionSchema} from '../billing/subscription';
import {LOCALES} from '../locale';
import {defineRecord} from '../records/defineRecord';
import {createTextSchema, timestampSchema} from '../records/fieldSchemas';

export const userRecord = defineRecord(
  {
    email: createTextSchema(254),
    locale: z.enum(LOCALES),
    createdAt: timestampSchema,
  },
  {
    plan: z.enum(['free', 'premium']).default('free'),
    /** Null until the first purchase. It stays after expiry, with the status `expired`. */
    subscription: subscriptionSchema.nullable().default(null),
    billingEnabled: z.boolean().default(false),
    /** The latest export that the user saved. `invoiceCount` is its number of sent invoices. */
    lastExport: z
      .object({createdAt: timestampSchema, invoiceCount: z.int()})
      .nullable()
      .default(null),
    deletionRequestedAt: timestampSchema.nullable().default(null),
  },
);

export type User = z.output<typeof userRecord.schema>;
