import type { Server } from 'node:net';

/** Throws unless `server` listens on a TCP port. */
export function getBoundPort(server: Server): number {
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error('The server is not bound to a TCP port');
  }
  return address.port;
}
