import * as z from 'zod';
import {getYear, type IsoDate} from '../dates/isoDate';
import {withErrorCode} from '../errors/AppError';
import {personalCodiceFiscaleSchema} from '../identifiers/codiceFiscale';
import {ibanSchema} from '../identifiers/iban';
import {findOccupation} from '../taxProfile/occupations';
import {getYearSettings} from '../taxProfile/yearSettings';
import type {InvoiceContext} from './invoiceTerms';
import {issuerIdentitySchema, type Issuer} from './issuer';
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

export type IssuerFormValues = z.input<typeof issuerFormSchema>;

export type IssuerDetails = z.output<typeof issuerFormSchema>;

/** Returns the form's initial values. It asks for the last number of the year of `invoiceDate`. */
export function getIssuerFormValues(
  {issuer, taxProfile}: InvoiceContext,
  invoiceDate: IsoDate,
): IssuerFormValues {
  const year = getYear(invoiceDate);
  const occupation = findOccupation(getYearSettings(taxProfile, year).occupationId);
  return {
    ...issuerIdentitySchema.parse(issuer ?? {}),
    lastUsedNumber: issuer?.lastUsedNumberYear === year ? String(issuer.lastUsedNumber) : '',
    lastUsedNumberYear: year,
    isHealthProvider: issuer?.isHealthProvider ?? occupation?.isHealthService ?? false,
  };
}

/** True before the first send, and before the first one dated in a year before the declared one. */
export function needsIssuerForm({issuer, invoices}: InvoiceContext, invoiceDate: IsoDate): boolean {
  const year = getYear(invoiceDate);
  const isEarlierYear = year < (issuer?.lastUsedNumberYear ?? year);
  const isNumberingUnknown = isEarlierYear && !invoices.some(invoice => invoice.year === year);
  return !isIssuerComplete(issuer) || isNumberingUnknown;
}

export function isIssuerComplete(issuer: Issuer | null): boolean {
  return validIssuerSchema.safeParse(issuer).success;
}
