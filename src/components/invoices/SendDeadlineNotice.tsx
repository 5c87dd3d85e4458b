import {useTranslation} from 'react-i18next';
import type {Invoice} from '../../../domain/invoices/invoice';
import {getSendDeadline} from '../../../domain/invoices/sendDeadline';
import {useToday} from '../../contexts/TodayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {Notice} from '../feedback/Notice';

/** Warns when the last day on which to send or resend `invoice` is near or past. */
export function SendDeadlineNotice({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const deadline = getSendDeadline(invoice, useToday());
  if (!deadline?.needsWarning) {
    return null;
  }
  const dueKey = invoice.status === 'rejected' ? 'resendBy' : 'sendBy';
  const key = deadline.remainingDayCount < 0 ? 'sendLate' : dueKey;
  const date = formatDate(deadline.date, 'weekdayDayMonth');
  return <Notice tone="warning" icon="clock" message={t(`invoices.notices.${key}`, {date})} />;
}
