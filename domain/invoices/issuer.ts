import type * as z from 'zod';
import {defineRecord} from '../records/defineRecord';

export const issuerRecord = defineRecord({}, {});

export type Issuer = z.output<typeof issuerRecord.schema>;
