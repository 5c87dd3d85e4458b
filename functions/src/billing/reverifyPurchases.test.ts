import type {Subscription} from '../../../domain/billing/subscription';
import {AppError} from '../../../domain/errors/AppError';
import {setUpBilling} from '../../../test/server/setUpBilling';
import {reverifyPurchases} from './reverifyPurchases';
import {verifyPurchase} from './verifyPurchase';

jest.mock('firebase-functions/logger');

const {dependencies, setClock, createUser, createPurchase, setStoreState, getAccount} =
  setUpBilling();
const storeRequest = dependencies.billingGateway.verifyPurchase;

const EXPIRY = '2026-10-15T12:00:00.000Z';
const NEXT_DAY = '2026-10-16T10:00:00.000Z';

async function createSubscriber(state: Partial<Subscription> = {expiresAt: EXPIRY}) {
  const userId = await createUser();
  const purchase = createPurchase(state);
  await verifyPurchase(dependencies, userId, purchase);
  storeRequest.mockClear();
  return {userId, purchase};
}

async function runJobAt(timestamp: string) {
  setClock(timestamp);
  await reverifyPurchases(dependencies);
}

test('does not ask the store before a check is due', async () => {
  await createSubscriber();

  await runJobAt('2026-10-15T11:59:00.000Z');

  expect(storeRequest).not.toHaveBeenCalled();
});

test('extends a subscription that renewed at expiry', async () => {
  const {userId, purchase} = await createSubscriber();
  setStoreState(purchase, {expiresAt: '2026-11-15T12:00:00.000Z'});

  await runJobAt(EXPIRY);

  expect((await getAccount(userId)).subscription?.expiresAt).toBe('2026-11-15T12:00:00.000Z');
});

test('ends Premium at expiry without a renewal', async () => {
  const {userId, purchase} = await createSubscriber();
  setStoreState(purchase, {status: 'expired'});

  await runJobAt(EXPIRY);

  expect(await getAccount(userId)).toMatchObject({plan: 'free', subscription: {status: 'expired'}});
});

test('detects a refund within a day', async () => {
  const {userId, purchase} = await createSubscriber({expiresAt: '2027-10-15T10:00:00.000Z'});
  setStoreState(purchase, {status: 'expired'});

  await runJobAt(NEXT_DAY);

  expect((await getAccount(userId)).plan).toBe('free');
});

test('restores Premium when the store recovers a failed payment', async () => {
  const {userId, purchase} = await createSubscriber({status: 'expired', isAutoRenewing: true});
  setStoreState(purchase, {status: 'active'});

  await runJobAt(NEXT_DAY);

  expect((await getAccount(userId)).plan).toBe('premium');
});

test('stops checking a subscription that cannot renew', async () => {
  await createSubscriber({status: 'expired', isAutoRenewing: false});

  await runJobAt('2027-01-01T00:00:00.000Z');

  expect(storeRequest).not.toHaveBeenCalled();
});

test('ends Premium when the store no longer knows the purchase', async () => {
  const {userId} = await createSubscriber();
  storeRequest.mockRejectedValueOnce(new AppError('purchaseInvalid', 'HTTP 410'));

  await runJobAt(EXPIRY);

  expect((await getAccount(userId)).plan).toBe('free');
});

test('keeps Premium during a store outage', async () => {
  const {userId} = await createSubscriber();
  storeRequest.mockRejectedValueOnce(new Error('HTTP 503'));

  await runJobAt(EXPIRY);

  expect((await getAccount(userId)).plan).toBe('premium');
});

test('checks each purchase once, across pages and after a failure', async () => {
  for (let index = 0; index < 12; index += 1) {
    await createSubscriber();
  }
  storeRequest.mockRejectedValueOnce(new Error('HTTP 503'));

  await runJobAt(EXPIRY);

  expect(storeRequest).toHaveBeenCalledTimes(12);
});
