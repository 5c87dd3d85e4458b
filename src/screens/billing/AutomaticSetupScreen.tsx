import {useTranslation} from 'react-i18next';
import type {SetAside} from '../../../domain/setAside/setAside';
import type {BillingSwitch} from '../../components/billing/BillingSwitchCard';
import {SetupSteps} from '../../components/billing/SetupSteps';
import {TransferList} from '../../components/billing/TransferList';
import {Button} from '../../components/common/Button';
import {EmptyState} from '../../components/feedback/EmptyState';
import {ErrorMessage} from '../../components/feedback/ErrorMessage';
import {PremiumGate} from '../../components/feedback/PremiumGate';
import {StackScreen} from '../../components/layout/StackScreen';

export type TransferRequirement = 'premium' | 'billing' | 'savingsAccount';

interface Props {
  missingRequirement: TransferRequirement;
  billing: BillingSwitch;
  /** They can be confirmed or cancelled without Premium or billing. */
  openTransfers: readonly SetAside[];
  onUpgrade: () => void;
  onEditAccount: () => void;
  onOpenTransfer: (setAsideId: string) => void;
  onBack: () => void;
}

/** Replaces the automatic set-aside screen until the user may start transfers. */
export function AutomaticSetupScreen({
  missingRequirement,
  billing,
  openTransfers,
  ...actions
}: Props) {
  const {t} = useTranslation();
  const footer = missingRequirement === 'savingsAccount' && (
    <Button
      icon="plus"
      label={t('billing.automatic.setup.action')}
      onPress={actions.onEditAccount}
    />
  );
  return (
    <StackScreen title={t('billing.automatic.title')} footer={footer} onBack={actions.onBack}>
      {missingRequirement === 'premium' && (
        <PremiumGate feature="automaticSetAside" onUpgrade={actions.onUpgrade} />
      )}
      {missingRequirement === 'billing' && (
        <EmptyState
          icon="toggle-left"
          title={t('billing.automatic.billingOff.title')}
          message={t('billing.automatic.billingOff.message')}
          action={{
            label: t('billing.automatic.billingOff.action'),
            isLoading: billing.isSaving,
            onPress: () => billing.onChange(true),
          }}>
          <ErrorMessage error={billing.error} />
        </EmptyState>
      )}
      {missingRequirement === 'savingsAccount' && <SetupSteps />}
      <TransferList
        title={t('billing.automatic.openTransfers')}
        transfers={openTransfers}
        onOpen={actions.onOpenTransfer}
      />
    </StackScreen>
  );
}
