import type { PermissionName, Permissions, PermissionStatus } from '../../src/platform/permissions';

/** Grants every permission except `blockedNames`. Opening the settings grants those too. */
export function createFakePermissions(blockedNames: string[] = []): Permissions {
  const blockedPermissions = new Set(blockedNames);

  function getStatus(name: PermissionName): Promise<PermissionStatus> {
    return Promise.resolve(blockedPermissions.has(name) ? 'blocked' : 'granted');
  }

  return {
    checkPermission: getStatus,
    requestPermission: getStatus,
    openSettings: () => Promise.resolve(blockedPermissions.clear()),
  };
}
