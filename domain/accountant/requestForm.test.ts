import {buildRequest} from '../../test/factories/accountant';
import {createRequestFormSchema, toRequestFormValues, type RequestFormValues} from './requestForm';

const TODAY = '2027-05-31';

function parseForm(values: Partial<RequestFormValues>) {
  return createRequestFormSchema(TODAY).safeParse({
    ...toRequestFormValues(buildRequest(), TODAY),
    ...values,
  });
}

test.each([
  {preset: 'lastQuarter', periodFrom: '2027-01-01', periodTo: '2027-03-31'},
  {preset: 'lastYear', periodFrom: '2026-01-01', periodTo: '2026-12-31'},
  {preset: 'yearToDate', periodFrom: '2027-01-01', periodTo: '2027-05-31'},
] as const)('resolves $preset to its dates', ({preset, ...period}) => {
  expect(parseForm({preset}).data).toMatchObject(period);
});

test('keeps the dates of a request whose quarter is no longer the last', () => {
  expect(parseForm({}).data).toMatchObject({periodFrom: '2026-07-01', periodTo: '2026-09-30'});
});

test.each<[string, Partial<RequestFormValues>]>([
  ['periodReversed', {periodTo: '2026-06-30'}],
  ['neededKindRequired', {neededKinds: []}],
  ['emailInvalid', {recipientEmail: 'studio'}],
  ['required', {title: '  '}],
])('reports %s', (code, values) => {
  expect(parseForm(values).error?.issues).toMatchObject([{message: code}]);
});
