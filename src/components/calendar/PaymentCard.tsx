import {useTranslation} from 'react-i18next';
import {isAssumedPayment} from '../../../domain/calendar/assumedPayments';
import type {EntryPayment} from '../../../domain/calendar/calendarEntry';
import {useFormatters} from '../../hooks/useFormatters';
import type {ShowBreakdown} from '../breakdown/FigureButton';
import {Button} from '../common/Button';
import {ListCard} from '../common/Card';
import {ListRow} from '../common/ListRow';
import {RowAmounts} from './RowAmounts';

interface Props {
  payment: EntryPayment;
  onShowBreakdown: ShowBreakdown;
  /** Null for all but a deadline's last payment, which would keep the undone rows closed. */
  onUndo: (() => void) | null;
}

export function PaymentCard({
  payment: {record, rows, amountCents},
  onShowBreakdown,
  onUndo,
}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  const taxRows = rows.filter(row => row.key.levy !== 'custom');
  const isAssumed = isAssumedPayment(record);
  const date = formatDate(record.paidDate ?? record.date);
  return (
    <ListCard>
      <ListRow
        icon="check"
        tone="success"
        title={t(`calendar.payment.${isAssumed ? 'assumedAmount' : 'paidAmount'}`, {
          amount: formatAmount(amountCents),
        })}
        subtitle={
          record.lateChargesCents
            ? t('calendar.payment.paidLate', {date, amount: formatAmount(record.lateChargesCents)})
            : date
        }
      />
      {taxRows.length > 0 && <RowAmounts rows={taxRows} onShowBreakdown={onShowBreakdown} />}
      {onUndo && (
        <Button
          variant="link"
          icon={isAssumed ? 'edit-3' : 'rotate-ccw'}
          label={t(isAssumed ? 'calendar.payment.review' : 'calendar.undo.action')}
          onPress={onUndo}
        />
      )}
    </ListCard>
  );
}
