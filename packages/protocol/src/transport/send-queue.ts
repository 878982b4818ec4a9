import type { Channel, Fragment } from './fragment';

interface OutgoingFragment extends Fragment {
  /** Set on a message's final fragment. */
  onAcknowledged?: () => void;
}

interface QueuedMessage {
  remainingPayload: Uint8Array;
  onAcknowledged?: () => void;
}

/** The unsent messages of one channel, cut into fragments on demand. */
export class SendQueue {
  private readonly messages: QueuedMessage[] = [];
  byteCount = 0;

  constructor(private readonly channel: Channel) {}

  get isEmpty(): boolean {
    return this.messages.length === 0;
  }

  enqueueMessage(payload: Uint8Array, onAcknowledged?: () => void): void {
    this.messages.push({ remainingPayload: payload, onAcknowledged });
    this.byteCount += payload.length;
  }

  takeFragment(maxPayloadBytes: number): OutgoingFragment {
    const message = this.messages[0];
    if (!message) throw new RangeError(`The ${this.channel} queue is empty`);
    const payload = message.remainingPayload.subarray(0, maxPayloadBytes);
    message.remainingPayload = message.remainingPayload.subarray(payload.length);
    this.byteCount -= payload.length;
    if (message.remainingPayload.length > 0) return { type: this.channel, isFinal: false, payload };

    this.messages.shift();
    return { type: this.channel, isFinal: true, payload, onAcknowledged: message.onAcknowledged };
  }
}
