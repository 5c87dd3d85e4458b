import * as z from 'zod';
import {defineRecord} from '../records/defineRecord';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  rateSchema,
  signedCentsSchema,
  timestampSchema,
} from '../records/fieldSchemas';
import {STANDARD_VAT_RATE} from '../tax/vatRates';
import {clientDetailsSchema} from './client';
import {issuerSnapshotSchema} from './issuer';

export const MAX_LINE_COUNT = 100;

/** The longest description or note that a draft stores. */
export const MAX_TEXT_LENGTH = 2000;

/**
 * `undelivered` is mancata consegna: legally issued. `failed` is a transmission of unknown outcome.
 */
const statusSchema = z.enum([
  'draft',
  'sending',
  'submitted',
  'delivered',
  'undelivered',
  'rejected',
  'failed',
]);

export const invoiceLineSchema = z.object({
  description: createTextSchema(MAX_TEXT_LENGTH).default(''),
  qty: z.number().nullable().default(1),
  /** Negative for a discount. */
  unitCents: signedCentsSchema.nullable().default(null),
  /** The requested rate. The calculation applies zero where the regime or client allows no VAT. */
  vatRate: rateSchema.default(STANDARD_VAT_RATE),
});

const vatTreatmentShape = {
  vatRate: rateSchema,
  /** The FatturaPA code that explains a zero rate, such as N2.2. */
  natura: z.string().nullable(),
};

/** A credit note's amounts are positive, as they are in its XML. */
const totalsSchema = z.object({
  /** One entry for each of the invoice's `lines`, in the same order. */
  lines: z.array(z.object({...vatTreatmentShape, totalCents: z.int()})),
  vatSummaries: z.array(
    z.object({
      ...vatTreatmentShape,
      /** Includes `rivalsaCents` and a recharged bollo. */
      taxableCents: z.int(),
      rivalsaCents: z.int().default(0),
      vatCents: z.int(),
    }),
  ),
  /** The sum of the lines. */
  subtotalCents: z.int(),
  rivalsaCents: z.int(),
  hasBollo: z.boolean(),
  rechargedBolloCents: z.int(),
  vatCents: z.int(),
  totalCents: z.int(),
  withholdingCents: z.int(),
  /** `totalCents` less `withholdingCents`. */
  payableCents: z.int(),
});

const rejectReasonSchema = z.object({code: z.string(), description: z.string()});

export const invoiceContentSchema = z.object({
  type: z.enum(['invoice', 'creditNote']).default('invoice'),
  creditedInvoiceId: idSchema.nullable().default(null),
  date: dateSchema,
  dueDate: dateSchema.nullable().default(null),
  /** The saved client from which `client` was copied. */
  clientId: idSchema.nullable().default(null),
  client: clientDetailsSchema.prefault({}),
  lines: z.array(invoiceLineSchema).max(MAX_LINE_COUNT).default([]),
  isBolloRecharged: z.boolean().default(true),
  hasRivalsa: z.boolean().default(false),
  withholdingRate: rateSchema.nullable().default(null),
  /** Null follows the issuer's `isHealthProvider`. */
  isHealthService: z.boolean().nullable().default(null),
  note: createTextSchema(MAX_TEXT_LENGTH).default(''),
});

export const invoiceRecord = defineRecord(
  {
    ...invoiceContentSchema.shape,
    /** A new random id on every save. A send names the version that the user previewed. */
    version: idSchema,
    createdAt: timestampSchema,
  },
  {
    status: statusSchema.default('draft'),
    /** Such as "15/2026". An imported invoice has any text. */
    number: z.string().nullable().default(null),
    sequenceNumber: z.int().nullable().default(null),
    /** The year whose sequence `number` belongs to. */
    year: z.int().nullable().default(null),
    /** `issuer` and `totals` are set while the content is locked, and null while it is editable. */
    issuer: issuerSnapshotSchema.nullable().default(null),
    totals: totalsSchema.nullable().default(null),
    sentVersion: idSchema.nullable().default(null),
    /** The name of the latest XML file. */
    fileName: z.string().nullable().default(null),
    sdiId: z.string().nullable().default(null),
    rejectReasons: z.array(rejectReasonSchema).default([]),
    timeline: z.array(z.object({status: statusSchema, timestamp: timestampSchema})).default([]),
    importId: idSchema.nullable().default(null),
  },
);

export type Invoice = z.output<typeof invoiceRecord.schema>;

/** The fields that the editor changes. */
export type InvoiceContent = z.output<typeof invoiceContentSchema>;

export type InvoiceLine = z.output<typeof invoiceLineSchema>;

export type InvoiceStatus = z.output<typeof statusSchema>;

export type InvoiceTotals = z.output<typeof totalsSchema>;

export type RejectReason = z.output<typeof rejectReasonSchema>;

export type VatSummary = InvoiceTotals['vatSummaries'][number];

export type VatTreatment = Pick<VatSummary, 'vatRate' | 'natura'>;
