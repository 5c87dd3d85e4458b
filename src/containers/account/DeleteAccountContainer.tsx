import {useTranslation} from 'react-i18next';
import {requestDeletionContract} from '../../../domain/account/contracts';
import {getDeletionDate} from '../../../domain/account/deletion';
import {showErrorToast, showToast} from '../../components/feedback/toasts';
import {useOverlays} from '../../contexts/OverlayContext';
import {useServices} from '../../contexts/ServicesContext';
import {useRepository, useSessionStore} from '../../contexts/SessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {useRecords, useSingleton} from '../../hooks/useRecords';
import type {RootScreenProps} from '../../navigation/types';
import {DeleteAccountScreen} from '../../screens/account/DeleteAccountScreen';

export function DeleteAccountContainer({navigation}: RootScreenProps<'DeleteAccount'>) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {requestConfirmation} = useOverlays();
  const {purchases} = useServices();
  const repository = useRepository();
  const signOut = useSessionStore(state => state.signOut);
  const user = useSingleton('account');
  const invoices = useRecords('invoices');

  const deletion = useAsyncAction(async () => {
    const {deletionRequestedAt} = await repository.callFunction(requestDeletionContract, {});
    const date = formatDate(getDeletionDate(deletionRequestedAt));
    // This screen is gone by now, so a failure needs a toast.
    await signOut().then(() => showToast(t('account.deletion.requested', {date})), showErrorToast);
  });

  async function confirmDeletion() {
    const date = formatDate(getDeletionDate(new Date().toISOString()));
    const message = t('account.deletion.confirmMessage', {date});
    const unsentCount = repository.store.getState().outbox.length;
    const unsentWarning = t('account.deletion.unsent', {count: unsentCount});
    const isConfirmed = await requestConfirmation({
      title: t('account.deletion.confirmTitle'),
      message: unsentCount > 0 ? `${message} ${unsentWarning}` : message,
      confirmLabel: t('account.deletion.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.run();
    }
  }

  return (
    <DeleteAccountScreen
      user={user}
      invoices={invoices}
      isDeleting={deletion.isRunning}
      error={deletion.error}
      onExport={() => navigation.navigate('ExportData')}
      onManageSubscription={store =>
        purchases.openSubscriptionManagement(store).catch(showErrorToast)
      }
      onDelete={confirmDeletion}
      onBack={navigation.goBack}
    />
  );
}
