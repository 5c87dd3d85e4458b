import type * as z from 'zod';
import {defineRecord} from '../records/defineRecord';

export const importRecord = defineRecord({}, {});

export type ImportRecord = z.output<typeof importRecord.schema>;
