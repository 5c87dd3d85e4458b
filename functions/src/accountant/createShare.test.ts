import {logger} from 'firebase-functions';
import {buildExpense} from '../../../test/factories/tax';
import {setUpSharing} from '../../../test/server/setUpSharing';
import {RECEIPT_KEY} from '../../../test/server/storeDocuments';
import {queryShares} from './shares';

const {core, setClock, createSender} = setUpSharing();

async function createSenderAtDailyLimit() {
  const sender = await createSender();
  for (let index = 0; index < 10; index++) {
    await sender.sendShare({shareId: `earlier-${index}`, documentIds: ['transaction:expense-1']});
  }
  return sender;
}

beforeAll(() => jest.spyOn(logger, 'error').mockImplementation());

test('mails the link to the recipient, with replies going to the user', async () => {
  const {sendShare, mailer} = await createSender({}, {email: 'mario@example.com'});

  await sendShare();

  expect(mailer.sentMessages).toMatchObject([
    {
      to: 'studio@example.com',
      replyTo: 'mario@example.com',
      subject: 'Documenti di Mario Rossi: Terzo trimestre',
    },
  ]);
});

test('records an expiry 14 days after sending', async () => {
  const {sendShare, getRequest} = await createSender();

  await sendShare();

  expect((await getRequest()).shareExpiresAt).toBe('2026-10-29T10:00:00.000Z');
});

test('does not store the token', async () => {
  const {sendShare, getRequest, userId} = await createSender();

  const token = await sendShare();

  const shares = (await queryShares(core.firestore, userId).get()).docs.map(share => [
    share.id,
    share.data(),
  ]);
  expect(JSON.stringify([shares, await getRequest()])).not.toContain(token);
});

test('sends no second mail for a replay', async () => {
  const {sendShare, mailer} = await createSender();

  await sendShare();
  await sendShare();

  expect(mailer.sentMessages).toHaveLength(1);
});

test('sends one mail for two concurrent calls', async () => {
  const {sendShare, mailer} = await createSender();

  await Promise.allSettled([sendShare(), sendShare()]);

  expect(mailer.sentMessages).toHaveLength(1);
});

test('can be retried after the mail server failed', async () => {
  const {sendShare, mailer} = await createSender();
  jest.spyOn(mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));
  await expect(sendShare()).rejects.toMatchObject({code: 'shareMailFailed'});

  await sendShare();

  expect(mailer.sentMessages).toHaveLength(1);
});

test('escapes <script> in the title of the mail', async () => {
  const {sendShare, mailer} = await createSender({title: '<script>alert(1)</script>'});

  await sendShare();

  expect(mailer.sentMessages[0]?.html).toContain('&lt;script&gt;alert(1)');
  expect(mailer.sentMessages[0]?.html).not.toContain('<script>');
});

test('refuses a Free user', async () => {
  const {sendShare} = await createSender({}, {plan: 'free'});

  await expect(sendShare()).rejects.toMatchObject({code: 'premiumRequired'});
});

test('refuses the id of another user’s document', async () => {
  const otherUser = await createSender();
  await otherUser
    .getCollection('transactions')
    .setRecord(buildExpense('2026-08-01', 100, {id: 'private'}));
  const {sendShare} = await createSender();

  await expect(sendShare({documentIds: ['transaction:private']})).rejects.toMatchObject({
    code: 'shareDocumentMissing',
  });
});

test('refuses a list of recipients', async () => {
  const {sendShare} = await createSender({recipientEmail: 'a@example.com, b@example.com'});

  await expect(sendShare()).rejects.toMatchObject({code: 'emailInvalid'});
});

test('names the date of a receipt that is not on the server', async () => {
  const {sendShare, dependencies, userId} = await createSender();
  await dependencies.mediaStore.remove({userId, key: RECEIPT_KEY});

  await expect(sendShare()).rejects.toMatchObject({
    code: 'shareReceiptMissing',
    params: {date: '28/08/2026'},
  });
});

test('refuses an eleventh share until midnight in Rome', async () => {
  const {sendShare, mailer} = await createSenderAtDailyLimit();

  setClock('2026-10-15T21:59:00.000Z');
  await expect(sendShare()).rejects.toMatchObject({code: 'shareLimitReached'});
  setClock('2026-10-15T22:00:00.000Z');
  await sendShare();

  expect(mailer.sentMessages).toHaveLength(11);
});
