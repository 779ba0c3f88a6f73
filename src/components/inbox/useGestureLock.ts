import { useCallback, useEffect, useMemo, useState } from 'react';
import { compareByActivity } from '../../store/conversationStore';
import type { InboxEntry } from '../../store/inboxEntries';

type GestureName = 'touch' | 'scroll' | 'swipe';

interface GestureLock {
  displayedEntries: InboxEntry[];
  setGestureActive: (name: GestureName, isActive: boolean) => void;
}

/** Bridges the gap between two taps, and between a touch and the scroll or swipe that takes it over. */
const RELEASE_DELAY_MS = 400;
/** Android reports no end of a scroll that pull to refresh takes over. */
const GESTURE_TIMEOUT_MS = 5000;

/** A further page moves no visible row, so it need not wait for the end of a scroll. */
function appendOlderEntries(lockedEntries: InboxEntry[], entries: InboxEntry[]): InboxEntry[] {
  const lastEntry = lockedEntries.at(-1);
  if (!lastEntry) return entries;
  return [
    ...lockedEntries,
    ...entries.filter(({ conversation }) => compareByActivity(lastEntry.conversation, conversation) < 0),
  ];
}

/** Follows `entries`, except that no row moves or changes while a gesture is active. */
export function useGestureLock(entries: InboxEntry[]): GestureLock {
  const [activeGesture, setActiveGesture] = useState<GestureName | null>(null);
  const [lockedEntries, setLockedEntries] = useState<InboxEntry[] | null>(null);
  if (activeGesture && !lockedEntries) setLockedEntries(entries);

  useEffect(() => {
    if (!lockedEntries) return undefined;
    const timer = activeGesture
      ? setTimeout(() => setActiveGesture(null), GESTURE_TIMEOUT_MS)
      : setTimeout(() => setLockedEntries(null), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [activeGesture, lockedEntries]);

  // A scroll or swipe cancels the touch that started it, and that cancellation must not release the lock.
  const setGestureActive = useCallback((name: GestureName, isActive: boolean) => {
    if (isActive) setActiveGesture(name);
    else setActiveGesture((currentName) => (currentName === name ? null : currentName));
  }, []);

  const displayedEntries = useMemo(
    () => (lockedEntries ? appendOlderEntries(lockedEntries, entries) : entries),
    [lockedEntries, entries],
  );
  return { displayedEntries, setGestureActive };
}
