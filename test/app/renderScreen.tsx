import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {render} from '@testing-library/react-native';
import type {PropsWithChildren, ReactElement} from 'react';
import type {Locale} from '../../domain/locale';
import {AppProviders} from '../../src/AppProviders';
import type {Services} from '../../src/services/Services';
import {createSessionStore} from '../../src/stores/sessionStore';
import {createFakeServices} from '../fakes/services';

const Stack = createStackNavigator();

/** Renders a screen or component from its props, inside the app's providers and a navigator. */
export function renderScreen(
  element: ReactElement,
  {locale = 'en', services = createFakeServices()}: {locale?: Locale; services?: Services} = {},
) {
  const sessionStore = createSessionStore(services);
  sessionStore.setState({locale});

  function Providers({children}: PropsWithChildren) {
    return (
      <AppProviders services={services} sessionStore={sessionStore}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
            <Stack.Screen name="Subject">{() => children}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    );
  }

  return render(element, {wrapper: Providers});
}
