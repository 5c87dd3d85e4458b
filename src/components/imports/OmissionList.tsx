import {useMemo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {SkippedItem} from '../../../domain/imports/plan/importPlan';
import {
  listOmissionEntries,
  type OmissionEntry,
  type Omissions,
} from '../../../domain/imports/plan/omissions';
import {formatCount, formatPlainAmount} from '../../../domain/money/formatAmount';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {Row} from '../common/Stack';
import {TermText} from '../common/TermText';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {RecordList} from '../layout/RecordList';

function SkippedItemCard({item: {text, figures, fileName, rowNumber}}: {item: SkippedItem}) {
  const {t} = useTranslation();
  const {locale, formatAmount, formatDate} = useFormatters();
  return (
    <Card gap={1}>
      {text !== '' && <AppText numberOfLines={3}>{text}</AppText>}
      {figures && (
        <AppText variant="caption">
          {formatDate(figures.date, 'medium')} ·{' '}
          {figures.currency === 'EUR'
            ? formatAmount(figures.amountCents)
            : `${formatPlainAmount(figures.amountCents, locale)} ${figures.currency}`}
        </AppText>
      )}
      <AppText variant="caption" color="secondary">
        {rowNumber === null ? fileName : t('imports.question.source', {fileName, rowNumber})}
      </AppText>
    </Card>
  );
}

function OmissionRow({entry}: {entry: OmissionEntry}) {
  const {t} = useTranslation();
  const {locale} = useFormatters();
  switch (entry.kind) {
    case 'heading':
      return (
        <Row justify="space-between" style={styles.heading}>
          <TermText role="heading" variant="section">
            {t(`imports.omissions.reasons.${entry.reason}`)}
          </TermText>
          <Chip
            tone={entry.reason === 'failedFile' ? 'error' : 'neutral'}
            label={formatCount(entry.count, locale)}
          />
        </Row>
      );
    case 'failedFile':
      return (
        <Card>
          <AppText>{entry.file.fileName}</AppText>
          <ErrorMessage error={entry.file.error} />
        </Card>
      );
    case 'skippedItem':
      return <SkippedItemCard item={entry.item} />;
  }
}

/** The failed files, and the skipped rows and invoices by reason. */
export function OmissionList({omissions, header}: {omissions: Omissions; header?: ReactElement}) {
  const entries = useMemo(() => listOmissionEntries(omissions), [omissions]);
  return (
    <RecordList
      data={entries}
      getItemType={entry => entry.kind}
      ListHeaderComponent={header}
      renderItem={({item}) => <OmissionRow entry={item} />}
    />
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: 10},
});
