import * as z from 'zod';
import {defineCallable} from '../callableContract';
import {idSchema} from '../records/fieldSchemas';
import {importChangesSchema} from './importChanges';
import {parsedFileSchema} from './parsedFile';
import {statementAnswersSchema} from './statement';

const uploadsSchema = z
  .array(z.object({name: z.string().min(1).max(255), base64: z.string()}))
  .min(1);

export type Upload = z.output<typeof uploadsSchema>[number];

/** Saves nothing. After a question, call it again with the answer under the file's `fileName`. */
export const parseImportContract = defineCallable({
  name: 'parseImport',
  inputSchema: z.object({
    files: uploadsSchema,
    answersByFileName: z.record(z.string(), statementAnswersSchema).default({}),
  }),
  outputSchema: z.object({files: z.array(parsedFileSchema)}),
  timeoutSeconds: 120,
});

/** Repeating the call resumes an interrupted import. `files` supplies the invoices' XML. */
export const commitImportContract = defineCallable({
  name: 'commitImport',
  inputSchema: z.object({importId: idSchema, files: uploadsSchema, changes: importChangesSchema}),
  outputSchema: z.object({transactionCount: z.int(), invoiceCount: z.int()}),
  timeoutSeconds: 300,
});

/** Repeating the call resumes an interrupted revert. */
export const revertImportContract = defineCallable({
  name: 'revertImport',
  inputSchema: z.object({importId: idSchema}),
  outputSchema: z.null(),
  timeoutSeconds: 300,
});
