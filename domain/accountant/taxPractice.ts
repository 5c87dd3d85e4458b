import * as z from 'zod';
import {defineRecord} from '../records/defineRecord';
import {createRequiredTextSchema, dateSchema, emailSchema} from '../records/fieldSchemas';

const nameSchema = createRequiredTextSchema(80);

/** "My tax practice handles it". One record per user. */
export const taxPracticeRecord = defineRecord(
  {
    name: nameSchema,
    email: createRequiredTextSchema(254),
    /** Switching off keeps the name and the address. */
    isEnabled: z.boolean(),
    /** The day on which it was last switched on. Packages start with the quarter before it. */
    enabledDate: dateSchema,
  },
  {},
);

export const taxPracticeFormSchema = z.object({name: nameSchema, email: emailSchema});

export type TaxPractice = z.output<typeof taxPracticeRecord.schema>;

export type TaxPracticeFields = z.output<typeof taxPracticeFormSchema>;
