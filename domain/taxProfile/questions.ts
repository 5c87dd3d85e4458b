import {buildDate, getYear} from '../dates/isoDate';
import {sumLedger} from '../tax/ledger';
import {getAnsweredRegime, listRegimeYears} from './answeredYears';
import type {AnswerName, Answers} from './answers';
import type {Questionnaire} from './questionnaire';
import {getLastStartupYear, isPriorYearVatPending} from './settingsOptions';

type ListQuestions = (questionnaire: Questionnaire, answers: Answers) => AnswerName[];

function includeIf(condition: boolean, ...names: AnswerName[]): AnswerName[] {
  return condition ? names : [];
}

function hasStartedBefore({profile: {startDate}}: Answers, year: number): boolean {
  return startDate !== '' && getYear(startDate) < year;
}

/** The questions of each step that apply to this user. A step without any is skipped. */
const QUESTIONS_BY_STEP = {
  business: ({scope, cutoffDate}, answers) => [
    'profile.partitaIva',
    'profile.startDate',
    ...includeIf(
      scope === 'setup',
      'settings.regime',
      ...includeIf(hasStartedBefore(answers, getYear(cutoffDate)), 'period.hasChangedRegime'),
    ),
  ],

  regime: () => ['settings.regime'],

  activity: (questionnaire, answers) => [
    'activity.isChosen',
    'settings.occupationId',
    'settings.atecoCode',
    'settings.hasIsa',
    ...includeIf(
      listRegimeYears(questionnaire, answers, 'forfettario').length > 0,
      'settings.coefficient',
    ),
  ],

  startupRate: (questionnaire, answers) => {
    const lastYear = getLastStartupYear(answers.profile.startDate || questionnaire.cutoffDate);
    const years = listRegimeYears(questionnaire, answers, 'forfettario');
    const hasStartupYear = years.some(year => year <= lastYear);
    return includeIf(hasStartupYear, 'profile.isStartupRateEligible');
  },

  addizionali: (questionnaire, answers) =>
    includeIf(
      listRegimeYears(questionnaire, answers, 'ordinario').length > 0,
      'settings.regionalRate',
      'settings.municipalRate',
    ),

  pension: (_questionnaire, {settings: {fund}}) => [
    'settings.fund',
    ...includeIf(fund === 'separata', 'settings.hasOtherPensionCover'),
    ...includeIf(fund === 'artigiano' || fund === 'commerciante', 'settings.inpsReduction'),
  ],

  priorYear: (questionnaire, answers) => {
    const year = getYear(questionnaire.cutoffDate) - 1;
    const isOrdinario = getAnsweredRegime(questionnaire, answers, year) === 'ordinario';
    return includeIf(
      hasStartedBefore(answers, year + 1),
      'priorYear.revenueCents',
      ...includeIf(
        isOrdinario,
        'priorYear.expenseCents',
        'priorYear.withholdingCents',
        'priorYear.lastQuarterVatCents',
      ),
      ...includeIf(
        isOrdinario && isPriorYearVatPending(questionnaire.cutoffDate),
        'priorYear.vatCreditCents',
        'priorYear.vatAccontoPaidCents',
      ),
      'priorYear.taxCents',
    );
  },

  // An acconto without the amount that it prepays would become a credit and lower the target.
  priorPayments: ({cutoffDate, position}, answers) => {
    const year = getYear(cutoffDate) - 1;
    const hasRevenue =
      answers.priorYear.revenueCents.trim() !== '' ||
      sumLedger(position.context.ledger, 'revenueCents', {year}) > 0;
    const hasTax = hasRevenue || answers.priorYear.taxCents.trim() !== '';
    return includeIf(
      hasStartedBefore(answers, year),
      ...includeIf(hasTax, 'priorYear.taxAccontiPaidCents'),
      ...includeIf(hasRevenue, 'priorYear.inpsAccontiPaidCents', 'priorYear.inpsPaidCents'),
    );
  },

  currentYear: (questionnaire, answers) => {
    const {cutoffDate} = questionnaire;
    const year = getYear(cutoffDate);
    const wasActive = answers.profile.startDate < cutoffDate && buildDate(year, 1, 1) < cutoffDate;
    return [
      ...includeIf(wasActive, 'currentYear.revenueCents'),
      ...includeIf(
        wasActive && getAnsweredRegime(questionnaire, answers, year) === 'ordinario',
        'currentYear.expenseCents',
        'currentYear.withholdingCents',
        'currentYear.unpaidVatCents',
        'currentYear.vatCreditCents',
      ),
      'opening.balanceCents',
    ];
  },

  pastDeadlines: () => ['opening.unpaidEntryIds'],
} satisfies Record<string, ListQuestions>;

export type StepName = keyof typeof QUESTIONS_BY_STEP;

export function listQuestions(
  step: StepName,
  questionnaire: Questionnaire,
  answers: Answers,
): AnswerName[] {
  return QUESTIONS_BY_STEP[step](questionnaire, answers);
}
