import * as z from 'zod';
import {partitaIvaSchema} from '../identifiers/partitaIva';
import {defineRecord} from '../records/defineRecord';
import {
  centsSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  rateSchema,
} from '../records/fieldSchemas';

export const yearSettingsSchema = z.object({
  /** The settings apply from this tax year until the `fromYear` of the next entry. */
  fromYear: z.int(),
  regime: z.enum(['forfettario', 'ordinario']),
  /** False if the entry only inherits `regime`, which last year's revenue can then still end. */
  isRegimeConfirmed: z.boolean().default(true),
  /** The share of revenue that counts as income under regime forfettario. */
  coefficient: rateSchema.default(0.78),
  atecoCode: createTextSchema(8).nullable().default(null),
  occupationId: createTextSchema(40).nullable().default(null),
  /** An activity with an ISA index splits its tax acconti 50/50 instead of 40/60. */
  hasIsa: z.boolean().default(false),
  inpsFund: z.enum(['separata', 'artcom']),
  /** Read only when `inpsFund` is `artcom`, as is `inpsReduction`. */
  artcomCategory: z.enum(['artigiano', 'commerciante']).default('artigiano'),
  inpsReduction: z
    .enum(['forfettario35', 'firstEnrolment50', 'pensioner50'])
    .nullable()
    .default(null),
  /** Selects the reduced rate of gestione separata. */
  hasOtherPensionCover: z.boolean().default(false),
  regionalRate: rateSchema.default(0.0173),
  municipalRate: rateSchema.default(0.008),
});

const optionalCentsSchema = centsSchema.nullable().default(null);

const openingYearSchema = z.object({
  /** Net of VAT, as is `expenseCents`. */
  revenueCents: optionalCentsSchema,
  expenseCents: optionalCentsSchema,
  withholdingCents: optionalCentsSchema,
  /** The credit that was carried into, or arose in, the quarters not yet due at the cutoff. */
  vatCreditCents: optionalCentsSchema,
});

export const openingFiguresSchema = z.object({
  /** The day of setup. `currentYear` is its year, up to the day before it. */
  cutoffDate: dateSchema,
  priorYear: openingYearSchema
    .extend({
      /** Replaces the estimated income tax. It is net of ritenute and excludes the addizionali. */
      taxCents: optionalCentsSchema,
      inpsPaidCents: optionalCentsSchema,
      taxAccontiPaidCents: optionalCentsSchema,
      inpsAccontiPaidCents: optionalCentsSchema,
      /** Output less input VAT, before the acconto. It is the base of the next VAT acconto. */
      lastQuarterVatCents: optionalCentsSchema,
      vatAccontoPaidCents: optionalCentsSchema,
    })
    .prefault({}),
  currentYear: openingYearSchema
    .extend({
      /** Output less input VAT of the quarters that were not yet due on the cutoff date. */
      unpaidVatCents: optionalCentsSchema,
    })
    .prefault({}),
  /** The rows due before the cutoff that the user has ticked or unticked. Null before any review. */
  reviewedRowIds: z.array(idSchema).max(100).nullable().default(null),
});

export const taxProfileRecord = defineRecord(
  {
    partitaIva: partitaIvaSchema,
    startDate: dateSchema,
    isStartupRateEligible: z.boolean().default(true),
    yearSettings: z.array(yearSettingsSchema).min(1).max(30),
    openingFigures: openingFiguresSchema.nullable().default(null),
  },
  {},
);

export type TaxProfile = z.output<typeof taxProfileRecord.schema>;

export type YearSettings = z.output<typeof yearSettingsSchema>;

export type Regime = YearSettings['regime'];

export type OpeningFigures = z.output<typeof openingFiguresSchema>;
