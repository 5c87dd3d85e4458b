import {
  buildInvoice,
  buildInvoiceContext,
  buildInvoicePayment,
  buildIssuedCreditNote,
  buildIssuedInvoice,
} from '../../test/factories/invoices';
import {
  filterInvoiceItems,
  findInvoiceItem,
  findLatestSentInvoice,
  listInvoiceItems,
  summarizeOutstanding,
  type InvoiceFilter,
} from './invoiceList';

const INVOICES = [
  buildIssuedInvoice({id: 'paid', date: '2026-08-01'}),
  buildIssuedInvoice({id: 'overdue', date: '2026-09-01', dueDate: '2026-10-01'}),
  buildIssuedInvoice({id: 'open', number: '9/2026', sequenceNumber: 9}),
  buildInvoice({id: 'rejected', status: 'rejected', sequenceNumber: 10}),
  buildInvoice({id: 'draft'}),
];
const ITEMS = listInvoiceItems(
  buildInvoiceContext({}, INVOICES),
  [buildInvoicePayment({invoiceId: 'paid'})],
  '2026-10-15',
);

function listIds(filter: InvoiceFilter, query?: string) {
  return filterInvoiceItems(ITEMS, filter, query).map(item => item.invoice.id);
}

test('lists the newest invoice first', () => {
  expect(listIds('all')).toEqual(['draft', 'rejected', 'open', 'overdue', 'paid']);
});

test.each<[InvoiceFilter, string[]]>([
  ['draft', ['draft']],
  ['unpaid', ['open', 'overdue']],
  ['paid', ['paid']],
  ['needsAction', ['rejected']],
])('filters by %s', (filter, expectedIds) => {
  expect(listIds(filter)).toEqual(expectedIds);
});

test('searches by client and number', () => {
  expect(listIds('all', 'officina 9/')).toEqual(['open']);
});

test('sums what clients still owe', () => {
  expect(summarizeOutstanding(ITEMS)).toEqual({
    unpaidCount: 2,
    outstandingCents: 200_400,
    overdueCents: 100_200,
  });
});

describe('findInvoiceItem', () => {
  const invoice = buildIssuedInvoice();
  const context = buildInvoiceContext({}, [invoice, buildIssuedCreditNote(invoice, 40_000)]);

  test('deducts the credit notes of the invoice', () => {
    expect(findInvoiceItem('invoice-1', context, [], '2026-10-15')?.balance?.outstandingCents).toBe(
      60_200,
    );
  });

  test('gives a credit note no balance of its own', () => {
    expect(findInvoiceItem('note-1', context, [], '2026-10-15')?.balance).toBeNull();
  });
});

test('finds the latest invoice sent to a client, ignoring a newer draft', () => {
  const invoices = [
    buildIssuedInvoice({id: 'older', clientId: 'client-1', date: '2026-08-01'}),
    buildIssuedInvoice({id: 'latest', clientId: 'client-1', date: '2026-09-01'}),
    buildInvoice({id: 'draft', clientId: 'client-1'}),
  ];
  expect(findLatestSentInvoice('client-1', invoices)?.id).toBe('latest');
});
