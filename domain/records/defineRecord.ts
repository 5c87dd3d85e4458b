import * as z from 'zod';
import {idSchema, timestampSchema} from './fieldSchemas';

/** The id of the record in a collection that holds one record per user. */
export const SINGLETON_ID = 'main';

const envelopeShape = {
  id: idSchema,
  userId: z.string().min(1),
  /** A tombstone: deleted records stay, so that other devices pull the deletion. */
  deletedAt: timestampSchema.nullable().default(null),
};

/**
 * Declares a record type. The app writes only `clientShape`; only functions write `serverShape`,
 * whose fields all need a default. Absent values are null, because Firestore rejects undefined.
 */
export function defineRecord<ClientShape extends z.ZodRawShape, ServerShape extends z.ZodRawShape>(
  clientShape: ClientShape,
  serverShape: ServerShape,
) {
  return {
    schema: z.object({...envelopeShape, ...clientShape, ...serverShape}),
    clientFields: Object.keys({...envelopeShape, ...clientShape}),
    serverFields: Object.keys(serverShape),
  };
}
