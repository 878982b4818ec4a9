import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { expect, onTestFinished, test } from 'vitest';

import { waitUntil } from '../fakes/wait-until';
import { startLinkProxy } from './link-proxy';

async function connectToEchoServer() {
  const server = createServer((socket) => socket.on('error', () => socket.destroy()).pipe(socket));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const conditions = { megabitsPerSecond: 200, roundTripMs: 4 };
  const proxy = await startLinkProxy({ targetPort: server.address().port, conditions });
  onTestFinished(async () => {
    await proxy.close();
    server.close();
  });
  const socket = connect(proxy.port, '127.0.0.1').on('error', () => socket.destroy());
  const chunks = [];
  socket.on('data', (chunk) => chunks.push(chunk));
  const receiveBytes = async (byteCount) => {
    await waitUntil(
      'the echo arrives',
      () => chunks.reduce((sum, chunk) => sum + chunk.length, 0) >= byteCount,
    );
    return Buffer.concat(chunks);
  };
  return { proxy, socket, receiveBytes };
}

test('forwards more bytes than it queues, unchanged', async () => {
  const { socket, receiveBytes } = await connectToEchoServer();
  const bytes = randomBytes(1_000_000);
  socket.write(bytes);

  expect((await receiveBytes(bytes.length)).equals(bytes)).toBe(true);
});

test('closes the client when connections are dropped', async () => {
  const { proxy, socket, receiveBytes } = await connectToEchoServer();
  socket.write('a');
  await receiveBytes(1);
  proxy.dropConnections();

  expect(await waitUntil('the socket closes', () => socket.destroyed)).toBe(true);
});
