import {useTranslation} from 'react-i18next';
import {getRomeDate} from '../../../domain/dates/romeTime';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import type {ImportRecord} from '../../../domain/imports/importRecord';
import {useFormatters} from '../../hooks/useFormatters';
import {joinCaption} from '../../utils/joinCaption';
import {AppText} from '../common/AppText';
import {Button} from '../common/Button';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {Column, Row} from '../common/Stack';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {Notice} from '../feedback/Notice';

interface Props {
  record: ImportRecord;
  canUndo: boolean;
  isUndoing: boolean;
  error: ErrorDetails | null;
  onUndo: () => void;
}

function DetailLine({parts}: {parts: (string | false | null)[]}) {
  const text = joinCaption(parts);
  return (
    text !== '' && (
      <AppText variant="caption" color="secondary">
        {text}
      </AppText>
    )
  );
}

export function PastImportCard({record, canUndo, isUndoing, error, onUndo}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {status, createdAt, fileNames, fileCount, transactionCount, invoiceCount} = record;
  const name = fileNames[0] ?? '';
  const origin = [
    createdAt && formatDate(getRomeDate(Date.parse(createdAt)), 'medium'),
    fileCount > 1 && t('imports.counts.files', {count: fileCount}),
  ];
  const contents = [
    transactionCount > 0 && t('imports.counts.transactions', {count: transactionCount}),
    invoiceCount > 0 && t('imports.counts.invoices', {count: invoiceCount}),
    status === 'committed' &&
      transactionCount + invoiceCount === 0 &&
      t('imports.history.updatesOnly'),
  ];
  return (
    <Card>
      <Row gap={12}>
        <Column flex={1} gap={1}>
          <AppText numberOfLines={1} ellipsizeMode="middle">
            {name}
          </AppText>
          <DetailLine parts={origin} />
          <DetailLine parts={contents} />
        </Column>
        {status === 'reverted' ? (
          <Chip tone="neutral" label={t('imports.history.reverted')} />
        ) : (
          <Button
            variant="destructiveLink"
            label={t('common.undo')}
            aria-label={t('imports.history.undoLabel', {name})}
            disabled={!canUndo}
            isLoading={isUndoing}
            onPress={onUndo}
          />
        )}
      </Row>
      {(status === 'committing' || status === 'reverting') && !isUndoing && (
        <Notice
          tone="warning"
          title={t('imports.history.unfinished')}
          message={t('imports.history.unfinishedHint')}
        />
      )}
      <ErrorMessage error={error} />
    </Card>
  );
}
