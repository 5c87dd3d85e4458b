import {buildCreditInput} from '../../test/factories/calendar';
import {
  buildPosition,
  buildSecondYearInput,
  buildTaxProfile,
  getEntry,
  getOpenAmounts,
} from '../../test/factories/tax';
import {buildOverride, listOverridableRows} from './overrides';
import type {RowAmounts} from './payments';

const input = buildSecondYearInput();
const position = buildPosition(input);

function applyOverride(entryId: string, amounts: RowAmounts) {
  return buildPosition({
    ...input,
    deadlines: [buildOverride(position, getEntry(position, entryId), amounts)],
  });
}

test('offers a forfettario no addizionali to override', () => {
  const rows = listOverridableRows(position, getEntry(position, '2027-06-30'));

  expect(rows.map(row => row.key.levy)).toEqual(['incomeTax', 'inps', 'incomeTax', 'inps']);
});

test.each([
  ['a debit', 1_600_00, 13_767_54],
  ['a credit', -200_00, 11_967_54],
])('replaces an estimate with %s from the accountant', (_title, amountCents, expectedCents) => {
  const overridden = applyOverride('2027-06-30', {'2026-incomeTax-saldo': amountCents});

  expect(getEntry(overridden, '2027-06-30').total.amountCents).toBe(expectedCents);
});

test('carries a changed acconto into the later saldo', () => {
  const overridden = applyOverride('2027-11-30', {'2027-incomeTax-acconto2': 100_00});

  expect(getOpenAmounts(overridden, 'incomeTax')).toMatchObject({'2027-incomeTax-saldo': -880_00});
});

test('keeps a deadline that was overridden to zero, so that the override can be removed', () => {
  const overridden = applyOverride('2027-11-30', {
    '2027-incomeTax-acconto2': 0,
    '2027-inps-acconto2': 0,
  });

  expect(getEntry(overridden, '2027-11-30')).toMatchObject({
    state: 'noAmount',
    topics: ['secondAcconto'],
  });
});

test('restores the estimate of a row whose amount is null', () => {
  const overridden = buildPosition(buildCreditInput());
  const entry = getEntry(overridden, '2027-06-30');

  expect(buildOverride(overridden, entry, {'2026-incomeTax-saldo': null}).rows).toEqual([]);
});

test('derives November’s acconti from the accountant’s first acconti', () => {
  const overridden = applyOverride('2027-06-30', {
    '2027-incomeTax-acconto1': 900_00,
    '2027-inps-acconto1': 3_500_00,
  });

  expect(getEntry(overridden, '2027-11-30').total.amountCents).toBe(4_400_00);
});

test('derives a 60% second acconto from the accountant’s 40% first acconto', () => {
  const amounts = {'2027-incomeTax-acconto1': 800_00};
  const overridden = buildPosition({
    ...input,
    profile: buildTaxProfile({hasIsa: false}),
    deadlines: [buildOverride(position, getEntry(position, '2027-06-30'), amounts)],
  });

  expect(getOpenAmounts(overridden, 'incomeTax')['2027-incomeTax-acconto2']).toBe(1_200_00);
});
