import {useTranslation} from 'react-i18next';
import type {DisplayStatus} from '../../../domain/invoices/displayStatus';
import type {Tone} from '../../styles/theme';
import {Chip} from '../common/Chip';

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  draft: 'neutral',
  waiting: 'neutral',
  sending: 'accent',
  submitted: 'accent',
  delivered: 'blue',
  undelivered: 'blue',
  rejected: 'error',
  failed: 'error',
  unpaid: 'blue',
  partlyPaid: 'warning',
  paid: 'success',
  credited: 'neutral',
  refundDue: 'warning',
  overdue: 'error',
};

export function InvoiceStatusChip({status}: {status: DisplayStatus}) {
  const {t} = useTranslation();
  return <Chip label={t(`invoices.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
