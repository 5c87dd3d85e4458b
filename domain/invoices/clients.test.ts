import {buildClient, buildForeignDetails, buildInvoice} from '../../test/factories/invoices';
import {assertClientDeletable, isSameClient, searchClients} from './clients';

test('searches without regard to case, accents or apostrophes', () => {
  const clients = [buildClient(), buildClient({id: 'client-2', name: 'Caffè D’Angelo'})];
  expect(searchClients(clients, "d'angelo CAFFE").map(({id}) => id)).toEqual(['client-2']);
});

test('sorts clients by name', () => {
  const clients = [buildClient({name: 'Zeta'}), buildClient({name: 'alfa'})];
  expect(searchClients(clients, '').map(({name}) => name)).toEqual(['alfa', 'Zeta']);
});

test('identifies a client by VAT number with or without its country prefix', () => {
  expect(isSameClient(buildForeignDetails(), buildForeignDetails({vatOrCf: '123 456 788'}))).toBe(
    true,
  );
});

test('blocks the deletion of a client to which an invoice refers', () => {
  expect(() => assertClientDeletable('client-1', [buildInvoice({clientId: 'client-1'})])).toThrow(
    expect.objectContaining({code: 'clientHasInvoices', params: {invoiceCount: 1}}),
  );
});

test('allows the deletion of a client whose only draft was deleted', () => {
  const draft = buildInvoice({clientId: 'client-1', deletedAt: '2026-10-15T10:00:00.000Z'});
  expect(() => assertClientDeletable('client-1', [draft])).not.toThrow();
});
