import {buildSetup, type AnswerChanges} from '../../test/factories/questionnaire';
import type {IsoDate} from '../dates/isoDate';
import {getOpeningStatus} from './openingStatus';
import {buildProfileChange} from './profileChange';

/** By default an ordinario in the second year who entered revenue and VAT for both years. */
function getStatusAfterSetup(changes: AnswerChanges, today?: IsoDate) {
  const setup = buildSetup(
    {
      settings: {regime: 'ordinario'},
      ...changes,
      priorYear: {revenueCents: '40000', lastQuarterVatCents: '2000', ...changes.priorYear},
      currentYear: {revenueCents: '30000', unpaidVatCents: '1500', ...changes.currentYear},
    },
    today,
  );
  return getOpeningStatus(buildProfileChange(...setup).position);
}

test('is complete with revenue and VAT for both years', () => {
  expect(getStatusAfterSetup({})).toBe('complete');
});

test('asks for blank VAT of last year’s fourth quarter', () => {
  expect(getStatusAfterSetup({priorYear: {lastQuarterVatCents: ''}})).toBe('missingVat');
});

test('asks for this year’s blank unpaid VAT', () => {
  expect(getStatusAfterSetup({currentYear: {unpaidVatCents: ''}})).toBe('missingVat');
});

test('accepts zero as a VAT figure', () => {
  expect(getStatusAfterSetup({priorYear: {lastQuarterVatCents: '0'}})).toBe('complete');
});

test('asks for revenue before VAT', () => {
  const currentYear = {revenueCents: ''};

  expect(getStatusAfterSetup({currentYear, priorYear: {lastQuarterVatCents: ''}})).toBe(
    'missingRevenue',
  );
});

test('asks a forfettario for no VAT', () => {
  expect(getStatusAfterSetup({settings: {regime: 'forfettario'}})).toBe('complete');
});

test.each([
  ['2026-03-16', 'missingVat'],
  ['2026-03-17', 'complete'],
])('asks a former ordinario for last year’s VAT only until it is due: %s', (today, expected) => {
  const changes: AnswerChanges = {
    settings: {regime: 'forfettario'},
    period: {hasChangedRegime: true},
    priorYear: {lastQuarterVatCents: ''},
  };

  expect(getStatusAfterSetup(changes, today)).toBe(expected);
});
