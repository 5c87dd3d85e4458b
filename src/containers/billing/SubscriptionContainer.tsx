import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useStore} from 'zustand';
import type {PaidFeature} from '../../components/feedback/PremiumGate';
import {showErrorToast} from '../../components/feedback/toasts';
import {useServices} from '../../contexts/ServicesContext';
import {useCheckoutStore} from '../../hooks/useCheckoutStore';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {useIsOnline, useSingleton} from '../../hooks/useRecords';
import {useSignOut} from '../../hooks/useSignOut';
import type {SectionProps} from '../../navigation/types';
import {SubscriptionScreen} from '../../screens/billing/SubscriptionScreen';
import {useBillingSwitch} from './useBillingSwitch';
import {useOfferCatalog} from './useOfferCatalog';

export function SubscriptionContainer({sectionTabs}: SectionProps) {
  const navigation = useNavigation();
  const {purchases} = useServices();
  const account = useSingleton('account');
  const isOnline = useIsOnline();
  const refresh = usePullToRefresh();
  const signOut = useSignOut();
  const catalog = useOfferCatalog();
  const billing = useBillingSwitch();
  const {progress, purchaseProduct, restorePurchases, dismissResult} = useStore(useCheckoutStore());

  // `dismissResult` is the effect's cleanup, so it runs when the user leaves the screen.
  useFocusEffect(useCallback(() => dismissResult, [dismissResult]));

  function openFeature(feature: PaidFeature) {
    switch (feature) {
      case 'invoicing':
        return navigation.navigate('Tabs', {screen: 'Invoices', params: {section: 'invoices'}});
      case 'automaticSetAside':
        return navigation.navigate('AutomaticSetAside');
      case 'accountantSharing':
        return navigation.navigate('Tabs', {screen: 'Taxes', params: {section: 'accountant'}});
    }
  }

  function openManagement() {
    if (account?.subscription) {
      purchases.openSubscriptionManagement(account.subscription.store).catch(showErrorToast);
    }
  }

  return (
    account && (
      <SubscriptionScreen
        sectionTabs={sectionTabs}
        refresh={refresh}
        account={account}
        catalog={catalog}
        progress={progress}
        billing={billing}
        isOnline={isOnline}
        onPurchase={purchaseProduct}
        onRestore={restorePurchases}
        onManage={openManagement}
        onSwitchAccount={signOut}
        onOpenFeature={openFeature}
        onOpenTerms={() => purchases.openTermsOfUse().catch(showErrorToast)}
        onOpenPrivacy={() => navigation.navigate('Privacy')}
      />
    )
  );
}
