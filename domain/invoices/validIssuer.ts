import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {personalCodiceFiscaleSchema} from '../identifiers/codiceFiscale';
import {ibanSchema} from '../identifiers/iban';
import type {Issuer} from './issuer';
import {italianAddressShape, personNameShape} from './partyShapes';

export const validIssuerSchema = z.object({
  ...personNameShape,
  ...italianAddressShape,
  codiceFiscale: personalCodiceFiscaleSchema,
  iban: ibanSchema,
});

/** Converts the issuer form to the record's fields. A blank `lastUsedNumber` is zero. */
export const issuerFormSchema = validIssuerSchema.extend({
  lastUsedNumber: z
    .string()
    .trim()
    .regex(/^\d{0,6}$/, withErrorCode('lastUsedNumberInvalid'))
    .transform(Number),
  lastUsedNumberYear: z.int(),
  isHealthProvider: z.boolean(),
});

export function isIssuerComplete(issuer: Issuer | null): boolean {
  return validIssuerSchema.safeParse(issuer).success;
}
