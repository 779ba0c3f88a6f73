import type { PlatformServices } from '../../src/platform';
import { createSocketPushService } from '../../src/platform/pushService';
import { biometrics } from './biometrics';
import { callAudio } from './callAudio';
import { DateTimePicker } from './DateTimePicker';
import { clipboard, createAppLifecycle, createNetworkMonitor } from './device';
import { links } from './links';
import { createMediaTransfer } from './mediaTransfer';
import { createNotificationCenter } from './notificationCenter';
import { createFakePermissions } from './permissions';
import { createPhotoPicker } from './photoPicker';
import { createScriptedPushService } from './pushService';
import { openSocket } from './socket';
import { keyValueStorage, tokenStorage } from './storage';

/**
 * In `params`, `denied=camera,microphone,notifications` blocks those permissions, and `alerts=scripted`
 * plays sample alerts.
 */
export function createFakeServices(params: URLSearchParams): PlatformServices {
  const permissions = createFakePermissions(params.get('denied')?.split(',') ?? []);
  const notificationCenter = createNotificationCenter(parseInt(params.get('insets') ?? '0'));
  return {
    serverUrl: `${location.origin}/api`,
    httpAdapter: 'xhr',
    openSocket,
    tokenStorage,
    keyValueStorage,
    network: createNetworkMonitor(),
    lifecycle: createAppLifecycle(),
    haptics: { trigger() {} },
    clipboard,
    permissions,
    links,
    biometrics,
    notificationCenter,
    createPushService(transport) {
      const pushService = createSocketPushService(transport, notificationCenter);
      return params.get('alerts') === 'scripted' ? createScriptedPushService(pushService) : pushService;
    },
    photoPicker: createPhotoPicker(permissions),
    mediaTransfer: createMediaTransfer(),
    callAudio,
    DateTimePicker,
    hideSplashScreen: () => document.getElementById('splash-screen')?.remove(),
  };
}
