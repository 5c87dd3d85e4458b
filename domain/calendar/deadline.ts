import type * as z from 'zod';
import {defineRecord} from '../records/defineRecord';

export const deadlineRecord = defineRecord({}, {});

export type Deadline = z.output<typeof deadlineRecord.schema>;
