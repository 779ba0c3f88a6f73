import BootSplash from 'react-native-bootsplash';
import Config from 'react-native-config';
import type { PlatformServices } from '..';
import { createSocketPushService } from '../pushService';
import { biometrics } from './biometrics';
import { callAudio } from './callAudio';
import { DateTimePicker } from './DateTimePicker';
import { clipboard, createAppLifecycle, createNetworkMonitor, haptics } from './device';
import { links } from './links';
import { mediaTransfer } from './mediaTransfer';
import { createNotificationCenter } from './notificationCenter';
import { permissions } from './permissions';
import { photoPicker } from './photoPicker';
import { openSocket } from './socket';
import { keyValueStorage, tokenStorage } from './storage';

function getServerUrl(): string {
  if (!Config.SERVER_URL) throw new Error('SERVER_URL is not set in the .env file of this build');
  if (!__DEV__ && !Config.SERVER_URL.startsWith('https://')) {
    throw new Error(`SERVER_URL must use https in a release build, but is ${Config.SERVER_URL}`);
  }
  return Config.SERVER_URL.replace(/\/+$/, '');
}

export function createNativeServices(): PlatformServices {
  const notificationCenter = createNotificationCenter();
  return {
    serverUrl: getServerUrl(),
    httpAdapter: 'xhr',
    openSocket,
    tokenStorage,
    keyValueStorage,
    network: createNetworkMonitor(),
    lifecycle: createAppLifecycle(),
    haptics,
    clipboard,
    permissions,
    links,
    biometrics,
    notificationCenter,
    createPushService: (transport) => createSocketPushService(transport, notificationCenter),
    photoPicker,
    mediaTransfer,
    callAudio,
    DateTimePicker,
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
  };
}
