import {useTranslation} from 'react-i18next';
import {
  countSentInvoices,
  DELETION_DELAY_DAYS,
  isExportRequired,
} from '../../../domain/account/deletion';
import type {User} from '../../../domain/account/user';
import type {StoreName} from '../../../domain/billing/subscription';
import {getRomeDate} from '../../../domain/dates/romeTime';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import type {Invoice} from '../../../domain/invoices/invoice';
import {FactList} from '../../components/account/FactList';
import {SubscriptionReminder} from '../../components/account/SubscriptionReminder';
import {Button} from '../../components/common/Button';
import {ListCard} from '../../components/common/Card';
import {ListRow} from '../../components/common/ListRow';
import {PageTitle} from '../../components/common/PageTitle';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {Notice} from '../../components/feedback/Notice';
import {StackScreen} from '../../components/layout/StackScreen';
import {useFormatters} from '../../hooks/useFormatters';

interface Props {
  user: User | null;
  invoices: readonly Invoice[];
  isDeleting: boolean;
  error: ErrorDetails | null;
  onExport: () => void;
  onManageSubscription: (store: StoreName) => void;
  onDelete: () => void;
  onBack: () => void;
}

export function DeleteAccountScreen({
  user,
  invoices,
  isDeleting,
  error,
  onExport,
  onManageSubscription,
  onDelete,
  onBack,
}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const lastExport = user?.lastExport ?? null;
  const needsExport = isExportRequired(invoices, lastExport);
  const exportHint = lastExport
    ? t('account.export.lastExport', {
        date: formatDate(getRomeDate(Date.parse(lastExport.createdAt)), 'medium'),
      })
    : t('account.deletion.exportOptional');
  const effects = t('account.deletion.effects', {returnObjects: true});
  const footer = needsExport ? (
    <Button icon="download" label={t('account.deletion.exportTitle')} onPress={onExport} />
  ) : (
    <>
      <ErrorMessage error={error} />
      <Button
        variant="destructive"
        label={t('account.deletion.action')}
        isLoading={isDeleting}
        onPress={onDelete}
      />
    </>
  );
  return (
    <StackScreen layout="form" title={t('account.deletion.title')} onBack={onBack} footer={footer}>
      <PageTitle
        title={t('account.deletion.heading')}
        subtitle={t('account.deletion.introduction', {dayCount: DELETION_DELAY_DAYS})}
      />
      <FactList
        facts={[
          {icon: 'smartphone', tone: 'neutral', ...effects.now},
          {icon: 'trash-2', tone: 'error', ...effects.removed},
          {icon: 'lock', ...effects.kept},
        ]}
      />
      <SubscriptionReminder user={user} onManage={onManageSubscription} />
      {needsExport ? (
        <Notice
          message={t('account.deletion.exportMessage', {count: countSentInvoices(invoices)})}
        />
      ) : (
        <ListCard>
          <ListRow
            icon={lastExport ? 'check' : 'download'}
            tone="success"
            title={t('account.export.title')}
            subtitle={exportHint}
            onPress={onExport}
          />
        </ListCard>
      )}
    </StackScreen>
  );
}
