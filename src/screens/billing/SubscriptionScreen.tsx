import type {ReactNode} from 'react';
import type {User} from '../../../domain/account/user';
import type {CheckoutProgress} from '../../../domain/billing/CheckoutProgress';
import {getPlanStatus} from '../../../domain/billing/planStatus';
import type {ProductId} from '../../../domain/billing/products';
import {BillingSwitchCard, type BillingSwitch} from '../../components/billing/BillingSwitchCard';
import {CheckoutNotice} from '../../components/billing/CheckoutNotice';
import {FeatureList} from '../../components/billing/FeatureList';
import {ManagementCard} from '../../components/billing/ManagementCard';
import {PlanNotice} from '../../components/billing/PlanNotice';
import {PlanPanel} from '../../components/billing/PlanPanel';
import {RenewalTerms} from '../../components/billing/RenewalTerms';
import {UpgradeSection, type OfferCatalog} from '../../components/billing/UpgradeSection';
import type {PaidFeature} from '../../components/feedback/PremiumGate';
import {TabScreen} from '../../components/layout/TabScreen';
import type {PullToRefresh} from '../../hooks/usePullToRefresh';

interface Props {
  sectionTabs: ReactNode;
  refresh: PullToRefresh;
  account: User;
  catalog: OfferCatalog;
  progress: CheckoutProgress;
  billing: BillingSwitch;
  isOnline: boolean;
  onPurchase: (productId: ProductId) => void;
  onRestore: () => void;
  onManage: () => void;
  onSwitchAccount: () => void;
  onOpenFeature: (feature: PaidFeature) => void;
  onOpenTerms: () => void;
  onOpenPrivacy: () => void;
}

export function SubscriptionScreen({
  sectionTabs,
  refresh,
  account,
  catalog,
  progress,
  billing,
  isOnline,
  ...actions
}: Props) {
  const isPremium = account.plan === 'premium';
  const planStatus = getPlanStatus(account);
  // A subscription on hold can still renew, so buying another could charge the user twice.
  const isSubscribed = isPremium || planStatus === 'onHold';
  const header = (
    <>
      {sectionTabs}
      <PlanPanel account={account} />
    </>
  );
  const checkoutNotice = (
    <CheckoutNotice progress={progress} onSwitchAccount={actions.onSwitchAccount} />
  );
  return (
    <TabScreen header={header} refresh={refresh}>
      <PlanNotice status={planStatus} onManage={actions.onManage} />
      <FeatureList isUnlocked={isPremium} onOpen={actions.onOpenFeature} />
      {isSubscribed ? (
        <>
          {checkoutNotice}
          <ManagementCard
            subscription={account.subscription}
            isRestoring={progress.status === 'restoring'}
            onManage={actions.onManage}
            onRestore={actions.onRestore}
          />
        </>
      ) : (
        <UpgradeSection
          catalog={catalog}
          status={progress.status}
          notice={checkoutNotice}
          hasSubscribedBefore={account.subscription !== null}
          isOnline={isOnline}
          onPurchase={actions.onPurchase}
          onRestore={actions.onRestore}
        />
      )}
      <BillingSwitchCard billing={billing} isOnline={isOnline} />
      <RenewalTerms onOpenTerms={actions.onOpenTerms} onOpenPrivacy={actions.onOpenPrivacy} />
    </TabScreen>
  );
}
