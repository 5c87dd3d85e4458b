import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {NavigationContainer} from '@react-navigation/native';
import {render} from '@testing-library/react-native';
import type {PropsWithChildren, ReactElement} from 'react';
import type {Locale} from '../../domain/locale';
import {AppProviders} from '../../src/AppProviders';
import type {Services} from '../../src/services/Services';
import {createSessionStore} from '../../src/stores/sessionStore';
import {createFakeServices} from '../fakes/services';

// A stack navigator would start its opening animation outside `act`.
const Tabs = createBottomTabNavigator();
const renderNoTabBar = () => null;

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
          <Tabs.Navigator tabBar={renderNoTabBar} screenOptions={{headerShown: false}}>
            <Tabs.Screen name="Subject">{() => children}</Tabs.Screen>
          </Tabs.Navigator>
        </NavigationContainer>
      </AppProviders>
    );
  }

  return render(element, {wrapper: Providers});
}
