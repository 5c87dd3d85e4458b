import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {getDisplayStatus} from '../../../domain/invoices/displayStatus';
import type {InvoiceListItem} from '../../../domain/invoices/invoiceList';
import type {RecordSyncState} from '../../../domain/records/RecordSyncState';
import {useFormatters} from '../../hooks/useFormatters';
import type {RefusalActions} from '../../hooks/useRefusalActions';
import {joinCaption} from '../../utils/joinCaption';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Column, Row} from '../common/Stack';
import {RefusalMessage, WaitingLabel} from '../feedback/SyncStatus';
import {InvoiceStatusChip} from './InvoiceStatusChip';
import {SendDeadlineNotice} from './SendDeadlineNotice';

interface Props {
  item: InvoiceListItem;
  syncState: RecordSyncState | undefined;
  refusalActions: RefusalActions;
  onOpen: (invoiceId: string) => void;
}

function InvoiceRowContent({item, syncState, refusalActions, onOpen}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  const {invoice} = item;
  const status = getDisplayStatus(item, syncState);
  const captionParts = [
    invoice.type === 'creditNote' && t('invoices.editor.titles.creditNote'),
    invoice.number,
    formatDate(invoice.date, 'medium'),
  ];
  return (
    <Column gap={8}>
      <Card gap={4} onPress={() => onOpen(invoice.id)}>
        <Row gap={12} justify="space-between" align="flex-start">
          <AppText numberOfLines={2} color={item.clientName ? 'text' : 'secondary'}>
            {item.clientName || t('invoices.noClient')}
          </AppText>
          <AppText variant="bodyStrong" style={styles.amount}>
            {formatAmount(item.payableCents)}
          </AppText>
        </Row>
        <Row gap={4} justify="space-between" wrap>
          <AppText variant="caption" color="secondary">
            {joinCaption(captionParts)}
          </AppText>
          <InvoiceStatusChip status={status} />
        </Row>
        {syncState?.status === 'waiting' && status !== 'waiting' && <WaitingLabel />}
      </Card>
      {status === 'waiting' && <SendDeadlineNotice invoice={invoice} />}
      <RefusalMessage recordId={invoice.id} syncState={syncState} actions={refusalActions} />
    </Column>
  );
}

export const InvoiceRow = memo(InvoiceRowContent);

const styles = StyleSheet.create({
  amount: {flexShrink: 0},
});
