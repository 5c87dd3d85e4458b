import {useEffect} from 'react';
import {SINGLETON_ID} from '../../domain/records/defineRecord';
import {showErrorToast} from '../components/feedback/toasts';
import {useSession, useSessionStore} from '../contexts/SessionContext';
import {useRecordsStore, useSingleton} from './useRecords';

/** Creates the account record of a new user, and applies the language that the record holds. */
export function useAccountRecord(): void {
  const {email, repository} = useSession();
  const locale = useSessionStore(state => state.locale);
  const setLocale = useSessionStore(state => state.setLocale);
  const hasCompletedPull = useRecordsStore(state => state.hasCompletedPull);
  const accountLocale = useSingleton('account')?.locale;

  useEffect(() => {
    if (hasCompletedPull && !accountLocale) {
      const createdAt = new Date().toISOString();
      repository
        .saveRecord('account', {id: SINGLETON_ID, email, locale, createdAt})
        .catch(showErrorToast);
    }
  }, [hasCompletedPull, accountLocale, email, locale, repository]);

  useEffect(() => {
    if (accountLocale) {
      setLocale(accountLocale);
    }
  }, [accountLocale, setLocale]);
}
