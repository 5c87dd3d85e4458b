import {useTranslation} from 'react-i18next';
import type {Invoice} from '../../../domain/invoices/invoice';
import {describeRejectReason} from '../../../domain/invoices/rejectReasons';
import {getSendDeadline} from '../../../domain/invoices/sendDeadline';
import {useToday} from '../../contexts/TodayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {TransmissionErrorNotice} from './TransmissionErrorNotice';

export function RejectionNotice({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const deadline = getSendDeadline(invoice, useToday());
  if (!deadline) {
    return null;
  }
  const key = deadline.remainingDayCount < 0 ? 'resendLate' : 'resendBy';
  return (
    <TransmissionErrorNotice
      errors={invoice.rejectReasons.map(describeRejectReason)}
      advice={t(`invoices.notices.${key}`, {date: formatDate(deadline.date, 'weekdayDayMonth')})}
    />
  );
}
