import type * as z from 'zod';
import {defineRecord} from '../records/defineRecord';

export const accountantRequestRecord = defineRecord({}, {});

export type AccountantRequest = z.output<typeof accountantRequestRecord.schema>;
