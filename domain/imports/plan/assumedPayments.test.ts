import {
  buildInvoiceFile,
  buildIssuedDocument,
  buildReceivedDocument,
  buildRow,
  buildStatementFile,
  importInTurn,
  listImportOrders,
} from '../../../test/factories/imports';
import type {InvoiceDocument} from '../invoiceDocument';
import type {StatementRow} from '../statement';

/** Imports `document`, and then each of `rows` as a statement of its own. */
function importLaterRows(document: InvoiceDocument, ...rows: StatementRow[]) {
  const statements = rows.map(row => [buildStatementFile([row])]);
  return importInTurn([[buildInvoiceFile(document)], ...statements]).transactions;
}

describe('a later statement', () => {
  test('moves an issued invoice’s income to the year in which it arrived', () => {
    const document = buildIssuedDocument({date: '2025-12-30', number: '7/2025'});

    expect(importLaterRows(document, buildRow('2026-01-02', 1000_00))).toMatchObject([
      {date: '2026-01-02', amountCents: 1000_00},
    ]);
  });

  test('leaves at the assumed date only what a part payment does not explain', () => {
    const row = buildRow('2026-04-09', 400_00, {counterparty: 'Officine Esempio'});

    expect(importLaterRows(buildIssuedDocument(), row)).toMatchObject([
      {date: '2026-03-10', amountCents: 600_00},
      {date: '2026-04-09', amountCents: 400_00},
    ]);
  });

  test.each(['2026-03-12', '2026-04-09'])('dates a received invoice’s expense on %s', date => {
    expect(importLaterRows(buildReceivedDocument(), buildRow(date, -122_00))).toMatchObject([
      {date, invoiceDate: '2026-03-10', vatCents: 22_00},
    ]);
  });

  test('dates the refund of an issued credit note', () => {
    const document = buildIssuedDocument({isCreditNote: true});

    expect(importLaterRows(document, buildRow('2026-04-09', -1000_00))).toMatchObject([
      {date: '2026-04-09', amountCents: -1000_00},
    ]);
  });

  test.each([
    ['issued', buildIssuedDocument(), 1000_00],
    ['received', buildReceivedDocument(), -122_00],
  ])(
    'adds next month’s equal payment once the %s invoice has its date',
    (_kind, document, cents) => {
      const rows = [buildRow('2026-04-09', cents), buildRow('2026-05-09', cents)];

      expect(importLaterRows(document, ...rows)).toMatchObject([
        {date: '2026-04-09'},
        {date: '2026-05-09'},
      ]);
    },
  );
});

describe('a received invoice that was paid on its own date', () => {
  const invoice = buildInvoiceFile(buildReceivedDocument());
  const statement = buildStatementFile([buildRow('2026-03-10', -122_00)]);
  const nextStatement = buildStatementFile([buildRow('2026-04-10', -122_00)]);

  test.each(listImportOrders(invoice, statement))(
    'is not moved by next month’s debit when imported %s',
    (_order, batches) => {
      expect(importInTurn([...batches, [nextStatement]]).transactions).toMatchObject([
        {date: '2026-03-10'},
        {date: '2026-04-10'},
      ]);
    },
  );
});

test('gives a credit to an open invoice before one assumed paid long before the statement', () => {
  const invoices = buildInvoiceFile(
    buildIssuedDocument({date: '2026-06-01'}),
    buildIssuedDocument({number: '8/2026', date: '2026-10-01', dueDate: '2026-10-31'}),
  );
  const row = buildRow('2026-10-09', 1000_00, {counterparty: 'Officine Esempio'});

  expect(importInTurn([[invoices], [buildStatementFile([row])]]).transactions).toMatchObject([
    {date: '2026-06-01'},
    {date: '2026-10-09'},
  ]);
});
