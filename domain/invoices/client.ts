import type * as z from 'zod';
import {defineRecord} from '../records/defineRecord';

export const clientRecord = defineRecord({}, {});

export type Client = z.output<typeof clientRecord.schema>;
