import {setUpInvoicing} from '../../../test/server/setUpInvoicing';
import {refreshInvoices} from './refreshInvoices';

const {dependencies, fetchNotices, createSender, setClock} = setUpInvoicing();

/** Sends an invoice, then advances the clock by two minutes. */
async function sendEarlier(sdiCode: string) {
  const sender = await createSender();
  const {id} = await sender.sendToCode(sdiCode);
  setClock('2026-10-15T10:02:00.000Z');
  return {...sender, invoiceId: id};
}

test('applies a delayed notice', async () => {
  const {userId, invoiceId, getStatus} = await sendEarlier('DELAYED');
  await refreshInvoices(dependencies, userId);
  expect(await getStatus(invoiceId)).toBe('delivered');
});

test('leaves another user’s invoice alone', async () => {
  const other = await createSender();
  const {id} = await other.sendToCode('DELAYED');
  await refreshInvoices(dependencies, (await sendEarlier('DELAYED')).userId);
  expect(await other.getStatus(id)).toBe('submitted');
});

test('does not contact the gateway on every poll', async () => {
  const {userId} = await sendEarlier('PENDING');
  await refreshInvoices(dependencies, userId);
  setClock('2026-10-15T10:02:05.000Z');
  await refreshInvoices(dependencies, userId);
  expect(fetchNotices).toHaveBeenCalledTimes(1);
});

test('reports the invoice as pending when the gateway is unreachable', async () => {
  const {userId} = await sendEarlier('DELAYED');
  fetchNotices.mockRejectedValueOnce(new Error('connection refused'));
  expect(await refreshInvoices(dependencies, userId)).toEqual({pendingCount: 1});
});

test('fails an invoice that a crashed function left in sending', async () => {
  const {userId, invoiceId, invoices, getStatus} = await sendEarlier('PENDING');
  await invoices.updateRecord(invoiceId, {status: 'sending'});
  await refreshInvoices(dependencies, userId);
  expect(await getStatus(invoiceId)).toBe('failed');
});
