import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {TransferWarning} from '../../../domain/billing/transferWarning';
import type {SetAside} from '../../../domain/setAside/setAside';
import {useFormatters} from '../../hooks/useFormatters';
import {toErrorCode} from '../../i18n/errors';
import {AmountText} from '../common/AmountText';
import {AppText} from '../common/AppText';
import {Card} from '../common/Card';
import {Chip} from '../common/Chip';
import {Column} from '../common/Stack';
import {ErrorMessage} from '../feedback/ErrorMessage';
import {Illustration} from '../feedback/Illustration';
import {Notice} from '../feedback/Notice';
import {TRANSFER_STATUS_STYLES} from './transferStatusStyles';

interface Props {
  transfer: SetAside;
  /** Replaces the instruction to send a pending transfer. */
  warning: TransferWarning | null;
}

function StatusExplanation({transfer, warning}: Props) {
  const {t} = useTranslation();
  switch (transfer.status) {
    case 'pending':
      return warning ? (
        <Notice
          tone="warning"
          title={t(`billing.transfer.warnings.${warning}.title`)}
          message={t(`billing.transfer.warnings.${warning}.message`)}
        />
      ) : (
        <Notice
          icon="smartphone"
          title={t('billing.transfer.pending.title')}
          message={t('billing.transfer.pending.message')}
        />
      );
    case 'done':
      return <Notice tone="success" message={t('billing.transfer.done')} />;
    case 'failed':
      return (
        <Card>
          <ErrorMessage
            error={{code: toErrorCode(transfer.failureCode ?? undefined, 'transferDeclined')}}
          />
          <AppText variant="detail">{t('billing.transfer.failed')}</AppText>
        </Card>
      );
  }
}

/** The amount and status of a transfer, and what that status means for the user's money. */
export function TransferSummary({transfer, warning}: Props) {
  const {t} = useTranslation();
  const {formatDate} = useFormatters();
  const {amountCents, date, status} = transfer;
  return (
    <>
      <Column gap={6} align="center" style={styles.summary}>
        {status === 'done' && <Illustration icon="check" />}
        <AmountText amountCents={amountCents} align="center" />
        <AppText variant="detail" color="secondary" align="center">
          {t(`billing.transfer.dates.${status}`, {date: formatDate(date, 'weekdayLong')})}
        </AppText>
        <Chip
          tone={TRANSFER_STATUS_STYLES[status].tone}
          label={t(`billing.transfer.statuses.${status}`)}
        />
      </Column>
      <StatusExplanation transfer={transfer} warning={warning} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {paddingBottom: 8},
});
