import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import { HttpDiagnostics } from '@remote-mac/client';
import { onTestFinished } from 'vitest';

import { getBoundPort } from '../../apps/companion/src/network/get-bound-port';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { MemoryStorage } from '../../dev/fakes/memory-storage';
import { nodeCryptoProvider } from '../../dev/fakes/node-crypto-provider';

/** A real HTTP server that records request bodies. It closes when the current test finishes. */
export async function startListener() {
  const pendingResponses: ServerResponse[] = [];
  const listener = {
    url: '',
    bodies: [] as string[],
    connectionCount: 0,
    isResponding: true,
    resumeResponding() {
      listener.isResponding = true;
      for (const response of pendingResponses.splice(0)) response.end();
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  const server = createServer(async (request, response) => {
    listener.bodies.push(await text(request));
    response.statusCode = 204;
    if (listener.isResponding) response.end();
    else pendingResponses.push(response);
  });
  server.on('connection', () => (listener.connectionCount += 1));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  listener.url = `http://127.0.0.1:${getBoundPort(server)}/v1/events`;
  onTestFinished(listener.close);
  return listener;
}

export function createHttpDiagnostics(
  endpointUrl: string | null,
  { appStorage = new MemoryStorage(), clock = new FakeClock() } = {},
): HttpDiagnostics {
  return new HttpDiagnostics({
    endpointUrl,
    platform: 'android',
    appVersion: '1.2.3',
    appStorage,
    cryptoProvider: nodeCryptoProvider,
    clock,
  });
}
