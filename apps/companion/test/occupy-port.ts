import { once } from 'node:events';
import { createServer } from 'node:net';

import { onTestFinished } from 'vitest';

import { getBoundPort } from '../src/network/get-bound-port';

/** Resolves with a loopback port that stays bound until the current test finishes. */
export async function occupyPort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return getBoundPort(server);
}
