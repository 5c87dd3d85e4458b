import {DarkTheme, DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {IntroContainer} from '../containers/intro/IntroContainer';
import {useSessionStore} from '../contexts/SessionContext';
import {useTheme} from '../contexts/ThemeContext';
import {RootStack} from './RootStack';
import {authRoutes} from './routes/authRoutes';
import {SignedInNavigator} from './SignedInNavigator';
import {useStackOptions} from './useStackOptions';

export function RootNavigator() {
  const {isDark} = useTheme();
  const isSignedIn = useSessionStore(state => state.session !== null);
  return (
    <NavigationContainer key={String(isSignedIn)} theme={isDark ? DarkTheme : DefaultTheme}>
      {isSignedIn ? <SignedInNavigator /> : <SignedOutNavigator />}
    </NavigationContainer>
  );
}

function SignedOutNavigator() {
  const hasSeenIntro = useSessionStore(state => state.hasSeenIntro);
  return (
    <RootStack.Navigator screenOptions={useStackOptions()}>
      {hasSeenIntro ? authRoutes : <RootStack.Screen name="Intro" component={IntroContainer} />}
    </RootStack.Navigator>
  );
}
