import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { isSameSecret } from '../is-same-secret';

export const LOOPBACK_ADDRESS = '127.0.0.1';

const tokenQuerySchema = z.object({ token: z.string() });

function createSecurityHeaders(host: string) {
  const policyDirectives = [
    "default-src 'none'",
    "script-src 'self'",
    "style-src 'self'",
    "font-src 'self'",
    "img-src 'self'",
    `connect-src 'self' ws://${host}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ];
  return {
    'content-security-policy': policyDirectives.join('; '),
    'cross-origin-opener-policy': 'same-origin',
    'cross-origin-resource-policy': 'same-origin',
    'x-frame-options': 'DENY',
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'same-origin',
    'cache-control': 'no-store',
  };
}

/** The Host check stops DNS rebinding. The Origin check stops other pages' posts and WebSockets. */
export async function requireOwnOrigin(request: FastifyRequest, reply: FastifyReply) {
  const expectedHost = `${LOOPBACK_ADDRESS}:${request.socket.localPort}`;
  const expectedOrigin = `http://${expectedHost}`;
  const { host, origin = expectedOrigin } = request.headers;
  reply.headers(createSecurityHeaders(expectedHost));
  if (host !== expectedHost || origin !== expectedOrigin) {
    await reply.code(403).send({ message: `Host and Origin must be ${expectedOrigin}` });
  }
}

/** The token is a query parameter because a browser's WebSocket cannot set a header. */
export function createTokenGuard(expectedToken: string) {
  return async (request: FastifyRequest, reply: FastifyReply) => {
    const token = tokenQuerySchema.safeParse(request.query).data?.token ?? '';
    if (!isSameSecret(token, expectedToken)) {
      await reply.code(401).send({ message: 'The token is missing or from an earlier launch' });
    }
  };
}
