import {useTranslation} from 'react-i18next';
import type {Invoice} from '../../../domain/invoices/invoice';
import {getSendDeadline} from '../../../domain/invoices/sendDeadline';
import {useToday} from '../../contexts/TodayContext';
import {useFormatters} from '../../hooks/useFormatters';
import {Notice} from '../feedback/Notice';

/** Warns when the 12-day limit of an invoice that SdI has not seen is near or past. */
export function SendDeadlineNotice({invoice}: {invoice: Invoice}) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const deadline = getSendDeadline(invoice, useToday());
  if (!deadline?.needsWarning || invoice.status === 'rejected') {
    return null;
  }
  const key = deadline.remainingDayCount < 0 ? 'sendLate' : 'sendBy';
  const date = formatDate(deadline.date, 'weekdayDayMonth');
  return <Notice tone="warning" icon="clock" message={t(`invoices.notices.${key}`, {date})} />;
}
