import {getYear, type IsoDate} from '../dates/isoDate';
import {SINGLETON_ID} from '../records/defineRecord';
import {computeTaxPosition, type TaxPosition} from '../tax/computeTaxPosition';
import type {TaxInput} from '../tax/taxContext';
import {openingFiguresSchema, yearSettingsSchema, type TaxProfile} from './taxProfile';

/** A part of a saved profile that can be edited on its own. */
export type ProfilePart =
  | 'business'
  | 'regime'
  | 'activity'
  | 'startupRate'
  | 'addizionali'
  | 'pension'
  | 'openingFigures'
  | 'pastDeadlines';

/** The subject of the questions, and the records as they are before any answer applies. */
export interface Questionnaire {
  scope: 'setup' | ProfilePart;
  input: TaxInput;
  position: TaxPosition;
  cutoffDate: IsoDate;
}

export function createQuestionnaire(scope: Questionnaire['scope'], input: TaxInput): Questionnaire {
  const openingFigures =
    input.profile.openingFigures ?? openingFiguresSchema.parse({cutoffDate: input.today});
  const needsFigures = scope === 'setup' || scope === 'openingFigures';
  const baseInput = needsFigures ? {...input, profile: {...input.profile, openingFigures}} : input;
  return {
    scope,
    input: baseInput,
    position: computeTaxPosition(baseInput),
    cutoffDate: openingFigures.cutoffDate,
  };
}

/** Setup edits every part of a blank profile. */
export function createSetupQuestionnaire(userId: string, today: IsoDate): Questionnaire {
  const profile: TaxProfile = {
    id: SINGLETON_ID,
    userId,
    deletedAt: null,
    partitaIva: '',
    startDate: today,
    isStartupRateEligible: false,
    yearSettings: [
      yearSettingsSchema.parse({
        fromYear: getYear(today),
        regime: 'forfettario',
        inpsFund: 'separata',
      }),
    ],
    openingFigures: null,
  };
  const records = {transactions: [], deadlines: [], setAsides: [], invoices: []};
  return createQuestionnaire('setup', {...records, profile, today});
}
