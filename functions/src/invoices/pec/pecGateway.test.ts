import {logger} from 'firebase-functions';
import {
  buildCertifiedMail,
  buildProviderReceipt,
  SUBMITTED_FILE_NAME,
} from '../../../../test/factories/sdiMessages';
import {setUpBackend} from '../../../../test/server/setUpBackend';
import {startPecServers} from '../../../../test/server/startPecServers';
import {createPecGateway} from './pecGateway';
import {readPecSettings} from './pecSettings';

const FILE = {fileName: SUBMITTED_FILE_NAME, content: Buffer.from('<Comune>Forlì</Comune>\n')};
const DELIVERED = {status: 'delivered', fileName: SUBMITTED_FILE_NAME};

const {firestore} = setUpBackend().dependencies;
let servers: Awaited<ReturnType<typeof startPecServers>>;
const gateway = createPecGateway(firestore, () => servers.settings);

// The gateway logs every message that it skips.
jest.spyOn(logger, 'debug').mockImplementation();
jest.spyOn(logger, 'error').mockImplementation();

beforeEach(async () => {
  servers = await startPecServers();
  await firestore.doc('invoiceGateway/pec').delete();
});
afterEach(() => servers.closeServers());

async function listNotices(cursor: string | null = null) {
  return (await gateway.fetchNotices(cursor)).notices;
}

async function deliverReceipt(receiptType: string) {
  await gateway.submitFile(FILE);
  servers.deliverMail(
    await buildProviderReceipt(receiptType, servers.sentMails[0]?.mail.messageId ?? ''),
  );
}

describe('submitFile', () => {
  test('attaches the exact bytes under the file name', async () => {
    await gateway.submitFile(FILE);
    expect(servers.sentMails[0]?.mail.attachments).toMatchObject([
      {filename: FILE.fileName, content: FILE.content},
    ]);
  });

  test('sends from the mailbox’s own address to the initial SdI address', async () => {
    await gateway.submitFile(FILE);
    expect(servers.sentMails[0]?.envelope).toMatchObject({
      mailFrom: {address: 'invoices@pec.example'},
      rcptTo: [{address: 'first@sdi.example'}],
    });
  });

  test('sends to the address from which SdI replied', async () => {
    servers.deliverMail(await buildCertifiedMail());
    await listNotices();
    await gateway.submitFile(FILE);
    expect(servers.sentMails[0]?.envelope.rcptTo).toMatchObject([
      {address: 'sdi27@pec.fatturapa.it'},
    ]);
  });

  test('fails when the server refuses the password', async () => {
    servers.settings.auth = {user: 'operator', pass: 'expired'};
    await expect(gateway.submitFile(FILE)).rejects.toThrow('invalid password');
  });
});

test('names a missing setting', () => {
  expect(() => createPecGateway(firestore, readPecSettings).getTransmitterId()).toThrow(
    'PEC_ADDRESS',
  );
});

describe('fetchNotices', () => {
  test('returns nothing from an empty mailbox', async () => {
    expect(await listNotices()).toEqual([]);
  });

  test.each([true, false])('reads a notice when isInline is %s', async isInline => {
    servers.deliverMail(await buildCertifiedMail({isInline}));
    expect(await listNotices()).toMatchObject([DELIVERED]);
  });

  test('returns nothing before its cursor', async () => {
    servers.deliverMail(await buildCertifiedMail());
    const {cursor} = await gateway.fetchNotices(null);
    expect(await listNotices(cursor)).toEqual([]);
  });

  test('starts again when UIDVALIDITY changes', async () => {
    servers.deliverMail(await buildCertifiedMail());
    expect(await listNotices('999:40')).toMatchObject([DELIVERED]);
  });

  test('continues on a second page after 100 messages', async () => {
    for (let index = 0; index < 100; index++) {
      servers.deliverMail('Subject: newsletter\r\n\r\nText');
    }
    servers.deliverMail(await buildCertifiedMail());
    const firstPage = await gateway.fetchNotices(null);
    expect(firstPage.hasMore).toBe(true);
    expect(await listNotices(firstPage.cursor)).toMatchObject([DELIVERED]);
  });

  test.each([
    ['another certified sender', {sender: 'sdi27@pec.fatturapa.it.example'}],
    ['an uncertified message', {transport: 'errore'}],
  ])('ignores a notice from %s', async (_label, options) => {
    servers.deliverMail(await buildCertifiedMail(options));
    expect(await listNotices()).toEqual([]);
  });

  test.each(['accettazione', 'avvenuta-consegna', 'preavviso-errore-consegna'])(
    'continues after the provider receipt %s',
    async receiptType => {
      await deliverReceipt(receiptType);
      servers.deliverMail(await buildCertifiedMail());
      expect(await listNotices()).toMatchObject([DELIVERED]);
    },
  );

  test('continues after a malformed notice', async () => {
    servers.deliverMail(await buildCertifiedMail({xml: '<RicevutaScarto></RicevutaScarto>'}));
    servers.deliverMail(await buildCertifiedMail());
    expect(await listNotices()).toMatchObject([DELIVERED]);
  });

  test('reports the provider’s final delivery failure', async () => {
    await deliverReceipt('errore-consegna');
    expect(await listNotices()).toMatchObject([{status: 'failed', fileName: SUBMITTED_FILE_NAME}]);
  });
});
