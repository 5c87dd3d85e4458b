import {useMediaCleanup} from '../containers/receipts/useMediaCleanup';
import {GlossaryContainer} from '../containers/settings/GlossaryContainer';
import {FirstLoadContainer} from '../containers/startup/FirstLoadContainer';
import {useAccountRecord} from '../hooks/useAccountRecord';
import {useAutomaticSync} from '../hooks/useAutomaticSync';
import {useRecordsStore, useSingleton} from '../hooks/useRecords';
import {MainTabs} from './MainTabs';
import {RootStack} from './RootStack';
import {accountRoutes, pendingDeletionRoutes} from './routes/accountRoutes';
import {accountantRoutes} from './routes/accountantRoutes';
import {billingRoutes} from './routes/billingRoutes';
import {calendarRoutes} from './routes/calendarRoutes';
import {importRoutes} from './routes/importRoutes';
import {invoiceRoutes} from './routes/invoiceRoutes';
import {receiptRoutes} from './routes/receiptRoutes';
import {setAsideRoutes} from './routes/setAsideRoutes';
import {setupRoutes, taxProfileRoutes} from './routes/taxProfileRoutes';
import {transactionRoutes} from './routes/transactionRoutes';
import {useStackOptions} from './useStackOptions';

const mainRoutes = (
  <>
    <RootStack.Screen name="Tabs" component={MainTabs} />
    <RootStack.Screen name="Glossary" component={GlossaryContainer} />
    {accountRoutes}
    {accountantRoutes}
    {billingRoutes}
    {calendarRoutes}
    {importRoutes}
    {invoiceRoutes}
    {receiptRoutes}
    {setAsideRoutes}
    {taxProfileRoutes}
    {transactionRoutes}
  </>
);

const routesWithoutProfile = (
  <>
    {setupRoutes}
    {accountRoutes}
  </>
);

const firstLoadRoute = <RootStack.Screen name="FirstLoad" component={FirstLoadContainer} />;

function useRoutes() {
  const hasCompletedPull = useRecordsStore(state => state.hasCompletedPull);
  const account = useSingleton('account');
  const taxProfile = useSingleton('taxProfile');
  if (!hasCompletedPull) {
    return firstLoadRoute;
  }
  if (account?.deletionRequestedAt) {
    return pendingDeletionRoutes;
  }
  return taxProfile ? mainRoutes : routesWithoutProfile;
}

export function SignedInNavigator() {
  useAutomaticSync();
  useAccountRecord();
  useMediaCleanup();
  const routes = useRoutes();
  return <RootStack.Navigator screenOptions={useStackOptions()}>{routes}</RootStack.Navigator>;
}
