import type {CodePurpose} from '../../../domain/auth/signInCode';
import {EnterCodeContainer} from '../../containers/auth/EnterCodeContainer';
import {NewPasswordContainer} from '../../containers/auth/NewPasswordContainer';
import {RequestCodeContainer} from '../../containers/auth/RequestCodeContainer';
import {SignInContainer} from '../../containers/auth/SignInContainer';
import {RootStack} from '../RootStack';

export type AuthParams = {
  SignIn: undefined;
  RequestCode: {email: string; purpose: CodePurpose};
  EnterCode: {email: string; purpose: CodePurpose};
  NewPassword: {customToken: string; wasClaimed: boolean};
};

export const authRoutes = (
  <>
    <RootStack.Screen name="SignIn" component={SignInContainer} />
    <RootStack.Screen name="RequestCode" component={RequestCodeContainer} />
    <RootStack.Screen name="EnterCode" component={EnterCodeContainer} />
    <RootStack.Screen name="NewPassword" component={NewPasswordContainer} />
  </>
);
