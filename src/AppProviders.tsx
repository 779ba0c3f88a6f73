import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { AppStoresContext, type AppStores } from './hooks/useAppStores';
import { SessionContext } from './hooks/useSession';
import { i18n } from './i18n';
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
              <I18nextProvider i18n={i18n}>
                <ThemeProvider preference={appearance}>{children}</ThemeProvider>
              </I18nextProvider>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </SessionContext>
      </AppStoresContext>
    </PlatformContext>
  );
}
