import {setUpBackend} from '../../../test/server/setUpBackend';
import {requirePremium} from './requirePremium';

const {dependencies, createUser} = setUpBackend();

test('accepts a Premium user', async () => {
  const userId = await createUser({plan: 'premium'});

  expect(await requirePremium(dependencies, userId)).toMatchObject({userId});
});

test('refuses a Free user', async () => {
  await expect(requirePremium(dependencies, await createUser())).rejects.toMatchObject({
    code: 'premiumRequired',
  });
});

test('refuses an account that is being deleted', async () => {
  const userId = await createUser({
    plan: 'premium',
    deletionRequestedAt: '2026-10-15T09:00:00.000Z',
  });

  await expect(requirePremium(dependencies, userId)).rejects.toMatchObject({
    code: 'accountDisabled',
  });
});
