import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import type { WebSocket } from 'ws';
import { z } from 'zod';

import type { Companion } from '../companion';
import { logFailure } from '../errors';
import { StorageError } from '../storage/storage-error';
import { adminCommandSchema, runAdminCommand } from './admin-command';
import type { HistorySlice } from './history-slice';

/** A window that falls further behind is disconnected. It reconnects and gets the latest state. */
const MAX_BUFFERED_BYTES = 1024 * 1024;

const historyQuerySchema = z.object({ limit: z.coerce.number().int().positive() });

export function addAdminRoutes(
  server: FastifyInstance,
  companion: Companion,
  logger: Logger,
): void {
  const offerSockets = new Set<WebSocket>();

  server.get('/ping', (_request, reply) => reply.code(204).send());

  server.get('/history', (request, reply) => {
    const { data: query, error } = historyQuerySchema.safeParse(request.query);
    if (!query) return reply.code(400).send({ message: z.prettifyError(error) });
    const entries = companion.listHistory();
    const slice: HistorySlice = {
      entries: entries.slice(0, query.limit),
      totalCount: entries.length,
    };
    return reply.send(slice);
  });

  server.get('/state', { websocket: true }, (socket) => {
    const sendState = () => {
      if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
      else socket.send(JSON.stringify(companion.getState()));
    };
    socket.once('close', companion.subscribe(sendState));
    sendState();
  });

  // The Pair page holds this socket open, so its code ends however the page goes away.
  server.get('/offer', { websocket: true }, (socket) => {
    offerSockets.add(socket);
    // A second code would still suspend the stream after the pending phone is approved.
    if (!companion.getState().approval) companion.createOffer();
    socket.once('close', () => {
      offerSockets.delete(socket);
      if (offerSockets.size === 0) companion.cancelOffer();
    });
  });

  server.post('/commands', async (request, reply) => {
    const { data: command, error } = adminCommandSchema.safeParse(request.body);
    if (!command) return reply.code(400).send({ message: z.prettifyError(error) });
    try {
      await runAdminCommand(companion, command);
      return await reply.code(204).send();
    } catch (commandError) {
      logFailure(logger, `Admin command ${command.type}`, commandError);
      const message =
        commandError instanceof StorageError
          ? commandError.message
          : 'That didn’t work. Try again.';
      return reply.code(500).send({ message });
    }
  });
}
