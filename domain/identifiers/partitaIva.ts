import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';

/** Removes the spacing, punctuation and `IT` prefix that people type or paste. */
function normalizePartitaIva(text: string): string {
  return text.replace(/[\s.-]/g, '').replace(/^IT/i, '');
}

function hasValidCheckDigit(partitaIva: string): boolean {
  const checksum = [...partitaIva].map(Number).reduce((sum, digit, index) => {
    const weighted = index % 2 === 0 ? digit : digit * 2;
    return sum + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return checksum % 10 === 0;
}

/** The first seven digits are a serial number, which is never zero. */
function isAssignable(partitaIva: string): boolean {
  return !partitaIva.startsWith('0000000') && hasValidCheckDigit(partitaIva);
}

/** Normalizes a partita IVA and verifies its length and Luhn check digit. */
export const partitaIvaSchema = z
  .string()
  .overwrite(normalizePartitaIva)
  .regex(/^\d{11}$/, {...withErrorCode('partitaIvaLength'), abort: true})
  .refine(isAssignable, withErrorCode('partitaIvaCheckDigit'));
