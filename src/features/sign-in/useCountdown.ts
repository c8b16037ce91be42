import { useCallback, useEffect, useState } from 'react';

export const TICK_INTERVAL_MS = 250;

interface Countdown {
  remainingSec: number;
  start: (durationSec: number) => void;
}

/** Follows the clock, since timers stop while the user reads the SMS in another app. */
export function useCountdown(): Countdown {
  const [endTime, setEndTime] = useState(0);
  const [remainingSec, setRemainingSec] = useState(0);
  const isRunning = remainingSec > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(
      () => setRemainingSec(Math.max(0, Math.ceil((endTime - Date.now()) / 1000))),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [endTime, isRunning]);

  const start = useCallback((durationSec: number) => {
    setEndTime(Date.now() + durationSec * 1000);
    setRemainingSec(durationSec);
  }, []);

  return { remainingSec, start };
}
