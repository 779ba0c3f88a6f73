import type { AppStores } from './hooks/useAppStores';
import type { PlatformServices } from './platform';
import { createPreferenceStore } from './store/preferenceStore';
import { createSessionManager } from './sync/sessionManager';
import { ignoreError } from './utils/ignoreError';

/**
 * Creates the app's stores and resumes the stored session. They belong to the process, not to `<App>`:
 * Android unmounts the UI when the app is swiped away, while the foreground service still delivers alerts.
 */
export function startApp(services: PlatformServices): AppStores {
  const sessionManager = createSessionManager(services);
  // If the stored session cannot be read, the user signs in again.
  sessionManager.getState().restoreSession().catch(ignoreError);
  return { sessionManager, preferences: createPreferenceStore(services.keyValueStorage) };
}
