import {buildAnswers, buildSetup, type AnswerChanges} from '../../test/factories/questionnaire';
import {buildPaidDeadline, buildTaxInput} from '../../test/factories/tax';
import type {TaxInput} from '../tax/taxContext';
import {asksPastDeadlines, buildProfileChange, previewAssumptions} from './profileChange';
import {createQuestionnaire, type ProfilePart} from './questionnaire';
import {listPeriods} from './yearSettings';

const OCTOBER_JOINER: AnswerChanges = {
  priorYear: {revenueCents: '30000'},
  currentYear: {revenueCents: '36000'},
  opening: {balanceCents: '4200'},
};

function completeSetup(changes: AnswerChanges = OCTOBER_JOINER): TaxInput {
  const {profile, deadlines, setAsides} = buildProfileChange(...buildSetup(changes));
  return buildTaxInput({
    profile,
    deadlines: deadlines.saved,
    setAsides: setAsides.saved,
    today: '2026-10-15',
  });
}

function buildEdit(part: ProfilePart, changes: AnswerChanges, input = completeSetup()) {
  const questionnaire = createQuestionnaire(part, input);
  return [questionnaire, buildAnswers(questionnaire, changes)] as const;
}

function editProfile(...args: Parameters<typeof buildEdit>) {
  return buildProfileChange(...buildEdit(...args));
}

describe('setup', () => {
  test('gives a setup in October the target of a full history', () => {
    const {position} = buildProfileChange(...buildSetup(OCTOBER_JOINER));

    expect(position.setAside.target.amountCents).toBe(1_072_15);
  });

  test('yields the November acconto from prior-year tax alone', () => {
    const {position} = buildProfileChange(...buildSetup({priorYear: {taxCents: '1.170'}}));

    expect(position.calendar.find(({id}) => id === '2026-11-30')?.total.amountCents).toBe(585_00);
  });

  test('makes no credit of INPS acconti that are entered without revenue', () => {
    const setup = buildSetup(
      {
        profile: {startDate: '2022-03-01'},
        priorYear: {taxCents: '3000', inpsAccontiPaidCents: '6500'},
      },
      '2027-01-08',
    );

    expect(buildProfileChange(...setup).position.setAside.target.amountCents).toBe(3_000_00);
  });

  test('stores the cutoff date when every figure is blank', () => {
    expect(completeSetup({}).profile.openingFigures?.cutoffDate).toBe('2026-10-15');
  });

  test('stores two periods when the regime changed this year', () => {
    const {profile} = completeSetup({
      settings: {regime: 'ordinario'},
      period: {hasChangedRegime: true},
    });

    expect(listPeriods(profile, ({regime}) => regime)).toEqual([
      {fromYear: 2025, toYear: 2025, description: 'forfettario'},
      {fromYear: 2026, toYear: null, description: 'ordinario'},
    ]);
  });

  test('previews an assumption for each blank prior-year payment', () => {
    const setup = buildSetup({
      profile: {startDate: '2023-01-01'},
      priorYear: {revenueCents: '30000', taxAccontiPaidCents: '900'},
    });

    expect(previewAssumptions(...setup)).toMatchObject([
      {field: 'inpsPaidCents', amountCents: 6_100_00},
      {field: 'inpsAccontiPaidCents', amountCents: 4_880_00},
    ]);
  });
});

