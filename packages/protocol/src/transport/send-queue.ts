import { MAX_FRAGMENT_PAYLOAD_BYTES } from '../limits';
import type { Channel, Fragment } from './fragment';

export interface OutgoingFragment extends Fragment {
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

  enqueueMessage(payload: Uint8Array, onAcknowledged?: () => void): void {
    this.messages.push({ remainingPayload: payload, onAcknowledged });
    this.byteCount += payload.length;
  }

  takeFragment(): OutgoingFragment | null {
    const message = this.messages[0];
    if (!message) return null;
    const payload = message.remainingPayload.subarray(0, MAX_FRAGMENT_PAYLOAD_BYTES);
    message.remainingPayload = message.remainingPayload.subarray(payload.length);
    this.byteCount -= payload.length;
    if (message.remainingPayload.length > 0) return { type: this.channel, isFinal: false, payload };

    this.messages.shift();
    return { type: this.channel, isFinal: true, payload, onAcknowledged: message.onAcknowledged };
  }
}
