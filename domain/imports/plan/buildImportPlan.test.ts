import {
  buildImportContext,
  buildInvoiceFile,
  buildIssuedDocument,
  buildParty,
  buildReceivedDocument,
  buildRow,
  buildStatementFile,
  importFiles,
} from '../../../test/factories/imports';
import {buildClient, buildIssuedInvoice, buildIssuer} from '../../../test/factories/invoices';
import {buildExpense, buildIncome} from '../../../test/factories/tax';
import type {InvoiceDocument} from '../invoiceDocument';
import type {StatementRow} from '../statement';
import {buildImportPlan} from './buildImportPlan';

const CREDIT = buildRow('2026-04-20', 1000_00);

function planRows(rows: StatementRow[], context = buildImportContext()) {
  return buildImportPlan([buildStatementFile(rows)], context);
}

function planDocument(document: InvoiceDocument, context = buildImportContext()) {
  return buildImportPlan([buildInvoiceFile(document)], context);
}

describe('statement rows', () => {
  test.each([
    ['foreignCurrency', {...CREDIT, currency: 'USD'}],
    ['futureDate', {...CREDIT, date: '2026-10-16'}],
  ])('skips a row for %s', (reason, row) => {
    expect(planRows([row])).toMatchObject({items: [], skippedItems: [{reason}]});
  });

  test('adds identical rows of one file as distinct payments', () => {
    expect(planRows([CREDIT, CREDIT]).items).toMatchObject([{action: 'add'}, {action: 'add'}]);
  });

  test('skips a row that was imported before, even if its transaction was edited', () => {
    const context = importFiles([buildStatementFile([CREDIT])]);
    const transactions = context.transactions.map(record => ({...record, amountCents: 5_00}));

    expect(planRows([CREDIT], {...context, transactions}).skippedItems).toMatchObject([
      {reason: 'alreadyRecorded'},
    ]);
  });

  test('adds the second of two identical rows when an earlier statement ended between them', () => {
    const context = importFiles([buildStatementFile([CREDIT])]);

    expect(planRows([CREDIT, CREDIT], context).items).toMatchObject([{action: 'add'}]);
  });

  test('adds a row once when two picked statements overlap', () => {
    const files = [buildStatementFile([CREDIT]), buildStatementFile([CREDIT])];

    expect(importFiles(files).transactions).toHaveLength(1);
  });

  test('adds a row once when two picked statements describe it differently', () => {
    const files = [
      buildStatementFile([CREDIT]),
      buildStatementFile([{...CREDIT, description: 'Accredito'}]),
    ];

    expect(importFiles(files).transactions).toHaveLength(1);
  });

  test('excludes a reworded row that is picked together with its imported original', () => {
    const files = [
      buildStatementFile([CREDIT]),
      buildStatementFile([{...CREDIT, description: 'Accredito'}]),
    ];

    expect(importFiles(files, importFiles(files.slice(0, 1))).transactions).toHaveLength(1);
  });

  test('excludes a payment that was entered manually two days earlier', () => {
    const context = buildImportContext({transactions: [buildIncome('2026-04-18', 1000_00)]});

    expect(planRows([CREDIT], context).items).toMatchObject([
      {action: 'exclude', suggestion: {kind: 'duplicate'}},
    ]);
  });

  test('compares a hand-entered income net of its ritenuta', () => {
    const transactions = [buildIncome('2026-04-20', 1250_00, {withholdingCents: 250_00})];

    expect(planRows([CREDIT], buildImportContext({transactions})).items).toMatchObject([
      {action: 'exclude'},
    ]);
  });

  test('lets one hand-entered payment explain only one row', () => {
    const context = buildImportContext({transactions: [buildIncome('2026-04-20', 1000_00)]});

    expect(planRows([CREDIT, CREDIT], context).items).toMatchObject([
      {action: 'exclude'},
      {action: 'add'},
    ]);
  });

  test('adds a payment of the same amount a month later', () => {
    const context = buildImportContext({transactions: [buildIncome('2026-03-20', 1000_00)]});

    expect(planRows([CREDIT], context).items).toMatchObject([{action: 'add'}]);
  });

  test.each(['GIROCONTO', 'Auto Top-Up', 'Bonifico da ROSSI MARIO'])(
    'excludes "%s" as a transfer between own accounts',
    description => {
      const context = buildImportContext({issuer: buildIssuer()});

      expect(planRows([{...CREDIT, description}], context).items).toMatchObject([
        {action: 'exclude', suggestion: {kind: 'ownTransfer'}},
      ]);
    },
  );

  test('adds a credit that names the user as its beneficiary', () => {
    const row = {...CREDIT, description: 'Ord: Officine Esempio Ben: Mario Rossi'};

    expect(planRows([row], buildImportContext({issuer: buildIssuer()})).items).toMatchObject([
      {action: 'add'},
    ]);
  });

  test('excludes an F24 that matches no deadline', () => {
    const row = buildRow('2026-06-30', -500_00, {description: 'PAGAMENTO DELEGA F24'});

    expect(planRows([row]).items).toMatchObject([
      {action: 'exclude', suggestion: {kind: 'taxPayment'}},
    ]);
  });

  test('links a credit to the open invoice of the client that it names', () => {
    const otherInvoice = buildIssuedInvoice({
      id: 'other',
      date: '2026-04-01',
      client: buildClient({name: 'Studio Giallo'}),
    });
    const invoices = [otherInvoice, buildIssuedInvoice({id: 'named', date: '2026-04-02'})];
    const row = buildRow('2026-04-20', 1002_00, {description: 'Bonifico da OFFICINA BLU SRL'});

    expect(planRows([row], buildImportContext({invoices})).items).toMatchObject([
      {action: 'link', suggestion: {allocations: [{invoiceId: 'named'}]}},
    ]);
  });

  test('suggests the category last used for a supplier', () => {
    const transactions = [
      buildExpense('2026-01-05', 9_00, {counterparty: 'Acme', category: 'training'}),
    ];
    const row = buildRow('2026-04-20', -30_00, {counterparty: 'ACME SRL'});

    expect(planRows([row], buildImportContext({transactions})).items).toMatchObject([
      {category: 'training'},
    ]);
  });
});

