import { once } from 'node:events';
import net from 'node:net';

import { encodeUtf8, MAX_MESSAGE_BYTES, MAX_SOCKET_MESSAGE_BYTES } from '@remote-mac/protocol';
import { describe, expect, it, onTestFinished } from 'vitest';

import { openWebSocket, prepareHandshake } from '../../../../dev/fakes/companion/protocol-phone';
import { createKeyPair, startStreamingHost, startTestHost } from '../../test/test-host';

async function expectLiveSession({ host, phone, desktop }) {
  await host.sendInput(phone, { t: 'text', s: 'still here' });
  expect(desktop.editor.text).toBe('still here');
}

async function openTcpSocket(host) {
  const socket = net.connect(host.companion.port, '127.0.0.1').resume();
  onTestFinished(() => socket.destroy());
  await once(socket, 'connect');
  return socket.on('error', () => socket.destroy());
}

function waitForWebSocketClose(host, socket) {
  return host.waitUntil('the socket closes', () => socket.readyState === socket.CLOSED);
}

describe('before authentication, only the offending connection closes', () => {
  it.each([
    ['a plaintext request', Buffer.from('{"t":"list"}')],
    ['a text message', '{"t":"hello","deviceId":"k3Fz9","pub":"................"}'],
    ['an empty message', Buffer.alloc(0)],
    ['a low-order key', Buffer.alloc(32)],
    ['an oversized message', Buffer.alloc(MAX_SOCKET_MESSAGE_BYTES + 1, 9)],
  ])('for %s', async (_name, message) => {
    const streaming = await startStreamingHost();
    const socket = await openWebSocket(streaming.host.companion.port);
    socket.send(message);
    await waitForWebSocketClose(streaming.host, socket);
    await expectLiveSession(streaming);
  });

  it('for a malformed hello', async () => {
    const streaming = await startStreamingHost();
    const { host, phone } = streaming;
    const hello = encodeUtf8('{"t":"hello"}');
    const { socket, message3 } = await prepareHandshake(host.companion.port, phone.keyPair, hello);
    socket.send(message3);
    await waitForWebSocketClose(host, socket);
    await expectLiveSession(streaming);
  });

  it.each(['GET / HTTP/1.1\r\nHost: a\r\n\r\n', '\u0016\u0003\u0001'])(
    'for the bytes %j',
    async (bytes) => {
      const streaming = await startStreamingHost();
      const socket = await openTcpSocket(streaming.host);
      socket.write(bytes);
      await streaming.host.waitUntil('the socket closes', () => socket.closed);
      await expectLiveSession(streaming);
    },
  );
});

describe('after authentication, only the offending connection closes', () => {
  const sendJson = (json) => (phone) => phone.link.sendMessage('control', encodeUtf8(json));

  function sendEndlessMessage(phone) {
    const fragment = new Uint8Array(1 + 8192);
    for (let byteCount = 0; byteCount <= MAX_MESSAGE_BYTES; byteCount += 8192) {
      phone.socket.send(phone.ciphers.sendCipher.encryptMessage(fragment));
    }
  }

  function replayMessage(phone) {
    phone.sendMessage({ t: 'keyframe.request' });
    phone.socket.send(phone.sentBytes.at(-1));
  }

  it.each([
    ['invalid JSON', sendJson('{"t":')],
    ['a field of the wrong type', sendJson('{"t":"text","s":5}')],
    ['an unencrypted message', (phone) => phone.socket.send(Buffer.from('{"t":"device.revoke"}'))],
    ['a replayed message', replayMessage],
    ['a message above 8 MiB', sendEndlessMessage],
  ])('for %s', async (_name, sendBadMessage) => {
    const streaming = await startStreamingHost();
    const offender = await streaming.host.connectPhone({ keyPair: streaming.phone.keyPair });
    sendBadMessage(offender);
    await streaming.host.waitForClose(offender);
    await expectLiveSession(streaming);
  });
});

describe('limits', () => {
  it('keeps 4 of 300 idle and slow sockets, and the session is unaffected', async () => {
    const streaming = await startStreamingHost();
    const sockets = [];
    for (let index = 0; index < 300; index += 1) {
      const socket = await openTcpSocket(streaming.host);
      if (index % 2 === 0) socket.write('GET / HTTP/1.1\r\nX-Slow: ');
      sockets.push(socket);
    }
    const countOpenSockets = () => sockets.filter((socket) => !socket.closed).length;
    await streaming.host.waitUntil('the oldest are evicted', () => countOpenSockets() <= 4);
    expect(countOpenSockets()).toBe(4);
    await expectLiveSession(streaming);
  });

  it('closes a handshake that stalls for 5 s, and not an accepted connection', async () => {
    const streaming = await startStreamingHost();
    const { host } = streaming;
    const { socket } = await prepareHandshake(host.companion.port, createKeyPair(), encodeUtf8(''));
    await host.jumpTime(5000);
    await waitForWebSocketClose(host, socket);
    await expectLiveSession(streaming);
  });

  it("closes a device's oldest connection past 8, but not its session's", async () => {
    const streaming = await startStreamingHost();
    const { host, phone } = streaming;
    const connections = [];
    for (let index = 0; index < 8; index += 1) {
      connections.push(await host.connectPhone({ keyPair: phone.keyPair }));
    }
    await host.waitForClose(connections[0]);
    await expectLiveSession(streaming);
    expect(connections.filter(({ isClosed }) => isClosed)).toHaveLength(1);
  });

  it('declines WebSocket compression', async () => {
    const host = await startTestHost();
    expect((await openWebSocket(host.companion.port)).extensions).toBe('');
  });

  it('rejects with EADDRINUSE when the port is taken', async () => {
    const { port } = (await startTestHost()).companion;
    await expect(startTestHost({ port })).rejects.toMatchObject({ code: 'EADDRINUSE' });
  });
});
