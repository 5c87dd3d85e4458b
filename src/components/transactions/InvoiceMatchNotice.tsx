import {useTranslation} from 'react-i18next';
import {getClientName} from '../../../domain/invoices/clients';
import type {PaymentMatch} from '../../../domain/invoices/paymentMatches';
import {Notice} from '../feedback/Notice';
import type {TransactionForm} from './useTransactionForm';

interface Props {
  form: TransactionForm;
  match: PaymentMatch;
  onRecordPayment: (match: PaymentMatch) => void;
}

export function InvoiceMatchNotice({form: {draft, runUnguarded}, match, onRecordPayment}: Props) {
  const {t} = useTranslation();
  const recordPayment = () => onRecordPayment(match);
  // The payment form has no note or attachment, so leaving with one asks first.
  const hasExtraDetails = draft.note !== null || draft.attachmentKey !== null;
  return (
    <Notice
      icon="file-text"
      title={t('transactions.form.invoiceMatch.title', {number: match.invoice.number})}
      message={t('transactions.form.invoiceMatch.message', {
        client: getClientName(match.invoice.client),
      })}
      action={{
        label: t('transactions.form.invoiceMatch.action'),
        onPress: hasExtraDetails ? recordPayment : () => runUnguarded(recordPayment),
      }}
    />
  );
}
