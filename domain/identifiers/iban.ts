import {isValidIBAN} from 'ibantools';
import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';

/** Normalizes an IBAN to its electronic format and verifies it. */
export const ibanSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, '').toUpperCase())
  .refine(iban => isValidIBAN(iban), withErrorCode('ibanInvalid'));
