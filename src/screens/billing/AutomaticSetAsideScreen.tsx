import {useTranslation} from 'react-i18next';
import type {TransferGroups} from '../../../domain/billing/groupTransfers';
import type {TransferSettings} from '../../../domain/billing/transferSettings';
import type {IncomeSplit} from '../../../domain/tax/splitIncome';
import {RuleCard} from '../../components/billing/RuleCard';
import {SavingsAccountCard} from '../../components/billing/SavingsAccountCard';
import {TransferLimitSummary} from '../../components/billing/TransferLimitSummary';
import {TransferList} from '../../components/billing/TransferList';
import {Button} from '../../components/common/Button';
import {
  RefusalMessage,
  WaitingLabel,
  type RefusalProps,
} from '../../components/feedback/SyncStatus';
import {StackScreen} from '../../components/layout/StackScreen';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';

interface Props {
  settings: TransferSettings;
  refusal: RefusalProps;
  limitCents: number;
  pendingCents: number;
  exampleSplit: IncomeSplit;
  transfers: TransferGroups;
  refresh: PullToRefresh;
  onChangeRule: (isRuleEnabled: boolean) => void;
  onEditAccount: () => void;
  onStartTransfer: () => void;
  onOpenTransfer: (setAsideId: string) => void;
  onBack: () => void;
}

export function AutomaticSetAsideScreen({
  settings,
  refusal,
  limitCents,
  pendingCents,
  exampleSplit,
  transfers,
  refresh,
  ...actions
}: Props) {
  const {t} = useTranslation();
  const footer = limitCents > 0 && (
    <Button
      icon="arrow-up-right"
      label={t('billing.automatic.transferNow')}
      onPress={actions.onStartTransfer}
    />
  );
  return (
    <StackScreen
      title={t('billing.automatic.title')}
      refresh={refresh}
      footer={footer}
      onBack={actions.onBack}>
      <TransferLimitSummary limitCents={limitCents} pendingCents={pendingCents} />
      <TransferList
        title={t('billing.automatic.openTransfers')}
        transfers={transfers.open}
        onOpen={actions.onOpenTransfer}
      />
      <RuleCard
        isEnabled={settings.isRuleEnabled}
        exampleSplit={exampleSplit}
        onChange={actions.onChangeRule}
      />
      <SavingsAccountCard iban={settings.savingsIban} onEdit={actions.onEditAccount} />
      {refusal.syncState?.status === 'waiting' && <WaitingLabel />}
      <RefusalMessage {...refusal} />
      <TransferList
        title={t('billing.automatic.recentTransfers')}
        transfers={transfers.recent}
        onOpen={actions.onOpenTransfer}
      />
    </StackScreen>
  );
}
