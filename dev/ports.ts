import { once } from 'node:events';
import { createServer } from 'node:net';

import { getBoundPort } from '../apps/companion/src/network/get-bound-port';

export const LOOPBACK_HOST = '127.0.0.1';
export const DEFAULT_FIRST_PORT = 8780;

export interface DevPorts {
  preview: number;
  companionWindow: number;
  phoneLink: number;
  devApi: number;
  diagnostics: number;
}

/**
 * Assigns consecutive ports from `firstPort`, or any free ones when it is 0. A busy port rejects
 * here, before anything starts.
 */
export async function assignPorts(firstPort: number, hasDiagnostics: boolean): Promise<DevPorts> {
  const assignPort = async (offset: number) =>
    firstPort === 0 ? 0 : probePort(firstPort + offset);
  return {
    // Expo cannot be given port 0.
    preview: await probePort(firstPort),
    companionWindow: await assignPort(1),
    phoneLink: await assignPort(2),
    devApi: await assignPort(3),
    diagnostics: hasDiagnostics ? await assignPort(4) : 0,
  };
}

/** Binds `port` and releases it. Resolves with the port that was bound. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening').catch((error: unknown) => {
    throw new Error(
      `Port ${port} is not available. Stop the program that uses it, or move the ports with: npm run dev -- --port ${DEFAULT_FIRST_PORT + 1000}`,
      { cause: error },
    );
  });
  const boundPort = getBoundPort(server);
  await once(server.close(), 'close');
  return boundPort;
}
