import type * as z from 'zod';
import {defineRecord} from '../records/defineRecord';

export const receiptRecord = defineRecord({}, {});

export type Receipt = z.output<typeof receiptRecord.schema>;
