import {getDocumentId} from '../../../domain/imports/importIds';
import {buildFatturaPaXml} from '../../../test/factories/importFiles';
import {
  buildInvoiceFile,
  buildIssuedDocument,
  buildParty,
  buildRow,
  buildStatementFile,
} from '../../../test/factories/imports';
import {buildIssuedInvoice} from '../../../test/factories/invoices';
import {setUpImportAccounts} from '../../../test/factories/importAccount';
import {findInvoiceXml} from '../invoices/invoiceFiles';

const {firestore, createAccount} = setUpImportAccounts();

const STATEMENT = buildStatementFile([
  buildRow('2026-04-20', 500_00, {counterparty: 'Studio Giallo'}),
  buildRow('2026-04-21', -9_00),
]);
const INVOICE = buildInvoiceFile(buildIssuedDocument());

test('marks each transaction with the import id', async () => {
  const account = await createAccount();

  await account.importFiles('first', [STATEMENT]);

  expect(await account.openRecords('transactions').listRecords()).toMatchObject([
    {importId: 'first'},
    {importId: 'first'},
  ]);
});

test('records the import with its counts', async () => {
  const account = await createAccount();

  await account.importFiles('first', [STATEMENT, INVOICE]);

  expect(await account.openRecords('imports').listRecords()).toMatchObject([
    {status: 'committed', transactionCount: 3, invoiceCount: 1},
  ]);
});

test('does not restore a deleted transaction when the call is replayed', async () => {
  const account = await createAccount();
  const input = await account.buildInput('first', [STATEMENT]);
  await account.commitInput(input);
  const transactions = account.openRecords('transactions');
  await transactions.updateRecord(input.changes.transactions[0]!.id, {
    deletedAt: '2026-10-15T11:00:00.000Z',
  });

  await account.commitInput(input);

  expect(await transactions.listRecords()).toHaveLength(1);
});

test('adds nothing when a second device commits the same statement', async () => {
  const account = await createAccount();
  const staleInput = await account.buildInput('second', [STATEMENT]);
  await account.importFiles('first', [STATEMENT]);

  expect(await account.commitInput(staleInput)).toEqual({transactionCount: 0, invoiceCount: 0});
});

test('resumes an interrupted import', async () => {
  const account = await createAccount();
  const input = await account.buildInput('first', [STATEMENT]);
  await account.commitInput({
    ...input,
    changes: {...input.changes, transactions: input.changes.transactions.slice(1)},
  });
  await account.openRecords('imports').updateRecord('first', {status: 'committing'});

  expect(await account.commitInput(input)).toMatchObject({transactionCount: 2});
});

test('advances the invoice counter', async () => {
  const account = await createAccount();

  await account.importFiles('first', [INVOICE]);

  expect(await account.getLastNumber(2026)).toBe(7);
});

test('never lowers the invoice counter', async () => {
  const account = await createAccount();
  await account.importFiles('first', [INVOICE]);

  await account.importFiles('second', [buildInvoiceFile(buildIssuedDocument({number: '3/2026'}))]);

  expect(await account.getLastNumber(2026)).toBe(7);
});

test('creates one client for two invoices to the same customer', async () => {
  const account = await createAccount();

  await account.importFiles('first', [
    buildInvoiceFile(buildIssuedDocument(), buildIssuedDocument({number: '8/2026'})),
  ]);

  expect(await account.openRecords('clients').listRecords()).toMatchObject([
    {name: 'Officine Esempio S.r.l.'},
  ]);
});

test('stores the XML of an issued invoice', async () => {
  const account = await createAccount();
  const xml = Buffer.from(buildFatturaPaXml());
  const input = await account.buildInput('first', [INVOICE]);

  await account.commitInput({...input, files: [{name: 'a.xml', base64: xml.toString('base64')}]});

  const [invoice] = await account.openRecords('invoices').listRecords();
  expect(await findInvoiceXml(firestore, account.userId, invoice!.id)).toEqual({
    fileName: 'a.xml',
    content: xml,
  });
});

test('refuses the number of an invoice that was sent from the app meanwhile', async () => {
  const account = await createAccount();
  const input = await account.buildInput('first', [INVOICE]);
  await account.openRecords('invoices').setRecord(buildIssuedInvoice({number: '7/2026'}));

  await expect(account.commitInput(input)).rejects.toMatchObject({
    code: 'importInvoiceNumberTaken',
  });
});

test('does not overwrite an invoice from the app that has the same id', async () => {
  const account = await createAccount();
  const input = await account.buildInput('first', [INVOICE]);
  const id = getDocumentId('issued', buildIssuedDocument());
  await account.openRecords('invoices').setRecord(buildIssuedInvoice({id}));

  await account.commitInput(input);

  expect(await account.openRecords('invoices').listRecords()).toMatchObject([
    {number: '1/2026', importId: null},
  ]);
});

test('refuses an invoice issued by another partita IVA', async () => {
  const account = await createAccount();
  const input = await account.buildInput('first', [INVOICE]);
  input.changes.issuedDocuments[0]!.document.supplier = buildParty('Altra Ditta', '76543210017');

  await expect(account.commitInput(input)).rejects.toMatchObject({code: 'invalidInput'});
});

test('refuses a replay after the import was reverted', async () => {
  const account = await createAccount();
  const input = await account.buildInput('first', [STATEMENT]);
  await account.commitInput(input);
  await account.revertImport('first');

  await expect(account.commitInput(input)).rejects.toMatchObject({code: 'importReverted'});
});
