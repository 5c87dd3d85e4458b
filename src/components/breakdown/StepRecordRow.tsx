import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {getClientName} from '../../../domain/invoices/clients';
import type {Invoice} from '../../../domain/invoices/invoice';
import type {StepRecord} from '../../../domain/tax/stepRecords';
import {useFormatters} from '../../hooks/useFormatters';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {AppText} from '../common/AppText';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {Column} from '../common/Stack';
import {getCategoryOption} from '../transactions/categoryOptions';

const INVOICE_ICON = {icon: 'file-text', tone: 'accent'} as const;

interface Props {
  record: StepRecord;
  invoice: Invoice | undefined;
  onPress: (record: StepRecord) => void;
}

function StepRecordRowView({record, invoice, onPress}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  const isNarrow = useIsNarrow();
  const {date, amountCents, transaction} = record;
  const name = invoice ? getClientName(invoice.client) : transaction?.counterparty;
  const {
    label: detail,
    icon,
    tone,
  } = transaction
    ? getCategoryOption(transaction.category, t)
    : {...INVOICE_ICON, label: t('breakdown.records.invoiceNumber', {number: invoice?.number})};
  const dateText = formatDate(date, 'medium');
  return (
    <ListCard>
      <ListRow
        icon={isNarrow ? undefined : icon}
        tone={tone}
        title={name || detail}
        subtitle={name ? `${dateText} · ${detail}` : dateText}
        trailing={
          <Column align="flex-end">
            <AppText variant="bodyStrong">{formatAmount(amountCents)}</AppText>
            {transaction && Math.abs(transaction.amountCents) > Math.abs(amountCents) && (
              <AppText variant="caption" color="secondary">
                {t('breakdown.records.ofAmount', {amount: formatAmount(transaction.amountCents)})}
              </AppText>
            )}
          </Column>
        }
        onPress={() => onPress(record)}
      />
    </ListCard>
  );
}

export const StepRecordRow = memo(StepRecordRowView);
