import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {formatIban} from '../../../domain/billing/formatIban';
import {formatPlainAmount} from '../../../domain/money/formatAmount';
import type {SetAside} from '../../../domain/setAside/setAside';
import {useFormatters} from '../../hooks/useFormatters';
import {AppText} from '../common/AppText';
import {ListCard} from '../common/Card';
import {CopyButton} from '../common/CopyButton';
import {Column, Row} from '../common/Stack';

interface DetailRowProps {
  label: string;
  text: string;
  /** What a banking app accepts, if it differs from `text`. */
  clipboardText?: string;
  isCopyable: boolean;
}

function DetailRow({label, text, clipboardText = text, isCopyable}: DetailRowProps) {
  return (
    <Row gap={16} style={styles.row}>
      <Column flex={1} gap={1}>
        <AppText variant="caption" color="secondary">
          {label}
        </AppText>
        <AppText selectable>{text}</AppText>
      </Column>
      {isCopyable && <CopyButton name={label} text={clipboardText} />}
    </Row>
  );
}

interface Props {
  transfer: SetAside;
  /** Null if the transfer went to an earlier savings account, whose holder is not stored. */
  accountHolder: string | null;
}

/** The fields of the SEPA transfer. They can be copied only while it is still to be sent. */
export function TransferDetailsCard({transfer, accountHolder}: Props) {
  const {t} = useTranslation();
  const {formatAmount, locale} = useFormatters();
  const {amountCents, destinationIban, paymentReference} = transfer;
  const isPending = transfer.status === 'pending';
  return (
    <ListCard>
      {accountHolder !== null && (
        <DetailRow
          label={t('billing.transfer.recipient')}
          text={accountHolder}
          isCopyable={isPending}
        />
      )}
      {destinationIban !== null && (
        <DetailRow
          label={t('billing.savingsAccount.iban')}
          text={formatIban(destinationIban)}
          clipboardText={destinationIban}
          isCopyable={isPending}
        />
      )}
      {isPending && (
        <DetailRow
          label={t('billing.start.amount')}
          text={formatAmount(amountCents)}
          clipboardText={formatPlainAmount(amountCents, locale)}
          isCopyable
        />
      )}
      {paymentReference !== null && (
        <DetailRow
          label={t('billing.transfer.reference')}
          text={paymentReference}
          isCopyable={isPending}
        />
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 10},
});
