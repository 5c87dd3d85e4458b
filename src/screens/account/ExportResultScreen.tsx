import {useTranslation} from 'react-i18next';
import {formatByteCount} from '../../../domain/account/formatByteCount';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import {Button} from '../../components/common/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {Notice} from '../../components/feedback/Notice';
import {StackScreen} from '../../components/layout/StackScreen';
import {useFormatters} from '../../hooks/useFormatters';

export interface DownloadedExport {
  paths: string[];
  byteCount: number;
  missingFileCount: number;
}

interface Props {
  download: DownloadedExport;
  isSaved: boolean;
  isSharing: boolean;
  error: ErrorDetails | null;
  onShare: () => void;
  onBack: () => void;
}

export function ExportResultScreen({download, isSaved, isSharing, error, onShare, onBack}: Props) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  const {paths, byteCount, missingFileCount} = download;
  const footer = (
    <>
      <ErrorMessage error={error} />
      <Button
        variant={isSaved ? 'link' : 'primary'}
        icon="share"
        label={t(isSaved ? 'account.export.shareAgain' : 'account.export.share')}
        isLoading={isSharing}
        onPress={onShare}
      />
      {isSaved && <Button label={t('common.done')} onPress={onBack} />}
    </>
  );
  return (
    <StackScreen title={t('account.export.title')} onBack={onBack} footer={footer}>
      <EmptyState
        icon={isSaved ? 'check' : 'archive'}
        title={t(isSaved ? 'account.export.savedTitle' : 'account.export.readyTitle')}
        message={t('account.export.summary', {
          count: paths.length,
          size: formatByteCount(byteCount, locale),
        })}
      />
      {missingFileCount > 0 && (
        <Notice
          tone="warning"
          message={t('account.export.missingFiles', {count: missingFileCount})}
        />
      )}
    </StackScreen>
  );
}
