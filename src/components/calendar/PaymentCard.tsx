import {useTranslation} from 'react-i18next';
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
  onUndo: () => void;
}

export function PaymentCard({
  payment: {record, rows, amountCents},
  onShowBreakdown,
  onUndo,
}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  const taxRows = rows.filter(row => row.key.levy !== 'custom');
  return (
    <ListCard>
      <ListRow
        icon="check"
        tone="success"
        title={t('calendar.payment.paidAmount', {amount: formatAmount(amountCents)})}
        subtitle={formatDate(record.paidDate ?? record.date)}
      />
      {taxRows.length > 0 && <RowAmounts rows={taxRows} onShowBreakdown={onShowBreakdown} />}
      <Button variant="link" icon="rotate-ccw" label={t('calendar.undo.action')} onPress={onUndo} />
    </ListCard>
  );
}
