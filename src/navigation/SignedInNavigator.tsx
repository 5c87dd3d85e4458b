import {GlossaryContainer} from '../containers/settings/GlossaryContainer';
import {FirstLoadContainer} from '../containers/startup/FirstLoadContainer';
import {useAccountRecord} from '../hooks/useAccountRecord';
import {useAutomaticSync} from '../hooks/useAutomaticSync';
import {useRecordsStore, useSingleton} from '../hooks/useRecords';
import {MainTabs} from './MainTabs';
import {RootStack} from './RootStack';
import {accountRoutes} from './routes/accountRoutes';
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

export function SignedInNavigator() {
  useAutomaticSync();
  useAccountRecord();
  const hasCompletedPull = useRecordsStore(state => state.hasCompletedPull);
  const loadedRoutes = useSingleton('taxProfile') ? mainRoutes : setupRoutes;
  return (
    <RootStack.Navigator screenOptions={useStackOptions()}>
      {hasCompletedPull ? (
        loadedRoutes
      ) : (
        <RootStack.Screen name="FirstLoad" component={FirstLoadContainer} />
      )}
    </RootStack.Navigator>
  );
}
