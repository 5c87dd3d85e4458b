import type * as z from 'zod';
import type {TaxContext} from '../tax/taxContext';
import {deadlineRecord, type Deadline} from './deadline';

export function createDeadline(
  {profile}: TaxContext,
  fields: Omit<z.input<typeof deadlineRecord.schema>, 'userId'>,
): Deadline {
  return deadlineRecord.schema.parse({...fields, userId: profile.userId});
}
