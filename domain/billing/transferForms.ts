import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {positiveAmountInputSchema} from '../records/inputSchemas';
import {transferSettingsRecord} from './transferSettings';

export const savingsAccountFormSchema = transferSettingsRecord.schema.pick({
  savingsIban: true,
  accountHolder: true,
});

export type SavingsAccount = z.output<typeof savingsAccountFormSchema>;

export function createStartTransferFormSchema(limitCents: number) {
  return z.object({
    amountCents: positiveAmountInputSchema.pipe(
      z.number().max(limitCents, withErrorCode('transferAboveTarget')),
    ),
  });
}
