import * as z from 'zod';
import {defineRecord} from '../records/defineRecord';
import {timestampSchema} from '../records/fieldSchemas';

const numberRangeSchema = z.object({year: z.int(), firstNumber: z.int(), lastNumber: z.int()});

/** One confirmed import. Only functions write it. */
export const importRecord = defineRecord(
  {},
  {
    /** An import that stays `committing` or `reverting` was interrupted, and can be reverted. */
    status: z.enum(['committing', 'committed', 'reverting', 'reverted']).default('committing'),
    createdAt: timestampSchema.nullable().default(null),
    /** The first few of the `fileCount` files that the user picked. */
    fileNames: z.array(z.string()).default([]),
    fileCount: z.int().default(0),
    transactionCount: z.int().default(0),
    invoiceCount: z.int().default(0),
    /** The sequence numbers of the imported invoices, per year. */
    numberRanges: z.array(numberRangeSchema).default([]),
  },
);

export type ImportRecord = z.output<typeof importRecord.schema>;

export type NumberRange = z.output<typeof numberRangeSchema>;
