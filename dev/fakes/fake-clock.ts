import type { CancelTimer, Clock } from '@remote-mac/protocol';

interface Timer {
  dueMs: number;
  callback: () => void;
}

const DEFAULT_START_EPOCH_MS = Date.UTC(2027, 0, 10, 12);
/** Enough turns for any promise chain that does not wait for I/O. */
const MICROTASK_TURN_COUNT = 100;

/** A clock that moves only when told to. */
export class FakeClock implements Clock {
  private elapsedMs = 0;
  private readonly timers = new Set<Timer>();

  constructor(private readonly startEpochMs: number = DEFAULT_START_EPOCH_MS) {}

  get pendingTimerCount(): number {
    return this.timers.size;
  }

  getEpochMs(): number {
    return this.startEpochMs + this.elapsedMs;
  }

  getMonotonicMs(): number {
    return this.elapsedMs;
  }

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    const timer = { dueMs: this.elapsedMs + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Fires due timers in order, and lets promise callbacks run after each. */
  async advanceTime(durationMs: number): Promise<void> {
    const endMs = this.elapsedMs + durationMs;
    await flushMicrotasks();
    for (let timer = this.findNextTimer(endMs); timer; timer = this.findNextTimer(endMs)) {
      this.timers.delete(timer);
      this.elapsedMs = Math.max(this.elapsedMs, timer.dueMs);
      timer.callback();
      await flushMicrotasks();
    }
    this.elapsedMs = endMs;
  }

  /** Moves time without firing timers, as a suspended process experiences it. */
  skipTime(durationMs: number): void {
    this.elapsedMs += durationMs;
  }

  private findNextTimer(endMs: number): Timer | undefined {
    let nextTimer: Timer | undefined;
    for (const timer of this.timers) {
      if (timer.dueMs <= endMs && timer.dueMs < (nextTimer?.dueMs ?? Infinity)) nextTimer = timer;
    }
    return nextTimer;
  }
}

async function flushMicrotasks(): Promise<void> {
  for (let turn = 0; turn < MICROTASK_TURN_COUNT; turn += 1) await Promise.resolve();
}
