import type { PlatformServices } from '../../src/platform';
import { callAudio } from './callAudio';
import { DateTimePicker } from './DateTimePicker';
import { clipboard, createAppLifecycle, createNetworkMonitor } from './device';
import { createMediaTransfer } from './mediaTransfer';
import { createFakePermissions } from './permissions';
import { createPhotoPicker } from './photoPicker';
import { openSocket } from './socket';
import { keyValueStorage, tokenStorage } from './storage';

/** `?denied=camera,microphone,notifications` in `params` blocks those permissions. */
export function createFakeServices(params: URLSearchParams): PlatformServices {
  const permissions = createFakePermissions(params.get('denied')?.split(',') ?? []);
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
    photoPicker: createPhotoPicker(permissions),
    mediaTransfer: createMediaTransfer(),
    callAudio,
    DateTimePicker,
    hideSplashScreen() {},
  };
}
