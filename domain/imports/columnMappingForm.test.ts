import {columnMappingFormSchema, EMPTY_COLUMN_MAPPING} from './columnMappingForm';

function parseForm(values: Partial<typeof EMPTY_COLUMN_MAPPING>) {
  return columnMappingFormSchema.safeParse({...EMPTY_COLUMN_MAPPING, date: 0, ...values});
}

test('requires both columns when money in and out are separate', () => {
  expect(parseForm({amountLayout: 'separate', credit: 1}).error?.issues).toMatchObject([
    {path: ['debit'], message: 'importColumnRequired'},
  ]);
});

test('refuses one column as both date and amount', () => {
  expect(parseForm({amount: 0}).error?.issues).toMatchObject([
    {path: ['amount'], message: 'importColumnRepeated'},
  ]);
});

test('leaves out a column chosen under the other amount layout', () => {
  expect(parseForm({amount: 1, credit: 2}).data).toMatchObject({amount: 1, credit: null});
});
