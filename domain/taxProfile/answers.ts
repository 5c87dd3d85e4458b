import * as z from 'zod';
import type {IsoDate} from '../dates/isoDate';
import {withErrorCode} from '../errors/AppError';
import {partitaIvaSchema} from '../identifiers/partitaIva';
import {dateSchema} from '../records/fieldSchemas';
import {optionalAmountInputSchema} from '../records/inputSchemas';
import {FUNDS, type Fund} from './fund';
import {addizionaleRateInputSchema} from './settingsOptions';
import {yearSettingsSchema, type OpeningFigures, type YearSettings} from './taxProfile';

/** The questionnaire's form values. Amounts and rates are the text as typed. */
export type Answers = {
  profile: {partitaIva: string; startDate: string; isStartupRateEligible: boolean | null};
  settings: Pick<
    YearSettings,
    'regime' | 'occupationId' | 'atecoCode' | 'inpsReduction' | 'hasOtherPensionCover'
  > & {
    coefficient: number | null;
    hasIsa: boolean;
    fund: Fund | null;
    regionalRate: string;
    municipalRate: string;
  };
  priorYear: Record<keyof OpeningFigures['priorYear'], string>;
  currentYear: Record<keyof OpeningFigures['currentYear'], string>;
  activity: {query: string; isChosen: boolean};
  period: {
    /** The first year of the changed settings. Null is the start year. */
    fromYear: number | null;
    /** True if the year before setup was under the other regime. */
    hasChangedRegime: boolean;
  };
  opening: {balanceCents: string; unpaidEntryIds: string[]};
};

/** A path into `Answers`, such as `settings.regime`. */
export type AnswerName = {
  [Group in keyof Answers]: `${Group}.${keyof Answers[Group] & string}`;
}[keyof Answers];

const ANSWER_REQUIRED = withErrorCode('answerRequired');

const settingsSchema = z.object({
  regime: yearSettingsSchema.shape.regime,
  occupationId: z.string().nullable(),
  atecoCode: z.string().nullable(),
  coefficient: z.number(ANSWER_REQUIRED),
  hasIsa: z.boolean(),
  fund: z.enum(FUNDS, ANSWER_REQUIRED),
  inpsReduction: yearSettingsSchema.shape.inpsReduction.unwrap(),
  hasOtherPensionCover: z.boolean(),
  regionalRate: addizionaleRateInputSchema,
  municipalRate: addizionaleRateInputSchema,
});

const yearTotalsSchema = z.object({
  revenueCents: optionalAmountInputSchema,
  expenseCents: optionalAmountInputSchema,
  withholdingCents: optionalAmountInputSchema,
  vatCreditCents: optionalAmountInputSchema,
});

const currentYearSchema = yearTotalsSchema.extend({unpaidVatCents: optionalAmountInputSchema});

const priorYearSchema = yearTotalsSchema.extend({
  lastQuarterVatCents: optionalAmountInputSchema,
  vatAccontoPaidCents: optionalAmountInputSchema,
  taxCents: optionalAmountInputSchema,
  inpsPaidCents: optionalAmountInputSchema,
  taxAccontiPaidCents: optionalAmountInputSchema,
  inpsAccontiPaidCents: optionalAmountInputSchema,
});

function pickAnswers(answers: Answers, names: readonly string[]) {
  return Object.fromEntries(
    Object.entries(answers).map(([group, values]) => {
      const entries = Object.entries(values).filter(([key]) => names.includes(`${group}.${key}`));
      return [group, Object.fromEntries(entries)];
    }),
  );
}

/**
 * Validates and converts the answers that `listNames` selects, and omits the others, so that a
 * question that does not apply neither blocks the form nor changes the profile.
 */
export function createAnswersSchema(today: IsoDate, listNames: (answers: Answers) => AnswerName[]) {
  const profileSchema = z.object({
    partitaIva: partitaIvaSchema,
    startDate: dateSchema.refine(date => date <= today, withErrorCode('dateInFuture')),
    isStartupRateEligible: z.boolean(ANSWER_REQUIRED),
  });
  return z.preprocess(
    (answers: Answers) => pickAnswers(answers, listNames(answers)),
    z.object({
      profile: profileSchema.partial(),
      settings: settingsSchema.partial(),
      priorYear: priorYearSchema.partial(),
      currentYear: currentYearSchema.partial(),
      activity: z.object({isChosen: z.literal(true, withErrorCode('activityRequired'))}).partial(),
      period: z.object({fromYear: z.int().nullable(), hasChangedRegime: z.boolean()}).partial(),
      opening: z.object({balanceCents: optionalAmountInputSchema}).partial(),
    }),
  );
}

export type ParsedAnswers = z.output<ReturnType<typeof createAnswersSchema>>;
