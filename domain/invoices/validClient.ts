import * as z from 'zod';
import {withErrorCode} from '../errors/AppError';
import {codiceFiscaleSchema} from '../identifiers/codiceFiscale';
import {partitaIvaSchema} from '../identifiers/partitaIva';
import {emailSchema} from '../records/fieldSchemas';
import {clientDetailsSchema, type ClientDetails} from './client';
import {normalizeCode} from './clients';
import {isCountryCode} from './countries';
import {createLatinTextSchema, createRequiredLatinTextSchema} from './latinText';
import {addressShape, italianAddressShape, personNameShape} from './partyShapes';
import {DEFAULT_SDI_CODE, FOREIGN_SDI_CODE, isSdiAddress} from './routing';

type ClientShape = Partial<Record<keyof ClientDetails, z.ZodType<string, string>>>;

const codeSchema = z.string().overwrite(normalizeCode);

const sdiCodeSchema = codeSchema
  .refine(code => !/^[A-Z\d]{6}$/.test(code), withErrorCode('publicAdministrationUnsupported'))
  .regex(/^[A-Z\d]{7}$/, withErrorCode('sdiCodeInvalid'))
  .refine(code => code !== FOREIGN_SDI_CODE, withErrorCode('sdiCodeInvalid'));

const pecSchema = emailSchema.refine(pec => !isSdiAddress(pec), withErrorCode('pecBelongsToSdi'));

/** Requires a digit, so that "n/a" is not read as a VAT number, which would remove the VAT. */
const foreignTaxNumberSchema = codeSchema
  .regex(/^[A-Z\d]{0,28}$/, withErrorCode('foreignTaxNumberInvalid'))
  .refine(code => code === '' || /\d/.test(code), withErrorCode('foreignTaxNumberInvalid'));

const foreignShape = {
  ...addressShape,
  postalCode: createLatinTextSchema(12),
  vatOrCf: foreignTaxNumberSchema,
  country: z.string().refine(isCountryCode, withErrorCode('countryInvalid')),
};

function allowBlank(schema: z.ZodType<string, string>) {
  return z
    .string()
    .transform(text => text || null)
    .pipe(schema.nullable())
    .transform(text => text ?? '');
}

// Built once, because a form asks for the shape of its client on every render.
const businessNameShape = {name: createRequiredLatinTextSchema(80)};
const optionalBusinessShape = {
  vatOrCf: z.string(),
  codiceFiscale: allowBlank(codiceFiscaleSchema),
  sdiCode: allowBlank(sdiCodeSchema),
  pec: allowBlank(pecSchema),
};
const requiredPecSchema = z.string().min(1, withErrorCode('pecRequired'));
const requiredSdiCodeSchema = z
  .string()
  .min(1, withErrorCode('sdiCodeRequired'))
  .pipe(sdiCodeSchema);

function getItalianBusinessShape(client: ClientDetails): ClientShape {
  // A condominium or an association has only a codice fiscale, and need not have a channel.
  const hasOnlyCodiceFiscale = client.vatOrCf === '' && client.codiceFiscale !== '';
  const shape = hasOnlyCodiceFiscale
    ? optionalBusinessShape
    : {...optionalBusinessShape, vatOrCf: partitaIvaSchema};
  if (hasOnlyCodiceFiscale || client.pec !== '') {
    return shape;
  }
  return normalizeCode(client.sdiCode) === DEFAULT_SDI_CODE
    ? {...shape, pec: requiredPecSchema}
    : {...shape, sdiCode: requiredSdiCodeSchema};
}

function getClientShape(client: ClientDetails): ClientShape {
  const isPerson = client.type === 'person';
  const nameShape = isPerson ? personNameShape : businessNameShape;
  if (client.country !== 'IT') {
    return {...nameShape, ...foreignShape};
  }
  const taxShape = isPerson ? {vatOrCf: codiceFiscaleSchema} : getItalianBusinessShape(client);
  return {...nameShape, ...taxShape, ...italianAddressShape};
}

/** Tells a form whether to show `field` for the client's type and country. */
export function isClientFieldUsed(client: ClientDetails, field: keyof ClientDetails): boolean {
  return field === 'type' || field === 'country' || field in getClientShape(client);
}

/** Verifies and normalizes a client, and blanks the fields that its type and country do not use. */
export const validClientSchema = clientDetailsSchema.transform((client, context) => {
  const result = z.object(getClientShape(client)).safeParse(client);
  if (!result.success) {
    for (const {path, message} of result.error.issues) {
      context.addIssue({code: 'custom', path, message});
    }
    return z.NEVER;
  }
  return clientDetailsSchema.parse({...result.data, type: client.type, country: client.country});
});

/** The client form nests its fields as the invoice editor does, so that both share them. */
export const clientFormSchema = z.object({client: validClientSchema});

export type ClientFormValues = {client: ClientDetails};
