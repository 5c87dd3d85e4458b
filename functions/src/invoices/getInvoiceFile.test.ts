import {SINGLETON_ID} from '../../../domain/records/defineRecord';
import {setUpInvoicing} from '../../../test/server/setUpInvoicing';
import {openCollection} from '../core/records';
import {getInvoiceFile} from './getInvoiceFile';

const {dependencies, submitFile, createSender} = setUpInvoicing();

function getFile(userId: string, invoiceId: string, format: 'pdf' | 'xml') {
  return getInvoiceFile(dependencies, userId, {invoiceId, format, locale: 'it'});
}

test('returns the submitted XML after Premium has expired', async () => {
  const {userId, sendDraft} = await createSender();
  const {id} = await sendDraft();
  await openCollection(dependencies.firestore, userId, 'account').updateRecord(SINGLETON_ID, {
    plan: 'free',
  });
  expect((await getFile(userId, id, 'xml')).base64).toBe(
    submitFile.mock.calls[0]?.[0].content.toString('base64'),
  );
});

test('names the PDF after the invoice', async () => {
  const {userId, sendDraft} = await createSender();
  expect(await getFile(userId, (await sendDraft()).id, 'pdf')).toMatchObject({
    fileName: 'Fattura-1-2026.pdf',
    mimeType: 'application/pdf',
  });
});

test('has no XML for a rejected invoice', async () => {
  const {userId, sendToCode} = await createSender();
  await expect(getFile(userId, (await sendToCode('REJECT1')).id, 'xml')).rejects.toMatchObject({
    code: 'invoiceFileMissing',
  });
});

test('does not find another user’s invoice', async () => {
  const [owner, other] = await Promise.all([createSender(), createSender()]);
  await expect(getFile(other.userId, (await owner.sendDraft()).id, 'pdf')).rejects.toMatchObject({
    code: 'notFound',
  });
});
