import type {User} from '../account/user';

/**
 * `ending` is cancelled with time left. After a failed renewal, Premium continues in `gracePeriod`
 * and stops in `onHold`, from which the store can still renew it.
 */
export type PlanStatus = 'free' | 'active' | 'ending' | 'gracePeriod' | 'onHold' | 'expired';

export function getPlanStatus({
  plan,
  subscription,
}: Pick<User, 'plan' | 'subscription'>): PlanStatus {
  if (!subscription) {
    return plan === 'premium' ? 'active' : 'free';
  }
  switch (subscription.status) {
    case 'active':
      return subscription.isAutoRenewing ? 'active' : 'ending';
    case 'gracePeriod':
      return 'gracePeriod';
    case 'expired':
      return subscription.isAutoRenewing ? 'onHold' : 'expired';
  }
}
