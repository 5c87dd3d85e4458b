import {
  buildClient,
  buildClientDetails,
  buildForeignDetails,
  buildInvoice,
} from '../../test/factories/invoices';
import type {ClientDetails} from './client';
import {toClientDetails} from './clients';
import {linkClient} from './linkClient';

function linkToSavedClient(
  client: ClientDetails,
  clientId: string | null,
  initialClient = toClientDetails(),
) {
  return linkClient(buildInvoice({client, clientId}), {
    clients: [buildClient()],
    initialClient,
    newClientId: 'client-2',
  });
}

describe('linkClient', () => {
  test('saves a newly typed client', () => {
    expect(linkToSavedClient(buildForeignDetails(), null)).toMatchObject({
      clientId: 'client-2',
      changedClient: {id: 'client-2', name: 'Nordlicht GmbH'},
    });
  });

  test('does not save an incomplete client', () => {
    expect(linkToSavedClient(buildForeignDetails({city: ''}), null)).toEqual({
      clientId: null,
      changedClient: null,
    });
  });

  test('links a typed client to the saved one with the same tax number', () => {
    expect(linkToSavedClient(buildClientDetails(), null)).toEqual({
      clientId: 'client-1',
      changedClient: null,
    });
  });

  test('copies a corrected tax number to the picked client', () => {
    const {changedClient} = linkToSavedClient(
      buildClientDetails({vatOrCf: '87654320016'}),
      'client-1',
    );
    expect(changedClient).toMatchObject({id: 'client-1', vatOrCf: '87654320016'});
  });

  test('creates another client when both name and tax number are typed over', () => {
    expect(linkToSavedClient(buildForeignDetails(), 'client-1').clientId).toBe('client-2');
  });

  test('does not restore the old address of an unedited draft', () => {
    const oldClient = buildClientDetails({street: 'Via Vecchia 1'});
    expect(linkToSavedClient(oldClient, 'client-1', oldClient).changedClient).toBeNull();
  });
});
