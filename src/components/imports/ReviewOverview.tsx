import {useTranslation} from 'react-i18next';
import type {ImportPreview} from '../../../domain/imports/plan/previewImport';
import type {Omissions} from '../../../domain/imports/plan/omissions';
import {useFormatters} from '../../hooks/useFormatters';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Notice} from '../feedback/Notice';
import {ImportSummaryCard} from './ImportSummaryCard';

interface Props {
  preview: ImportPreview;
  omissions: Omissions;
  onShowOmissions: () => void;
}

export function ReviewOverview({
  preview,
  omissions: {failedFiles, skippedItems},
  onShowOmissions,
}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {replacedOpeningCents, idsMissingRates} = preview;
  const hasFailures = failedFiles.length > 0;
  const skippedText =
    skippedItems.length > 0 ? t('imports.review.skipped', {count: skippedItems.length}) : null;
  const omissionsTitle = hasFailures
    ? t('imports.review.failedFiles', {count: failedFiles.length})
    : skippedText;
  return (
    <>
      <ImportSummaryCard label={t('imports.summary.targetAfter')} preview={preview} />
      {idsMissingRates.length > 0 && (
        <Notice
          tone="warning"
          title={t('imports.rates.missingTitle', {count: idsMissingRates.length})}
          message={t('imports.rates.missingMessage')}
        />
      )}
      {replacedOpeningCents > 0 && (
        <Notice
          message={t('imports.review.openingReplaced', {
            amount: formatAmount(replacedOpeningCents),
          })}
        />
      )}
      {omissionsTitle !== null && (
        <ListCard>
          <ListRow
            icon={hasFailures ? 'alert-triangle' : 'skip-forward'}
            tone={hasFailures ? 'error' : 'neutral'}
            title={omissionsTitle}
            subtitle={hasFailures && skippedText ? skippedText : t('imports.review.seeWhy')}
            onPress={onShowOmissions}
          />
        </ListCard>
      )}
    </>
  );
}
