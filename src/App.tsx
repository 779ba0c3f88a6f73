import { useEffect, useState, type ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import type { AppStores } from './hooks/useAppStores';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformServices } from './platform';
import { createPreferenceStore } from './store/preferenceStore';
import { createSessionManager } from './sync/sessionManager';
import { ignoreError } from './utils/ignoreError';

interface Props {
  services: PlatformServices;
}

export function App({ services }: Props): ReactElement {
  const [appStores] = useState<AppStores>(() => ({
    sessionManager: createSessionManager(services),
    preferences: createPreferenceStore(services.keyValueStorage),
  }));
  const { sessionManager } = appStores;

  useEffect(() => {
    // If the stored session cannot be read, the user signs in again.
    sessionManager.getState().restoreSession().catch(ignoreError);
    return () => sessionManager.getState().session?.stop();
  }, [sessionManager]);

  return (
    <AppProviders services={services} appStores={appStores}>
      <RootNavigator />
    </AppProviders>
  );
}
