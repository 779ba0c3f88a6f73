import { useSyncExternalStore } from 'react';
import { usePlatform } from '../platform';

export function useIsForeground(): boolean {
  const { lifecycle } = usePlatform();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.isForeground);
}
