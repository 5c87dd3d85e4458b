import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {AccountantContainer} from '../containers/accountant/AccountantContainer';
import {SubscriptionContainer} from '../containers/billing/SubscriptionContainer';
import {CalendarContainer} from '../containers/calendar/CalendarContainer';
import {GuideContainer} from '../containers/guide/GuideContainer';
import {HomeContainer} from '../containers/home/HomeContainer';
import {ClientListContainer} from '../containers/invoices/ClientListContainer';
import {InvoiceListContainer} from '../containers/invoices/InvoiceListContainer';
import {SetAsideContainer} from '../containers/setAside/SetAsideContainer';
import {SettingsContainer} from '../containers/settings/SettingsContainer';
import {TransactionListContainer} from '../containers/transactions/TransactionListContainer';
import {useDeadlineReminders} from '../hooks/useDeadlineReminders';
import {usePurchaseUpdates} from '../hooks/usePurchaseUpdates';
import {useRuleTransfers} from '../hooks/useRuleTransfers';
import {createSectionedTab} from './createSectionedTab';
import {TabBar} from './TabBar';
import {TabLayout, type TabLayoutProps} from './TabLayout';
import type {TabParams} from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const InvoicesTab = createSectionedTab({
  invoices: InvoiceListContainer,
  clients: ClientListContainer,
});
const TaxesTab = createSectionedTab(
  {
    setAside: SetAsideContainer,
    calendar: CalendarContainer,
    accountant: AccountantContainer,
  },
  {setAside: 'setAsideSection', calendar: 'calendarSection'},
);
const AccountTab = createSectionedTab({
  subscription: SubscriptionContainer,
  settings: SettingsContainer,
});

// With `freezeOnBlur`, fast switching can leave the wrong tab shown: react-native-screens#4518.
const TAB_OPTIONS = {headerShown: false};

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const renderTabLayout = (props: TabLayoutProps) => <TabLayout {...props} />;

export function MainTabs() {
  useDeadlineReminders();
  usePurchaseUpdates();
  useRuleTransfers();
  return (
    <>
      <Tabs.Navigator
        tabBar={renderTabBar}
        screenLayout={renderTabLayout}
        screenOptions={TAB_OPTIONS}>
        <Tabs.Screen name="Home" component={HomeContainer} />
        <Tabs.Screen name="Transactions" component={TransactionListContainer} />
        <Tabs.Screen
          name="Invoices"
          component={InvoicesTab}
          initialParams={{section: 'invoices'}}
        />
        <Tabs.Screen name="Taxes" component={TaxesTab} initialParams={{section: 'setAside'}} />
        <Tabs.Screen
          name="Account"
          component={AccountTab}
          initialParams={{section: 'subscription'}}
        />
      </Tabs.Navigator>
      <GuideContainer />
    </>
  );
}