describe('a change of settings', () => {
  test('leaves earlier years as they were', () => {
    const {profile} = editProfile('activity', {settings: {coefficient: 0.67}});

    expect(profile.yearSettings).toMatchObject([
      {fromYear: 2025, coefficient: 0.78},
      {fromYear: 2026, coefficient: 0.67},
    ]);
  });

  test('keeps a later change to another part', () => {
    const {profile} = editProfile('regime', {settings: {regime: 'ordinario'}});
    const changes: AnswerChanges = {settings: {fund: 'commerciante'}, period: {fromYear: null}};

    const change = editProfile('pension', changes, {...completeSetup(), profile});

    expect(change.profile.yearSettings).toMatchObject([
      {fromYear: 2025, regime: 'forfettario', inpsFund: 'artcom'},
      {fromYear: 2026, regime: 'ordinario', inpsFund: 'artcom'},
    ]);
  });

  test('does not restore a regime that the revenue limit ended', () => {
    const input = completeSetup({priorYear: {revenueCents: '90000'}});

    const {position} = editProfile('pension', {settings: {hasOtherPensionCover: true}}, input);

    expect(position.currentYear.regime).toBe('ordinario');
  });

  test('moves the first period with the start date', () => {
    const {profile} = editProfile('business', {profile: {startDate: '2023-05-02'}});

    expect(profile.yearSettings).toMatchObject([{fromYear: 2023}]);
  });

  test('asks about the past deadlines that it creates', () => {
    expect(asksPastDeadlines(...buildEdit('pension', {settings: {fund: 'artigiano'}}))).toBe(true);
  });

  test('does not ask about past deadlines that it leaves alone', () => {
    expect(asksPastDeadlines(...buildEdit('activity', {settings: {coefficient: 0.67}}))).toBe(
      false,
    );
  });
});

describe('a change of opening figures', () => {
  test('clears the INPS acconti together with the revenue', () => {
    const input = completeSetup({
      profile: {startDate: '2022-03-01'},
      priorYear: {revenueCents: '30000', inpsAccontiPaidCents: '4880'},
    });

    const {profile} = editProfile('openingFigures', {priorYear: {revenueCents: ''}}, input);

    expect(profile.openingFigures?.priorYear.inpsAccontiPaidCents).toBeNull();
  });

  test('derives a ticked payment again under the same id', () => {
    const {deadlines} = editProfile('openingFigures', {
      priorYear: {revenueCents: '', taxCents: '1000'},
    });

    expect(deadlines).toMatchObject({
      saved: [{id: 'opening-2026-07-20', rows: [{amountCents: 1_000_00}, {amountCents: 500_00}]}],
      removed: [],
    });
  });

  test('removes the payment of a deadline that the user unticks', () => {
    const {deadlines} = editProfile('openingFigures', {opening: {unpaidEntryIds: ['2026-07-20']}});

    expect(deadlines).toMatchObject({saved: [], removed: [{id: 'opening-2026-07-20'}]});
  });

  test('keeps an unticked deadline unticked', () => {
    const input = completeSetup({...OCTOBER_JOINER, opening: {unpaidEntryIds: ['2026-07-20']}});

    expect(editProfile('openingFigures', {}, input).pastDeadlines).toMatchObject([{payment: null}]);
  });

  test('leaves a payment that the user recorded untouched', () => {
    const payment = buildPaidDeadline('2026-07-20', {
      taxYear: 2025,
      levy: 'incomeTax',
      paymentKind: 'saldo',
      amountCents: 1_200_00,
    });
    const input = {...completeSetup(), deadlines: [payment]};
    const changes = {priorYear: {revenueCents: '40000'}, opening: {unpaidEntryIds: []}};

    const {deadlines} = editProfile('openingFigures', changes, input);

    expect(deadlines).toMatchObject({saved: [{id: 'opening-2026-07-20'}], removed: []});
  });

  test('removes the opening balance when its field is cleared', () => {
    const {setAsides} = editProfile('openingFigures', {opening: {balanceCents: ''}});

    expect(setAsides).toMatchObject({saved: [], removed: [{id: 'opening'}]});
  });
});

test('drops the VAT credit of a year that is corrected to forfettario', () => {
  const input = completeSetup({
    settings: {regime: 'ordinario'},
    currentYear: {vatCreditCents: '500'},
  });

  const {position} = editProfile(
    'regime',
    {settings: {regime: 'forfettario', coefficient: 0.78}},
    input,
  );

  expect(position.context.profile.openingFigures?.currentYear.vatCreditCents).toBeNull();
});

test('drops the opening ritenute of a year that is corrected to forfettario', () => {
  const input = completeSetup({
    settings: {regime: 'ordinario'},
    currentYear: {revenueCents: '36000', withholdingCents: '7200'},
  });

  const {position} = editProfile(
    'regime',
    {settings: {regime: 'forfettario', coefficient: 0.78}},
    input,
  );

  expect(position.schedule.currentEstimate.withholding.amountCents).toBe(0);
});
