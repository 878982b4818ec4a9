export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time since the Unix epoch. It can jump. */
  getEpochMs(): number;
  /** Time since an arbitrary origin, for measuring durations. */
  getMonotonicMs(): number;
  startTimer(delayMs: number, callback: () => void): CancelTimer;
}

export const systemClock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startTimer(delayMs, callback) {
    const handle = setTimeout(callback, delayMs);
    return () => clearTimeout(handle);
  },
};
