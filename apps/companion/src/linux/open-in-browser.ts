import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer, type ServerResponse } from 'node:http';
import type { Socket } from 'node:net';

import { LOOPBACK_ADDRESS } from '../admin/request-guards';
import { getBoundPort } from '../network/get-bound-port';

const REDIRECT_LIFETIME_MS = 60_000;
/** 127.0.0.1 as /proc/net/tcp prints it on a little-endian machine. */
const LOOPBACK_HEX = '0100007F';

/**
 * Opens `secretUrl` in the default browser. Every local user can read a command line, so the browser
 * is given a short-lived redirect that answers only the sockets of this user.
 */
export async function openInBrowser(secretUrl: string): Promise<void> {
  const server = createServer((request, response) => {
    sendRedirect(request.socket, response, secretUrl).catch(() => response.destroy());
  });
  await once(server.listen(0, LOOPBACK_ADDRESS).unref(), 'listening');
  setTimeout(() => server.close(), REDIRECT_LIFETIME_MS).unref();
  // Detached, so that a browser that it starts outlives the companion.
  const opener = spawn('xdg-open', [`http://${LOOPBACK_ADDRESS}:${getBoundPort(server)}/`], {
    detached: true,
    stdio: 'ignore',
  });
  opener.unref();
  await once(opener, 'spawn');
}

async function sendRedirect(socket: Socket, response: ServerResponse, location: string) {
  const isOwnUser = (await readPeerUserId(socket)) === process.getuid?.();
  response.setHeader('cache-control', 'no-store').setHeader('connection', 'close');
  response.writeHead(isOwnUser ? 302 : 403, isOwnUser ? { location } : {}).end();
}

async function readPeerUserId({ remotePort = 0, localPort = 0 }: Socket): Promise<number | null> {
  const formatEndpoint = (port: number) =>
    `${LOOPBACK_HEX}:${port.toString(16).toUpperCase().padStart(4, '0')}`;
  const table = await readFile('/proc/net/tcp', 'utf8');
  const peerRow = table
    .split('\n')
    .find((row) =>
      row.includes(`: ${formatEndpoint(remotePort)} ${formatEndpoint(localPort)} 01 `),
    );
  // Columns: slot, local address, remote address, state (01 is established), three of queues and timers, uid.
  const userId = peerRow?.trim().split(/\s+/)[7];
  return userId === undefined ? null : Number(userId);
}
