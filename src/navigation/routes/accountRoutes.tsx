import {DeleteAccountContainer} from '../../containers/account/DeleteAccountContainer';
import {ExportDataContainer} from '../../containers/account/ExportDataContainer';
import {PendingDeletionContainer} from '../../containers/account/PendingDeletionContainer';
import {PrivacyContainer} from '../../containers/account/PrivacyContainer';
import {RootStack} from '../RootStack';

export type AccountParams = {
  ExportData: undefined;
  DeleteAccount: undefined;
  PendingDeletion: undefined;
  Privacy: undefined;
};

const exportRoute = <RootStack.Screen name="ExportData" component={ExportDataContainer} />;

/** These need no tax profile. */
export const accountRoutes = (
  <>
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountContainer} />
    <RootStack.Screen name="Privacy" component={PrivacyContainer} />
    {exportRoute}
  </>
);

/** The only routes of an account that awaits deletion. The key closes an export that was open. */
export const pendingDeletionRoutes = (
  <RootStack.Group navigationKey="pendingDeletion">
    <RootStack.Screen name="PendingDeletion" component={PendingDeletionContainer} />
    {exportRoute}
  </RootStack.Group>
);
