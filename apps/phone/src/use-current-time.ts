import { useEffect, useState } from 'react';

import { useServices } from './contexts';

/** Milliseconds since the Unix epoch, updated every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useServices();
  const [nowEpochMs, setNowEpochMs] = useState(() => clock.getEpochMs());
  useEffect(
    () => clock.startTimer(intervalMs, () => setNowEpochMs(clock.getEpochMs())),
    [clock, intervalMs, nowEpochMs],
  );
  return nowEpochMs;
}
