import {
  buildCustomDeadline,
  buildIncome,
  buildPosition,
  buildSecondYearInput,
  buildSetAside,
  buildTaxInput,
  buildTaxProfile,
  getEntry,
  getEstimate,
  getOpenAmounts,
  payEntry,
} from '../../test/factories/tax';
import {getEntryAmount} from './calendarEntry';
import {buildPayment, buildPaymentUndo, previewPayment} from './payments';

const JUNE = '2027-06-30';

function buildInput(balanceCents = 15_000_00) {
  return buildSecondYearInput({setAsides: [buildSetAside('2027-01-05', balanceCents)]});
}

test('keeps a paid deadline under its name', () => {
  expect(getEntry(buildPosition(payEntry(buildInput(), JUNE)), JUNE)).toMatchObject({
    state: 'paid',
    topics: ['saldoAndAcconto'],
  });
});

test.each([
  ['withdraws the payment from the balance', 15_000_00, false, 13_727_54],
  ['withdraws no more than the balance', 1_000_00, false, 1_000_00],
  ['withdraws nothing when paid from elsewhere', 15_000_00, true, undefined],
])('%s', (_title, balanceCents, isPaidFromElsewhere, expectedCents) => {
  const {setAsides} = payEntry(buildInput(balanceCents), JUNE, {isPaidFromElsewhere});

  expect(setAsides.find(record => record.kind === 'taxPayment')?.amountCents).toBe(expectedCents);
});

test('withdraws nothing from the opening balance for a payment made before setup', () => {
  const profile = buildTaxProfile({openingFigures: {cutoffDate: '2027-10-01'}});
  const setAsides = [buildSetAside('2027-10-01', 5_000_00, {kind: 'opening'})];
  const input = buildSecondYearInput({profile, setAsides, today: '2027-10-15'});

  expect(buildPosition(payEntry(input, JUNE)).setAside.balance.amountCents).toBe(5_000_00);
});

test('withdraws the full amount when another device has just recorded the same payment', () => {
  const unpaidEntry = getEntry(buildPosition(buildInput()), JUNE);
  const position = buildPosition(payEntry(buildInput(), JUNE));

  const {withdrawal} = buildPayment(position, unpaidEntry, {paidDate: JUNE});

  expect(withdrawal).toMatchObject({id: 'payment-2027-06-30-1', amountCents: 13_727_54});
});

test('adds the INPS rows to the deduction of the year of payment', () => {
  const position = buildPosition(payEntry(buildInput(), JUNE));

  expect(getEstimate(position, 2027).inpsPaid.amountCents).toBe(11_388_00);
});

test('derives the payment id from the deadline', () => {
  expect(payEntry(buildInput(), JUNE).deadlines).toMatchObject([{id: 'payment-2027-06-30-1'}]);
});

test('undoes a payment together with its withdrawal', () => {
  const input = buildInput();
  const position = buildPosition(input);
  const {payment} = buildPayment(position, getEntry(position, JUNE), {paidDate: JUNE});
  const deletedAt = '2027-06-30T10:00:00Z';

  expect(buildPaymentUndo(buildPosition(payEntry(input, JUNE)), payment, deletedAt)).toMatchObject({
    payment: {deletedAt},
    withdrawal: {deletedAt, amountCents: 13_727_54},
  });
});

describe('a payment below the estimate', () => {
  const amounts = {'2026-incomeTax-saldo': 1_000_00};

  test('has a shortfall to ask about', () => {
    const position = buildPosition(buildInput());

    expect(
      previewPayment(position, getEntry(position, JUNE), {paidDate: JUNE, amounts}).shortfallCents,
    ).toBe(560_00);
  });

  test.each([
    ['closes the row when final', true, 0],
    ['leaves the remainder open when not final', false, 560_00],
  ])('%s', (_title, isFinal, expectedCents) => {
    const position = buildPosition(payEntry(buildInput(), JUNE, {amounts, isFinal}));

    expect(getEntry(position, JUNE).total.amountCents).toBe(expectedCents);
  });

  test('can be completed by a second payment', () => {
    const input = payEntry(payEntry(buildInput(), JUNE, {amounts, isFinal: false}), JUNE);

    expect(getEntryAmount(getEntry(buildPosition(input), JUNE))).toMatchObject({
      label: 'paidTotal',
      amountCents: 13_727_54,
    });
  });
});

test('keeps reserving for a saldo that was prepaid while its year was running', () => {
  const input = payEntry(buildSecondYearInput({today: '2026-10-15'}), JUNE, {
    paidDate: '2026-10-15',
  });
  const transactions = [...input.transactions, buildIncome('2026-10-15', 10_000_00)];

  expect(getOpenAmounts(buildPosition({...input, transactions}), 'inps')).toMatchObject({
    '2026-inps-saldo': 2_033_00,
  });
});

test('pays a user-added deadline', () => {
  const custom = buildCustomDeadline('2026-10-01', 180_00);

  const position = buildPosition(payEntry(buildTaxInput({deadlines: [custom]}), custom.id));

  expect(getEntry(position, custom.id).state).toBe('paid');
});

test.each([
  ['dateInFuture', {paidDate: '2027-07-01'}],
  ['creditExceedsDebits', {amounts: {'2026-inps-saldo': -9_000_00}}],
])('refuses a payment with %s', (code, details) => {
  expect(() => payEntry(buildInput(), JUNE, details)).toThrow(expect.objectContaining({code}));
});

test('refuses to pay a deadline twice', () => {
  expect(() => payEntry(payEntry(buildInput(), JUNE), JUNE)).toThrow(
    expect.objectContaining({code: 'deadlineAlreadyPaid'}),
  );
});

describe('late charges', () => {
  const details = {paidDate: '2027-07-20', lateChargesCents: 33_61};
  const position = buildPosition(payEntry({...buildInput(), today: '2027-07-20'}, JUNE, details));

  test('come out of the balance', () => {
    expect(position.setAside.balance.amountCents).toBe(1_238_85);
  });

  test('count in the amount paid', () => {
    expect(getEntryAmount(getEntry(position, JUNE)).amountCents).toBe(13_761_15);
  });
});
