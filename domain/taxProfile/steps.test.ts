import {buildSetup, type AnswerChanges} from '../../test/factories/questionnaire';
import {listQuestions, type StepName} from './questions';
import {createStepSchema, listSteps} from './steps';

function listErrorCodes(step: StepName, changes: AnswerChanges): string[] {
  const [questionnaire, answers] = buildSetup(changes);
  const {error} = createStepSchema(step, questionnaire).safeParse(answers);
  return error?.issues.map(issue => issue.message) ?? [];
}

describe('which questions apply', () => {
  test('asks a business started this year nothing about last year', () => {
    const steps = listSteps(...buildSetup({profile: {startDate: '2026-03-02'}}));

    expect(steps).toEqual(['business', 'activity', 'startupRate', 'pension', 'currentYear']);
  });

  test('asks for last year’s payments from the third year on', () => {
    const setup = buildSetup({
      profile: {startDate: '2024-12-31'},
      priorYear: {revenueCents: '30000'},
    });

    expect(listSteps(...setup)).toContain('priorPayments');
  });

  test('omits last year’s payments while its revenue and tax are blank', () => {
    const setup = buildSetup({profile: {startDate: '2024-12-31'}});

    expect(listSteps(...setup)).not.toContain('priorPayments');
  });

  test('asks about the start-up rate when last year was its fifth', () => {
    expect(listSteps(...buildSetup({profile: {startDate: '2021-06-01'}}))).toContain('startupRate');
  });

  test('omits the start-up rate once no estimated year can have it', () => {
    expect(listSteps(...buildSetup({profile: {startDate: '2020-06-01'}}))).not.toContain(
      'startupRate',
    );
  });

  test('asks an ordinario for addizionali instead of the start-up rate', () => {
    expect(listSteps(...buildSetup({settings: {regime: 'ordinario'}}))[2]).toBe('addizionali');
  });

  test('asks an ordinario for a coefficient when last year was forfettario', () => {
    const setup = buildSetup({settings: {regime: 'ordinario'}, period: {hasChangedRegime: true}});

    expect(listQuestions('activity', ...setup)).toContain('settings.coefficient');
  });

  test.each([
    ['2026-03-16', 'priorYear.vatAccontoPaidCents', true],
    ['2026-03-17', 'priorYear.vatAccontoPaidCents', false],
    ['2026-03-16', 'priorYear.vatCreditCents', true],
    ['2026-03-17', 'priorYear.vatCreditCents', false],
  ] as const)('on %s, asking for %s is %s', (today, name, expected) => {
    const setup = buildSetup({settings: {regime: 'ordinario'}}, today);

    expect(listQuestions('priorYear', ...setup).includes(name)).toBe(expected);
  });

  test('asks a business that starts today only for money set aside', () => {
    const setup = buildSetup({profile: {startDate: '2026-10-15'}});

    expect(listQuestions('currentYear', ...setup)).toEqual(['opening.balanceCents']);
  });
});

describe('validation', () => {
  test.each<[string, StepName, AnswerChanges, string]>([
    ['a short partita IVA', 'business', {profile: {partitaIva: '12345'}}, 'partitaIvaLength'],
    ['a future start', 'business', {profile: {startDate: '2026-10-16'}}, 'dateInFuture'],
    ['no activity', 'activity', {activity: {isChosen: false}}, 'activityRequired'],
    ['no coefficient', 'activity', {settings: {coefficient: null}}, 'answerRequired'],
    ['no eligibility', 'startupRate', {profile: {isStartupRateEligible: null}}, 'answerRequired'],
    ['no fund', 'pension', {settings: {fund: null}}, 'answerRequired'],
    ['a negative total', 'priorYear', {priorYear: {revenueCents: '-5'}}, 'amountNegative'],
  ])('rejects %s', (_title, step, changes, expectedCode) => {
    expect(listErrorCodes(step, changes)).toEqual([expectedCode]);
  });

  test('rejects the forfettario reduction under ordinario', () => {
    const settings = {
      regime: 'ordinario',
      fund: 'artigiano',
      inpsReduction: 'forfettario35',
    } as const;

    expect(listErrorCodes('pension', {settings})).toEqual(['answerRequired']);
  });

  test('ignores an invalid answer to a question that no longer applies', () => {
    expect(listErrorCodes('priorYear', {priorYear: {expenseCents: 'abc'}})).toEqual([]);
  });
});
