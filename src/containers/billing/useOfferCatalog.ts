import {useEffect, useEffectEvent, useState} from 'react';
import {listOffers, type Offer} from '../../../domain/billing/offers';
import type {OfferCatalog} from '../../components/billing/UpgradeSection';
import {useServices} from '../../contexts/ServicesContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useIsOnline, useIsPremium} from '../../hooks/useRecords';

/** Loads the store's prices for a Free user. After a failure, a reconnection loads them again. */
export function useOfferCatalog(): OfferCatalog {
  const {purchases} = useServices();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const [offers, setOffers] = useState<Offer[]>([]);
  const {run, error} = useAsyncAction(async () =>
    setOffers(listOffers(await purchases.listProducts())),
  );
  const loadOffers = useEffectEvent(run);
  const needsOffers = !isPremium && offers.length === 0;

  useEffect(() => {
    if (needsOffers) {
      void loadOffers();
    }
  }, [needsOffers, isOnline]);

  return {offers, error, onReload: run};
}