describe('invoices', () => {
  test.each([
    ['otherPartitaIva', {supplier: buildParty('Altra Ditta', '76543210017')}],
    ['selfInvoice', {type: 'TD17'}],
    ['foreignCurrency', {currency: 'USD'}],
  ])('skips a document for %s', (reason, overrides) => {
    expect(planDocument(buildIssuedDocument(overrides))).toMatchObject({
      items: [],
      skippedItems: [{reason}],
    });
  });

  test.each([
    ['issued', buildIssuedDocument()],
    ['received', buildReceivedDocument()],
  ])('skips an %s invoice that was imported before', (_direction, document) => {
    const context = importFiles([buildInvoiceFile(document)]);

    expect(planDocument(document, context).skippedItems).toMatchObject([
      {reason: 'alreadyRecorded'},
    ]);
  });

  test('skips an invoice whose number the app gave to another', () => {
    const context = buildImportContext({invoices: [buildIssuedInvoice({number: '7/2026'})]});

    expect(planDocument(buildIssuedDocument(), context).skippedItems).toMatchObject([
      {reason: 'numberTaken'},
    ]);
  });

  test('reuses the saved client with the same partita IVA', () => {
    const context = buildImportContext({
      clients: [buildClient({id: 'saved', vatOrCf: '01234567897'})],
    });

    expect(planDocument(buildIssuedDocument(), context).items).toMatchObject([{clientId: 'saved'}]);
  });

  test('proposes a past due date as the paid date', () => {
    expect(planDocument(buildIssuedDocument({dueDate: '2026-04-09'})).items).toMatchObject([
      {paidDate: '2026-04-09'},
    ]);
  });

  test('proposes no paid date for an invoice that is not due yet', () => {
    expect(planDocument(buildIssuedDocument({dueDate: '2026-11-09'})).items).toMatchObject([
      {paidDate: null},
    ]);
  });
});
