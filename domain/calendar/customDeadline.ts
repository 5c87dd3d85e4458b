import * as z from 'zod';
import {createRequiredTextSchema, dateSchema} from '../records/fieldSchemas';
import {optionalAmountInputSchema} from '../records/inputSchemas';

/** Converts the form of a user-added deadline to the fields of its record, apart from the id. */
export const customDeadlineFormSchema = z
  .object({
    title: createRequiredTextSchema(80),
    date: dateSchema,
    amount: optionalAmountInputSchema,
  })
  .transform(({title, date, amount}) => ({
    kind: 'custom' as const,
    title,
    date,
    amountCents: amount,
  }));
