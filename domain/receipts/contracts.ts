import * as z from 'zod';
import {defineCallable} from '../callableContract';
import {centsSchema, dateSchema, idSchema, timestampSchema} from '../records/fieldSchemas';
import {mediaKeySchema} from './media';

const keyInputSchema = z.object({key: mediaKeySchema});

/** The handler checks `contentType` and the size, so that each refusal has its own error code. */
export const uploadMediaContract = defineCallable({
  name: 'uploadMedia',
  inputSchema: keyInputSchema.extend({contentType: z.string().max(200), contentBase64: z.string()}),
  outputSchema: z.null(),
  timeoutSeconds: 120,
});

export const getMediaUrlContract = defineCallable({
  name: 'getMediaUrl',
  inputSchema: keyInputSchema,
  outputSchema: z.object({url: z.string(), expiresAt: timestampSchema}),
});

export const removeMediaContract = defineCallable({
  name: 'removeMedia',
  inputSchema: keyInputSchema,
  outputSchema: z.null(),
});

/** A field is null when the photo does not show it with certainty. */
const receiptFieldsSchema = z.object({
  date: dateSchema.nullable(),
  totalCents: centsSchema.nullable(),
  supplier: z.string().nullable(),
});

export type ReceiptFields = z.output<typeof receiptFieldsSchema>;

export const parseReceiptContract = defineCallable({
  name: 'parseReceipt',
  inputSchema: z.object({receiptId: idSchema}),
  outputSchema: receiptFieldsSchema,
  timeoutSeconds: 60,
});
