import { useEffect, useState } from 'react';

interface Countdown {
  remainingSec: number;
  startCountdown: (durationSec: number) => void;
}

/** Counts from the clock, not from timer ticks, which stop while the app is in the background. */
export function useCountdown(initialDurationSec = 0): Countdown {
  const [endTimeMs, setEndTimeMs] = useState(() => Date.now() + initialDurationSec * 1000);
  const [remainingSec, setRemainingSec] = useState(initialDurationSec);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setRemainingSec(Math.max(0, Math.round((endTimeMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [isRunning, endTimeMs]);

  function startCountdown(durationSec: number): void {
    setEndTimeMs(Date.now() + durationSec * 1000);
    setRemainingSec(durationSec);
  }

  return { remainingSec, startCountdown };
}
