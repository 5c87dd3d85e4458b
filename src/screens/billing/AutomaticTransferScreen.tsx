import {useTranslation} from 'react-i18next';
import type {SavingsAccount} from '../../../domain/billing/transferForms';
import type {TransferWarning} from '../../../domain/billing/transferWarning';
import type {ErrorDetails} from '../../../domain/errors/AppError';
import type {SetAside} from '../../../domain/setAside/setAside';
import type {Transaction} from '../../../domain/transactions/transaction';
import {SavingsAccountCard} from '../../components/billing/SavingsAccountCard';
import {TransferDetailsCard} from '../../components/billing/TransferDetailsCard';
import {TransferFooter, type TransferAction} from '../../components/billing/TransferFooter';
import {TransferSummary} from '../../components/billing/TransferSummary';
import {Button} from '../../components/common/Button';
import {ListCard} from '../../components/common/Card';
import {ListRow} from '../../components/common/ListRow';
import {StackScreen} from '../../components/layout/StackScreen';
import {useFormatters} from '../../hooks/useFormatters';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';

interface Props {
  transfer: SetAside;
  /** The income from which the rule created the transfer. */
  income: Transaction | null;
  savingsAccount: SavingsAccount | null;
  warning: TransferWarning | null;
  isOnline: boolean;
  runningAction: TransferAction | null;
  actionError: ErrorDetails | null;
  refresh: PullToRefresh;
  onAction: (action: TransferAction) => void;
  onEditAccount: () => void;
  onOpenIncome: (transactionId: string) => void;
  onBack: () => void;
}

export function AutomaticTransferScreen({
  transfer,
  income,
  savingsAccount,
  warning,
  isOnline,
  runningAction,
  actionError,
  refresh,
  ...actions
}: Props) {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatters();
  const {status} = transfer;
  const isCurrentAccount = savingsAccount?.savingsIban === transfer.destinationIban;
  const footer = (
    <TransferFooter
      status={status}
      isOnline={isOnline}
      runningAction={runningAction}
      error={actionError}
      onAction={actions.onAction}
      onClose={actions.onBack}
    />
  );
  return (
    <StackScreen
      title={t('billing.transfer.title')}
      refresh={refresh}
      footer={footer}
      onBack={actions.onBack}>
      <TransferSummary transfer={transfer} warning={warning} />
      <TransferDetailsCard
        transfer={transfer}
        accountHolder={isCurrentAccount ? savingsAccount.accountHolder : null}
      />
      {status === 'failed' && savingsAccount && (
        <SavingsAccountCard iban={savingsAccount.savingsIban} onEdit={actions.onEditAccount} />
      )}
      {income && (
        <ListCard>
          <ListRow
            icon="arrow-down-left"
            tone="success"
            title={t('billing.transfer.income', {amount: formatAmount(income.amountCents)})}
            subtitle={income.counterparty || formatDate(income.date)}
            onPress={() => actions.onOpenIncome(income.id)}
          />
        </ListCard>
      )}
      {status !== 'done' && (
        <Button
          variant="destructiveLink"
          label={t('billing.transfer.cancel.action')}
          isLoading={runningAction === 'cancel'}
          disabled={!isOnline || runningAction !== null}
          onPress={() => actions.onAction('cancel')}
        />
      )}
    </StackScreen>
  );
}
