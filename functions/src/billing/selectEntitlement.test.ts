import {buildSubscription} from '../../../test/factories/billing';
import {selectEntitlement} from './selectEntitlement';

test('grants Premium during a grace period', () => {
  expect(selectEntitlement([buildSubscription({status: 'gracePeriod'})]).plan).toBe('premium');
});

test('selects the subscription that ends last', () => {
  const later = buildSubscription({expiresAt: '2027-01-01T00:00:00.000Z'});

  expect(selectEntitlement([buildSubscription(), later]).subscription).toBe(later);
});

test('prefers an active subscription to a refunded one with a later date', () => {
  const active = buildSubscription();
  const refunded = buildSubscription({status: 'expired', expiresAt: '2027-01-01T00:00:00.000Z'});

  expect(selectEntitlement([refunded, active]).subscription).toBe(active);
});
