import {useServices} from '../contexts/ServicesContext';
import {useRepository} from '../contexts/SessionContext';
import {createCheckoutStore, type CheckoutStore} from '../services/billing/checkoutStore';
import type {Repository} from '../services/sync/repository';

// Keyed by the repository, so that the next user sees nothing of the last one's purchase.
const checkoutStores = new WeakMap<Repository, CheckoutStore>();

/** Returns the one checkout store of the session. */
export function useCheckoutStore(): CheckoutStore {
  const services = useServices();
  const repository = useRepository();
  const store = checkoutStores.get(repository) ?? createCheckoutStore(services, repository);
  checkoutStores.set(repository, store);
  return store;
}
