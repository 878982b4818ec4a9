import type {
  HostNetwork,
  HostSocket,
  HostSocketListener,
  NetworkStatus,
  SocketCloseReason,
} from '@remote-mac/client';

import type { PreviewOptions, PreviewRecord } from '../preview-api';

/** Dials loopback whatever address it is given, and resolves no name. */
export class BrowserNetwork implements HostNetwork {
  constructor(
    private readonly networkStatus: NetworkStatus,
    private readonly options: PreviewOptions,
    private readonly record: PreviewRecord,
  ) {}

  async resolveName(): Promise<string[]> {
    return [];
  }

  openSocket(ipAddress: string, port: number, listener: HostSocketListener): HostSocket {
    this.record.dialledAddresses.push(ipAddress);
    if (this.options.isLocalNetworkDenied)
      return createFailingSocket(listener, 'localNetworkDenied');
    if (!this.networkStatus.hasLocalNetwork()) return createFailingSocket(listener, 'failed');

    const socket = new WebSocket(`ws://127.0.0.1:${port}`);
    socket.binaryType = 'arraybuffer';
    const unsubscribe = this.networkStatus.subscribe(() => {
      if (!this.networkStatus.hasLocalNetwork()) socket.close();
    });
    socket.addEventListener('close', unsubscribe);
    socket.onopen = () => listener.onOpen();
    socket.onmessage = ({ data }: MessageEvent<ArrayBuffer>) =>
      listener.onMessage(new Uint8Array(data));
    socket.onclose = ({ wasClean }) => listener.onClose(wasClean ? 'closed' : 'failed');
    return {
      send: (bytes) => socket.send(bytes.slice()),
      close() {
        socket.onclose = null;
        socket.close();
      },
    };
  }
}

function createFailingSocket(listener: HostSocketListener, reason: SocketCloseReason): HostSocket {
  const timer = setTimeout(() => listener.onClose(reason));
  return { send: () => undefined, close: () => clearTimeout(timer) };
}
