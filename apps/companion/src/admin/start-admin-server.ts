import { randomBytes } from 'node:crypto';

import fastifyStatic from '@fastify/static';
import fastifyWebsocket from '@fastify/websocket';
import fastify from 'fastify';
import type { Logger } from 'pino';

import type { Companion } from '../companion';
import { addAdminRoutes } from './admin-routes';
import { createTokenGuard, LOOPBACK_ADDRESS, requireOwnOrigin } from './request-guards';

const TOKEN_BYTES = 24;
const MAX_REQUEST_BYTES = 4096;
const REQUEST_TIMEOUT_MS = 10_000;

interface AdminServerOptions {
  companion: Companion;
  /** The output of `buildCompanionUi`, as an absolute path. */
  uiDirectory: string;
  /** 0 selects a free port. */
  port: number;
  logger: Logger;
}

export interface AdminServer {
  /** Opens the companion window. Its fragment holds the token; `&page=pair` selects a page. */
  url: string;
  close(): Promise<void>;
}

/** Serves the companion window and its API on loopback. */
export async function startAdminServer(options: AdminServerOptions): Promise<AdminServer> {
  const { companion, uiDirectory, port, logger } = options;
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  // Fastify's logger stays off, because it would record the token in request URLs.
  const server = fastify({
    bodyLimit: MAX_REQUEST_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    forceCloseConnections: true,
  });

  await server.register(fastifyWebsocket, {
    options: { maxPayload: MAX_REQUEST_BYTES },
    // The default waits 30 s for a suspended page to answer the closing handshake.
    preClose: async () => server.websocketServer.clients.forEach((socket) => socket.terminate()),
  });
  server.addHook('onRequest', requireOwnOrigin);
  await server.register(fastifyStatic, { root: uiDirectory, cacheControl: false });
  await server.register(
    async (api) => {
      api.addHook('onRequest', createTokenGuard(token));
      addAdminRoutes(api, companion, logger);
    },
    { prefix: '/api' },
  );

  const origin = await server.listen({ host: LOOPBACK_ADDRESS, port });
  return { url: `${origin}/#token=${token}`, close: () => server.close() };
}
