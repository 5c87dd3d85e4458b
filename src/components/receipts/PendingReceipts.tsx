import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Receipt} from '../../../domain/receipts/receipt';
import {getReceiptProgress} from '../../../domain/receipts/receiptProgress';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../common/AppText';
import {Column} from '../common/Stack';
import {GroupHeading} from '../transactions/GroupHeading';
import {SwipeableCard} from '../transactions/SwipeableCard';
import {ValueRow} from '../transactions/ValueRow';
import {ReceiptProgressLabel} from './ReceiptProgressLabel';

export interface PendingReceiptsProps {
  receipts: readonly Receipt[];
  syncStates: ReadonlyMap<string, RecordSyncState>;
  onOpen: (receipt: Receipt) => void;
  onRetry: (id: string) => void;
  onDiscard: (receipt: Receipt) => void;
}

type RowProps = Omit<PendingReceiptsProps, 'receipts'> & {receipt: Receipt};

function ReceiptRow({receipt, syncStates, onOpen, onRetry, onDiscard}: RowProps) {
  const {t} = useTranslation();
  const {formatAmount, formatTimestamp} = useFormatters();
  const {id, capturedAt, parsedSupplier, parsedTotalCents} = receipt;
  const syncState = syncStates.get(id);
  const progress = getReceiptProgress(receipt, syncState);
  const actions = {onRetry, onDiscard: () => onDiscard(receipt)};
  return (
    <SwipeableCard
      recordId={id}
      syncState={syncState}
      refusalActions={actions}
      onPress={() => onOpen(receipt)}
      onDelete={actions.onDiscard}>
      {rowProps => (
        <ValueRow
          {...rowProps}
          icon={progress === 'failed' ? 'edit-3' : 'camera'}
          tone={progress === 'failed' ? 'warning' : 'accent'}
          title={parsedSupplier ?? t('receipts.title')}
          subtitle={<ReceiptProgressLabel progress={progress} />}
          value={
            parsedTotalCents === null ? (
              <AppText variant="caption" color="secondary">
                {formatTimestamp(capturedAt)}
              </AppText>
            ) : (
              <AppText variant="bodyStrong">{formatAmount(parsedTotalCents)}</AppText>
            )
          }
        />
      )}
    </SwipeableCard>
  );
}

/** The receipts that are not yet expenses, above the transactions. */
export function PendingReceipts({receipts, ...rowProps}: PendingReceiptsProps) {
  const {t} = useTranslation();
  return (
    <Column gap={8} style={styles.section}>
      <GroupHeading title={t('receipts.pendingTitle')} />
      {receipts.map(receipt => (
        <ReceiptRow key={receipt.id} {...rowProps} receipt={receipt} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: {marginBottom: 8},
});
