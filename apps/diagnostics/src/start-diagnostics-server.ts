import { createHmac, randomBytes } from 'node:crypto';

import rateLimit from '@fastify/rate-limit';
import { diagnosticsBatchSchema, systemClock, type Clock } from '@remote-mac/protocol';
import fastify, { type FastifyInstance, type FastifyReply } from 'fastify';
import { z } from 'zod';

import { Database } from './database';
import { describeError } from './describe-error';
import { insertBatch } from './event-store';
import { startRetention } from './retention';

/** Holds the largest valid batch: 20 crashes of 30 frames. */
const MAX_BODY_BYTES = 96 * 1024;
const DEFAULT_MAX_REQUESTS_PER_MINUTE = 60;
const REQUEST_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 5_000;

interface DiagnosticsServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  /** Comma-separated addresses or CIDR ranges whose X-Forwarded-For header names the client. */
  trustedProxies?: string;
  /** For each client address, in this process. */
  maxRequestsPerMinute?: number;
  clock?: Clock;
  logStream?: { write(line: string): void };
}

export interface DiagnosticsServer {
  url: string;
  close(): Promise<void>;
}

/** Starts even while the database is down, and answers 503 until it is back. */
export async function startDiagnosticsServer(
  options: DiagnosticsServerOptions,
): Promise<DiagnosticsServer> {
  const { databaseUrl, host, port, clock = systemClock } = options;
  const server = fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies ?? false,
    // Fastify logs each request, with the client's address, at the info level.
    logger: { level: 'warn', stream: options.logStream, redact: ['req'] },
  });

  function logDatabaseError(error: unknown): void {
    server.log.error(`Database unavailable: ${describeError(error)}`);
  }

  function replyUnavailable(reply: FastifyReply, error: unknown): FastifyReply {
    logDatabaseError(error);
    return reply.code(503).send({ status: 'unavailable' });
  }

  const database = new Database({
    databaseUrl,
    queryTimeoutMs: QUERY_TIMEOUT_MS,
    onConnectionError: logDatabaseError,
  });
  await registerRateLimit(server, options.maxRequestsPerMinute ?? DEFAULT_MAX_REQUESTS_PER_MINUTE);

  server.post('/v1/events', async (request, reply) => {
    const { data: batch, error } = diagnosticsBatchSchema.safeParse(request.body);
    if (error) return reply.code(400).send({ message: z.prettifyError(error) });
    return insertBatch(database, batch, clock.getEpochMs()).then(
      () => reply.code(204).send(),
      (cause: unknown) => replyUnavailable(reply, cause),
    );
  });

  server.get('/health', { config: { rateLimit: false } }, (_request, reply) =>
    database.runQuery('SELECT 1').then(
      () => ({ status: 'ok' }),
      (cause: unknown) => replyUnavailable(reply, cause),
    ),
  );

  const stopRetention = await startRetention(database, clock, logDatabaseError);
  server.addHook('onClose', async () => {
    stopRetention();
    await database.close();
  });

  try {
    return { url: await server.listen({ host, port }), close: () => server.close() };
  } catch (error) {
    await server.close();
    throw error;
  }
}

/** The counters are keyed by a hash under a per-process secret, so that no address is retained. */
async function registerRateLimit(server: FastifyInstance, maxRequestCount: number): Promise<void> {
  const secret = randomBytes(32);
  await server.register(rateLimit, {
    max: maxRequestCount,
    timeWindow: '1 minute',
    keyGenerator: (request) => createHmac('sha256', secret).update(request.ip).digest('base64'),
  });
}
