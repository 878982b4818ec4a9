import type { HostNetwork, HostSocket, HostSocketListener } from '@remote-mac/client';
import { MAX_SOCKET_MESSAGE_BYTES } from '@remote-mac/protocol';
import { WebSocket } from 'ws';

/** Dials a loopback port whatever address it is given, so the address policy needs no exception. */
export class LoopbackNetwork implements HostNetwork {
  /** Chooses the loopback port that stands for an address, such as a link proxy's. */
  selectPort: (ipAddress: string, port: number) => number = (_ipAddress, port) => port;

  async resolveName(name: string): Promise<string[]> {
    throw new Error(`LoopbackNetwork does not resolve "${name}"`);
  }

  openSocket(ipAddress: string, port: number, listener: HostSocketListener): HostSocket {
    const socket = new WebSocket(`ws://127.0.0.1:${this.selectPort(ipAddress, port)}`, {
      perMessageDeflate: false,
      maxPayload: MAX_SOCKET_MESSAGE_BYTES,
    });
    let activeListener: HostSocketListener | null = listener;
    let hasFailed = false;
    socket.on('open', () => activeListener?.onOpen());
    socket.on('message', (bytes: Buffer) => activeListener?.onMessage(bytes));
    socket.on('error', () => (hasFailed = true));
    socket.on('close', () => activeListener?.onClose(hasFailed ? 'failed' : 'closed'));
    return {
      send: (bytes) => socket.send(bytes),
      close() {
        activeListener = null;
        socket.close();
      },
    };
  }
}
