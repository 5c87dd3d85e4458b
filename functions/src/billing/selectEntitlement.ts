import type {User} from '../../../domain/account/user';
import type {Subscription} from '../../../domain/billing/subscription';

export type Entitlement = Pick<User, 'plan' | 'subscription'>;

/** Selects the unexpired subscription that ends last, or else the one that expired last. */
export function selectEntitlement(subscriptions: Subscription[]): Entitlement {
  const latestFirst = subscriptions.toSorted(
    (left, right) => Date.parse(right.expiresAt) - Date.parse(left.expiresAt),
  );
  const unexpired = latestFirst.find(subscription => subscription.status !== 'expired');
  return unexpired
    ? {plan: 'premium', subscription: unexpired}
    : {plan: 'free', subscription: latestFirst[0] ?? null};
}
