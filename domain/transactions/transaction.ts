import * as z from 'zod';
import {defineRecord} from '../records/defineRecord';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  rateSchema,
  signedCentsSchema,
} from '../records/fieldSchemas';
import {EXPENSE_CATEGORIES, INCOME_CATEGORIES} from './categories';

export const transactionRecord = defineRecord(
  {
    type: z.enum(['income', 'expense']),
    /** The day on which the money was collected or paid. */
    date: dateSchema,
    /**
     * Includes VAT and is before ritenuta d'acconto. For a refund or credit note it is negative,
     * as are `vatCents` and `withholdingCents`.
     */
    amountCents: signedCentsSchema,
    vatCents: signedCentsSchema.default(0),
    withholdingCents: signedCentsSchema.default(0),
    category: z.enum([...INCOME_CATEGORIES, ...EXPENSE_CATEGORIES]),
    counterparty: createTextSchema(200).default(''),
    note: createTextSchema(1000).nullable().default(null),
    attachmentKey: idSchema.nullable().default(null),
    /** The issued invoice that this income pays. */
    invoiceId: idSchema.nullable().default(null),
    /** The date of an invoice from outside the app, if it differs from `date`. VAT follows it. */
    invoiceDate: dateSchema.nullable().default(null),
    /** False for an expense with only a till receipt, whose VAT is not recoverable. */
    hasInvoice: z.boolean().default(true),
    /** A service bought from abroad without VAT, on which the buyer owes reverse-charge VAT. */
    isForeignService: z.boolean().default(false),
    /** The yearly rate of a depreciated asset. Null selects the default of its category. */
    depreciationRate: rateSchema.nullable().default(null),
  },
  {importId: idSchema.nullable().default(null)},
);

export type Transaction = z.output<typeof transactionRecord.schema>;
