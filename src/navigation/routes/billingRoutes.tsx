import {AutomaticSetAsideContainer} from '../../containers/billing/AutomaticSetAsideContainer';
import {AutomaticTransferContainer} from '../../containers/billing/AutomaticTransferContainer';
import {SavingsAccountContainer} from '../../containers/billing/SavingsAccountContainer';
import {StartTransferContainer} from '../../containers/billing/StartTransferContainer';
import {RootStack} from '../RootStack';

export type BillingParams = {
  AutomaticSetAside: undefined;
  SavingsAccount: undefined;
  StartTransfer: undefined;
  AutomaticTransfer: {setAsideId: string};
};

export const billingRoutes = (
  <>
    <RootStack.Screen name="AutomaticSetAside" component={AutomaticSetAsideContainer} />
    <RootStack.Screen name="SavingsAccount" component={SavingsAccountContainer} />
    <RootStack.Screen name="StartTransfer" component={StartTransferContainer} />
    <RootStack.Screen name="AutomaticTransfer" component={AutomaticTransferContainer} />
  </>
);
