import * as z from 'zod';
import {MAX_LINE_COUNT} from '../invoices/invoice';
import {
  centsSchema,
  createRequiredTextSchema,
  dateSchema,
  rateSchema,
  signedCentsSchema,
} from '../records/fieldSchemas';

export const MAX_FIELD_LENGTH = 300;

const textSchema = z.string().max(MAX_FIELD_LENGTH);

/** An absent field is ''. */
const partySchema = z.object({
  /** The company name, or the first and last name. */
  name: textSchema,
  firstName: textSchema,
  lastName: textSchema,
  vatCountry: textSchema,
  vatNumber: textSchema,
  codiceFiscale: textSchema,
  street: textSchema,
  postalCode: textSchema,
  city: textSchema,
  province: textSchema,
  country: z.string().length(2),
});

const vatTreatmentShape = {vatRate: rateSchema, natura: textSchema.nullable()};

const lineSchema = z.object({
  ...vatTreatmentShape,
  description: textSchema,
  totalCents: signedCentsSchema,
});

const vatSummarySchema = z.object({
  ...vatTreatmentShape,
  taxableCents: signedCentsSchema,
  vatCents: signedCentsSchema,
});

/** One body of a FatturaPA file. The totals are absolute: `isCreditNote` gives their sign. */
export const invoiceDocumentSchema = z.object({
  /** The TipoDocumento code, such as TD01. */
  type: z.string(),
  isCreditNote: z.boolean(),
  number: createRequiredTextSchema(20),
  date: dateSchema,
  dueDate: dateSchema.nullable(),
  /** The number of the invoice that a credit note corrects. */
  relatedNumber: textSchema,
  currency: z.string(),
  supplier: partySchema,
  customer: partySchema,
  sdiCode: textSchema,
  pec: textSchema,
  lines: z.array(lineSchema).max(MAX_LINE_COUNT),
  vatSummaries: z.array(vatSummarySchema).max(MAX_LINE_COUNT),
  hasBollo: z.boolean(),
  taxableCents: centsSchema,
  vatCents: centsSchema,
  /** The part of `vatCents` that the customer pays to the State instead of the supplier. */
  splitPaymentVatCents: centsSchema,
  withholdingCents: centsSchema,
  withholdingRate: rateSchema.nullable(),
  /** Includes VAT and a recharged bollo, and is before ritenuta d'acconto. */
  totalCents: centsSchema,
});

export type DocumentParty = z.output<typeof partySchema>;
export type InvoiceDocument = z.output<typeof invoiceDocumentSchema>;
