import * as z from 'zod';
import {defineCallable} from '../callableContract';
import {idSchema, timestampSchema} from '../records/fieldSchemas';

const exportPartSchema = z.object({fileName: z.string(), url: z.string(), byteCount: z.int()});

export type ExportPart = z.output<typeof exportPartSchema>;

/** Prepares every record and file of the caller for download, on every plan. */
export const createExportContract = defineCallable({
  name: 'createExport',
  inputSchema: z.object({}),
  outputSchema: z.object({
    parts: z.array(exportPartSchema),
    /** The attachments that have not reached the server. */
    missingFileCount: z.int(),
  }),
  timeoutSeconds: 300,
});

/** Records that the user saved the latest export, which `requestDeletion` may require. */
export const confirmExportContract = defineCallable({
  name: 'confirmExport',
  inputSchema: z.object({}),
  outputSchema: z.null(),
});

export const requestDeletionContract = defineCallable({
  name: 'requestDeletion',
  inputSchema: z.object({}),
  outputSchema: z.object({deletionRequestedAt: timestampSchema}),
});

export const cancelDeletionContract = defineCallable({
  name: 'cancelDeletion',
  inputSchema: z.object({}),
  outputSchema: z.null(),
});

/** Needs no session, because a phone asks it once its session has ended. */
export const getDeletionStatusContract = defineCallable({
  name: 'getDeletionStatus',
  inputSchema: z.object({userId: idSchema}),
  outputSchema: z.object({isDeleted: z.boolean()}),
});
