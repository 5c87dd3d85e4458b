import {useTranslation} from 'react-i18next';
import type {TransmissionStatus} from '../../../../domain/invoices/displayStatus';
import type {Invoice} from '../../../../domain/invoices/invoice';
import {isNoticeOverdue} from '../../../../domain/invoices/sendDeadline';
import {useToday} from '../../../contexts/TodayContext';
import {Notice} from '../../feedback/Notice';
import {RejectionNotice} from '../RejectionNotice';
import {SendDeadlineNotice} from '../SendDeadlineNotice';
import {TransmissionErrorNotice} from '../TransmissionErrorNotice';

interface Props {
  invoice: Invoice;
  status: TransmissionStatus;
  onSharePdf: () => void;
}

export function InvoiceNotices({invoice, status, onSharePdf}: Props) {
  const {t} = useTranslation();
  const today = useToday();
  return (
    <>
      {status === 'rejected' && <RejectionNotice invoice={invoice} />}
      {status === 'failed' && (
        <TransmissionErrorNotice
          errors={[{code: 'invoiceTransmissionFailed'}]}
          advice={t('invoices.notices.failed')}
        />
      )}
      {status === 'undelivered' && (
        <Notice
          message={t('invoices.notices.undelivered')}
          action={{label: t('invoices.detail.sharePdf'), onPress: onSharePdf}}
        />
      )}
      {isNoticeOverdue(invoice, today) && (
        <Notice tone="warning" message={t('invoices.notices.noticeOverdue')} />
      )}
      {invoice.importId !== null && (
        <Notice tone="neutral" icon="download" message={t('invoices.notices.imported')} />
      )}
      {status !== 'sending' && <SendDeadlineNotice invoice={invoice} />}
    </>
  );
}
