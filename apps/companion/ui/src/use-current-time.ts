import { useEffect, useState } from 'react';

/** Milliseconds since the Unix epoch, refreshed every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const [nowEpochMs, setNowEpochMs] = useState(Date.now);
  useEffect(() => {
    const handle = setInterval(() => setNowEpochMs(Date.now()), intervalMs);
    return () => clearInterval(handle);
  }, [intervalMs]);
  return nowEpochMs;
}

const COUNTDOWN_INTERVAL_MS = 250;

export function useRemainingSeconds(deadlineEpochMs: number): number {
  const nowEpochMs = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  return Math.max(0, Math.round((deadlineEpochMs - nowEpochMs) / 1000));
}
