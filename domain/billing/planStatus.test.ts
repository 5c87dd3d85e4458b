import {buildSubscription} from '../../test/factories/billing';
import {getPlanStatus} from './planStatus';

test('is free before the first purchase', () => {
  expect(getPlanStatus({plan: 'free', subscription: null})).toBe('free');
});

test.each([
  ['active', 'active', true, 'premium'],
  ['ending', 'active', false, 'premium'],
  ['gracePeriod', 'gracePeriod', true, 'premium'],
  ['onHold', 'expired', true, 'free'],
  ['expired', 'expired', false, 'free'],
] as const)(
  'is %s when the subscription is %s and isAutoRenewing is %s',
  (expected, status, isAutoRenewing, plan) => {
    const subscription = buildSubscription({status, isAutoRenewing});

    expect(getPlanStatus({plan, subscription})).toBe(expected);
  },
);
