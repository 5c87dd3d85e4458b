import * as z from 'zod';
import {defineCallable} from '../callableContract';
import {LOCALES} from '../locale';
import {idSchema} from '../records/fieldSchemas';
import {invoiceRecord} from './invoice';

/** The gateway's 30 seconds, and time for numbering before it. */
const SEND_TIMEOUT_SECONDS = 60;

const sendResultSchema = invoiceRecord.schema.pick({status: true, number: true});

export type SendResult = z.output<typeof sendResultSchema>;

/** A `version` is sent once: to resend a rejected invoice, first save it with a new version. */
export const sendInvoiceContract = defineCallable({
  name: 'sendInvoice',
  inputSchema: z.object({invoiceId: idSchema, version: idSchema}),
  outputSchema: sendResultSchema,
  timeoutSeconds: SEND_TIMEOUT_SECONDS,
});

/** Transmits the stored file of a failed invoice again. In any other status it changes nothing. */
export const retryInvoiceContract = defineCallable({
  name: 'retryInvoice',
  inputSchema: z.object({invoiceId: idSchema}),
  outputSchema: sendResultSchema,
  timeoutSeconds: SEND_TIMEOUT_SECONDS,
});

/** Looks for notices about the caller's pending invoices, ahead of the scheduled collector. */
export const refreshInvoicesContract = defineCallable({
  name: 'refreshInvoices',
  inputSchema: z.object({}),
  outputSchema: z.object({pendingCount: z.int()}),
  timeoutSeconds: 60,
});

/** Returns the XML or a PDF copy in `locale`, on every plan. */
export const getInvoiceFileContract = defineCallable({
  name: 'getInvoiceFile',
  inputSchema: z.object({
    invoiceId: idSchema,
    format: z.enum(['pdf', 'xml']),
    locale: z.enum(LOCALES),
  }),
  outputSchema: z.object({fileName: z.string(), mimeType: z.string(), base64: z.string()}),
});
