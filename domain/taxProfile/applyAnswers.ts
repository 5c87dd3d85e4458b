import {getYear} from '../dates/isoDate';
import {OPENING_BALANCE_ID} from '../setAside/balance';
import {setAsideRecord, type SetAside} from '../setAside/setAside';
import type {TaxInput} from '../tax/taxContext';
import {OTHER_REGIMES} from './answeredYears';
import type {ParsedAnswers} from './answers';
import {toFundSettings} from './fund';
import type {Questionnaire} from './questionnaire';
import type {OpeningFigures, TaxProfile, YearSettings} from './taxProfile';
import {applyYearSettings, getYearSettings} from './yearSettings';

/** Changes the answered fields from the chosen year on. Later periods keep their other fields. */
function changeYearSettings(
  {input}: Questionnaire,
  {settings: {fund, ...settings}, period: {fromYear}}: ParsedAnswers,
): YearSettings[] {
  const {yearSettings} = input.profile;
  const applyChanges = (entry: YearSettings): YearSettings => ({
    ...entry,
    ...settings,
    ...(fund && toFundSettings(fund)),
  });
  if (!fromYear) {
    return yearSettings.map(applyChanges);
  }
  const oldEntry = getYearSettings(input.profile, fromYear);
  const isRegimeConfirmed =
    settings.regime !== undefined || (oldEntry.fromYear === fromYear && oldEntry.isRegimeConfirmed);
  const laterEntries = yearSettings.filter(entry => entry.fromYear > fromYear);
  const changedEntries = [{...oldEntry, fromYear, isRegimeConfirmed}, ...laterEntries].map(
    applyChanges,
  );
  return changedEntries.reduce(applyYearSettings, input.profile).yearSettings;
}

/** Returns the periods, the first of which begins in `startYear`. */
function buildYearSettings(
  questionnaire: Questionnaire,
  answers: ParsedAnswers,
  startYear: number,
): YearSettings[] {
  const yearSettings = changeYearSettings(questionnaire, answers);
  const firstEntry = {...getYearSettings({yearSettings}, startYear), fromYear: startYear};
  if (answers.period.hasChangedRegime) {
    return [
      {...firstEntry, regime: OTHER_REGIMES[firstEntry.regime]},
      {...firstEntry, fromYear: getYear(questionnaire.cutoffDate)},
    ];
  }
  return [firstEntry, ...yearSettings.slice(1).filter(entry => entry.fromYear > startYear)];
}

function buildSetAsides(
  {input: {setAsides, profile}, cutoffDate}: Questionnaire,
  {opening: {balanceCents}}: ParsedAnswers,
): readonly SetAside[] {
  if (balanceCents === undefined) {
    return setAsides;
  }
  const otherRecords = setAsides.filter(({id}) => id !== OPENING_BALANCE_ID);
  if (!balanceCents) {
    return otherRecords;
  }
  const openingBalance = setAsideRecord.schema.parse({
    id: OPENING_BALANCE_ID,
    userId: profile.userId,
    kind: 'opening',
    date: cutoffDate,
    ...setAsides.find(({id}) => id === OPENING_BALANCE_ID),
    amountCents: balanceCents,
  });
  return [...otherRecords, openingBalance];
}

const BLANK_ORDINARIO_TOTALS = {expenseCents: null, withholdingCents: null, vatCreditCents: null};

const BLANK_ORDINARIO_FIGURES = {
  priorYear: {...BLANK_ORDINARIO_TOTALS, lastQuarterVatCents: null, vatAccontoPaidCents: null},
  currentYear: {...BLANK_ORDINARIO_TOTALS, unpaidVatCents: null},
};

const BLANK_PAYMENTS = {taxAccontiPaidCents: null, inpsAccontiPaidCents: null, inpsPaidCents: null};

/** Clears the figures that the form no longer shows, after a change to forfettario or a blank revenue. */
function buildOpeningFigures(
  oldProfile: TaxProfile,
  answers: ParsedAnswers,
  yearSettings: YearSettings[],
): OpeningFigures | null {
  const figures = oldProfile.openingFigures;
  if (!figures) {
    return null;
  }
  const cutoffYear = getYear(figures.cutoffDate);
  const becomesForfettario = (year: number) =>
    getYearSettings(oldProfile, year).regime === 'ordinario' &&
    getYearSettings({yearSettings}, year).regime === 'forfettario';
  return {
    ...figures,
    priorYear: {
      ...figures.priorYear,
      ...(becomesForfettario(cutoffYear - 1) && BLANK_ORDINARIO_FIGURES.priorYear),
      ...(answers.priorYear.revenueCents === null && BLANK_PAYMENTS),
      ...answers.priorYear,
    },
    currentYear: {
      ...figures.currentYear,
      ...(becomesForfettario(cutoffYear) && BLANK_ORDINARIO_FIGURES.currentYear),
      ...answers.currentYear,
    },
  };
}

/** Returns the questionnaire's records with the profile and the opening balance as answered. */
export function applyAnswers(questionnaire: Questionnaire, answers: ParsedAnswers): TaxInput {
  const profile = {...questionnaire.input.profile, ...answers.profile};
  const yearSettings = buildYearSettings(questionnaire, answers, getYear(profile.startDate));
  const openingFigures = buildOpeningFigures(profile, answers, yearSettings);
  return {
    ...questionnaire.input,
    profile: {...profile, yearSettings, openingFigures},
    setAsides: buildSetAsides(questionnaire, answers),
  };
}
