import { EventEmitter } from 'node:events';

import { expect, it, vi } from 'vitest';

import { FakeClock } from '../../../../dev/fakes/fake-clock';
import { PeerSocket } from './peer-socket';

/** Its writes complete only if `isPeerReading`. */
function createSocket({ isPeerReading }) {
  const clock = new FakeClock();
  const webSocket = Object.assign(new EventEmitter(), {
    OPEN: 1,
    readyState: 1,
    send: vi.fn((_bytes, done) => isPeerReading && done()),
    pong: vi.fn(),
    close: () => (webSocket.readyState = 2),
    terminate: vi.fn(() => (webSocket.readyState = 3)),
  });
  return { clock, webSocket, socket: new PeerSocket(webSocket, '127.0.0.1', clock) };
}

function repeatCall(callCount, callback) {
  for (let index = 0; index < callCount; index += 1) callback();
}

it('disconnects a peer that does not read, after 4,096 messages', () => {
  const { webSocket, socket } = createSocket({ isPeerReading: false });
  repeatCall(5000, () => socket.send(new Uint8Array(8)));
  expect(webSocket.send).toHaveBeenCalledTimes(4096);
  expect(webSocket.terminate).toHaveBeenCalledOnce();
});

it('keeps a peer that reads', () => {
  const { webSocket, socket } = createSocket({ isPeerReading: true });
  repeatCall(5000, () => socket.send(new Uint8Array(8)));
  expect(webSocket.terminate).not.toHaveBeenCalled();
});

it('bounds the pongs to a peer that pings and does not read', () => {
  const { webSocket } = createSocket({ isPeerReading: false });
  repeatCall(5000, () => webSocket.emit('ping', Buffer.alloc(0)));
  expect(webSocket.pong).toHaveBeenCalledTimes(4096);
});

it('terminates a close that the peer does not answer', async () => {
  const { clock, webSocket, socket } = createSocket({ isPeerReading: false });
  socket.close();
  await clock.advanceTime(2000);
  expect(webSocket.terminate).toHaveBeenCalledOnce();
});
