import {useTranslation} from 'react-i18next';
import type {User} from '../../../domain/account/user';
import type {StoreName} from '../../../domain/billing/subscription';
import type {IsoDate} from '../../../domain/dates/isoDate';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {SubscriptionReminder} from '../../components/account/SubscriptionReminder';
import {Button} from '../../components/common/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {StackScreen} from '../../components/layout/StackScreen';
import {useFormatters} from '../../hooks/useFormatters';

interface Props {
  user: User;
  deletionDate: IsoDate;
  isCancelling: boolean;
  error: ErrorDetails | null;
  onCancelDeletion: () => void;
  onExport: () => void;
  onManageSubscription: (store: StoreName) => void;
  onSignOut: () => void;
}

/** Replaces the app while the account awaits deletion. */
export function PendingDeletionScreen({
  user,
  deletionDate,
  isCancelling,
  error,
  onCancelDeletion,
  onExport,
  onManageSubscription,
  onSignOut,
}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const footer = (
    <>
      <ErrorMessage error={error} />
      <Button
        label={t('account.pending.cancel')}
        isLoading={isCancelling}
        onPress={onCancelDeletion}
      />
      <Button variant="link" label={t('common.signOut.action')} onPress={onSignOut} />
    </>
  );
  return (
    <StackScreen title={null} footer={footer}>
      <EmptyState
        icon="clock"
        title={t('account.pending.title', {date: formatDate(deletionDate)})}
        message={t('account.pending.message', {email: user.email})}>
        <Button
          variant="link"
          icon="download"
          label={t('account.export.title')}
          onPress={onExport}
        />
      </EmptyState>
      <SubscriptionReminder user={user} onManage={onManageSubscription} />
    </StackScreen>
  );
}
