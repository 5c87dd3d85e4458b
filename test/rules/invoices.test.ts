import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import type {InvoiceStatus} from '../../domain/invoices/invoice';
import {invoiceCase} from './cases/invoices';
import {setUpRules} from './setUpRules';

const {openRecord} = setUpRules();

const SENT_STATUSES = ['sending', 'submitted', 'delivered', 'undelivered', 'failed'] as const;
const edit = {note: 'Modificata', version: 'version-2'};
const tombstone = {deletedAt: '2026-10-15T10:00:00.000Z'};

async function writeInvoice(status: InvoiceStatus, overrides: Record<string, unknown>) {
  const {writeAsClient, writeAsServer} = openRecord(invoiceCase);
  await writeAsServer({status});
  return writeAsClient(overrides);
}

test.each(['draft', 'rejected'] as const)('allows an edit in status %s', async status => {
  await assertSucceeds(writeInvoice(status, edit));
});

test.each(SENT_STATUSES)('denies an edit in status %s', async status => {
  await assertFails(writeInvoice(status, edit));
});

test('allows the deletion of a draft', async () => {
  await assertSucceeds(writeInvoice('draft', tombstone));
});

test.each(['rejected', ...SENT_STATUSES] as const)('denies deletion in status %s', async status => {
  await assertFails(writeInvoice(status, tombstone));
});

test('allows the replay of the last draft write after sending', async () => {
  await assertSucceeds(writeInvoice('delivered', {}));
});
