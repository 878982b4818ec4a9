import { once } from 'node:events';
import http from 'node:http';
import type { Socket } from 'node:net';

import {
  MAX_SOCKET_MESSAGE_BYTES,
  ProtocolError,
  type HandshakeOptions,
} from '@remote-mac/protocol';
import { WebSocketServer } from 'ws';

import type { Context } from '../context';
import { logFailure } from '../errors';
import { acceptHandshake, type IdentifiedPeer } from './accept-handshake';
import { getBoundPort } from './get-bound-port';
import { PeerSocket } from './peer-socket';
import { PendingHandshakes } from './pending-handshakes';

interface ListenerOptions {
  context: Context;
  handshakeOptions: HandshakeOptions;
  host: string | undefined;
  port: number;
  /** Closes the peer's socket to refuse it. */
  onIdentified(peer: IdentifiedPeer): void;
}

export interface Listener {
  port: number;
  close(): Promise<void>;
}

/** Accepts WebSockets from private sources, and hands over those that complete the handshake. */
export async function startListener(options: ListenerOptions): Promise<Listener> {
  const { clock, logger } = options.context;
  const pendingHandshakes = new PendingHandshakes(clock);
  const tcpSockets = new Set<Socket>();
  const server = http.createServer({ noDelay: true }, (request) => request.socket.destroy());
  const webSocketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    autoPong: false,
    maxPayload: MAX_SOCKET_MESSAGE_BYTES,
    // Ciphertext does not compress.
    perMessageDeflate: false,
  });

  function identifyPeer(socket: PeerSocket, tcpSocket: Socket): void {
    acceptHandshake(socket, options.handshakeOptions, {
      onIdentified(peer) {
        options.onIdentified(peer);
        // Anyone can complete a handshake, so a refused socket counts as pending until it closes.
        if (socket.isOpen) pendingHandshakes.removeSocket(tcpSocket);
      },
      onFailure(error) {
        // Any device on the network can cause a protocol error, and could fill the log with them.
        if (!(error instanceof ProtocolError)) logFailure(logger, 'Handshake', error);
      },
    });
  }

  server.on('connection', (tcpSocket) => {
    tcpSockets.add(tcpSocket);
    tcpSocket.once('close', () => {
      tcpSockets.delete(tcpSocket);
      pendingHandshakes.removeSocket(tcpSocket);
    });
    pendingHandshakes.addSocket(tcpSocket);
  });
  server.on('upgrade', (request, stream, head) => {
    // A dual-stack socket reports an IPv4 peer as "::ffff:192.168.1.57".
    const address = (request.socket.remoteAddress ?? '').replace(/^::ffff:/, '');
    webSocketServer.handleUpgrade(request, stream, head, (webSocket) =>
      identifyPeer(new PeerSocket(webSocket, address, clock), request.socket),
    );
  });

  await once(server.listen({ host: options.host, port: options.port }), 'listening');
  server.on('error', (error) => logFailure(logger, 'Accepting a connection', error));

  return {
    port: getBoundPort(server),
    async close() {
      server.close();
      for (const tcpSocket of tcpSockets) tcpSocket.destroy();
      await once(server, 'close');
    },
  };
}
