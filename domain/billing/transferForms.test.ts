import {createStartTransferFormSchema} from './transferForms';

const schema = createStartTransferFormSchema(24_200);

test('accepts an amount equal to the limit', () => {
  expect(schema.parse({amountCents: '242'})).toEqual({amountCents: 24_200});
});

test('refuses one cent above the limit', () => {
  expect(schema.safeParse({amountCents: '242,01'}).error?.issues).toMatchObject([
    {message: 'transferAboveTarget'},
  ]);
});
