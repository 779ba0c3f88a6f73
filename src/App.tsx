import type { ReactElement } from 'react';
import { AppProviders } from './AppProviders';
import type { AppStores } from './hooks/useAppStores';
import { RootNavigator } from './navigation/RootNavigator';
import type { PlatformServices } from './platform';

interface Props {
  services: PlatformServices;
  /** The result of `startApp(services)`. */
  appStores: AppStores;
}

export function App({ services, appStores }: Props): ReactElement {
  return (
    <AppProviders services={services} appStores={appStores}>
      <RootNavigator />
    </AppProviders>
  );
}
