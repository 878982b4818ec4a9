import type { Clock } from '../clock';
import { MAX_FRAGMENT_PAYLOAD_BYTES } from '../limits';
import { ProtocolError } from '../protocol-error';

const INITIAL_BYTES_PER_MS = 1250;
const MAX_QUEUEING_DELAY_MS = 50;
const MIN_WINDOW_BYTES = MAX_FRAGMENT_PAYLOAD_BYTES;
const MAX_WINDOW_BYTES = 4 * 1024 * 1024;

interface UnacknowledgedFragment {
  byteCount: number;
  sentAtMs: number;
  bytesInFlightAtSend: number;
  onAcknowledged?: () => void;
}

/** Bounds the video and bulk bytes in flight, because control messages cannot overtake them. */
export class SendWindow {
  private readonly fragments: UnacknowledgedFragment[] = [];
  private acknowledgedCount = 0;
  bytesInFlight = 0;
  bytesPerMs = INITIAL_BYTES_PER_MS;
  minRoundTripMs: number | null = null;

  constructor(private readonly clock: Clock) {}

  get isOpen(): boolean {
    const windowBytes = this.bytesPerMs * ((this.minRoundTripMs ?? 0) + MAX_QUEUEING_DELAY_MS);
    return this.bytesInFlight < Math.min(Math.max(windowBytes, MIN_WINDOW_BYTES), MAX_WINDOW_BYTES);
  }

  recordSend(byteCount: number, onAcknowledged?: () => void): void {
    this.bytesInFlight += byteCount;
    const sentAtMs = this.clock.getMonotonicMs();
    this.fragments.push({
      byteCount,
      sentAtMs,
      bytesInFlightAtSend: this.bytesInFlight,
      onAcknowledged,
    });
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
    for (const fragment of this.fragments.splice(0, newCount)) {
      this.bytesInFlight -= fragment.byteCount;
      this.updateEstimate(fragment);
      fragment.onAcknowledged?.();
    }
  }

  private updateEstimate({ sentAtMs, bytesInFlightAtSend }: UnacknowledgedFragment): void {
    const roundTripMs = Math.max(this.clock.getMonotonicMs() - sentAtMs, 1);
    this.minRoundTripMs = Math.min(this.minRoundTripMs ?? roundTripMs, roundTripMs);
    const sampleBytesPerMs = bytesInFlightAtSend / roundTripMs;
    const isCongested = roundTripMs > this.minRoundTripMs + MAX_QUEUEING_DELAY_MS;
    // Without queueing the sender was the limit, so a sample is only a lower bound.
    this.bytesPerMs = isCongested
      ? (this.bytesPerMs + sampleBytesPerMs) / 2
      : Math.max(this.bytesPerMs, sampleBytesPerMs);
  }
}
