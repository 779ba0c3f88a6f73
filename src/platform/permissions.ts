export type PermissionName = 'camera' | 'microphone' | 'notifications';

/** `requestable` can still show the system prompt; `blocked` can only be changed in system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface Permissions {
  checkPermission: (name: PermissionName) => Promise<PermissionStatus>;
  requestPermission: (name: PermissionName) => Promise<PermissionStatus>;
  openSettings: () => Promise<void>;
}
