import type { CancelTimer, Clock } from '@remote-mac/protocol';
import type { WebSocket } from 'ws';

/** Several times what the send window lets out. A peer that leaves more is not reading. */
const MAX_UNWRITTEN_MESSAGE_COUNT = 4096;
const CLOSE_TIMEOUT_MS = 2000;

interface PeerSocketListener {
  onMessage(bytes: Uint8Array): void;
  onClose?(): void;
}

/** A WebSocket that carries binary messages only, with bounded buffering and a bounded close. */
export class PeerSocket {
  listener: PeerSocketListener | null = null;
  private unwrittenMessageCount = 0;
  private cancelCloseTimeout: CancelTimer | null = null;

  constructor(
    private readonly webSocket: WebSocket,
    readonly address: string,
    private readonly clock: Clock,
  ) {
    webSocket.on('message', (data, isBinary) => {
      if (!this.isOpen) return;
      if (isBinary && data instanceof Uint8Array) this.listener?.onMessage(data);
      else webSocket.terminate();
    });
    // The library's own pong would bypass the count of unwritten messages.
    webSocket.on('ping', (data) => this.writeFrame((done) => webSocket.pong(data, false, done)));
    // An oversized or invalid frame.
    webSocket.on('error', () => webSocket.terminate());
    webSocket.on('close', () => {
      this.cancelCloseTimeout?.();
      this.listener?.onClose?.();
    });
  }

  get isOpen(): boolean {
    return this.webSocket.readyState === this.webSocket.OPEN;
  }

  send(bytes: Uint8Array): void {
    this.writeFrame((done) => this.webSocket.send(bytes, done));
  }

  /** Delivers what was sent, unless the peer does not read it in time. */
  close(): void {
    if (!this.isOpen) return;
    this.webSocket.close();
    this.cancelCloseTimeout = this.clock.startTimer(CLOSE_TIMEOUT_MS, () =>
      this.webSocket.terminate(),
    );
  }

  private writeFrame(write: (done: () => void) => void): void {
    if (!this.isOpen) return;
    if (this.unwrittenMessageCount >= MAX_UNWRITTEN_MESSAGE_COUNT) {
      this.webSocket.terminate();
      return;
    }
    this.unwrittenMessageCount += 1;
    write(() => (this.unwrittenMessageCount -= 1));
  }
}
