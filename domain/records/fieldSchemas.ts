import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {MAX_AMOUNT_CENTS} from '../money/cents';

/** A valid Firestore document id that cannot contain a path separator. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/);

export const dateSchema = z.iso.date(withErrorCode('dateInvalid'));

/** An ISO 8601 instant in UTC. */
export const timestampSchema = z.iso.datetime();

export const signedCentsSchema = z
  .int(withErrorCode('amountInvalid'))
  .min(-MAX_AMOUNT_CENTS, withErrorCode('amountTooLarge'))
  .max(MAX_AMOUNT_CENTS, withErrorCode('amountTooLarge'));

export const centsSchema = signedCentsSchema.min(0, withErrorCode('amountNegative'));

/** A fraction: 0.22 is 22%. */
export const rateSchema = z
  .number(withErrorCode('percentInvalid'))
  .min(0, withErrorCode('percentInvalid'))
  .max(1, withErrorCode('percentInvalid'));

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, withErrorCode('emailInvalid'))
  .pipe(z.email(withErrorCode('emailInvalid')));

export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength, withErrorCode('textTooLong'));
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, withErrorCode('required'));
}
