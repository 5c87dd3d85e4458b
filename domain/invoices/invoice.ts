import type * as z from 'zod';
import {defineRecord} from '../records/defineRecord';

export const invoiceRecord = defineRecord({}, {});

export type Invoice = z.output<typeof invoiceRecord.schema>;
