import {readZip} from '../../../test/server/readZip';
import {
  extractToken,
  setUpSharing,
  SHARE_REFERENCE,
  SHARE_ZIP_NAME,
} from '../../../test/server/setUpSharing';
import {RECEIPT_CONTENT, RECEIPT_KEY} from '../../../test/server/storeDocuments';
import {createShareLink} from './createShareLink';
import {revokeShare} from './revokeShare';

const RECEIPT_PATH = 'ricevute/2026-08-28-Caffe-Centrale.jpg';
const SHARE_PATHS = ['', SHARE_ZIP_NAME, RECEIPT_PATH];
const EXPIRED_PAGE = {status: 410, body: expect.stringContaining('Questo link è scaduto')};

const {setClock, createSender} = setUpSharing();

async function createSentShare(...args: Parameters<typeof createSender>) {
  const sender = await createSender(...args);
  return {...sender, token: await sender.sendShare()};
}

describe('access', () => {
  test('opens at the end of day 14', async () => {
    const {token, openLink} = await createSentShare();

    setClock('2026-10-29T09:59:59.000Z');

    expect((await openLink(token)).status).toBe(200);
  });

  test.each(SHARE_PATHS)('shows the expired page for "%s" on day 15', async filePath => {
    const {token, openLink} = await createSentShare();

    setClock('2026-10-29T10:00:00.000Z');

    expect(await openLink(token, filePath)).toMatchObject(EXPIRED_PAGE);
  });

  test.each(SHARE_PATHS)('shows the expired page for "%s" after revocation', async filePath => {
    const {token, openLink, dependencies, userId} = await createSentShare();

    await revokeShare(dependencies, userId, SHARE_REFERENCE);

    expect(await openLink(token, filePath)).toMatchObject(EXPIRED_PAGE);
  });

  test('shows the expired page for a guessed token', async () => {
    const {token, openLink} = await createSentShare();

    expect(await openLink('0'.repeat(token.length))).toMatchObject(EXPIRED_PAGE);
  });

  test('closes the earlier link of a renewed request', async () => {
    const {token, openLink, sendShare} = await createSentShare();

    await sendShare({shareId: 'share-2'});

    expect(await openLink(token)).toMatchObject(EXPIRED_PAGE);
  });

  test('keeps a renewed link open when the earlier one’s revocation arrives late', async () => {
    const {openLink, sendShare, dependencies, userId} = await createSentShare();
    const renewedToken = await sendShare({shareId: 'share-2'});

    await revokeShare(dependencies, userId, SHARE_REFERENCE);

    expect((await openLink(renewedToken)).status).toBe(200);
  });

  test('closes the link of a deleted request', async () => {
    const {token, openLink, getCollection} = await createSentShare();

    await getCollection('accountantRequests').updateRecord('request-1', {
      deletedAt: '2026-10-15T11:00:00.000Z',
    });

    expect(await openLink(token)).toMatchObject(EXPIRED_PAGE);
  });

  test('closes the link of an account that awaits deletion', async () => {
    const {token, openLink, getCollection} = await createSentShare();

    await getCollection('account').updateRecord('main', {
      deletionRequestedAt: '2026-10-15T11:00:00.000Z',
    });

    expect(await openLink(token)).toMatchObject(EXPIRED_PAGE);
  });

  test('opens a copied link beside the mailed one', async () => {
    const {token, openLink, dependencies, userId} = await createSentShare();

    const {url} = await createShareLink(dependencies, userId, SHARE_REFERENCE);

    expect([await openLink(extractToken(url)), await openLink(token)]).toMatchObject([
      {status: 200},
      {status: 200},
    ]);
  });

  test('refuses to copy a revoked link', async () => {
    const {dependencies, userId} = await createSentShare();
    await revokeShare(dependencies, userId, SHARE_REFERENCE);

    await expect(createShareLink(dependencies, userId, SHARE_REFERENCE)).rejects.toMatchObject({
      code: 'shareInactive',
    });
  });

  test('records when the link was first opened', async () => {
    const {token, openLink, getRequest} = await createSentShare();

    setClock('2026-10-16T08:00:00.000Z');
    await openLink(token);
    setClock('2026-10-17T08:00:00.000Z');
    await openLink(token);

    expect((await getRequest()).shareOpenedAt).toBe('2026-10-16T08:00:00.000Z');
  });
});

describe('content', () => {
  test('escapes <script> in the title of the page', async () => {
    const {token, openLink} = await createSentShare({title: '<script>alert(1)</script>'});

    const {body} = await openLink(token);

    expect(body).toContain('<h1>&lt;script&gt;alert(1)&lt;/script&gt;</h1>');
    expect(body).not.toContain('<script>');
  });

  test('shows no total for receipts, which mix income and expenses', async () => {
    const {sendShare, openLink} = await createSender();
    const token = await sendShare({documentIds: ['receipt:expense-1']});

    expect((await openLink(token)).body).not.toContain('Totale');
  });

  test('serves a single receipt', async () => {
    const {token, openLink} = await createSentShare();

    expect(String((await openLink(token, RECEIPT_PATH)).body)).toBe(RECEIPT_CONTENT);
  });

  test('leaves an unselected document out of the ZIP', async () => {
    const {sendShare, openLink} = await createSender();
    const token = await sendShare({documentIds: ['transaction:expense-1']});

    const {body} = await openLink(token, SHARE_ZIP_NAME);

    expect(Object.keys(readZip(body))).toEqual(['riepilogo.pdf', 'movimenti.csv']);
  });

  test('does not serve an unselected document', async () => {
    const {sendShare, openLink} = await createSender();
    const token = await sendShare({documentIds: ['transaction:expense-1']});

    expect((await openLink(token, RECEIPT_PATH)).status).toBe(404);
  });

  test('keeps a transaction as it was when the link was sent', async () => {
    const {token, openLink, getCollection} = await createSentShare();

    await getCollection('transactions').updateRecord('expense-1', {counterparty: 'Edited'});

    expect(String((await openLink(token, 'movimenti.csv')).body)).toContain(';Caffè Centrale;');
  });

  test('writes the counterparty =1+1 as text', async () => {
    const {sendShare, openLink, getCollection} = await createSender();
    await getCollection('transactions').updateRecord('expense-1', {counterparty: '=1+1'});

    const {body} = await openLink(await sendShare(), 'movimenti.csv');

    expect(String(body)).toContain('28/08/2026;Uscita;"\'=1+1";');
  });

  test('lists a payment with its codice tributo', async () => {
    const {token, openLink} = await createSentShare();

    expect(String((await openLink(token, 'versamenti-f24.csv')).body)).toContain(
      '20/07/2026;20/07/2026;Imposta sostitutiva, primo acconto;1790;2026;585,00;0,00',
    );
  });

  test('names a receipt that was removed after sending in the ZIP', async () => {
    const {token, openLink, dependencies, userId} = await createSentShare();
    await dependencies.mediaStore.remove({userId, key: RECEIPT_KEY});

    const {body} = await openLink(token, SHARE_ZIP_NAME);

    expect(readZip(body)['file-mancanti.txt']).toContain(RECEIPT_PATH);
  });
});
