import {useState} from 'react';
import {setBillingEnabledContract} from '../../../domain/billing/contracts';
import type {BillingSwitch} from '../../components/billing/BillingSwitchCard';
import {useRepository} from '../../contexts/SessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSingleton} from '../../hooks/useRecords';

export function useBillingSwitch(): BillingSwitch {
  const repository = useRepository();
  const savedValue = useSingleton('account')?.billingEnabled ?? false;
  const [requestedValue, setRequestedValue] = useState(savedValue);
  const {run, isRunning, error} = useAsyncAction((billingEnabled: boolean) => {
    setRequestedValue(billingEnabled);
    return repository.callFunction(setBillingEnabledContract, {billingEnabled});
  });
  return {
    value: isRunning ? requestedValue : savedValue,
    isSaving: isRunning,
    error,
    onChange: run,
  };
}
