import {AppError} from '../../domain/errors/AppError';
import {createFakeServices} from '../../test/fakes/services';
import {recordEndedSession, removeDeletedAccounts} from './endedSessions';

const PHOTO_PATH = 'user-1/receipt.jpg';

async function createPhoneWithEndedSession() {
  const services = createFakeServices();
  await services.files.write(PHOTO_PATH, 'photo', 'utf8');
  await recordEndedSession(services.storage, 'user-1');
  return {services, callFunction: jest.spyOn(services.functions, 'callFunction')};
}

test('removes the data of a deleted account', async () => {
  const {services, callFunction} = await createPhoneWithEndedSession();
  callFunction.mockResolvedValue({isDeleted: true});

  await removeDeletedAccounts(services);

  expect(await services.files.exists(PHOTO_PATH)).toBe(false);
});

test('keeps the data of an account that still exists', async () => {
  const {services, callFunction} = await createPhoneWithEndedSession();
  callFunction.mockResolvedValue({isDeleted: false});

  await removeDeletedAccounts(services);

  expect(await services.files.exists(PHOTO_PATH)).toBe(true);
});

test('keeps the data while the server is unreachable', async () => {
  const {services, callFunction} = await createPhoneWithEndedSession();
  callFunction.mockRejectedValue(new AppError('networkUnavailable', 'fetch failed'));

  await removeDeletedAccounts(services);

  expect(await services.files.exists(PHOTO_PATH)).toBe(true);
});
