import type {User} from '../../../domain/account/user';
import {groupTransfers} from '../../../domain/billing/groupTransfers';
import {getTransferLimitCents} from '../../../domain/billing/transferLimit';
import {splitExampleIncome} from '../../../domain/billing/transferRule';
import {showErrorToast} from '../../components/feedback/toasts';
import {useRepository} from '../../contexts/SessionContext';
import {useOpenSubscription} from '../../hooks/useOpenSubscription';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useSingleton} from '../../hooks/useRecords';
import {useSingletonRefusal} from '../../hooks/useSingletonRefusal';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {AutomaticSetAsideScreen} from '../../screens/billing/AutomaticSetAsideScreen';
import {
  AutomaticSetupScreen,
  type TransferRequirement,
} from '../../screens/billing/AutomaticSetupScreen';
import {useBillingSwitch} from './useBillingSwitch';

function findMissingRequirement(account: User | null): TransferRequirement | null {
  if (account?.plan !== 'premium') {
    return 'premium';
  }
  return account.billingEnabled ? null : 'billing';
}

export function AutomaticSetAsideContainer({navigation}: RootScreenProps<'AutomaticSetAside'>) {
  const repository = useRepository();
  const missingRequirement = findMissingRequirement(useSingleton('account'));
  const settings = useSingleton('transferSettings');
  const refusal = useSingletonRefusal('transferSettings');
  const position = useTaxPosition();
  const billing = useBillingSwitch();
  const refresh = usePullToRefresh();
  const openSubscription = useOpenSubscription();
  const transfers = groupTransfers(position.setAside.history);
  const navigationActions = {
    onEditAccount: () => navigation.navigate('SavingsAccount'),
    onOpenTransfer: (setAsideId: string) => navigation.navigate('AutomaticTransfer', {setAsideId}),
    onBack: navigation.goBack,
  };

  if (missingRequirement || !settings) {
    return (
      <AutomaticSetupScreen
        {...navigationActions}
        missingRequirement={missingRequirement ?? 'savingsAccount'}
        billing={billing}
        openTransfers={transfers.open}
        onUpgrade={openSubscription}
      />
    );
  }
  return (
    <AutomaticSetAsideScreen
      {...navigationActions}
      settings={settings}
      refusal={refusal}
      limitCents={getTransferLimitCents(position.setAside)}
      pendingCents={position.setAside.pendingCents}
      exampleSplit={splitExampleIncome(position)}
      transfers={transfers}
      refresh={refresh}
      onChangeRule={isRuleEnabled =>
        repository
          .saveRecord('transferSettings', {...settings, isRuleEnabled})
          .catch(showErrorToast)
      }
      onStartTransfer={() => navigation.navigate('StartTransfer')}
    />
  );
}
