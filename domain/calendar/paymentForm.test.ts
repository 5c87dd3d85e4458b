import {buildCreditInput} from '../../test/factories/calendar';
import {buildPosition, buildSecondYearInput, getEntry} from '../../test/factories/tax';
import {createPaymentFormSchema, previewPaymentForm} from './paymentForm';

const JUNE = '2027-06-30';

const FULL_AMOUNTS = {
  '2026-incomeTax-saldo': '500',
  '2026-inps-saldo': '8.134,00',
  '2027-incomeTax-acconto1': '780',
  '2027-inps-acconto1': '3253.54',
};

const position = buildPosition(buildCreditInput());
const entry = getEntry(position, JUNE);

const FORM_VALUES = {
  paidDate: JUNE,
  amounts: FULL_AMOUNTS,
  lateChargesCents: '',
  isFinal: null,
  isPaidFromElsewhere: false,
};

function parseForm(values: object = {}) {
  return createPaymentFormSchema(position, entry).safeParse({...FORM_VALUES, ...values});
}

test('makes the typed amount of a credit negative', () => {
  expect(parseForm().data?.amounts).toMatchObject({
    '2026-incomeTax-saldo': -500_00,
    '2026-inps-saldo': 8_134_00,
  });
});

test('asks whether a smaller payment is final', () => {
  const amounts = {...FULL_AMOUNTS, '2026-inps-saldo': '8000'};

  expect(parseForm({amounts}).error?.issues).toMatchObject([
    {path: ['isFinal'], message: 'finalAnswerRequired'},
  ]);
});

test('rejects a payment date after today', () => {
  expect(parseForm({paidDate: '2027-07-01'}).error?.issues).toMatchObject([
    {path: ['paidDate'], message: 'dateInFuture'},
  ]);
});

test('previews a blank amount as zero', () => {
  const amounts = {...FULL_AMOUNTS, '2026-inps-saldo': ''};

  expect(previewPaymentForm(position, entry, {...FORM_VALUES, amounts}).totalCents).toBe(3_533_54);
});

test('reports no shortfall on an estimate, which a payment cannot close', () => {
  const earlyPosition = buildPosition(buildSecondYearInput({today: '2026-10-15'}));

  expect(
    previewPaymentForm(earlyPosition, getEntry(earlyPosition, JUNE), {...FORM_VALUES, amounts: {}})
      .shortfallCents,
  ).toBe(0);
});

test('ignores the late charges of a payment dated on time', () => {
  expect(parseForm({lateChargesCents: '30'}).data?.lateChargesCents).toBeNull();
});
