import { Platform } from 'react-native';
import * as NativePermissions from 'react-native-permissions';
import type { Permissions, PermissionStatus } from '../permissions';

const { ANDROID, IOS } = NativePermissions.PERMISSIONS;

const NATIVE_NAMES =
  Platform.OS === 'ios'
    ? { camera: IOS.CAMERA, microphone: IOS.MICROPHONE }
    : { camera: ANDROID.CAMERA, microphone: ANDROID.RECORD_AUDIO };

const STATUSES: Record<NativePermissions.PermissionStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

export const permissions: Permissions = {
  async checkPermission(name) {
    if (name === 'notifications') return STATUSES[(await NativePermissions.checkNotifications()).status];
    return STATUSES[await NativePermissions.check(NATIVE_NAMES[name])];
  },
  async requestPermission(name) {
    if (name === 'notifications') {
      return STATUSES[(await NativePermissions.requestNotifications(['alert', 'badge', 'sound'])).status];
    }
    const status = STATUSES[await NativePermissions.request(NATIVE_NAMES[name])];
    // From Android 12, a call uses a Bluetooth headset only with this permission. The call works without it.
    if (Platform.OS === 'android' && name === 'microphone' && status === 'granted') {
      await NativePermissions.request(ANDROID.BLUETOOTH_CONNECT);
    }
    return status;
  },
  openSettings: () => NativePermissions.openSettings(),
};
