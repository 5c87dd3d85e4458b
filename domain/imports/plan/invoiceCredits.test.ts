import {
  buildInvoiceFile,
  buildIssuedDocument,
  buildParty,
  buildRow,
  buildStatementFile,
  importFiles,
  importInTurn,
  listImportOrders,
} from '../../../test/factories/imports';
import {computeBalances} from '../../invoices/balances';
import {sumTransactions} from '../../transactions/transactionAmounts';
import type {ParsedFile} from '../parsedFile';
import type {ImportContext} from './importPlan';

const INVOICE = buildInvoiceFile(buildIssuedDocument());
const TWO_INVOICES = buildInvoiceFile(
  buildIssuedDocument(),
  buildIssuedDocument({number: '8/2026', date: '2026-03-20', taxableCents: 500_00}),
);

function buildCredit(date: string, cashCents: number, description = 'Da OFFICINE ESEMPIO SRL') {
  return buildRow(date, cashCents, {description});
}

function summarizeIncome({invoices, transactions}: ImportContext) {
  const balances = computeBalances(invoices, transactions);
  return {
    incomeCents: sumTransactions(transactions).incomeCents,
    paidCents: Object.fromEntries(
      invoices.map(({id, number}) => [number, balances.get(id)?.paidCents]),
    ),
  };
}

/** Returns the invoices of `file` with payments that the user entered on 9 April. */
function recordManualPayments(file: ParsedFile): ImportContext {
  const context = importFiles([file]);
  const transactions = context.transactions.map((payment, index) => ({
    ...payment,
    id: `manual${index}`,
    date: '2026-04-09',
  }));
  return {...context, transactions};
}

describe('one credit for two invoices', () => {
  const statement = buildStatementFile([buildCredit('2026-04-09', 1500_00)]);

  test.each(listImportOrders(TWO_INVOICES, statement))(
    'pays both when imported %s',
    (_order, batches) => {
      expect(summarizeIncome(importInTurn(batches))).toEqual({
        incomeCents: 1500_00,
        paidCents: {'7/2026': 1000_00, '8/2026': 500_00},
      });
    },
  );

  test.each(listImportOrders(INVOICE, statement))(
    'counts once when only one of them is imported %s',
    (_order, batches) => {
      expect(summarizeIncome(importInTurn(batches))).toEqual({
        incomeCents: 1500_00,
        paidCents: {'7/2026': 1000_00},
      });
    },
  );

  test('adds nothing when both were marked paid manually', () => {
    expect(importFiles([statement], recordManualPayments(TWO_INVOICES)).transactions).toHaveLength(
      2,
    );
  });

  test('adds only the rest when one was marked paid manually', () => {
    expect(importFiles([statement], recordManualPayments(INVOICE)).transactions).toMatchObject([
      {amountCents: 1000_00},
      {amountCents: 500_00},
    ]);
  });

  test('adds nothing when another export words it differently', () => {
    const reworded = buildStatementFile([buildCredit('2026-04-09', 1500_00, 'Officine Esempio')]);

    expect(importInTurn([[TWO_INVOICES, statement], [reworded]]).transactions).toHaveLength(2);
  });
});

describe('two credits for one invoice', () => {
  const invoice = buildInvoiceFile(
    buildIssuedDocument({vatCents: 220_00, withholdingCents: 200_00}),
  );
  const firstCredit = buildCredit('2026-03-20', 255_00);
  const statement = buildStatementFile([firstCredit, buildCredit('2026-04-09', 765_00)]);
  const expectedPayments = [
    {date: '2026-04-09', amountCents: 915_00, vatCents: 165_00, withholdingCents: 150_00},
    {date: '2026-03-20', amountCents: 305_00, vatCents: 55_00, withholdingCents: 50_00},
  ];

  test.each(listImportOrders(invoice, statement))(
    'share its VAT and ritenuta when imported %s',
    (_order, batches) => {
      expect(importInTurn(batches).transactions).toMatchObject(expectedPayments);
    },
  );

  test('are both linked when the first was imported before the invoice', () => {
    const {transactions} = importInTurn([
      [buildStatementFile([firstCredit])],
      [invoice, statement],
    ]);

    expect(transactions).toMatchObject([...expectedPayments].reverse());
  });

  test('add nothing when it was marked paid manually', () => {
    expect(importFiles([statement], recordManualPayments(invoice)).transactions).toHaveLength(1);
  });
});

describe('a part payment', () => {
  function importCredit(invoices: ParsedFile, description?: string, date = '2026-04-09') {
    const statement = buildStatementFile([buildCredit(date, 400_00, description)]);
    return summarizeIncome(importFiles([invoices, statement]));
  }

  test('leaves the rest of the invoice open', () => {
    expect(importCredit(INVOICE)).toEqual({incomeCents: 400_00, paidCents: {'7/2026': 400_00}});
  });

  test('goes to the client’s oldest invoice', () => {
    expect(importCredit(TWO_INVOICES).paidCents['7/2026']).toBe(400_00);
  });

  test('goes to the invoice whose number it cites', () => {
    expect(importCredit(TWO_INVOICES, 'Acconto fatt. n. 8').paidCents['8/2026']).toBe(400_00);
  });

  test('is not assumed of a client who shares only one word of the name', () => {
    expect(importCredit(INVOICE, 'Officine Meccaniche').incomeCents).toBe(1400_00);
  });

  test('is not assumed of a credit before the invoice', () => {
    expect(importCredit(INVOICE, undefined, '2026-03-05').incomeCents).toBe(1400_00);
  });

  test('is not taken for another client’s invoice of the same amount', () => {
    const customer = buildParty('Studio Giallo', '76543210017');
    const invoices = buildInvoiceFile(
      buildIssuedDocument(),
      buildIssuedDocument({number: '8/2026', customer, taxableCents: 400_00}),
    );

    expect(importCredit(invoices).paidCents['7/2026']).toBe(400_00);
  });
});

