import { useIsForeground } from './useIsForeground';
import { useSessionStore } from './useSession';

/** False in the background and behind the unlock screen. */
export function useIsAppVisible(): boolean {
  const isLocked = useSessionStore('lock', (state) => state.isLocked);
  return useIsForeground() && !isLocked;
}
