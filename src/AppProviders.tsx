import {useLayoutEffect, useState, type PropsWithChildren} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import {ErrorBoundary} from './components/feedback/ErrorBoundary';
import {GuideProvider} from './components/guide/GuideProvider';
import {OverlayProvider} from './components/sheets/OverlayProvider';
import {ServicesContext} from './contexts/ServicesContext';
import {SessionContext, SessionStoreContext} from './contexts/SessionContext';
import {ThemeProvider} from './contexts/ThemeContext';
import {TodayProvider} from './contexts/TodayContext';
import {createI18n} from './i18n/createI18n';
import {FailureScreen} from './screens/startup/FailureScreen';
import type {Services} from './services/Services';
import type {SessionStore} from './stores/sessionStore';

interface Props extends PropsWithChildren {
  services: Services;
  sessionStore: SessionStore;
}

function renderCrashScreen(resetError: () => void) {
  return (
    <OverlayProvider>
      <FailureScreen error={{code: 'unknown'}} onRetry={resetError} />
    </OverlayProvider>
  );
}

export function AppProviders({services, sessionStore, children}: Props) {
  const session = useStore(sessionStore, state => state.session);
  const locale = useStore(sessionStore, state => state.locale);
  const [i18n] = useState(() => createI18n(locale));

  useLayoutEffect(() => {
    if (i18n.language !== locale) {
      void i18n.changeLanguage(locale);
    }
  }, [i18n, locale]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <SessionStoreContext value={sessionStore}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <TodayProvider>
                  {/* The key discards one user's screens and open sheets when the session ends. */}
                  <SessionContext key={session?.userId} value={session}>
                    <GuideProvider>
                      <ErrorBoundary
                        onError={error => services.crashReporter.reportError(error)}
                        renderFallback={renderCrashScreen}>
                        <OverlayProvider>{children}</OverlayProvider>
                      </ErrorBoundary>
                    </GuideProvider>
                  </SessionContext>
                </TodayProvider>
              </ThemeProvider>
            </I18nextProvider>
          </SessionStoreContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
