import {useState} from 'react';
import type {ImportContext} from '../../../domain/imports/plan/importPlan';
import {useSession} from '../../contexts/SessionContext';
import {useRecords, useSingleton} from '../../hooks/useRecords';
import {useTaxInput} from '../../hooks/useTaxPosition';
import {createId} from '../../utils/createId';

/**
 * Returns the user's records as they were on mount. Live records would come to include those of the
 * import itself, and a retry or the success screen would count them twice.
 */
export function useImportContext(): ImportContext {
  const records = {
    ...useTaxInput(),
    userId: useSession().userId,
    issuer: useSingleton('issuer'),
    invoices: useRecords('invoices'),
    clients: useRecords('clients'),
  };
  const [context] = useState(() => ({...records, importId: createId()}));
  return context;
}
