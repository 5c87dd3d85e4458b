import * as z from 'zod';
import {IMPORT_ERROR_CODES} from './errorCodes';
import {invoiceDocumentSchema} from './invoiceDocument';
import {skippedRowSchema, statementQuestionSchema, statementRowSchema} from './statement';

const fileContentSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('statement'),
    rows: z.array(statementRowSchema),
    skippedRows: z.array(skippedRowSchema),
  }),
  z.object({kind: z.literal('invoices'), documents: z.array(invoiceDocumentSchema)}),
  z.object({kind: z.literal('question'), question: statementQuestionSchema}),
  z.object({
    kind: z.literal('failure'),
    error: z.object({
      code: z.enum(IMPORT_ERROR_CODES),
      params: z.record(z.string(), z.union([z.string(), z.number()])),
    }),
  }),
]);

export const parsedFileSchema = z.object({
  /** An archive entry is named `archive.zip/entry.xml`. */
  fileName: z.string(),
  content: fileContentSchema,
});

export type FileContent = z.output<typeof fileContentSchema>;
export type ParsedFile = z.output<typeof parsedFileSchema>;
