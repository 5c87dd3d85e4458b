import {useTranslation} from 'react-i18next';
import type {Transaction} from '../../../domain/transactions/transaction';
import {useFormatters} from '../../hooks/useFormatters';
import {Notice} from '../feedback/Notice';

interface Props {
  expense: Transaction;
  onAttach: () => void;
  onDiscard: () => void;
}

/** Warns that `expense` probably records the receipt under review. */
export function DuplicateNotice({expense, onAttach, onDiscard}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  return (
    <Notice
      tone="warning"
      icon="copy"
      title={t('receipts.duplicate.title')}
      message={t('receipts.duplicate.message', {
        amount: formatAmount(expense.amountCents),
        date: formatDate(expense.date, 'dayMonth'),
        name: expense.counterparty || t(`transactions.categories.${expense.category}`),
      })}
      action={
        expense.attachmentKey === null
          ? {label: t('receipts.duplicate.attach'), onPress: onAttach}
          : {label: t('receipts.discard.action'), onPress: onDiscard}
      }
    />
  );
}
