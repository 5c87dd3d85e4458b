import * as z from 'zod';
import {defineCallable} from '../callableContract';
import {idSchema} from '../records/fieldSchemas';
import {documentIdsSchema} from './accountantRequest';

const shareReferenceSchema = z.object({requestId: idSchema, shareId: idSchema});

export type ShareReference = z.output<typeof shareReferenceSchema>;

/** Mails one link per `shareId`. A new `shareId` renews the request's link. */
export const createShareContract = defineCallable({
  name: 'createShare',
  inputSchema: shareReferenceSchema.extend({documentIds: documentIdsSchema.min(1)}),
  outputSchema: z.null(),
  timeoutSeconds: 120,
});

export const revokeShareContract = defineCallable({
  name: 'revokeShare',
  inputSchema: shareReferenceSchema,
  outputSchema: z.null(),
});

/** Returns another link to the same share, because the server cannot recover a hashed token. */
export const createShareLinkContract = defineCallable({
  name: 'createShareLink',
  inputSchema: shareReferenceSchema,
  outputSchema: z.object({url: z.string()}),
});