describe.each([
  {
    title: 'two instalments from another name',
    invoices: INVOICE,
    credits: [
      buildCredit('2026-03-20', 400_00, 'Mario Bianchi acconto'),
      buildCredit('2026-04-09', 600_00, 'Mario Bianchi saldo'),
    ],
    expected: {incomeCents: 1000_00, paidCents: {'7/2026': 1000_00}},
  },
  {
    title: 'a named and an unnamed instalment',
    invoices: INVOICE,
    credits: [
      buildCredit('2026-03-20', 400_00),
      buildCredit('2026-04-09', 600_00, 'Mario Bianchi'),
    ],
    expected: {incomeCents: 1000_00, paidCents: {'7/2026': 1000_00}},
  },
  {
    title: 'one credit from another name for two invoices',
    invoices: TWO_INVOICES,
    credits: [buildCredit('2026-04-09', 1500_00, 'Mario Bianchi')],
    expected: {incomeCents: 1500_00, paidCents: {'7/2026': 1000_00, '8/2026': 500_00}},
  },
])('the income of $title', ({invoices, credits, expected}) => {
  const statement = buildStatementFile(credits);

  test.each(listImportOrders(invoices, statement))(
    'counts once when imported %s',
    (_order, batches) => {
      expect(summarizeIncome(importInTurn(batches))).toEqual(expected);
    },
  );

  test('counts once when it was marked paid manually', () => {
    expect(summarizeIncome(importFiles([statement], recordManualPayments(invoices)))).toEqual(
      expected,
    );
  });
});

describe('a part payment that names nobody', () => {
  const statement = buildStatementFile([buildCredit('2026-04-09', 400_00, 'Versamento assegno')]);

  test('leaves the rest of the invoice open', () => {
    expect(summarizeIncome(importFiles([INVOICE, statement]))).toEqual({
      incomeCents: 400_00,
      paidCents: {'7/2026': 400_00},
    });
  });

  test('replaces its share of an assumed payment', () => {
    expect(summarizeIncome(importInTurn([[INVOICE], [statement]])).incomeCents).toBe(1000_00);
  });

  test('adds nothing when the invoice was marked paid manually', () => {
    expect(importFiles([statement], recordManualPayments(INVOICE)).transactions).toHaveLength(1);
  });
});

test('does not combine the credits of two payers that happen to add up to an invoice', () => {
  const statement = buildStatementFile([
    buildCredit('2026-03-20', 400_00, 'Mario Bianchi'),
    buildCredit('2026-04-09', 600_00, 'Studio Giallo'),
  ]);

  expect(summarizeIncome(importFiles([INVOICE, statement])).incomeCents).toBe(2000_00);
});

test('does not take a card terminal’s daily credits for instalments', () => {
  const credits = ['11', '12', '13', '16', '17'].map(day =>
    buildCredit(`2026-03-${day}`, 250_00, 'Incasso POS'),
  );

  expect(summarizeIncome(importFiles([INVOICE, buildStatementFile(credits)])).incomeCents).toBe(
    2250_00,
  );
});

test('adds a client’s credit that comes weeks after their invoice was marked paid', () => {
  const statement = buildStatementFile([buildCredit('2026-05-09', 400_00)]);

  expect(importFiles([statement], recordManualPayments(INVOICE)).transactions).toHaveLength(2);
});

test('does not give a credit to an older invoice of its amount that earlier credits have paid', () => {
  const lastInvoice = buildInvoiceFile(buildIssuedDocument({number: '9/2026', date: '2026-05-01'}));
  const statement = buildStatementFile([
    buildCredit('2026-03-15', 400_00),
    buildCredit('2026-03-25', 1100_00),
    buildCredit('2026-05-05', 1000_00),
  ]);

  expect(summarizeIncome(importFiles([TWO_INVOICES, lastInvoice, statement])).incomeCents).toBe(
    2500_00,
  );
});

test('keeps an invoice for its exact payment when an earlier credit pays something unknown', () => {
  const statement = buildStatementFile([
    buildCredit('2026-03-15', 700_00),
    buildCredit('2026-04-09', 1000_00),
  ]);

  expect(importFiles([INVOICE, statement]).transactions).toMatchObject([
    {amountCents: 1000_00, invoiceId: expect.any(String)},
    {amountCents: 700_00, invoiceId: null},
  ]);
});

test('gives a client’s instalments to the invoice that they add up to, not to the oldest', () => {
  const statement = buildStatementFile([
    buildCredit('2026-03-15', 1000_00, 'Versamento assegno'),
    buildCredit('2026-03-25', 150_00),
    buildCredit('2026-04-09', 350_00),
  ]);

  expect(summarizeIncome(importFiles([TWO_INVOICES, statement])).incomeCents).toBe(1500_00);
});
