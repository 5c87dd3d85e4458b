import {setUpBilling} from '../../../test/server/setUpBilling';
import {setBillingEnabled} from './setBillingEnabled';

const {dependencies, createUser, getAccount} = setUpBilling();

test.each([true, false])('writes billingEnabled %s and leaves the plan', async billingEnabled => {
  const userId = await createUser({billingEnabled: !billingEnabled});

  await setBillingEnabled(dependencies, userId, {billingEnabled});

  expect(await getAccount(userId)).toMatchObject({billingEnabled, plan: 'free'});
});
