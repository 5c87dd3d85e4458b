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

export const MAX_COUNTERPARTY_LENGTH = 200;
export const MAX_NOTE_LENGTH = 1000;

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
    counterparty: createTextSchema(MAX_COUNTERPARTY_LENGTH).default(''),
    note: createTextSchema(MAX_NOTE_LENGTH).nullable().default(null),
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
