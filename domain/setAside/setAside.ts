import type * as z from 'zod';
import {defineRecord} from '../records/defineRecord';

export const setAsideRecord = defineRecord({}, {});

export type SetAside = z.output<typeof setAsideRecord.schema>;
