import { useCallback, useEffect, useState } from 'react';

type GestureName = 'touch' | 'scroll' | 'swipe';

interface GestureLock<Value> {
  displayedValue: Value;
  setGestureActive: (name: GestureName, isActive: boolean) => void;
}

/** Bridges the gap between two taps, and between a touch and the scroll or swipe that takes it over. */
const RELEASE_DELAY_MS = 400;

/** Follows `value`, except that it keeps the previous one while a gesture is active. */
export function useGestureLock<Value>(value: Value): GestureLock<Value> {
  const [activeGesture, setActiveGesture] = useState<GestureName | null>(null);
  const [lock, setLock] = useState<{ value: Value } | null>(null);
  if (activeGesture && !lock) setLock({ value });

  useEffect(() => {
    if (activeGesture || !lock) return undefined;
    const timer = setTimeout(() => setLock(null), RELEASE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [activeGesture, lock]);

  // A scroll or swipe cancels the touch that started it, and that cancellation must not release the lock.
  const setGestureActive = useCallback((name: GestureName, isActive: boolean) => {
    if (isActive) setActiveGesture(name);
    else setActiveGesture((currentName) => (currentName === name ? null : currentName));
  }, []);

  return { displayedValue: lock ? lock.value : value, setGestureActive };
}
