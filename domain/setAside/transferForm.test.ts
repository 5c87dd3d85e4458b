import {buildSetAside} from '../../test/factories/tax';
import {createTransferFormSchema, isEditableSetAside} from './transferForm';

const history = [
  buildSetAside('2026-09-01', 500_00, {id: 'transfer'}),
  buildSetAside('2026-09-02', 200_00, {id: 'withdrawal', kind: 'withdrawal'}),
];

function parseForm(values: Record<string, string>, editedId: string | null = null) {
  const defaults = {kind: 'transfer', amountCents: '10', date: '2026-10-15', note: ''};
  return createTransferFormSchema(history, editedId, '2026-10-15').safeParse({
    ...defaults,
    ...values,
  });
}

test('converts the typed values to the fields of a record', () => {
  expect(parseForm({amountCents: '1.234,56', note: ' '}).data).toEqual({
    kind: 'transfer',
    amountCents: 1_234_56,
    date: '2026-10-15',
    note: null,
  });
});

test.each<[Record<string, string>, string]>([
  [{amountCents: '0'}, 'amountZero'],
  [{date: '2026-10-16'}, 'dateInFuture'],
  [{kind: 'withdrawal', amountCents: ''}, 'amountRequired'],
  [{kind: 'withdrawal', amountCents: '300,01'}, 'withdrawalExceedsBalance'],
])('refuses %j with %s', (values, errorCode) => {
  expect(parseForm(values).error?.issues[0]?.message).toBe(errorCode);
});

test('lets an edited withdrawal take the whole balance without it', () => {
  expect(parseForm({kind: 'withdrawal', amountCents: '500'}, 'withdrawal').success).toBe(true);
});

test('refuses to lower a transfer below its spent part', () => {
  expect(parseForm({amountCents: '199,99'}, 'transfer').error?.issues[0]?.message).toBe(
    'transferAlreadySpent',
  );
});

test('lowers a transfer to its spent part', () => {
  expect(parseForm({amountCents: '200'}, 'transfer').success).toBe(true);
});

test.each([{source: 'auto'}, {kind: 'taxPayment'}] as const)(
  'a record with %j is not editable',
  fields => {
    expect(isEditableSetAside(buildSetAside('2026-09-01', 500_00, fields))).toBe(false);
  },
);
