import {buildPurchase} from '../../../../test/factories/billing';
import {createStoreBillingGateway} from './storeBillingGateway';

test('names a missing App Store setting', async () => {
  const gateway = createStoreBillingGateway();

  await expect(gateway.verifyPurchase(buildPurchase({store: 'appStore'}))).rejects.toThrow(
    'setting APP_STORE_ISSUER_ID is missing',
  );
});
