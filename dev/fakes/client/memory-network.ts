import type {
  HostNetwork,
  HostSocket,
  HostSocketListener,
  SocketCloseReason,
} from '@remote-mac/client';

export interface ServerSocketListener {
  onMessage(bytes: Uint8Array): void;
  onClose(): void;
}

export interface MemoryServer {
  acceptSocket(socket: HostSocket): ServerSocketListener;
}

/** What an address does: serves, never answers, or fails as a denied permission does. */
export type Endpoint = MemoryServer | 'silent' | 'localNetworkDenied';

/** A network with no I/O, which delivers in promise callbacks. Other addresses refuse connections. */
export class MemoryNetwork implements HostNetwork {
  readonly endpoints = new Map<string, Endpoint>();
  readonly names = new Map<string, string[]>();
  readonly dialledAddresses: string[] = [];

  async resolveName(name: string): Promise<string[]> {
    const ipAddresses = this.names.get(name);
    if (!ipAddresses) throw new Error(`Cannot resolve "${name}"`);
    return ipAddresses;
  }

  openSocket(ipAddress: string, _port: number, listener: HostSocketListener): HostSocket {
    this.dialledAddresses.push(ipAddress);
    const endpoint = this.endpoints.get(ipAddress);
    let isClosed = false;

    const deliverToServer = (callback: () => void): void => {
      // An address that has become silent loses everything, a close included.
      if (this.endpoints.get(ipAddress) !== 'silent') void Promise.resolve().then(callback);
    };
    const deliverToPhone = (callback: () => void): void =>
      deliverToServer(() => {
        if (!isClosed) callback();
      });
    const closeFromServer = (reason: SocketCloseReason): void =>
      deliverToPhone(() => {
        isClosed = true;
        listener.onClose(reason);
      });

    if (typeof endpoint !== 'object') {
      closeFromServer(endpoint === 'localNetworkDenied' ? endpoint : 'failed');
      return { send: () => undefined, close: () => (isClosed = true) };
    }
    const server = endpoint.acceptSocket({
      send: (bytes) => deliverToPhone(() => listener.onMessage(bytes)),
      close: () => closeFromServer('closed'),
    });
    deliverToPhone(() => listener.onOpen());
    return {
      send: (bytes) => deliverToServer(() => server.onMessage(bytes)),
      close: () => {
        isClosed = true;
        deliverToServer(() => server.onClose());
      },
    };
  }
}
