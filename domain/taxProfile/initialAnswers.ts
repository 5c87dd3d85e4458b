import {listUnpaidEntryIds} from '../calendar/pastDeadlines';
import type {InputFormatters} from '../records/InputFormatters';
import {OPENING_BALANCE_ID} from '../setAside/balance';
import {getActivityPresets} from './activity';
import {listChangeYears} from './answeredYears';
import type {Answers} from './answers';
import {getFund} from './fund';
import type {Questionnaire} from './questionnaire';
import {openingFiguresSchema} from './taxProfile';

function getSavedAnswers(
  {input, position, cutoffDate}: Questionnaire,
  {formatAmountInput, formatPercentInput}: InputFormatters,
): Answers {
  const {partitaIva, startDate, isStartupRateEligible, openingFigures} = input.profile;
  const {settings, regime, taxYear} = position.schedule.currentEstimate;
  const {priorYear, currentYear} = openingFigures ?? openingFiguresSchema.parse({cutoffDate});
  const balance = input.setAsides.find(({id}) => id === OPENING_BALANCE_ID);

  function formatFigures<Key extends string>(figures: Record<Key, number | null>) {
    const entries = Object.entries<number | null>(figures);
    const textEntries = entries.map(([key, amountCents]) => [key, formatAmountInput(amountCents)]);
    return Object.fromEntries(textEntries) as Record<Key, string>;
  }

  return {
    profile: {partitaIva, startDate, isStartupRateEligible},
    settings: {
      ...settings,
      regime,
      // Under ordinario the stored coefficient is a default that the user never chose.
      coefficient:
        settings.regime === 'forfettario'
          ? settings.coefficient
          : getActivityPresets(settings).coefficient,
      fund: getFund(settings),
      regionalRate: formatPercentInput(settings.regionalRate),
      municipalRate: formatPercentInput(settings.municipalRate),
    },
    priorYear: formatFigures(priorYear),
    currentYear: formatFigures(currentYear),
    activity: {query: '', isChosen: true},
    period: {
      fromYear: listChangeYears(position).includes(taxYear) ? taxYear : null,
      hasChangedRegime: false,
    },
    opening: {
      balanceCents: formatAmountInput(balance?.amountCents ?? null),
      unpaidEntryIds: listUnpaidEntryIds(position),
    },
  };
}

/** Returns the saved profile as form values. Setup leaves blank what has no safe default. */
export function getInitialAnswers(
  questionnaire: Questionnaire,
  formatters: InputFormatters,
): Answers {
  const answers = getSavedAnswers(questionnaire, formatters);
  if (questionnaire.scope !== 'setup') {
    return answers;
  }
  return {
    ...answers,
    profile: {partitaIva: '', startDate: '', isStartupRateEligible: null},
    settings: {...answers.settings, coefficient: null, fund: null},
    activity: {query: '', isChosen: false},
  };
}
