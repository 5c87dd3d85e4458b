import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {parseAmount} from '../money/parseAmount';
import {rateSchema} from './fieldSchemas';

/** Converts typed text to cents. Zero is allowed. */
export const amountInputSchema = z.string().transform((text, context) => {
  const parsed = parseAmount(text);
  if (!parsed.isValid) {
    context.addIssue(parsed.errorCode);
    return z.NEVER;
  }
  return parsed.amountCents;
});

export const positiveAmountInputSchema = amountInputSchema.pipe(
  z.number().positive(withErrorCode('amountZero')),
);

/** Converts typed text to cents, and a blank field to null. */
export const optionalAmountInputSchema = z
  .string()
  .transform(text => (text.trim() === '' ? null : text))
  .pipe(amountInputSchema.nullable());

/** Converts a typed percentage such as "1,73 %" to the rate 0.0173. */
export const percentInputSchema = z
  .string()
  .trim()
  .regex(/^\d{1,3}([.,]\d{1,4})?\s?%?$/, withErrorCode('percentInvalid'))
  .transform(text => Number(`${text.replace(',', '.').replace(/[\s%]/g, '')}e-2`))
  .pipe(rateSchema);
