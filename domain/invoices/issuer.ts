import * as z from 'zod';
import {defineRecord} from '../records/defineRecord';
import {createTextSchema} from '../records/fieldSchemas';

const MAX_SEQUENCE_NUMBER = 999_999;

const fieldSchema = createTextSchema(300).default('');

export const issuerIdentitySchema = z.object({
  firstName: fieldSchema,
  lastName: fieldSchema,
  codiceFiscale: fieldSchema,
  street: fieldSchema,
  postalCode: fieldSchema,
  city: fieldSchema,
  province: fieldSchema,
  iban: fieldSchema,
});

/** The user's own details on an invoice. One record per user. See `validIssuerSchema`. */
export const issuerRecord = defineRecord(
  {
    ...issuerIdentitySchema.shape,
    /** The last invoice number that was used outside the app in `lastUsedNumberYear`. */
    lastUsedNumber: z.int().min(0).max(MAX_SEQUENCE_NUMBER).default(0),
    lastUsedNumberYear: z.int().nullable().default(null),
    /** The default of each invoice's `isHealthService`. */
    isHealthProvider: z.boolean().default(false),
  },
  {},
);

/** The issuer and tax profile as they were when an invoice was sent. */
export const issuerSnapshotSchema = z.object({
  ...issuerIdentitySchema.shape,
  partitaIva: z.string(),
  regime: z.enum(['forfettario', 'ordinario']),
});

export type Issuer = z.output<typeof issuerRecord.schema>;

export type IssuerSnapshot = z.output<typeof issuerSnapshotSchema>;
