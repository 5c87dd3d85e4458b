import {useEffect, useState} from 'react';
import {AppProviders} from './AppProviders';
import {useSessionStore} from './contexts/SessionContext';
import {RootNavigator} from './navigation/RootNavigator';
import {FailureScreen} from './screens/startup/FailureScreen';
import {SplashScreen} from './screens/startup/SplashScreen';
import type {Services} from './services/Services';
import {createSessionStore} from './stores/sessionStore';

export function App({services}: {services: Services}) {
  const [sessionStore] = useState(() => createSessionStore(services));

  useEffect(() => {
    void sessionStore.getState().restoreSession();
    // Android can destroy the activity and mount a new App in the same JavaScript runtime.
    return () => sessionStore.getState().releaseSession();
  }, [sessionStore]);

  return (
    <AppProviders services={services} sessionStore={sessionStore}>
      <AppContent />
    </AppProviders>
  );
}

function AppContent() {
  const status = useSessionStore(state => state.status);
  const restoreSession = useSessionStore(state => state.restoreSession);
  switch (status) {
    case 'restoring':
      return <SplashScreen />;
    case 'failed':
      return <FailureScreen error={{code: 'storageUnreadable'}} onRetry={restoreSession} />;
    case 'ready':
      return <RootNavigator />;
  }
}
