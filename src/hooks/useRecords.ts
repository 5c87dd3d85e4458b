import {useContext, useMemo, useSyncExternalStore} from 'react';
import type {CollectionName} from '../../domain/records/collections';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {RecordsSubscriptionContext} from '../contexts/RecordsSubscriptionContext';
import {useRepository} from '../contexts/SessionContext';
import {selectRecord, selectRecords, selectSyncStates} from '../stores/recordSelectors';
import type {RecordsState} from '../stores/recordsStore';

export function useRecordsStore<Selection>(selector: (state: RecordsState) => Selection) {
  const {store} = useRepository();
  const subscribe = useContext(RecordsSubscriptionContext) ?? store.subscribe;
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}

/** Returns the records that are not deleted, in no particular order. */
export function useRecords<Name extends CollectionName>(collection: Name) {
  return useRecordsStore(state => selectRecords(state, collection));
}

export function useRecord<Name extends CollectionName>(
  collection: Name,
  id: string | null | undefined,
) {
  return useRecordsStore(state => (id ? selectRecord(state, collection, id) : null));
}

/** Returns the record of a collection that holds one per user. */
export function useSingleton<Name extends CollectionName>(collection: Name) {
  return useRecord(collection, SINGLETON_ID);
}

export function useIsPremium(): boolean {
  return useSingleton('account')?.plan === 'premium';
}

export function useIsOnline(): boolean {
  return useRecordsStore(state => state.isOnline);
}

export function useSyncStates(collection: CollectionName) {
  const outbox = useRecordsStore(state => state.outbox);
  const isOnline = useIsOnline();
  return useMemo(
    () => selectSyncStates({outbox, isOnline}, collection),
    [outbox, isOnline, collection],
  );
}
