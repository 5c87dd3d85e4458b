import {useTranslation} from 'react-i18next';
import type {IsoDate} from '../../../../domain/dates/isoDate';
import type {InvoiceBalance} from '../../../../domain/invoices/balances';
import {applySign} from '../../../../domain/invoices/invoiceStatus';
import {getSettlementCents} from '../../../../domain/invoices/payments';
import {sortByDate} from '../../../../domain/lists/ordering';
import {getCashFlowCents} from '../../../../domain/transactions/transactionAmounts';
import {useFormatters} from '../../../hooks/useFormatters';
import {AppText} from '../../common/AppText';
import {ListCard} from '../../common/Card';
import {ListRow} from '../../common/ListRow';
import {getInvoiceName} from '../getInvoiceName';
import {LinkedRecordRow} from './LinkedRecordRow';

interface Props {
  balance: InvoiceBalance;
  dueDate: IsoDate | null;
  isOverdue: boolean;
  onOpenInvoice: (invoiceId: string) => void;
  onOpenPayment: (transactionId: string) => void;
}

/** An invoice's credit notes and payments, and what they leave to settle. */
export function PaymentSection({balance, dueDate, isOverdue, onOpenInvoice, onOpenPayment}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  const isRefundDue = balance.state === 'refundDue';
  const payments = sortByDate(balance.payments);
  if (payments.length === 0 && balance.creditNotes.length === 0 && dueDate === null) {
    return null;
  }
  return (
    <ListCard>
      {balance.creditNotes.map(creditNote => (
        <LinkedRecordRow
          key={creditNote.id}
          title={getInvoiceName(t, creditNote)}
          date={creditNote.date}
          amountCents={applySign(creditNote, creditNote.totals.payableCents)}
          onPress={() => onOpenInvoice(creditNote.id)}
        />
      ))}
      {payments.map(payment => (
        <LinkedRecordRow
          key={payment.id}
          title={t(payment.amountCents < 0 ? 'invoices.detail.refund' : 'invoices.detail.payment')}
          date={payment.date}
          amountCents={getCashFlowCents(payment)}
          onPress={() => onOpenPayment(payment.id)}
        />
      ))}
      {balance.outstandingCents !== 0 && (
        <ListRow
          title={t(isRefundDue ? 'invoices.detail.refundDue' : 'invoices.detail.outstanding')}
          subtitle={
            dueDate !== null &&
            !isRefundDue &&
            t('invoices.detail.dueOn', {date: formatDate(dueDate, 'medium')})
          }
          trailing={
            <AppText variant="bodyStrong" color={isOverdue ? 'error' : 'text'}>
              {formatAmount(getSettlementCents(balance))}
            </AppText>
          }
        />
      )}
    </ListCard>
  );
}
