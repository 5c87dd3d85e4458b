import {useTranslation} from 'react-i18next';
import type {TransmissionStatus} from '../../../../domain/invoices/displayStatus';
import {findCopyReason} from '../../../../domain/invoices/invoiceActions';
import type {InvoiceListItem} from '../../../../domain/invoices/invoiceList';
import {isNoticeOverdue} from '../../../../domain/invoices/sendDeadline';
import {useToday} from '../../../contexts/TodayContext';
import {Notice} from '../../feedback/Notice';
import {RejectionNotice} from '../RejectionNotice';
import {SendDeadlineNotice} from '../SendDeadlineNotice';
import {TransmissionErrorNotice} from '../TransmissionErrorNotice';

interface Props {
  item: InvoiceListItem;
  status: TransmissionStatus;
  onSharePdf: () => void;
}

export function InvoiceNotices({item, status, onSharePdf}: Props) {
  const {t} = useTranslation();
  const today = useToday();
  const {invoice} = item;
  const copyReason = findCopyReason(item);
  return (
    <>
      {status === 'rejected' && <RejectionNotice invoice={invoice} />}
      {status === 'failed' && (
        <TransmissionErrorNotice
          errors={[{code: 'invoiceTransmissionFailed'}]}
          advice={{code: 'invoiceRetryAvailable'}}
        />
      )}
      {copyReason && (
        <Notice
          message={t(`invoices.notices.${copyReason}`)}
          action={{label: t('invoices.detail.sharePdf'), onPress: onSharePdf}}
        />
      )}
      {isNoticeOverdue(invoice, today) && (
        <Notice tone="warning" message={t('invoices.notices.noticeOverdue')} />
      )}
      {invoice.importId !== null && (
        <Notice tone="neutral" icon="download" message={t('invoices.notices.imported')} />
      )}
      {status !== 'sending' && status !== 'rejected' && <SendDeadlineNotice invoice={invoice} />}
    </>
  );
}
