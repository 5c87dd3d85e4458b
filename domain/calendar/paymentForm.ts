import * as z from 'zod';
import type {IsoDate} from '../dates/isoDate';
import {withErrorCode} from '../errors/AppError';
import {dateSchema} from '../records/fieldSchemas';
import {amountInputSchema, optionalAmountInputSchema} from '../records/inputSchemas';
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

export function isLatePayment(entry: CalendarEntry, paidDate: IsoDate): boolean {
  return !entry.custom && paidDate > entry.date;
}

/** Previews the payment while the user types. An invalid amount counts as zero. */
export function previewPaymentForm(
  position: TaxPosition,
  entry: CalendarEntry,
  values: {paidDate: IsoDate; amounts: Readonly<Record<string, string>>; lateChargesCents: string},
) {
  const amounts = applyRowSigns(entry, id => amountInputSchema.safeParse(values.amounts[id]).data);
  const lateChargesCents = isLatePayment(entry, values.paidDate)
    ? amountInputSchema.safeParse(values.lateChargesCents).data
    : null;
  return previewPayment(position, entry, {paidDate: values.paidDate, amounts, lateChargesCents});
}

export function createPaymentFormSchema(position: TaxPosition, entry: CalendarEntry) {
  return z
    .object({
      paidDate: dateSchema.refine(
        date => date <= position.context.today,
        withErrorCode('dateInFuture'),
      ),
      amounts: z.record(z.string(), amountInputSchema),
      lateChargesCents: optionalAmountInputSchema,
      isFinal: z.boolean().nullable(),
      isPaidFromElsewhere: z.boolean(),
    })
    .transform(({isFinal, ...values}, context): PaymentDetails => {
      const amounts = applyRowSigns(entry, id => values.amounts[id]);
      const {shortfallCents} = previewPayment(position, entry, {...values, amounts});
      if (isFinal === null && shortfallCents > 0) {
        context.addIssue({code: 'custom', path: ['isFinal'], message: 'finalAnswerRequired'});
      }
      const lateChargesCents = isLatePayment(entry, values.paidDate)
        ? values.lateChargesCents
        : null;
      return {...values, amounts, lateChargesCents, isFinal: isFinal ?? true};
    });
}
