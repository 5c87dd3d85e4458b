import type * as z from 'zod';
import {defineRecord} from '../records/defineRecord';

export const transferSettingsRecord = defineRecord({}, {});

export type TransferSettings = z.output<typeof transferSettingsRecord.schema>;
