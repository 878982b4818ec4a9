import type { Clock } from '../clock';
import { MAX_FRAGMENT_PAYLOAD_BYTES } from '../limits';
import { ProtocolError } from '../protocol-error';
import { BandwidthEstimator } from './bandwidth-estimator';
import { MedianFilter } from './median-filter';
import { RoundTripFilter } from './round-trip-filter';

/** Fragments are paced so that at most this much waits at the slowest hop, plus one fragment. */
const MAX_BACKLOG_MS = 20;
/** Bytes in flight cover the round trip and this much jitter. */
const JITTER_ALLOWANCE_MS = 50;
/** An acknowledgement later than this shows a stall, or an estimate that is too high. */
const MAX_OVERDUE_MS = 30;
/** Fragments shrink on a slow link, so that a frame has several whose spacing can be measured. */
const MAX_FRAGMENT_DURATION_MS = 3;
const MIN_FRAGMENT_BYTES = 1024;
// Before the first measurement: 65 ms at 1 Mbit/s, in enough fragments to measure their spacing.
const INITIAL_WINDOW_BYTES = 8 * 1024;
const INITIAL_FRAGMENT_BYTES = 2 * 1024;
/** The first estimate can be far too high, so each delivered byte widens the window by only this. */
const SLOW_START_GAIN = 1.5;
const MAX_WINDOW_BYTES = 4 * 1024 * 1024;
/** The fragment header, the authentication tag and the WebSocket header. */
const FRAGMENT_OVERHEAD_BYTES = 21;
/** Clocks and event loops do not resolve a shorter transfer. */
const TIMING_RESOLUTION_MS = 1;
/** A fragment behind at least this backlog that arrives early shows that the link is faster. */
const MIN_PROBE_BACKLOG_MS = 8;
const PROBE_GAIN = 1.25;
/** A larger typical delay is a queue or a longer path. */
const MAX_JITTER_MS = 10;

interface UnacknowledgedFragment {
  byteCount: number;
  sentAtMs: number;
  wasLinkIdle: boolean;
  /** Estimated, including this fragment. */
  backlogMs: number;
  /** The estimate when it was sent. */
  bytesPerMs: number;
  onAcknowledged?: () => void;
}

/** Bounds and paces the video and bulk bytes in flight, because control messages cannot overtake them. */
export class SendWindow {
  private readonly bandwidth = new BandwidthEstimator();
  private readonly roundTrips = new RoundTripFilter();
  private readonly fragments: UnacknowledgedFragment[] = [];
  /** How much longer than the minimum a ping takes. */
  private readonly jitter = new MedianFilter();
  private backlogAtPingMs = 0;
  private acknowledgedCount = 0;
  private lastAcknowledgedAtMs = -Infinity;
  private bytesInFlight = 0;
  private deliveredBytes = 0;

  constructor(private readonly clock: Clock) {}

  get bytesPerMs(): number {
    return this.bandwidth.bytesPerMs;
  }

  get maxFragmentBytes(): number {
    if (!this.bandwidth.hasMeasurement) return INITIAL_FRAGMENT_BYTES;
    const byteCount = Math.round(this.bytesPerMs * MAX_FRAGMENT_DURATION_MS);
    return Math.min(Math.max(byteCount, MIN_FRAGMENT_BYTES), MAX_FRAGMENT_PAYLOAD_BYTES);
  }

  /** The time until the next fragment may be written. Infinite until an acknowledgement arrives. */
  getSendDelayMs(): number {
    if (this.bytesInFlight >= this.getWindowBytes()) return Infinity;
    return Math.max(0, this.getBacklogMs() - MAX_BACKLOG_MS);
  }

  /** The time that the slowest hop needs for the fragments written so far. */
  getBacklogMs(): number {
    const nowMs = this.clock.getMonotonicMs();
    const { minRoundTripMs } = this.roundTrips;
    const oldest = this.fragments[0];
    if (!oldest) return 0;
    const overdueMs = nowMs - (oldest.sentAtMs + oldest.backlogMs + minRoundTripMs);
    // The link has stalled or slowed, so the estimate is void. Expect the delay to last as long again.
    if (overdueMs > MAX_OVERDUE_MS) return overdueMs;

    // A fragment leaves the slowest hop one round trip before its acknowledgement arrives.
    let idleAtMs = this.lastAcknowledgedAtMs - minRoundTripMs;
    for (const { sentAtMs, byteCount } of this.fragments) {
      idleAtMs = Math.max(idleAtMs, sentAtMs) + byteCount / this.bytesPerMs;
    }
    return Math.max(idleAtMs - nowMs, 0);
  }

