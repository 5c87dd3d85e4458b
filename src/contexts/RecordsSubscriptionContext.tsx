import {createContext, useLayoutEffect, useState, type PropsWithChildren} from 'react';
import {createStore} from 'zustand';
import type {RecordsStore} from '../stores/recordsStore';
import {useRepository} from './SessionContext';

/** Replaces the records store's `subscribe` for the components below a provider. */
export const RecordsSubscriptionContext = createContext<RecordsStore['subscribe'] | null>(null);

interface Props extends PropsWithChildren {
  isPaused: boolean;
}

/** While `isPaused`, a change of the records does not render `children`. They update on resuming. */
export function RecordsSubscriptionProvider({isPaused, children}: Props) {
  const {store} = useRepository();
  const [notifier] = useState(() => createStore(() => store.getState()));

  // A layout effect, so that no frame shows outdated records.
  useLayoutEffect(() => {
    if (!isPaused) {
      const forwardState = () => notifier.setState(store.getState(), true);
      forwardState();
      return store.subscribe(forwardState);
    }
  }, [isPaused, notifier, store]);

  return (
    <RecordsSubscriptionContext value={notifier.subscribe}>{children}</RecordsSubscriptionContext>
  );
}
