import {setUpImportAccounts} from '../../../test/factories/importAccount';
import {
  buildInvoiceFile,
  buildIssuedDocument,
  buildReceivedDocument,
  buildRow,
  buildStatementFile,
} from '../../../test/factories/imports';
import {buildInvoice, buildIssuedInvoice, buildIssuer} from '../../../test/factories/invoices';
import {buildCustomDeadline, buildExpense, buildSetAside} from '../../../test/factories/tax';

const {createAccount} = setUpImportAccounts();

const STATEMENT = buildStatementFile([buildRow('2026-04-20', 500_00)]);
const INVOICE = buildInvoiceFile(buildIssuedDocument());
const NEXT_INVOICE = buildIssuedInvoice({number: '8/2026', sequenceNumber: 8});

async function createAccountWithImport() {
  const account = await createAccount();
  await account.importFiles('first', [STATEMENT, INVOICE]);
  return account;
}

test.each(['transactions', 'invoices', 'clients'] as const)(
  'removes the imported %s',
  async collection => {
    const account = await createAccountWithImport();

    await account.revertImport('first');

    expect(await account.openRecords(collection).listRecords()).toEqual([]);
  },
);

test('releases the invoice numbers', async () => {
  const account = await createAccountWithImport();

  await account.revertImport('first');

  expect(await account.getLastNumber(2026)).toBe(0);
});

test('reverts an interrupted import', async () => {
  const account = await createAccountWithImport();
  await account.openRecords('imports').updateRecord('first', {status: 'committing'});

  await account.revertImport('first');

  expect(await account.openRecords('transactions').listRecords()).toEqual([]);
});

test('leaves a second import of the same files alone when it is replayed', async () => {
  const account = await createAccountWithImport();
  await account.revertImport('first');
  await account.importFiles('second', [STATEMENT]);

  await account.revertImport('first');

  expect(await account.openRecords('transactions').listRecords()).toMatchObject([
    {importId: 'second'},
  ]);
});

test('restores an expense that took the VAT of a received invoice', async () => {
  const account = await createAccount();
  const transactions = account.openRecords('transactions');
  await transactions.setRecord(buildExpense('2026-03-12', 122_00));
  await account.importFiles('first', [buildInvoiceFile(buildReceivedDocument())]);
  expect(await transactions.listRecords()).toMatchObject([{vatCents: 22_00}]);

  await account.revertImport('first');

  expect(await transactions.listRecords()).toMatchObject([{vatCents: 0, invoiceDate: null}]);
});

test('removes a deadline payment with its withdrawal', async () => {
  const account = await createAccount();
  await account.openRecords('deadlines').setRecord(buildCustomDeadline('2026-05-18', 90_00));
  await account.openRecords('setAsides').setRecord(buildSetAside('2026-01-10', 500_00));
  await account.importFiles('first', [
    buildStatementFile([buildRow('2026-05-18', -90_00, {description: 'F24'})]),
  ]);
  expect(await account.openRecords('setAsides').listRecords()).toHaveLength(2);

  await account.revertImport('first');

  expect(await account.openRecords('deadlines').listRecords()).toMatchObject([{kind: 'custom'}]);
  expect(await account.openRecords('setAsides').listRecords()).toMatchObject([{kind: 'transfer'}]);
});

test('keeps an imported client that a draft refers to', async () => {
  const account = await createAccountWithImport();
  const [client] = await account.openRecords('clients').listRecords();
  await account.openRecords('invoices').setRecord(buildInvoice({clientId: client!.id}));

  await account.revertImport('first');

  expect(await account.openRecords('clients').listRecords()).toHaveLength(1);
});

test('is refused once the app has continued the numbering', async () => {
  const account = await createAccountWithImport();
  await account.openRecords('invoices').setRecord(NEXT_INVOICE);

  await expect(account.revertImport('first')).rejects.toMatchObject({
    code: 'importRevertLeavesGap',
  });
});

test('is refused once a later import has continued the numbering', async () => {
  const account = await createAccountWithImport();
  await account.importFiles('second', [buildInvoiceFile(buildIssuedDocument({number: '8/2026'}))]);

  await expect(account.revertImport('first')).rejects.toMatchObject({
    code: 'importRevertLeavesGap',
  });
});

test('is allowed when the issuer declares the imported numbers as used', async () => {
  const account = await createAccountWithImport();
  await account
    .openRecords('issuer')
    .setRecord(buildIssuer({lastUsedNumber: 7, lastUsedNumberYear: 2026}));
  await account.openRecords('invoices').setRecord(NEXT_INVOICE);

  await account.revertImport('first');

  expect(await account.getLastNumber(2026)).toBe(8);
});

test('is refused when a credit note of the next year refers to an imported invoice', async () => {
  const account = await createAccountWithImport();
  const [invoice] = await account.openRecords('invoices').listRecords();
  await account
    .openRecords('invoices')
    .setRecord(
      buildInvoice({type: 'creditNote', creditedInvoiceId: invoice!.id, date: '2027-01-05'}),
    );

  await expect(account.revertImport('first')).rejects.toMatchObject({
    code: 'importRevertHasDependents',
  });
});

describe('a statement that replaces an assumed payment', () => {
  async function createAccountWithReplacement() {
    const account = await createAccount();
    await account.importFiles('invoice', [INVOICE]);
    await account.importFiles('statement', [buildStatementFile([buildRow('2026-04-09', 1000_00)])]);
    return {...account, listTransactions: () => account.openRecords('transactions').listRecords()};
  }

  test('leaves only the bank’s payment', async () => {
    const account = await createAccountWithReplacement();

    expect(await account.listTransactions()).toMatchObject([{date: '2026-04-09'}]);
  });

  test('restores the assumed payment when it is reverted', async () => {
    const account = await createAccountWithReplacement();

    await account.revertImport('statement');

    expect(await account.listTransactions()).toMatchObject([{date: '2026-03-10'}]);
  });

  test('does not restore the payment of an invoice that was reverted first', async () => {
    const account = await createAccountWithReplacement();

    await account.revertImport('invoice');
    await account.revertImport('statement');

    expect(await account.listTransactions()).toEqual([]);
  });
});