  recordSend(payloadBytes: number, onAcknowledged?: () => void): void {
    const byteCount = payloadBytes + FRAGMENT_OVERHEAD_BYTES;
    this.bytesInFlight += byteCount;
    const sentAtMs = this.clock.getMonotonicMs();
    const wasLinkIdle = this.fragments.length === 0;
    const { bytesPerMs } = this;
    const backlogMs = this.getBacklogMs() + byteCount / bytesPerMs;
    this.fragments.push({
      byteCount,
      sentAtMs,
      wasLinkIdle,
      backlogMs,
      bytesPerMs,
      onAcknowledged,
    });
  }

  recordPing(): void {
    this.backlogAtPingMs = this.getBacklogMs();
  }

  recordPong(roundTripMs: number): void {
    this.roundTrips.recordRoundTrip(roundTripMs);
    const expectedMs = this.roundTrips.minRoundTripMs + this.backlogAtPingMs;
    this.jitter.recordSample(Math.max(0, roundTripMs - expectedMs));
  }

  /** `receivedCount` is the peer's total of video and bulk fragments, modulo 2^32. */
  recordAcknowledgement(receivedCount: number): void {
    const newCount = (receivedCount - this.acknowledgedCount) >>> 0;
    if (newCount > this.fragments.length) {
      throw new ProtocolError(
        `Peer acknowledged ${newCount} of ${this.fragments.length} fragments`,
      );
    }
    this.acknowledgedCount = receivedCount;
    const fragments = this.fragments.splice(0, newCount);
    for (const fragment of fragments) this.recordDelivery(fragment);
    for (const fragment of fragments) fragment.onAcknowledged?.();
  }

  private getWindowBytes(): number {
    if (!this.bandwidth.hasMeasurement) return INITIAL_WINDOW_BYTES;
    const durationMs = this.roundTrips.minRoundTripMs + JITTER_ALLOWANCE_MS;
    const slowStartBytes = INITIAL_WINDOW_BYTES + SLOW_START_GAIN * this.deliveredBytes;
    return Math.min(this.bytesPerMs * durationMs, slowStartBytes, MAX_WINDOW_BYTES);
  }

  private recordDelivery(fragment: UnacknowledgedFragment): void {
    const nowMs = this.clock.getMonotonicMs();
    const roundTripMs = nowMs - fragment.sentAtMs;
    if (fragment.wasLinkIdle) this.roundTrips.recordIdleRoundTrip(roundTripMs, nowMs);
    else this.roundTrips.recordRoundTrip(roundTripMs);
    this.measureBandwidth(fragment, nowMs);
    this.bytesInFlight -= fragment.byteCount;
    this.deliveredBytes += fragment.byteCount;
    this.lastAcknowledgedAtMs = nowMs;
  }

  /** Delays that jitter can explain never lower the estimate, or smaller frames would lower it again. */
  private measureBandwidth(fragment: UnacknowledgedFragment, nowMs: number): void {
    const { byteCount, sentAtMs, backlogMs, bytesPerMs } = fragment;
    const jitterMs = Math.min(this.jitter.median ?? 0, MAX_JITTER_MS);
    const unqueuedAtMs = sentAtMs + this.roundTrips.minRoundTripMs + jitterMs;

    if (this.lastAcknowledgedAtMs >= unqueuedAtMs + 2 * jitterMs - TIMING_RESOLUTION_MS) {
      // It waited behind its predecessor, so the gap between their acknowledgements is its transfer.
      this.bandwidth.recordTransfer(byteCount, nowMs - this.lastAcknowledgedAtMs, jitterMs);
    } else if (
      backlogMs >= MIN_PROBE_BACKLOG_MS &&
      (nowMs - unqueuedAtMs) * PROBE_GAIN < backlogMs
    ) {
      this.bandwidth.recordTransfer(byteCount, byteCount / (bytesPerMs * PROBE_GAIN), jitterMs);
    }
  }
}
