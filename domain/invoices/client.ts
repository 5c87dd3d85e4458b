import * as z from 'zod';
import {defineRecord} from '../records/defineRecord';
import {createTextSchema, idSchema} from '../records/fieldSchemas';

export const CLIENT_TYPES = ['business', 'person'] as const;

/** Accepts incomplete and invalid text, so that a draft always saves. See `validClientSchema`. */
const fieldSchema = createTextSchema(300).default('');

export const clientDetailsSchema = z.object({
  type: z.enum(CLIENT_TYPES).default('business'),
  /** A business has `name`; a person has `firstName` and `lastName`. */
  name: fieldSchema,
  firstName: fieldSchema,
  lastName: fieldSchema,
  /** The partita IVA of a business, the codice fiscale of a person, or a foreign tax number. */
  vatOrCf: fieldSchema,
  /** Italian businesses only. It replaces the partita IVA for a condominium or an association. */
  codiceFiscale: fieldSchema,
  /** The codice destinatario. */
  sdiCode: fieldSchema,
  pec: fieldSchema,
  street: fieldSchema,
  postalCode: fieldSchema,
  city: fieldSchema,
  province: fieldSchema,
  /** ISO 3166-1 alpha-2. */
  country: z.string().length(2).default('IT'),
});

export const clientRecord = defineRecord(clientDetailsSchema.shape, {
  importId: idSchema.nullable().default(null),
});

export type ClientDetails = z.output<typeof clientDetailsSchema>;

export type Client = z.output<typeof clientRecord.schema>;
