import {buildPosition, buildExpense, buildIncome, buildTaxProfile} from '../../test/factories/tax';
import {formatPlainAmount} from '../money/formatAmount';
import type {Regime} from '../taxProfile/taxProfile';
import type {Transaction} from './transaction';
import {createTransactionFormSchema} from './transactionFormSchema';
import {buildBlankValues, toFormValues, type TransactionFormValues} from './transactionFormValues';

const TODAY = '2026-10-15';

const FORMATTERS = {
  formatAmountInput: (cents: number | null) =>
    cents === null ? '' : formatPlainAmount(cents, 'it'),
  formatPercentInput: (rate: number) => String(rate * 100),
};

function submitForm(
  regime: Regime,
  edits: Partial<TransactionFormValues>,
  savedTransaction: Transaction | null = null,
) {
  const position = buildPosition({today: TODAY, profile: buildTaxProfile({regime})});
  const values = savedTransaction
    ? toFormValues(savedTransaction, FORMATTERS)
    : {...buildBlankValues({type: 'income', date: TODAY}), amount: '1220'};
  const {data, error} = createTransactionFormSchema({position, savedTransaction}).safeParse({
    ...values,
    ...edits,
  });
  const errors = error?.issues.map(({path, message}) => `${String(path[0])}: ${message}`) ?? [];
  return {draft: data, errors};
}

describe('a new transaction', () => {
  test('has no VAT under regime forfettario', () => {
    expect(submitForm('forfettario', {}).draft).toMatchObject({amountCents: 1220_00, vatCents: 0});
  });

  test('includes 22% VAT by default under regime ordinario', () => {
    expect(submitForm('ordinario', {}).draft?.vatCents).toBe(220_00);
  });

  test('includes no VAT by default in an exempt category', () => {
    const {draft} = submitForm('ordinario', {type: 'expense', expenseCategory: 'insurance'});
    expect(draft?.vatCents).toBe(0);
  });

  test('takes the standard ritenuta on the amount without VAT', () => {
    expect(submitForm('ordinario', {withholding: 'standard'}).draft?.withholdingCents).toBe(200_00);
  });

  test('drops the ritenuta when its type changes to expense', () => {
    const {draft} = submitForm('ordinario', {withholding: 'standard', type: 'expense'});
    expect(draft?.withholdingCents).toBe(0);
  });

  test('includes no VAT when it is a foreign service', () => {
    const {draft} = submitForm('ordinario', {type: 'expense', isForeignService: true});
    expect(draft).toMatchObject({isForeignService: true, vatCents: 0});
  });

  test('is never a foreign service when it is an income', () => {
    expect(submitForm('forfettario', {isForeignService: true}).draft?.isForeignService).toBe(false);
  });

  test('has negative amounts, but no negative zero, when it is a refund', () => {
    expect(submitForm('ordinario', {isRefund: true}).draft).toMatchObject({
      amountCents: -1220_00,
      vatCents: -220_00,
      withholdingCents: 0,
    });
  });
});

describe('validation', () => {
  test.each<[string, Partial<TransactionFormValues>]>([
    ['amount: amountRequired', {amount: ''}],
    ['amount: amountZero', {amount: '0'}],
    ['date: dateInFuture', {date: '2026-10-16'}],
    ['customVat: amountInvalid', {vatRate: 'custom', customVat: 'abc'}],
    ['customVat: vatExceedsAmount', {vatRate: 'custom', customVat: '1300'}],
    [
      'customWithholding: withholdingExceedsAmount',
      {withholding: 'custom', customWithholding: '1001'},
    ],
    [
      'depreciationRate: percentInvalid',
      {type: 'expense', expenseCategory: 'equipment', depreciationRate: '0'},
    ],
  ])('reports %s', (expectedError, edits) => {
    expect(submitForm('ordinario', edits).errors).toEqual([expectedError]);
  });

  test('ignores invalid text in a field that does not apply', () => {
    expect(submitForm('forfettario', {vatRate: 'custom', customVat: 'abc'}).errors).toEqual([]);
  });
});

describe.each(['forfettario', 'ordinario'] as const)('saving without edits under %s', regime => {
  test.each([
    [
      'mixed VAT and ritenuta',
      buildIncome(TODAY, 1500_00, {vatCents: 187_31, withholdingCents: 57_50}),
    ],
    ['no VAT', buildIncome(TODAY, 1500_00)],
    ['negative amounts', buildIncome(TODAY, -122_00, {vatCents: -22_00, withholdingCents: -20_00})],
    ['VAT on a till receipt', buildExpense(TODAY, 11_00, {vatCents: 1_00, hasInvoice: false})],
    ['a supplier’s ritenuta', buildExpense(TODAY, 610_00, {withholdingCents: 100_00})],
    ['an invoice date', buildExpense(TODAY, 50_00, {invoiceDate: '2026-09-30'})],
    [
      'a depreciation rate',
      buildExpense(TODAY, 900_00, {category: 'equipment', depreciationRate: 0.12}),
    ],
  ])('keeps a transaction with %s', (_description, saved) => {
    const {id, userId, deletedAt, importId, invoiceId} = saved;
    const {draft} = submitForm(regime, {}, saved);
    expect({id, userId, deletedAt, importId, invoiceId, ...draft}).toEqual(saved);
  });
});
