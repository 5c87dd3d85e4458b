import {useTranslation} from 'react-i18next';
import {cancelDeletionContract} from '../../../domain/account/contracts';
import {getDeletionDate} from '../../../domain/account/deletion';
import {showErrorToast, showToast} from '../../components/feedback/toasts';
import {useServices} from '../../contexts/ServicesContext';
import {useRepository} from '../../contexts/SessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useSingleton} from '../../hooks/useRecords';
import {useSignOut} from '../../hooks/useSignOut';
import type {RootScreenProps} from '../../navigation/types';
import {PendingDeletionScreen} from '../../screens/account/PendingDeletionScreen';

export function PendingDeletionContainer({navigation}: RootScreenProps<'PendingDeletion'>) {
  const {t} = useTranslation();
  const {purchases} = useServices();
  const repository = useRepository();
  const user = useSingleton('account');
  const signOut = useSignOut();
  const cancellation = useAsyncAction(async () => {
    await repository.callFunction(cancelDeletionContract, {});
    showToast(t('account.pending.cancelled'));
  });

  if (!user?.deletionRequestedAt) {
    return null;
  }
  return (
    <PendingDeletionScreen
      user={user}
      deletionDate={getDeletionDate(user.deletionRequestedAt)}
      isCancelling={cancellation.isRunning}
      error={cancellation.error}
      onCancelDeletion={cancellation.run}
      onExport={() => navigation.navigate('ExportData')}
      onManageSubscription={store =>
        purchases.openSubscriptionManagement(store).catch(showErrorToast)
      }
      onSignOut={signOut}
    />
  );
}
