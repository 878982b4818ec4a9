import type { CancelTimer, Clock } from '../clock';
import { MAX_FRAGMENT_PAYLOAD_BYTES, MAX_MESSAGE_BYTES } from '../limits';
import type { TransportCiphers } from '../noise/handshake';
import { ProtocolError } from '../protocol-error';
import {
  decodeCounter,
  decodeFragment,
  encodeCounter,
  encodeFragment,
  type Channel,
  type Fragment,
} from './fragment';
import { Heartbeat } from './heartbeat';
import { Reassembler } from './reassembler';
import { SendQueue } from './send-queue';
import { SendWindow } from './send-window';

/** Per channel. A peer that lets more accumulate is not reading, and is disconnected. */
const MAX_QUEUED_BYTES = 2 * MAX_MESSAGE_BYTES;

export type LinkFailure =
  | { type: 'protocolError'; error: ProtocolError }
  | { type: 'heartbeatTimeout' }
  | { type: 'sendQueueFull' };

export interface LinkListener {
  /** Throwing `ProtocolError` closes the link. */
  onMessage(channel: Channel, payload: Uint8Array): void;
  /** The link has closed itself and its socket. */
  onFailure(failure: LinkFailure): void;
}

export interface LinkEstimate {
  /** The rate of the slowest hop. */
  bytesPerMs: number;
  /** The time until that hop has carried every video and bulk byte written, and all queued video. */
  backlogMs: number;
}

export interface SecureLinkOptions {
  ciphers: Pick<TransportCiphers, 'sendCipher' | 'receiveCipher'>;
  socket: { send(bytes: Uint8Array): void; close(): void };
  clock: Clock;
  listener: LinkListener;
}

/** Three ordered, encrypted message channels over one socket, after the handshake. */
export class SecureLink {
  private readonly queues = {
    control: new SendQueue('control'),
    video: new SendQueue('video'),
    bulk: new SendQueue('bulk'),
  };
  private readonly reassemblers = {
    control: new Reassembler(),
    video: new Reassembler(),
    bulk: new Reassembler(),
  };
  private readonly heartbeat: Heartbeat;
  private readonly sendWindow: SendWindow;
  private cancelPacingTimer: CancelTimer | null = null;
  private receivedFragmentCount = 0;
  private isBulkTurn = false;
  private isClosed = false;

  constructor(private readonly options: SecureLinkOptions) {
    this.sendWindow = new SendWindow(options.clock);
    this.heartbeat = new Heartbeat(options.clock, {
      sendPing: (pingId) => {
        this.sendWindow.recordPing();
        this.writeCounter('ping', pingId);
      },
      onRoundTrip: (roundTripMs) => this.sendWindow.recordPong(roundTripMs),
      onTimeout: () => this.failLink({ type: 'heartbeatTimeout' }),
    });
    this.heartbeat.start();
  }

  /** Of the latest heartbeat. */
  get roundTripMs(): number | null {
    return this.heartbeat.roundTripMs;
  }

  getEstimate(): LinkEstimate {
    const { bytesPerMs } = this.sendWindow;
    const queuedMs = this.queues.video.byteCount / bytesPerMs;
    return { bytesPerMs, backlogMs: this.sendWindow.getBacklogMs() + queuedMs };
  }

  /**
   * Control messages are written at once. Video and bulk wait for the send window, and call
   * `onAcknowledged` when the peer has all of the message. A closed link drops the message.
   */
  sendMessage(channel: Channel, payload: Uint8Array, onAcknowledged?: () => void): void {
    if (payload.length > MAX_MESSAGE_BYTES) {
      throw new RangeError(`payload of ${payload.length} bytes exceeds ${MAX_MESSAGE_BYTES}`);
    }
    if (this.isClosed) return;
    if (this.queues[channel].byteCount + payload.length > MAX_QUEUED_BYTES) {
      this.failLink({ type: 'sendQueueFull' });
      return;
    }
    // The link is emptiest just before a frame, so a ping sent now measures the path without a queue.
    if (channel === 'video') this.heartbeat.requestMeasurement();
    this.queues[channel].enqueueMessage(payload, onAcknowledged);
    this.flushQueues();
  }

  /** Takes one WebSocket message. */
  receiveBytes(bytes: Uint8Array): void {
    if (this.isClosed) return;
    try {
      this.handleFragment(decodeFragment(this.options.ciphers.receiveCipher.decryptMessage(bytes)));
    } catch (error) {
      if (!(error instanceof ProtocolError)) throw error;
      this.failLink({ type: 'protocolError', error });
    }
  }

  /** A backgrounded phone runs no code, so neither side expects heartbeats from then on. */
  setHeartbeatSuspended(isSuspended: boolean): void {
    if (isSuspended || this.isClosed) this.heartbeat.stop();
    else this.heartbeat.start();
  }

  /** Closes the socket. No listener call follows. */
  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.heartbeat.stop();
    this.cancelPacingTimer?.();
    this.options.socket.close();
  }

  private handleFragment(fragment: Fragment): void {
    this.heartbeat.recordActivity();
    switch (fragment.type) {
      case 'ping':
        return this.writeCounter('pong', decodeCounter(fragment.payload));
      case 'pong':
        return this.heartbeat.recordPong(decodeCounter(fragment.payload));
      case 'acknowledgement':
        this.sendWindow.recordAcknowledgement(decodeCounter(fragment.payload));
        return this.flushQueues();
      default:
        return this.handleChannelFragment(fragment.type, fragment);
    }
  }

  private handleChannelFragment(channel: Channel, fragment: Fragment): void {
    if (channel !== 'control') {
      this.receivedFragmentCount += 1;
      this.writeCounter('acknowledgement', this.receivedFragmentCount);
    }
    const message = this.reassemblers[channel].appendFragment(fragment);
    if (message) this.options.listener.onMessage(channel, message);
  }

  private flushQueues(): void {
    const { control, video, bulk } = this.queues;
    while (!control.isEmpty) this.writeFragment(control.takeFragment(MAX_FRAGMENT_PAYLOAD_BYTES));

    this.cancelPacingTimer?.();
    while (!this.isClosed && !(video.isEmpty && bulk.isEmpty)) {
      const delayMs = this.sendWindow.getSendDelayMs();
      if (delayMs > 0) return this.startPacingTimer(delayMs);

      // Video and bulk alternate, so that neither starves the other.
      const queue = video.isEmpty || (this.isBulkTurn && !bulk.isEmpty) ? bulk : video;
      this.isBulkTurn = queue === video;
      const fragment = queue.takeFragment(this.sendWindow.maxFragmentBytes);
      this.sendWindow.recordSend(fragment.payload.length, fragment.onAcknowledged);
      this.writeFragment(fragment);
    }
  }

  private startPacingTimer(delayMs: number): void {
    if (delayMs === Infinity) return;
    this.cancelPacingTimer = this.options.clock.startTimer(Math.ceil(delayMs), () =>
      this.flushQueues(),
    );
  }

  private writeCounter(type: 'acknowledgement' | 'ping' | 'pong', value: number): void {
    this.writeFragment({ type, isFinal: true, payload: encodeCounter(value) });
  }

  private writeFragment(fragment: Fragment): void {
    if (this.isClosed) return;
    this.options.socket.send(
      this.options.ciphers.sendCipher.encryptMessage(encodeFragment(fragment)),
    );
  }

  private failLink(failure: LinkFailure): void {
    if (this.isClosed) return;
    this.close();
    this.options.listener.onFailure(failure);
  }
}
