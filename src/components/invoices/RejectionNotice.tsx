import type {Invoice} from '../../../domain/invoices/invoice';
import {describeRejectReason} from '../../../domain/invoices/rejectReasons';
import {describeResendDeadline} from '../../../domain/invoices/sendDeadline';
import {useToday} from '../../contexts/TodayContext';
import {TransmissionErrorNotice} from './TransmissionErrorNotice';

export function RejectionNotice({invoice}: {invoice: Invoice}) {
  const today = useToday();
  return (
    <TransmissionErrorNotice
      errors={invoice.rejectReasons.map(describeRejectReason)}
      advice={describeResendDeadline(invoice, today)}
    />
  );
}
