import type { CancelTimer, Clock } from '../clock';
import { HEARTBEAT_TIMEOUT_MS } from '../limits';

const PING_INTERVAL_MS = 1000;

interface HeartbeatListener {
  sendPing(pingId: number): void;
  onTimeout(): void;
}

/** Measures the round trip, and detects a peer that sends nothing. */
export class Heartbeat {
  roundTripMs: number | null = null;
  private lastPing = { id: 0, sentAtMs: 0 };
  // Counted in ticks, not elapsed time: after this process stalls, unread fragments may be waiting.
  private silentTickCount = 0;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly listener: HeartbeatListener,
  ) {}

  start(): void {
    this.stop();
    this.silentTickCount = 0;
    this.scheduleTick();
  }

  stop(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }

  recordActivity(): void {
    this.silentTickCount = 0;
  }

  recordPong(pingId: number): void {
    if (pingId !== this.lastPing.id) return;
    this.roundTripMs = this.clock.getMonotonicMs() - this.lastPing.sentAtMs;
  }

  private scheduleTick(): void {
    this.cancelTimer = this.clock.startTimer(PING_INTERVAL_MS, () => this.handleTick());
  }

  private handleTick(): void {
    this.silentTickCount += 1;
    if (this.silentTickCount * PING_INTERVAL_MS >= HEARTBEAT_TIMEOUT_MS) {
      this.listener.onTimeout();
      return;
    }
    this.scheduleTick();
    this.lastPing = { id: this.lastPing.id + 1, sentAtMs: this.clock.getMonotonicMs() };
    this.listener.sendPing(this.lastPing.id);
  }
}
