import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View, type AccessibilityProps} from 'react-native';
import type {Transaction} from '../../../domain/transactions/transaction';
import {getListedAmountCents} from '../../../domain/transactions/transactionAmounts';
import {useFormatters} from '../../hooks/useFormatters';
import {NARROW_WIDTH} from '../../styles/metrics';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {ListRow} from '../common/ListRow';
import {Row} from '../common/Stack';
import {WaitingLabel} from '../feedback/SyncStatus';
import {getCategoryOption} from './categoryOptions';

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
  const {width, fontScale} = useWindowDimensions();
  const isNarrow = width / fontScale < NARROW_WIDTH;
  const {label, icon, tone} = getCategoryOption(transaction.category, t);
  const listedCents = getListedAmountCents(transaction);
  const details = isWaiting ? (
    <WaitingLabel />
  ) : (
    <TransactionDetails transaction={transaction} invoiceNumber={invoiceNumber} />
  );
  const amount = (
    <AppText
      variant="bodyStrong"
      color={listedCents > 0 ? 'success' : 'text'}
      style={styles.amount}>
      {formatAmount(listedCents, {hasPlusSign: true})}
    </AppText>
  );
  const detailsWithAmount = (
    <Row gap={2} wrap>
      {details}
      {amount}
    </Row>
  );
  return (
    <ListRow
      {...rowProps}
      icon={icon}
      tone={tone}
      title={transaction.counterparty || label}
      subtitle={isNarrow ? detailsWithAmount : details}
      trailing={isNarrow ? null : amount}
    />
  );
}

const styles = StyleSheet.create({
  amount: {flexShrink: 0, marginLeft: 'auto'},
});
