import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { AppStoresContext, type AppStores } from './hooks/useAppStores';
import { SessionContext } from './hooks/useSession';
import { PlatformContext, type PlatformServices } from './platform';
import { ThemeProvider } from './theme';

interface Props {
  services: PlatformServices;
  appStores: AppStores;
  children: ReactNode;
}

export function AppProviders({ services, appStores, children }: Props): ReactElement {
  const session = useStore(appStores.sessionManager, (state) => state.session);
  const appearance = useStore(appStores.preferences, (state) => state.appearance);

  return (
    <PlatformContext value={services}>
      <AppStoresContext value={appStores}>
        <SessionContext value={session}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ThemeProvider preference={appearance}>{children}</ThemeProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </SessionContext>
      </AppStoresContext>
    </PlatformContext>
  );
}
