import {EnterCodeContainer} from '../../containers/auth/EnterCodeContainer';
import {RequestCodeContainer} from '../../containers/auth/RequestCodeContainer';
import {ResetPasswordContainer} from '../../containers/auth/ResetPasswordContainer';
import {SignInContainer} from '../../containers/auth/SignInContainer';
import {RootStack} from '../RootStack';

export type AuthParams = {
  SignIn: undefined;
  RequestCode: {email: string};
  EnterCode: {email: string};
  ResetPassword: {email: string};
};

export const authRoutes = (
  <>
    <RootStack.Screen name="SignIn" component={SignInContainer} />
    <RootStack.Screen name="RequestCode" component={RequestCodeContainer} />
    <RootStack.Screen name="EnterCode" component={EnterCodeContainer} />
    <RootStack.Screen name="ResetPassword" component={ResetPasswordContainer} />
  </>
);
