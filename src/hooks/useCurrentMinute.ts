import { useEffect, useState } from 'react';
import { usePlatform } from '../platform';

const MINUTE_MS = 60_000;

/** The current time in epoch milliseconds, updated every minute and on returning to the foreground. */
export function useCurrentMinute(): number {
  const { lifecycle } = usePlatform();
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = (): void => setNowMs(Date.now());
    const timer = setInterval(updateTime, MINUTE_MS);
    const unsubscribe = lifecycle.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [lifecycle]);

  return nowMs;
}
