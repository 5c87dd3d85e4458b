import {
  createCustomDeadline,
  createIncome,
  createPosition,
  createSecondYearInput,
  createSetAside,
  createTaxInput,
  createTaxProfile,
  getEntry,
  getEstimate,
  getOpenAmounts,
  payEntry,
} from '../../test/factories/tax';
import {getEntryAmount} from './calendarEntry';
import {buildPayment, buildPaymentUndo, previewPayment} from './payments';

const JUNE = '2027-06-30';

function createInput(balanceCents = 15_000_00) {
  return createSecondYearInput({setAsides: [createSetAside('2027-01-05', balanceCents)]});
}

test('keeps a paid deadline under its name', () => {
  expect(getEntry(createPosition(payEntry(createInput(), JUNE)), JUNE)).toMatchObject({
    state: 'paid',
    topics: ['saldoAndAcconto'],
  });
});

test.each([
  ['withdraws the payment from the balance', 15_000_00, false, 13_727_54],
  ['withdraws no more than the balance', 1_000_00, false, 1_000_00],
  ['withdraws nothing when paid from elsewhere', 15_000_00, true, undefined],
])('%s', (_title, balanceCents, isPaidFromElsewhere, expectedCents) => {
  const {setAsides} = payEntry(createInput(balanceCents), JUNE, {isPaidFromElsewhere});

  expect(setAsides.find(record => record.kind === 'taxPayment')?.amountCents).toBe(expectedCents);
});

test('withdraws nothing from the opening balance for a payment made before setup', () => {
  const profile = createTaxProfile({openingFigures: {cutoffDate: '2027-10-01'}});
  const setAsides = [createSetAside('2027-10-01', 5_000_00, {kind: 'opening'})];
  const input = createSecondYearInput({profile, setAsides, today: '2027-10-15'});

  expect(createPosition(payEntry(input, JUNE)).setAside.balance.amountCents).toBe(5_000_00);
});

test('withdraws the full amount when another device has just recorded the same payment', () => {
  const unpaidEntry = getEntry(createPosition(createInput()), JUNE);
  const position = createPosition(payEntry(createInput(), JUNE));

  const {withdrawal} = buildPayment(position, unpaidEntry, {paidDate: JUNE});

  expect(withdrawal).toMatchObject({id: 'payment-2027-06-30-1', amountCents: 13_727_54});
});

test('adds the INPS rows to the deduction of the year of payment', () => {
  const position = createPosition(payEntry(createInput(), JUNE));

  expect(getEstimate(position, 2027).inpsPaid.amountCents).toBe(11_388_00);
});

test('derives the payment id from the deadline', () => {
  expect(payEntry(createInput(), JUNE).deadlines).toMatchObject([{id: 'payment-2027-06-30-1'}]);
});

test('undoes a payment together with its withdrawal', () => {
  const input = createInput();
  const position = createPosition(input);
  const {payment} = buildPayment(position, getEntry(position, JUNE), {paidDate: JUNE});
  const deletedAt = '2027-06-30T10:00:00Z';

  expect(buildPaymentUndo(createPosition(payEntry(input, JUNE)), payment, deletedAt)).toMatchObject(
    {
      payment: {deletedAt},
      withdrawal: {deletedAt, amountCents: 13_727_54},
    },
  );
});

describe('a payment below the estimate', () => {
  const amounts = {'2026-incomeTax-saldo': 1_000_00};

  test('has a shortfall to ask about', () => {
    const position = createPosition(createInput());

    expect(
      previewPayment(position, getEntry(position, JUNE), {paidDate: JUNE, amounts}).shortfallCents,
    ).toBe(560_00);
  });

  test.each([
    ['closes the row when final', true, 0],
    ['leaves the remainder open when not final', false, 560_00],
  ])('%s', (_title, isFinal, expectedCents) => {
    const position = createPosition(payEntry(createInput(), JUNE, {amounts, isFinal}));

    expect(getEntry(position, JUNE).total.amountCents).toBe(expectedCents);
  });

  test('can be completed by a second payment', () => {
    const input = payEntry(payEntry(createInput(), JUNE, {amounts, isFinal: false}), JUNE);

    expect(getEntryAmount(getEntry(createPosition(input), JUNE))).toMatchObject({
      label: 'paidTotal',
      amountCents: 13_727_54,
    });
  });
});

test('keeps reserving for a saldo that was prepaid while its year was running', () => {
  const input = payEntry(createSecondYearInput({today: '2026-10-15'}), JUNE, {
    paidDate: '2026-10-15',
  });
  const transactions = [...input.transactions, createIncome('2026-10-15', 10_000_00)];

  expect(getOpenAmounts(createPosition({...input, transactions}), 'inps')).toMatchObject({
    '2026-inps-saldo': 2_033_00,
  });
});

test('pays a user-added deadline', () => {
  const custom = createCustomDeadline('2026-10-01', 180_00);

  const position = createPosition(payEntry(createTaxInput({deadlines: [custom]}), custom.id));

  expect(getEntry(position, custom.id).state).toBe('paid');
});

test.each([
  ['dateInFuture', {paidDate: '2027-07-01'}],
  ['creditExceedsDebits', {amounts: {'2026-inps-saldo': -9_000_00}}],
])('refuses a payment with %s', (code, details) => {
  expect(() => payEntry(createInput(), JUNE, details)).toThrow(expect.objectContaining({code}));
});

test('refuses to pay a deadline twice', () => {
  expect(() => payEntry(payEntry(createInput(), JUNE), JUNE)).toThrow(
    expect.objectContaining({code: 'deadlineAlreadyPaid'}),
  );
});

describe('late charges', () => {
  const details = {paidDate: '2027-07-20', lateChargesCents: 33_61};
  const position = createPosition(payEntry({...createInput(), today: '2027-07-20'}, JUNE, details));

  test('come out of the balance', () => {
    expect(position.setAside.balance.amountCents).toBe(1_238_85);
  });

  test('count in the amount paid', () => {
    expect(getEntryAmount(getEntry(position, JUNE)).amountCents).toBe(13_761_15);
  });
});
