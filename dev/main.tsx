import { AppRegistry, TextInput } from 'react-native';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';
import type { ReactElement } from 'react';
import { App } from '../src/App';
import { i18n } from '../src/i18n';
import { startApp } from '../src/startApp';
import { createFakeServices } from './fakes';
import { installFontScaling } from './fontScale';
import './preview.css';

// The bottom sheet calls this method, which react-native-web still has under its former name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => TextInput.State.currentlyFocusedField() });

// On the web, the bottom sheet identifies its text inputs through this method, and warns without it.
for (const { prototype } of [HTMLInputElement, HTMLTextAreaElement]) {
  Object.assign(prototype, {
    getScrollableNode() {
      return this;
    },
  });
}

const params = new URLSearchParams(location.search);

const setFontScale = installFontScaling();
setFontScale(Number(params.get('fontScale') ?? 1));

// Lets a screenshot scene switch the language and the text size without leaving the current screen.
Object.assign(window, { i18n, setFontScale });

const services = createFakeServices(params);
const appStores = startApp(services);

// `?insets=47,34` reserves a status bar and a home indicator.
const [top = 0, bottom = 0] = params.get('insets')?.split(',').map(Number) ?? [];
const insets = { top, bottom, left: 0, right: 0 };

function Root(): ReactElement {
  return (
    <SafeAreaProvider>
      <SafeAreaInsetsContext value={insets}>
        <App services={services} appStores={appStores} />
      </SafeAreaInsetsContext>
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent('Lanebell', () => Root);
AppRegistry.runApplication('Lanebell', { rootTag: document.getElementById('root') });
