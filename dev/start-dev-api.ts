import fastify from 'fastify';

import type { Companion } from '../apps/companion/src/companion';
import { LOOPBACK_HOST } from './ports';

interface DevApiOptions {
  companion: Companion;
  port: number;
  previewPort: number;
  /** Whether `/preapproved-code` hands out a code that needs no approval. */
  isPreapproved: boolean;
}

/** Stands in for the camera: the phone preview reads the pairing code here. */
export async function startDevApi(
  options: DevApiOptions,
): Promise<{ url: string; close(): Promise<void> }> {
  const { companion, port, previewPort, isPreapproved } = options;
  const previewOrigins = [LOOPBACK_HOST, 'localhost'].map(
    (host) => `http://${host}:${previewPort}`,
  );
  const server = fastify({ forceCloseConnections: true });

  // A request without Origin is refused too: a page on a name rebound to loopback sends none.
  server.addHook('onRequest', async (request, reply) => {
    const { origin = '' } = request.headers;
    if (previewOrigins.includes(origin)) {
      reply.headers({ 'access-control-allow-origin': origin, 'cache-control': 'no-store' });
    } else {
      await reply.code(403).send(`Origin must be ${previewOrigins.join(' or ')}`);
    }
  });

  server.get('/pairing-code', (_request, reply) => {
    const code = getValidCode(companion);
    return code === null ? reply.code(204).send() : reply.send(code);
  });
  server.post('/preapproved-code', (_request, reply) => {
    const code = isPreapproved ? createPreapprovedCode(companion) : null;
    return code === null ? reply.code(204).send() : reply.send(code);
  });

  const url = await server.listen({ host: LOOPBACK_HOST, port });
  return { url, close: () => server.close() };
}

function getValidCode(companion: Companion): string | null {
  const { offer } = companion.getState();
  return offer.type === 'valid' ? offer.code : null;
}

/** Approves the phone that uses this code from this machine, and no other. */
function createPreapprovedCode(companion: Companion): string | null {
  companion.createOffer();
  const code = getValidCode(companion);
  const unsubscribe = companion.subscribe(() => {
    const { offer, approval } = companion.getState();
    if (offer.type === 'valid' && offer.code === code) return;
    unsubscribe();
    if (offer.type === 'used' && approval?.address === LOOPBACK_HOST) {
      companion.approveDevice(approval.approvalId).catch(console.error);
    }
  });
  return code;
}
