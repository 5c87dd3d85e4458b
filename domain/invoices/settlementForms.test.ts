import {createCreditFormSchema, createPaymentFormSchema} from './settlementForms';

describe('createPaymentFormSchema', () => {
  const schema = createPaymentFormSchema(10_200, '2026-10-15');

  test('refuses more than the amount outstanding', () => {
    const {error} = schema.safeParse({cashCents: '102,01', date: '2026-10-15'});
    expect(error?.issues).toMatchObject([{path: ['cashCents'], message: 'invoicePaymentTooLarge'}]);
  });

  test('refuses a future date', () => {
    const {error} = schema.safeParse({cashCents: '102', date: '2026-10-16'});
    expect(error?.issues).toMatchObject([{path: ['date'], message: 'dateInFuture'}]);
  });
});

describe('createCreditFormSchema', () => {
  const schema = createCreditFormSchema(10_000);

  test('ignores the typed amount of a full credit', () => {
    expect(schema.parse({extent: 'full', subtotalCents: '5'}).subtotalCents).toBe(10_000);
  });

  test('refuses more than the creditable amount', () => {
    const {error} = schema.safeParse({extent: 'partial', subtotalCents: '100.01'});
    expect(error?.issues).toMatchObject([{path: ['subtotalCents'], message: 'creditNoteTooLarge'}]);
  });
});
