import type { CreateAxiosDefaults } from 'axios';
import { createContext, useContext, type ComponentType } from 'react';
import type { Biometrics } from './biometrics';
import type { CallAudio } from './callAudio';
import type { DateTimePickerProps } from './dateTimePicker';
import type { AppLifecycle, Clipboard, Haptics, NetworkMonitor } from './device';
import type { LinkSource } from './links';
import type { MediaTransfer, PhotoPicker } from './media';
import type { NotificationCenter } from './notifications';
import type { Permissions } from './permissions';
import type { PushService, PushTransport } from './pushService';
import type { SocketFactory } from './socket';
import type { KeyValueStorage } from './storage';
import type { TokenStorage } from './tokenStorage';

/** Everything that the app needs from the device. The entry point passes it to `<App>`. */
export interface PlatformServices {
  /** Absolute base URL of the API, without a trailing slash. */
  serverUrl: string;
  httpAdapter: CreateAxiosDefaults['adapter'];
  openSocket: SocketFactory;
  tokenStorage: TokenStorage;
  keyValueStorage: KeyValueStorage;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  haptics: Haptics;
  clipboard: Clipboard;
  permissions: Permissions;
  links: LinkSource;
  biometrics: Biometrics;
  notificationCenter: NotificationCenter;
  /** Called once per sign-in. */
  createPushService: (transport: PushTransport) => PushService;
  photoPicker: PhotoPicker;
  mediaTransfer: MediaTransfer;
  callAudio: CallAudio;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  hideSplashScreen: () => void;
}

export const PlatformContext = createContext<PlatformServices | null>(null);

export function usePlatform(): PlatformServices {
  const services = useContext(PlatformContext);
  if (!services) throw new Error('usePlatform requires a PlatformContext provider');
  return services;
}
