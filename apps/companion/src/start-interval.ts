import type { CancelTimer, Clock } from '@remote-mac/protocol';

export function startInterval(clock: Clock, intervalMs: number, callback: () => void): CancelTimer {
  let cancelTimer = clock.startTimer(intervalMs, handleTick);
  function handleTick(): void {
    cancelTimer = clock.startTimer(intervalMs, handleTick);
    callback();
  }
  return () => cancelTimer();
}
