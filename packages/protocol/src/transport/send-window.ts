import type { Clock } from '../clock';
import { MAX_FRAGMENT_PAYLOAD_BYTES } from '../limits';
import { ProtocolError } from '../protocol-error';
import { BandwidthEstimator } from './bandwidth-estimator';
import { RoundTripFilter } from './round-trip-filter';

/** Fragments are paced so that at most this much waits at the slowest hop, plus one fragment. */
const MAX_BACKLOG_MS = 25;
/** Bytes in flight cover the round trip and this much jitter. Later than that, the link has stalled. */
const JITTER_ALLOWANCE_MS = 50;
/** A control message waits for one whole fragment, so fragments shrink on a slow link. */
const MAX_FRAGMENT_DURATION_MS = 10;
const MIN_FRAGMENT_BYTES = 1024;
// Before the first measurement: 65 ms at 1 Mbit/s, in enough fragments to measure their spacing.
const INITIAL_WINDOW_BYTES = 8 * 1024;
const INITIAL_FRAGMENT_BYTES = 2 * 1024;
const MAX_WINDOW_BYTES = 4 * 1024 * 1024;
/** The fragment header, the authentication tag and the WebSocket header. */
const FRAGMENT_OVERHEAD_BYTES = 21;
/** Clocks and event loops do not resolve a shorter transfer. */
const TIMING_RESOLUTION_MS = 1;

interface UnacknowledgedFragment {
  byteCount: number;
  sentAtMs: number;
  onAcknowledged?: () => void;
}

/** Bounds and paces the video and bulk bytes in flight, because control messages cannot overtake them. */
export class SendWindow {
  private readonly bandwidth = new BandwidthEstimator();
  private readonly roundTrips = new RoundTripFilter();
  private readonly fragments: UnacknowledgedFragment[] = [];
  private acknowledgedCount = 0;
  private lastAcknowledgedAtMs = -Infinity;
  private bytesInFlight = 0;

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
    // A fragment leaves the slowest hop one round trip before its acknowledgement arrives.
    let idleAtMs = this.lastAcknowledgedAtMs - minRoundTripMs;
    let overdueMs: number | null = null;
    for (const { sentAtMs, byteCount } of this.fragments) {
      idleAtMs = Math.max(idleAtMs, sentAtMs) + byteCount / this.bytesPerMs;
      overdueMs ??= nowMs - (idleAtMs + minRoundTripMs);
    }
    // A stall is expected to last as long again.
    const stallMs = (overdueMs ?? 0) > JITTER_ALLOWANCE_MS ? (overdueMs ?? 0) : 0;
    return Math.max(idleAtMs - nowMs, stallMs, 0);
  }

  recordSend(payloadBytes: number, onAcknowledged?: () => void): void {
    const byteCount = payloadBytes + FRAGMENT_OVERHEAD_BYTES;
    this.bytesInFlight += byteCount;
    this.fragments.push({ byteCount, sentAtMs: this.clock.getMonotonicMs(), onAcknowledged });
  }

  recordRoundTrip(roundTripMs: number): void {
    this.roundTrips.recordRoundTrip(roundTripMs, this.clock.getMonotonicMs());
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
    return Math.min(this.bytesPerMs * durationMs, MAX_WINDOW_BYTES);
  }

  private recordDelivery({ byteCount, sentAtMs }: UnacknowledgedFragment): void {
    const nowMs = this.clock.getMonotonicMs();
    this.bytesInFlight -= byteCount;
    this.recordRoundTrip(nowMs - sentAtMs);

    const earliestAtMs = sentAtMs + this.roundTrips.minRoundTripMs;
    if (this.lastAcknowledgedAtMs >= earliestAtMs - TIMING_RESOLUTION_MS) {
      // It waited behind its predecessor, so the gap between their acknowledgements is its transfer.
      this.bandwidth.recordTransfer(byteCount, nowMs - this.lastAcknowledgedAtMs);
    } else {
      this.bandwidth.recordLowerBound(byteCount, nowMs - earliestAtMs + TIMING_RESOLUTION_MS);
    }
    this.lastAcknowledgedAtMs = nowMs;
  }
}
