import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {showToast} from '../components/feedback/toasts';
import {useServices} from '../contexts/ServicesContext';
import {useCheckoutStore} from './useCheckoutStore';
import {useOnForeground} from './useOnForeground';
import {usePolling} from './usePolling';
import {useIsPremium} from './useRecords';

const RETRY_INTERVAL_MS = 15_000;

/** A purchase can complete while the user is on any screen. */
function useUpgradeToast(): void {
  const {t} = useTranslation();
  const isPremium = useIsPremium();
  const wasPremium = useRef(isPremium);
  useEffect(() => {
    if (isPremium && !wasPremium.current) {
      showToast(t('billing.checkout.welcome'));
    }
    wasPremium.current = isPremium;
  }, [isPremium, t]);
}

/**
 * Completes the purchases that the store confirms later, and those that the network or a restart
 * interrupted. It tries at start, on reconnection, in the foreground and on a timer. Mount it once.
 */
export function usePurchaseUpdates(): void {
  const {network, purchases} = useServices();
  const store = useCheckoutStore();
  const completePurchase = useStore(store, state => state.completePurchase);
  const resumePurchases = useStore(store, state => state.resumePurchases);
  const needsRetry = useStore(store, state => state.interruptedPurchases.length > 0);

  useEffect(() => purchases.subscribeToPurchases(completePurchase), [purchases, completePurchase]);
  useEffect(() => network.subscribe(resumePurchases), [network, resumePurchases]);
  useOnForeground(resumePurchases);
  usePolling(resumePurchases, RETRY_INTERVAL_MS, needsRetry);
  useUpgradeToast();
}
