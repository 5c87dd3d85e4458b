import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {dateSchema} from '../records/fieldSchemas';
import {amountInputSchema} from '../records/inputSchemas';
import type {TaxPosition} from '../tax/computeTaxPosition';
import type {CalendarEntry} from './calendarEntry';
import {isCreditRow} from './f24Rows';
import {previewPayment, type PaymentDetails, type RowAmounts} from './payments';

/** The user types every amount without a sign, as on the F24. */
function applyRowSigns(
  entry: CalendarEntry,
  getCents: (rowId: string) => number | undefined,
): RowAmounts {
  return Object.fromEntries(
    entry.rows.map(row => {
      const cents = getCents(row.id) ?? 0;
      return [row.id, isCreditRow(row) && cents > 0 ? -cents : cents];
    }),
  );
}

/** Previews the payment while the user types. An invalid amount counts as zero. */
export function previewPaymentForm(
  position: TaxPosition,
  entry: CalendarEntry,
  amountTexts: Readonly<Record<string, string>>,
) {
  const amounts = applyRowSigns(entry, id => amountInputSchema.safeParse(amountTexts[id]).data);
  return previewPayment(position, entry, amounts);
}

export function createPaymentFormSchema(position: TaxPosition, entry: CalendarEntry) {
  return z
    .object({
      paidDate: dateSchema.refine(
        date => date <= position.context.today,
        withErrorCode('dateInFuture'),
      ),
      amounts: z.record(z.string(), amountInputSchema),
      isFinal: z.boolean().nullable(),
      isPaidFromElsewhere: z.boolean(),
    })
    .transform(({isFinal, ...values}, context): PaymentDetails => {
      const amounts = applyRowSigns(entry, id => values.amounts[id]);
      if (isFinal === null && previewPayment(position, entry, amounts).shortfallCents > 0) {
        context.addIssue({code: 'custom', path: ['isFinal'], message: 'finalAnswerRequired'});
      }
      return {...values, amounts, isFinal: isFinal ?? true};
    });
}
