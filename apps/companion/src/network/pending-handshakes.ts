import {
  HANDSHAKE_TIMEOUT_MS,
  isAllowedSourceAddress,
  type CancelTimer,
  type Clock,
} from '@remote-mac/protocol';

const MAX_PENDING_PER_ADDRESS = 4;
const MAX_PENDING_HANDSHAKES = 64;

interface PendingSocket {
  readonly remoteAddress?: string;
  destroy(): void;
}

interface PendingEntry {
  address: string;
  cancelTimeout: CancelTimer;
}

/** Bounds the number and the lifetime of sockets whose peer has not been admitted. */
export class PendingHandshakes {
  /** Oldest first. */
  private readonly entries = new Map<PendingSocket, PendingEntry>();

  constructor(private readonly clock: Clock) {}

  /** Destroys `socket` if its source is public, and otherwise evicts older sockets as needed. */
  addSocket(socket: PendingSocket): void {
    const address = socket.remoteAddress;
    if (address === undefined || !isAllowedSourceAddress(address)) {
      socket.destroy();
      return;
    }
    const sameAddressSockets = [...this.entries]
      .filter(([, entry]) => entry.address === address)
      .map(([pendingSocket]) => pendingSocket);
    this.evictOldestSocket(sameAddressSockets, MAX_PENDING_PER_ADDRESS);
    this.evictOldestSocket([...this.entries.keys()], MAX_PENDING_HANDSHAKES);

    const cancelTimeout = this.clock.startTimer(HANDSHAKE_TIMEOUT_MS, () =>
      this.destroySocket(socket),
    );
    this.entries.set(socket, { address, cancelTimeout });
  }

  removeSocket(socket: PendingSocket): void {
    this.entries.get(socket)?.cancelTimeout();
    this.entries.delete(socket);
  }

  private evictOldestSocket(sockets: PendingSocket[], capacity: number): void {
    const [oldestSocket] = sockets;
    if (oldestSocket && sockets.length >= capacity) this.destroySocket(oldestSocket);
  }

  private destroySocket(socket: PendingSocket): void {
    this.removeSocket(socket);
    socket.destroy();
  }
}
