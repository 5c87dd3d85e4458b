import {useTranslation} from 'react-i18next';
import {View, type AccessibilityProps} from 'react-native';
import type {Transaction} from '../../../domain/transactions/transaction';
import {getListedAmountCents} from '../../../domain/transactions/transactionAmounts';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Row} from '../common/Stack';
import {WaitingLabel} from '../feedback/SyncStatus';
import {getCategoryOption} from './categoryOptions';
import {ValueRow} from './ValueRow';

interface DetailsProps {
  transaction: Transaction;
  /** The number of the invoice that the transaction pays. */
  invoiceNumber?: string | null;
}

function TransactionDetails({transaction, invoiceNumber}: DetailsProps) {
  const {t} = useTranslation();
  const {type, category, counterparty, amountCents, attachmentKey} = transaction;
  // Without a counterparty, the category is already the row's title.
  const kind = t(
    counterparty ? `transactions.categories.${category}` : `transactions.types.${type}`,
  );
  return (
    <Row gap={5}>
      <AppText variant="caption" color="secondary">
        {invoiceNumber ? t('transactions.invoiceNumber', {number: invoiceNumber}) : kind}
        {amountCents < 0 && ` · ${t('transactions.list.refund')}`}
      </AppText>
      {attachmentKey !== null && (
        <View role="img" aria-label={t('transactions.list.hasAttachment')}>
          <Icon name="paperclip" size={13} color="secondary" />
        </View>
      )}
    </Row>
  );
}

interface Props extends DetailsProps, AccessibilityProps {
  isWaiting?: boolean;
  onPress?: () => void;
}

export function TransactionRow({transaction, invoiceNumber, isWaiting, ...rowProps}: Props) {
  const {t} = useTranslation();
  const {formatAmount} = useFormatters();
  const {label, icon, tone} = getCategoryOption(transaction.category, t);
  const listedCents = getListedAmountCents(transaction);
  return (
    <ValueRow
      {...rowProps}
      icon={icon}
      tone={tone}
      title={transaction.counterparty || label}
      subtitle={
        isWaiting ? (
          <WaitingLabel />
        ) : (
          <TransactionDetails transaction={transaction} invoiceNumber={invoiceNumber} />
        )
      }
      value={
        <AppText variant="bodyStrong" color={listedCents > 0 ? 'success' : 'text'}>
          {formatAmount(listedCents, {hasPlusSign: true})}
        </AppText>
      }
    />
  );
}
