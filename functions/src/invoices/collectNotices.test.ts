import {buildRejection} from '../../../test/factories/sdiMessages';
import {setUpInvoicing} from '../../../test/server/setUpInvoicing';
import {collectNotices} from './collectNotices';
import type {Notice} from './InvoiceGateway';

const {dependencies, fetchNotices, createSender, setClock} = setUpInvoicing();

function collectPage(notices: Notice[]) {
  fetchNotices.mockResolvedValueOnce({notices, cursor: '0', hasMore: false});
  return collectNotices(dependencies);
}

test('applies the later notices of every user', async () => {
  const [first, second] = await Promise.all([createSender(), createSender()]);
  const delayed = await first.sendToCode('DELAYED');
  const rejected = await second.sendToCode('REJECT2');
  setClock('2026-10-15T10:05:00.000Z');
  await collectNotices(dependencies);
  expect([await first.getStatus(delayed.id), await second.getStatus(rejected.id)]).toEqual([
    'delivered',
    'rejected',
  ]);
});

test('requests each page with the cursor of the one before', async () => {
  fetchNotices.mockResolvedValueOnce({notices: [], cursor: '7', hasMore: true});
  await collectPage([]);
  expect(fetchNotices).toHaveBeenLastCalledWith('7');
});

test('correlates a notice with a transmission of unknown outcome', async () => {
  const {sendToCode, getStatus} = await createSender();
  const invoice = await sendToCode('FAILURE');
  await collectPage([buildRejection(invoice, '00311')]);
  expect(await getStatus(invoice.id)).toBe('rejected');
});

test('continues after a notice for an unknown file', async () => {
  const {sendToCode, getStatus} = await createSender();
  const invoice = await sendToCode('PENDING');
  await collectPage([
    buildRejection({fileName: 'a/b.xml'}, '00001'),
    buildRejection(invoice, '00001'),
  ]);
  expect(await getStatus(invoice.id)).toBe('rejected');
});

test('keeps a delivered invoice delivered when its duplicate is rejected', async () => {
  const {sendDraft, getStatus} = await createSender();
  const invoice = await sendDraft();
  await collectPage([buildRejection(invoice, '00404')]);
  expect(await getStatus(invoice.id)).toBe('delivered');
});

test('ignores a notice about the file before a correction', async () => {
  const {sendToCode, resendToCode, getStatus} = await createSender();
  const rejected = await sendToCode('REJECT1');
  await resendToCode(rejected.id, 'PENDING');
  await collectPage([buildRejection(rejected, '00311')]);
  expect(await getStatus(rejected.id)).toBe('submitted');
});

test('adds one timeline event for a repeated notice', async () => {
  const {invoices, sendToCode} = await createSender();
  const invoice = await sendToCode('PENDING');
  const notice = buildRejection(invoice, '00311');
  await collectPage([notice, notice]);
  expect((await invoices.getRecord(invoice.id)).timeline).toMatchObject([
    {status: 'submitted'},
    {status: 'rejected'},
  ]);
});
