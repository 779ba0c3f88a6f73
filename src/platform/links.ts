import type { Unsubscribe } from './device';

/** The `lanebell://` URLs that the system hands to the app. */
export interface LinkSource {
  /** The URL that launched the app, or null. */
  getInitialUrl: () => Promise<string | null>;
  subscribe: (listener: (url: string) => void) => Unsubscribe;
}
