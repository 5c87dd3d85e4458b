import type {CollectionName, RecordInput} from '../../../domain/records/collections';
import {setUpBackend} from '../../../test/server/setUpBackend';
import {openCollection} from '../core/records';
import {removeDestinations} from './removeDestinations';

const NOW = '2026-10-15T10:00:00.000Z';
const IBAN = 'IT60X0542811101000000123456';
const TRANSFER = {
  id: 'transfer',
  kind: 'transfer',
  source: 'auto',
  date: '2026-10-01',
  amountCents: 5000,
  destinationIban: IBAN,
} as const;

const {dependencies, createUser} = setUpBackend(NOW);

async function findAfterRemoval<Name extends CollectionName>(name: Name, input: RecordInput<Name>) {
  const userId = await createUser();
  const collection = openCollection(dependencies.firestore, userId, name);
  await collection.setRecord(input);
  await removeDestinations(dependencies, userId);
  return collection.findRecord(input.id);
}

test('removes only the IBAN from the issuer', async () => {
  const issuer = await findAfterRemoval('issuer', {id: 'main', lastName: 'Rossi', iban: IBAN});

  expect(issuer).toMatchObject({lastName: 'Rossi', iban: ''});
});

test('removes the savings account', async () => {
  const settings = {id: 'main', savingsIban: IBAN, accountHolder: 'Rossi'};

  expect(await findAfterRemoval('transferSettings', settings)).toBeNull();
});

test('removes the IBAN of a pending transfer', async () => {
  const transfer = await findAfterRemoval('setAsides', {...TRANSFER, status: 'pending'});

  expect(transfer).toMatchObject({amountCents: 5000, destinationIban: null});
});

test('keeps a completed transfer', async () => {
  const transfer = await findAfterRemoval('setAsides', {...TRANSFER, status: 'done'});

  expect(transfer).toMatchObject(TRANSFER);
});

test('removes the tax practice', async () => {
  const practice = await findAfterRemoval('taxPractice', {
    id: 'main',
    name: 'Studio',
    email: 'studio@example.com',
    isEnabled: true,
    enabledDate: '2026-10-01',
  });

  expect(practice).toBeNull();
});

test('revokes a share link', async () => {
  const request = await findAfterRemoval('accountantRequests', {
    id: 'request',
    title: 'Year 2026',
    periodFrom: '2026-01-01',
    periodTo: '2026-12-31',
    recipientEmail: 'studio@example.com',
    neededKinds: ['invoice'],
    createdAt: NOW,
    shareId: 'share',
  });

  expect(request?.shareRevokedAt).toBe(NOW);
});
