import {useTranslation} from 'react-i18next';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {ExportProgressCard, type ExportProgress} from '../../components/account/ExportProgressCard';
import {FactList} from '../../components/account/FactList';
import {Button} from '../../components/common/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {Notice} from '../../components/feedback/Notice';
import {StackScreen} from '../../components/layout/StackScreen';

interface Props {
  unsentCount: number;
  isRunning: boolean;
  progress: ExportProgress | null;
  error: ErrorDetails | null;
  onStart: () => void;
  onBack: () => void;
}

export function ExportDataScreen({
  unsentCount,
  isRunning,
  progress,
  error,
  onStart,
  onBack,
}: Props) {
  const {t} = useTranslation();
  const contents = t('account.export.contents', {returnObjects: true});
  const footer = isRunning ? (
    <ExportProgressCard progress={progress} />
  ) : (
    <>
      <ErrorMessage error={error} />
      <Button icon="download" label={t('account.export.start')} onPress={onStart} />
    </>
  );
  return (
    <StackScreen title={t('account.export.title')} onBack={onBack} footer={footer}>
      {unsentCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-off"
          message={t('account.export.unsent', {count: unsentCount})}
        />
      )}
      <EmptyState
        icon="archive"
        title={t(isRunning ? 'account.export.runningTitle' : 'account.export.idleTitle')}
        message={t(isRunning ? 'account.export.runningMessage' : 'account.export.idleMessage')}
      />
      <FactList
        facts={[
          {icon: 'list', tone: 'success', ...contents.records},
          {icon: 'file-text', ...contents.invoices},
          {icon: 'image', tone: 'pink', ...contents.attachments},
        ]}
      />
    </StackScreen>
  );
}
