import type { HostMessage, PhoneMessage } from '@remote-mac/protocol';
import type { Logger } from 'pino';

import { getErrorCode, logFailure } from '../errors';
import type { PhoneConnection } from './phone-connection';

export type MessageOfType<Type extends PhoneMessage['t']> = Extract<PhoneMessage, { t: Type }>;

export interface PhoneRequest {
  t: PhoneMessage['t'];
  requestId?: number;
}

export type Reply = Extract<
  HostMessage,
  { t: 'ok' | 'windows' | 'image' | 'menu.items' | 'clip.text' }
>;

/** Sends the one reply to `request`: what `createReply` resolves with, or its error's code. */
export function answerRequest(
  logger: Logger,
  connection: PhoneConnection,
  request: PhoneRequest,
  createReply: () => Promise<Reply>,
): void {
  createReply()
    .then((reply) => connection.sendMessage({ ...reply, requestId: request.requestId }))
    .catch((error: unknown) => sendErrorReply(logger, connection, request, error));
}

export function sendErrorReply(
  logger: Logger,
  connection: PhoneConnection,
  request: PhoneRequest,
  error: unknown,
): void {
  logFailure(logger, `Request ${request.t}`, error);
  connection.sendMessage({ t: 'error', requestId: request.requestId, code: getErrorCode(error) });
}
