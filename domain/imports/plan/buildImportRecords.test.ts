import {
  buildImportContext,
  buildInvoiceFile,
  buildIssuedDocument,
  buildReceivedDocument,
  buildRow,
  buildStatementFile,
  importFiles,
  importInTurn,
  listImportOrders,
} from '../../../test/factories/imports';
import {buildSecondYearInput, buildSetAside} from '../../../test/factories/tax';

describe('an invoice and its bank payment', () => {
  test.each(
    listImportOrders(
      buildInvoiceFile(buildReceivedDocument()),
      buildStatementFile([buildRow('2026-04-09', -122_00)]),
    ),
  )('become one expense with VAT when imported %s', (_order, batches) => {
    expect(importInTurn(batches).transactions).toMatchObject([
      {type: 'expense', amountCents: 122_00, vatCents: 22_00, invoiceDate: '2026-03-10'},
    ]);
  });

  test.each(
    listImportOrders(
      buildInvoiceFile(buildIssuedDocument({vatCents: 220_00, withholdingCents: 200_00})),
      buildStatementFile([buildRow('2026-04-09', 1020_00)]),
    ),
  )('become one income with VAT and ritenuta when imported %s', (_order, batches) => {
    const {transactions, invoices} = importInTurn(batches);

    expect(transactions).toMatchObject([
      {
        amountCents: 1220_00,
        vatCents: 220_00,
        withholdingCents: 200_00,
        invoiceId: invoices[0]?.id,
      },
    ]);
  });

  test('take the date of the bank payment when imported together', () => {
    const files = [
      buildInvoiceFile(buildReceivedDocument()),
      buildStatementFile([buildRow('2026-04-09', -122_00)]),
    ];

    expect(importFiles(files).transactions).toMatchObject([{date: '2026-04-09'}]);
  });
});

describe('an issued invoice', () => {
  test('becomes a delivered invoice with its client and sequence number', () => {
    expect(importFiles([buildInvoiceFile(buildIssuedDocument())]).invoices).toMatchObject([
      {status: 'delivered', sequenceNumber: 7, year: 2026, client: {vatOrCf: '01234567897'}},
    ]);
  });

  test('neither collects nor owes split-payment VAT', () => {
    const document = buildIssuedDocument({vatCents: 220_00, splitPaymentVatCents: 220_00});

    expect(importFiles([buildInvoiceFile(document)]).invoices).toMatchObject([
      {totals: {vatCents: 0, payableCents: 1000_00}},
    ]);
  });
});

describe('a credit note', () => {
  const CREDIT_NOTE = buildIssuedDocument({
    isCreditNote: true,
    number: '8/2026',
    relatedNumber: '7/2026',
    date: '2026-05-04',
    taxableCents: 200_00,
  });

  test('reduces the payment of the invoice that it names', () => {
    expect(
      importFiles([buildInvoiceFile(buildIssuedDocument(), CREDIT_NOTE)]).transactions,
    ).toMatchObject([{amountCents: 800_00}]);
  });

  test('cancels the invoice of the same total when it names none', () => {
    const creditNote = buildIssuedDocument({isCreditNote: true, number: '8/2026'});

    expect(importFiles([buildInvoiceFile(buildIssuedDocument(), creditNote)]).transactions).toEqual(
      [],
    );
  });

  test('is a refund when the bank shows its invoice paid in full', () => {
    const files = [
      buildInvoiceFile(buildIssuedDocument(), CREDIT_NOTE),
      buildStatementFile([buildRow('2026-04-09', 1000_00)]),
    ];

    expect(importFiles(files).transactions).toMatchObject([
      {amountCents: 1000_00},
      {amountCents: -200_00},
    ]);
  });

  test('is a negative income when its invoice is unknown', () => {
    expect(importFiles([buildInvoiceFile(CREDIT_NOTE)]).transactions).toMatchObject([
      {type: 'income', amountCents: -200_00},
    ]);
  });

  test('is a negative expense when it comes from a supplier', () => {
    expect(
      importFiles([buildInvoiceFile(buildReceivedDocument({isCreditNote: true}))]).transactions,
    ).toMatchObject([{type: 'expense', amountCents: -122_00, vatCents: -22_00}]);
  });
});

describe('an F24 debit of the amount of a deadline', () => {
  function importF24() {
    const setAsides = [buildSetAside('2027-01-10', 5000_00)];
    const context = buildImportContext({...buildSecondYearInput({setAsides}), invoices: []});
    return importFiles(
      [buildStatementFile([buildRow('2027-06-29', -13_727_54, {description: 'Delega F24'})])],
      context,
    );
  }

  test('marks the deadline paid on the day of the debit', () => {
    expect(importF24().deadlines).toMatchObject([{date: '2027-06-30', paidDate: '2027-06-29'}]);
  });

  test('withdraws from the set-aside balance', () => {
    expect(importF24().setAsides[1]).toMatchObject({kind: 'taxPayment', amountCents: 5000_00});
  });

  test('is not an expense', () => {
    expect(importF24().transactions).toMatchObject([{type: 'income'}]);
  });
});
