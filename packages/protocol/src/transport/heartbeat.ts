import type { CancelTimer, Clock } from '../clock';
import { HEARTBEAT_TIMEOUT_MS } from '../limits';

const PING_INTERVAL_MS = 1000;
const MIN_EXTRA_PING_INTERVAL_MS = 500;

interface HeartbeatListener {
  sendPing(pingId: number): void;
  onRoundTrip(roundTripMs: number): void;
  onTimeout(): void;
}

/** Measures the round trip, and detects a peer that sends nothing. */
export class Heartbeat {
  roundTripMs: number | null = null;
  private lastPing = { id: 0, sentAtMs: -Infinity, isAnswered: true };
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
    if (pingId !== this.lastPing.id || this.lastPing.isAnswered) return;
    this.lastPing.isAnswered = true;
    this.roundTripMs = this.clock.getMonotonicMs() - this.lastPing.sentAtMs;
    this.listener.onRoundTrip(this.roundTripMs);
  }

  /** Pings between ticks, unless a ping is recent or unanswered. */
  requestMeasurement(): void {
    const elapsedMs = this.clock.getMonotonicMs() - this.lastPing.sentAtMs;
    if (this.lastPing.isAnswered && elapsedMs >= MIN_EXTRA_PING_INTERVAL_MS) this.sendPing();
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
    this.sendPing();
  }

  private sendPing(): void {
    const sentAtMs = this.clock.getMonotonicMs();
    this.lastPing = { id: this.lastPing.id + 1, sentAtMs, isAnswered: false };
    this.listener.sendPing(this.lastPing.id);
  }
}
