import {getTransferWarning} from '../../../domain/billing/transferWarning';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useIsOnline, useRecord, useRecordsStore, useSingleton} from '../../hooks/useRecords';
import {useTaxPosition} from '../../hooks/useTaxPosition';
import type {RootScreenProps} from '../../navigation/types';
import {AutomaticTransferScreen} from '../../screens/billing/AutomaticTransferScreen';
import {CancelledTransferScreen} from '../../screens/billing/CancelledTransferScreen';
import {MissingTransferScreen} from '../../screens/billing/MissingTransferScreen';
import {useTransferActions} from './useTransferActions';

export function AutomaticTransferContainer({
  navigation,
  route,
}: RootScreenProps<'AutomaticTransfer'>) {
  // `useRecord` would hide the tombstone of a cancelled transfer.
  const transfer = useRecordsStore(state => state.tables.setAsides.get(route.params.setAsideId));
  const income = useRecord('transactions', transfer?.transactionId);
  const settings = useSingleton('transferSettings');
  const position = useTaxPosition();
  const isOnline = useIsOnline();
  const refresh = usePullToRefresh();
  const {runAction, runningAction, actionError} = useTransferActions();

  if (!transfer) {
    return (
      <MissingTransferScreen isOnline={isOnline} refresh={refresh} onBack={navigation.goBack} />
    );
  }
  if (transfer.deletedAt !== null) {
    return <CancelledTransferScreen onBack={navigation.goBack} />;
  }
  return (
    <AutomaticTransferScreen
      transfer={transfer}
      income={income}
      savingsAccount={settings}
      warning={getTransferWarning(transfer, {
        savingsIban: settings?.savingsIban,
        targetCents: position.setAside.target.amountCents,
      })}
      isOnline={isOnline}
      runningAction={runningAction}
      actionError={actionError}
      refresh={refresh}
      onAction={action => runAction(action, transfer)}
      onEditAccount={() => navigation.navigate('SavingsAccount')}
      onOpenIncome={transactionId => navigation.navigate('TransactionForm', {transactionId})}
      onBack={navigation.goBack}
    />
  );
}
