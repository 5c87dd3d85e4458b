import {
  buildPosition,
  buildSecondYearInput,
  buildTaxProfile,
  getEntry,
} from '../../test/factories/tax';
import {addDays} from '../dates/isoDate';
import {computeRavvedimento} from './ravvedimento';

const DUE_DATE = '2026-07-20';

function getLateSaldo(taxCents: number, daysLate: number) {
  const openingFigures = {cutoffDate: '2026-01-10', priorYear: {taxCents}};
  const position = buildPosition({
    profile: buildTaxProfile({startDate: '2025-01-01', openingFigures}),
    today: addDays(DUE_DATE, daysLate),
  });
  return computeRavvedimento(position, getEntry(position, DUE_DATE))?.lateRows[0];
}

// Published in openaccountants/openaccountants.
test.each([
  [3_600_00, 18, 45_00, 2_84],
  [8_000_00, 10, 66_67, 3_51],
])(
  'charges %d cents paid %d days late %d and %d',
  (taxCents, daysLate, penaltyCents, interestCents) => {
    expect(getLateSaldo(taxCents, daysLate)).toMatchObject({
      penalty: {amountCents: penaltyCents},
      interest: {amountCents: interestCents},
    });
  },
);

test.each([
  [14, 116_67],
  [15, 125_00],
  [31, 138_89],
  [91, 312_50],
  [470, 312_50],
  [471, 357_14],
])('sets the penalty on €10,000 after %d days to %d cents', (daysLate, expectedCents) => {
  expect(getLateSaldo(10_000_00, daysLate)?.penalty.amountCents).toBe(expectedCents);
});

test('applies each calendar year’s legal rate to its own days', () => {
  // 164 days at 1.6% and 10 days at 3.4%
  expect(getLateSaldo(10_000_00, 174)?.interest.amountCents).toBe(71_89 + 9_32);
});

test('leaves the penalties on INPS rows to INPS', () => {
  const position = buildPosition(buildSecondYearInput({today: '2027-07-10'}));

  expect(computeRavvedimento(position, getEntry(position, '2027-06-30'))).toMatchObject({
    lateRows: [{row: {id: '2026-incomeTax-saldo'}}, {row: {id: '2027-incomeTax-acconto1'}}],
    hasInpsRows: true,
  });
});

test('charges nothing on the due date', () => {
  expect(getLateSaldo(10_000_00, 0)).toBeUndefined();
});
