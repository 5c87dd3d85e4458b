import * as z from 'zod';
import type {IsoDate} from '../dates/isoDate';
import {withErrorCode} from '../errors/AppError';
import {dateSchema} from '../records/fieldSchemas';
import {positiveAmountInputSchema} from '../records/inputSchemas';

export function createPaymentFormSchema(settlementCents: number, today: IsoDate) {
  return z.object({
    cashCents: positiveAmountInputSchema.pipe(
      z.number().max(settlementCents, withErrorCode('invoicePaymentTooLarge')),
    ),
    date: dateSchema.refine(date => date <= today, withErrorCode('dateInFuture')),
  });
}

/** The output's `subtotalCents` is the amount to credit, before rivalsa and VAT. */
export function createCreditFormSchema(creditableCents: number) {
  return z.discriminatedUnion('extent', [
    z.object({
      extent: z.literal('full'),
      subtotalCents: z.string().transform(() => creditableCents),
    }),
    z.object({
      extent: z.literal('partial'),
      subtotalCents: positiveAmountInputSchema.pipe(
        z.number().max(creditableCents, withErrorCode('creditNoteTooLarge')),
      ),
    }),
  ]);
}
