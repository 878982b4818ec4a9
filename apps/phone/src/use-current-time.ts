import { useEffect, useState } from 'react';

import { useServices } from './contexts';

/** Milliseconds since the Unix epoch, updated every `intervalMs` while `isRunning`. */
export function useCurrentTime(intervalMs: number, isRunning: boolean = true): number {
  const { clock } = useServices();
  const [nowEpochMs, setNowEpochMs] = useState(() => clock.getEpochMs());
  useEffect(() => {
    if (!isRunning) return;
    const delayMs = Math.min(intervalMs, nowEpochMs + intervalMs - clock.getEpochMs());
    return clock.startTimer(Math.max(0, delayMs), () => setNowEpochMs(clock.getEpochMs()));
  }, [clock, intervalMs, isRunning, nowEpochMs]);
  return nowEpochMs;
}
