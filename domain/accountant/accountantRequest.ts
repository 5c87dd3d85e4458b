import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {defineRecord} from '../records/defineRecord';
import {
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../records/fieldSchemas';

export const MAX_DOCUMENT_COUNT = 5000;

export const DOCUMENT_KINDS = ['invoice', 'receipt', 'transaction', 'payment'] as const;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

/** Each id is `<kind>:<record id>`, because a transaction and its receipt share a record. */
export const documentIdsSchema = z.array(z.string().max(150)).max(MAX_DOCUMENT_COUNT);

export const accountantRequestRecord = defineRecord(
  {
    title: createRequiredTextSchema(80),
    periodFrom: dateSchema,
    periodTo: dateSchema,
    recipientEmail: createRequiredTextSchema(254),
    neededKinds: z
      .array(z.enum(DOCUMENT_KINDS))
      .min(1, withErrorCode('neededKindRequired'))
      .max(DOCUMENT_KINDS.length),
    /** Exclusions are stored, so that a document that is recorded later starts out selected. */
    excludedDocumentIds: documentIdsSchema.default([]),
    createdAt: timestampSchema,
    closedAt: timestampSchema.nullable().default(null),
  },
  {
    /** The selection that the latest share fixed. */
    documentIds: documentIdsSchema.default([]),
    /** The latest share. The links of earlier ones no longer open. */
    shareId: idSchema.nullable().default(null),
    shareRecipientEmail: z.string().nullable().default(null),
    shareSentAt: timestampSchema.nullable().default(null),
    shareExpiresAt: timestampSchema.nullable().default(null),
    shareOpenedAt: timestampSchema.nullable().default(null),
    shareRevokedAt: timestampSchema.nullable().default(null),
  },
);

export type AccountantRequest = z.output<typeof accountantRequestRecord.schema>;
