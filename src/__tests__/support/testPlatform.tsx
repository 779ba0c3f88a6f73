import { TextInput } from 'react-native';
import { createFakePermissions } from '../../../dev/fakes/permissions';
import type { PlatformServices } from '../../platform';
import type { DateTimePickerProps } from '../../platform/dateTimePicker';
import type { MediaTransfer } from '../../platform/media';
import type { NotificationTarget } from '../../platform/notifications';
import { createSocketPushService } from '../../platform/pushService';
import type { KeyValueStorage } from '../../platform/storage';
import { createTokenStorage } from '../../platform/tokenStorage';
import { createBufferedEmitter } from '../../utils/bufferedEmitter';
import { createEmitter } from '../../utils/emitter';
import { createObservable } from '../../utils/observable';
import type { FakeApi } from './fakeApi';

function createMemoryStorage(): KeyValueStorage {
  const valuesByKey = new Map<string, string>();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => void valuesByKey.set(key, value),
    removeItem: async (key) => void valuesByKey.delete(key),
    getAllKeys: async () => [...valuesByKey.keys()],
  };
}

function createMediaTransfer(api: FakeApi): MediaTransfer {
  return {
    async uploadPhoto({ headers, photoUri }) {
      const { status, data } = await api.handleRequest('POST /media', headers.Authorization, {
        body: { photoUri },
      });
      return { status, body: JSON.stringify(data) };
    },
    downloadFile: async () => ({ status: 200, body: '' }),
    findCachedFile: async (fileName) => `file:///cache/${fileName}`,
    openFile: jest.fn(async () => {}),
    clearCache: async () => {},
  };
}

/** Changing the text of this input confirms that value. */
function DateTimePicker({ title, value, onConfirm }: DateTimePickerProps) {
  return <TextInput testID="date-time-picker" aria-label={title} value={value} onChangeText={onConfirm} />;
}

export function createTestPlatform(api: FakeApi, overrides: Partial<PlatformServices> = {}) {
  const isOnline = createObservable(true);
  const isForeground = createObservable(true);
  const urls = createEmitter<string>();
  const presses = createBufferedEmitter<NotificationTarget>();
  const services: PlatformServices = {
    serverUrl: 'http://api.test',
    httpAdapter: api.httpAdapter,
    openSocket: api.openSocket,
    tokenStorage: createTokenStorage(createMemoryStorage()),
    keyValueStorage: createMemoryStorage(),
    network: { isOnline: isOnline.get, subscribe: isOnline.subscribe },
    lifecycle: { isForeground: isForeground.get, subscribe: isForeground.subscribe },
    haptics: { trigger: jest.fn() },
    clipboard: { copyText: jest.fn() },
    permissions: createFakePermissions(),
    links: { getInitialUrl: jest.fn(async () => null), subscribe: urls.subscribe },
    biometrics: { getBiometryType: jest.fn(async () => 'FaceID'), authenticate: jest.fn(async () => true) },
    notificationCenter: {
      displayNotification: jest.fn(async () => true),
      cancelNotification: jest.fn(async () => {}),
      cancelAllNotifications: jest.fn(async () => {}),
      subscribeToPresses: presses.subscribe,
      startBackgroundService: jest.fn(() => () => {}),
    },
    createPushService: (transport) => createSocketPushService(transport, services.notificationCenter),
    photoPicker: {
      pickPhotos: jest.fn(),
      deletePhoto: jest.fn(async () => {}),
    },
    callAudio: { openConnection: jest.fn(), startRingtone: jest.fn(() => () => {}) },
    mediaTransfer: createMediaTransfer(api),
    DateTimePicker,
    hideSplashScreen() {},
    ...overrides,
  };

  function setOnline(value: boolean) {
    api.state.isReachable = value;
    isOnline.set(value);
  }

  return {
    ...services,
    setOnline,
    setForeground: isForeground.set,
    openUrl: urls.emit,
    pressNotification: presses.emit,
  };
}

export type TestPlatform = ReturnType<typeof createTestPlatform>;
