import {useTranslation} from 'react-i18next';
import type {Transaction} from '../../../domain/transactions/transaction';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useFormatters} from '../../hooks/useFormatters';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {Notice} from '../feedback/Notice';

interface Props {
  income: Transaction;
  onLink: () => Promise<void>;
}

export function IncomeMatchNotice({income, onLink}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  const linking = useAsyncAction(onLink);
  const details = [
    formatAmount(income.amountCents),
    income.counterparty,
    formatDate(income.date, 'medium'),
  ];
  return (
    <>
      <Notice
        title={t('invoices.payment.incomeMatch.title')}
        message={t('invoices.payment.incomeMatch.message', {
          details: details.filter(Boolean).join(', '),
        })}
        action={{label: t('invoices.payment.incomeMatch.action'), onPress: linking.run}}
      />
      <ErrorMessage error={linking.error} />
    </>
  );
}
