import * as z from 'zod';
import {defineRecord} from '../records/defineRecord';
import {idSchema, timestampSchema} from '../records/fieldSchemas';

export const guideProgressRecord = defineRecord(
  {
    guideId: idSchema,
    /** An index into the full step list, so that it keeps its meaning when billing changes. */
    step: z.int().min(0).max(100),
    exitedAt: timestampSchema.nullable().default(null),
    completedAt: timestampSchema.nullable().default(null),
  },
  {},
);

export type GuideProgress = z.output<typeof guideProgressRecord.schema>;
