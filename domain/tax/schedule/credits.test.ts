import {
  buildIncome,
  buildPaidDeadline,
  buildPosition,
  buildSecondYearInput,
  getEntry,
  payEntry,
} from '../../../test/factories/tax';
import {buildCreditClaim} from '../../calendar/overrides';
import {explainCreditToClaim} from './credits';

/** Overpays the €8,134 of INPS for 2026 by `creditCents`. June's debits are then €5,593.54. */
function buildInputWithCredit(creditCents: number) {
  const amountCents = 8_134_00 + creditCents;
  const payment = buildPaidDeadline('2027-01-02', {
    taxYear: 2026,
    levy: 'inps',
    paymentKind: 'acconto2',
    amountCents,
  });
  return buildSecondYearInput({deadlines: [payment]});
}

test('shows a credit as a negative F24 row', () => {
  const entry = getEntry(buildPosition(buildInputWithCredit(500_00)), '2027-06-30');

  expect(entry.rows.map(row => row.amount.amountCents)).toEqual([
    1_560_00, 780_00, 3_253_54, -500_00,
  ]);
});

test('offsets at most €5,000 of one credit', () => {
  const position = buildPosition(buildInputWithCredit(7_000_00));

  expect(getEntry(position, '2027-06-30').total.amountCents).toBe(593_54);
});

test('counts the part already used toward the €5,000', () => {
  const position = buildPosition(payEntry(buildInputWithCredit(7_000_00), '2027-06-30'));

  expect(getEntry(position, '2027-11-30').total.amountCents).toBe(4_033_54);
});

test('reports the rest as a credit to claim', () => {
  const {notices} = buildPosition(buildInputWithCredit(7_000_00));

  expect(notices.creditsToClaim).toMatchObject([
    {row: {id: '2026-inps-saldo'}, amountCents: 2_000_00},
  ]);
});

test('explains a credit to claim as the whole credit less the part used', () => {
  const {notices} = buildPosition(buildInputWithCredit(7_000_00));

  expect(notices.creditsToClaim.map(explainCreditToClaim)).toMatchObject([
    {steps: [{amountCents: 7_000_00}, {amountCents: -5_000_00}], amountCents: 2_000_00},
  ]);
});

test('stops reporting a credit that was claimed', () => {
  const input = buildInputWithCredit(7_000_00);
  const position = buildPosition(input);
  const claims = position.notices.creditsToClaim.map(credit => buildCreditClaim(position, credit));

  const {notices} = buildPosition({...input, deadlines: [...input.deadlines, ...claims]});

  expect(notices.creditsToClaim).toEqual([]);
});

test.each([
  ['a year that is still running', '2027-06-30'],
  ['acconti that were never paid', '2028-01-10'],
])('reports no credit from %s', (_title, today) => {
  expect(buildPosition(buildSecondYearInput({today})).notices.creditsToClaim).toEqual([]);
});

test('keeps an F24 that a credit brings to zero, since it must be filed', () => {
  const transactions = [buildIncome('2026-05-10', 10_000_00)];

  const entry = getEntry(buildPosition({...buildInputWithCredit(0), transactions}), '2027-06-30');

  expect(entry).toMatchObject({state: 'covered', total: {amountCents: 0}});
});
