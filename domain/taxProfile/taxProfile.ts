import type * as z from 'zod';
import {defineRecord} from '../records/defineRecord';

export const taxProfileRecord = defineRecord({}, {});

export type TaxProfile = z.output<typeof taxProfileRecord.schema>;
