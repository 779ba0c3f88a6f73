import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createNativeServices } from './src/platform/native';
import { startApp } from './src/startApp';

const services = createNativeServices();
const appStores = startApp(services);

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} appStores={appStores} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(appName, () => Root);
