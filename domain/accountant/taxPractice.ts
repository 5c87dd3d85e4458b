import type * as z from 'zod';
import {defineRecord} from '../records/defineRecord';

export const taxPracticeRecord = defineRecord({}, {});

export type TaxPractice = z.output<typeof taxPracticeRecord.schema>;
