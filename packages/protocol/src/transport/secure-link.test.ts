import { hex } from '@scure/base';
import { describe, expect, test, vi } from 'vitest';

import { FakeClock } from '../../../../dev/fakes/fake-clock';
import { createLinkCiphers } from '../../../../dev/fakes/link-ciphers';
import { HEARTBEAT_TIMEOUT_MS, MAX_MESSAGE_BYTES } from '../limits';
import { ProtocolError } from '../protocol-error';
import { SecureLink } from './secure-link';

/** A link whose peer is the test, which reads and writes fragments as hex. */
function createLink() {
  const clock = new FakeClock();
  const { sendCipher, receiveCipher } = createLinkCiphers('phone');
  const written: string[] = [];
  const socket = {
    send: vi.fn((bytes) => written.push(hex.encode(receiveCipher.decryptMessage(bytes)))),
    close: vi.fn(),
  };
  const messages: string[][] = [];
  const listener = {
    onMessage: vi.fn((channel, payload) => messages.push([channel, hex.encode(payload)])),
    onFailure: vi.fn(),
  };
  const link = new SecureLink({ ciphers: createLinkCiphers('host'), socket, clock, listener });
  const encrypt = (fragment: string) => sendCipher.encryptMessage(hex.decode(fragment));
  const receive = (fragment: string) => link.receiveBytes(encrypt(fragment));
  const listHeaders = () => written.map((fragment) => fragment.slice(0, 2));
  const listFailures = () => listener.onFailure.mock.calls.map(([failure]) => failure.type);
  return {
    clock,
    link,
    socket,
    listener,
    written,
    messages,
    sendCipher,
    encrypt,
    receive,
    listHeaders,
    listFailures,
  };
}

describe('sending', () => {
  test('writes a message as its AES-GCM ciphertext and tag', () => {
    const { link, socket } = createLink();
    link.sendMessage('control', hex.decode('abcd'));

    // Key 01…01, nonce 0, plaintext 80abcd.
    expect(hex.encode(socket.send.mock.calls[0][0])).toBe('3f9e55f1f4a8da4d6d455e13480427d962ab81');
  });

  test('cuts a control message into fragments of 8 KiB', () => {
    const { link, written } = createLink();
    link.sendMessage('control', new Uint8Array(8193).fill(7));

    expect(written).toEqual([`00${'07'.repeat(8192)}`, '8007']);
  });

  test('pings before a video message', () => {
    const { link, written } = createLink();
    link.sendMessage('video', hex.decode('abcd'));

    expect(written).toEqual(['8400000001', '81abcd']);
  });

  test('writes a control message ahead of video that waits for the window', () => {
    const { link, listHeaders } = createLink();
    link.sendMessage('video', new Uint8Array(100_000));
    link.sendMessage('control', hex.decode('abcd'));

    expect(listHeaders()).toEqual(['84', '01', '01', '01', '01', '80']);
  });

  test('alternates video and bulk when the window opens', () => {
    const { link, written, receive, listHeaders } = createLink();
    link.sendMessage('video', new Uint8Array(100_000));
    link.sendMessage('bulk', new Uint8Array(100_000));
    written.length = 0;
    receive('8300000004');
    receive('8300000007');

    expect(listHeaders().slice(0, 4)).toEqual(['02', '01', '02', '01']);
  });

  test('calls onAcknowledged when the final fragment is acknowledged', () => {
    const { link, receive } = createLink();
    const onAcknowledged = vi.fn();
    link.sendMessage('bulk', new Uint8Array(3000), onAcknowledged);

    receive('8300000001');
    expect(onAcknowledged).not.toHaveBeenCalled();
    receive('8300000002');
    expect(onAcknowledged).toHaveBeenCalledOnce();
  });

  test('refuses a message above MAX_MESSAGE_BYTES', () => {
    const { link } = createLink();

    expect(() => link.sendMessage('bulk', new Uint8Array(MAX_MESSAGE_BYTES + 1))).toThrow(
      RangeError,
    );
  });

  test('fails when the peer lets the queue fill', () => {
    const { link, listFailures } = createLink();
    for (let index = 0; index < 3; index += 1)
      link.sendMessage('bulk', new Uint8Array(MAX_MESSAGE_BYTES));

    expect(listFailures()).toEqual(['sendQueueFull']);
  });

  test('writes nothing after close', () => {
    const { link, written } = createLink();
    link.close();
    link.sendMessage('control', hex.decode('abcd'));

    expect(written).toEqual([]);
  });
});

describe('receiving', () => {
  test('reassembles interleaved channels', () => {
    const { messages, receive } = createLink();
    receive(`01${'11'.repeat(512)}`);
    receive('8022');
    receive('8133');

    expect(messages).toEqual([
      ['control', '22'],
      ['video', `${'11'.repeat(512)}33`],
    ]);
  });

  test('acknowledges video and bulk fragments with their total, and not control', () => {
    const { written, receive } = createLink();
    for (const fragment of ['8111', '8022', '8233']) receive(fragment);

    expect(written).toEqual(['8300000001', '8300000002']);
  });

  test('fails on a replayed fragment', () => {
    const { link, messages, encrypt, listFailures } = createLink();
    const bytes = encrypt('8011');
    link.receiveBytes(bytes);
    link.receiveBytes(bytes);

    expect(messages).toEqual([['control', '11']]);
    expect(listFailures()).toEqual(['protocolError']);
  });

  test('fails on reordered fragments, and delivers neither', () => {
    const { link, messages, encrypt, listFailures } = createLink();
    const [first, second] = [encrypt('8011'), encrypt('8022')];
    link.receiveBytes(second);
    link.receiveBytes(first);

    expect(messages).toEqual([]);
    expect(listFailures()).toEqual(['protocolError']);
  });

  test('fails on its own fragment reflected back', () => {
    const { link, socket, listFailures } = createLink();
    link.sendMessage('control', hex.decode('11'));
    link.receiveBytes(socket.send.mock.calls[0][0]);

    expect(listFailures()).toEqual(['protocolError']);
  });

  test.each([0, 1, 2, 17])('closes the socket when byte %d is altered', (index) => {
    const { link, socket, messages, encrypt } = createLink();
    const bytes = encrypt('8011');
    bytes[index] ^= 1;
    link.receiveBytes(bytes);

    expect(messages).toEqual([]);
    expect(socket.close).toHaveBeenCalledOnce();
  });

  test('fails on a message above MAX_MESSAGE_BYTES', () => {
    const { link, sendCipher, listFailures } = createLink();
    const controlFragment = new Uint8Array(1 + 8192);
    for (let index = 0; index <= MAX_MESSAGE_BYTES / 8192; index += 1) {
      link.receiveBytes(sendCipher.encryptMessage(controlFragment));
    }

    expect(listFailures()).toEqual(['protocolError']);
  });

  test('fails on an acknowledgement of more than it sent', () => {
    const { receive, listFailures } = createLink();
    receive('8300000001');

    expect(listFailures()).toEqual(['protocolError']);
  });

  test('fails when the listener throws ProtocolError', () => {
    const { listener, receive, listFailures } = createLink();
    listener.onMessage.mockImplementation(() => {
      throw new ProtocolError('Message is malformed');
    });
    receive('8011');

    expect(listFailures()).toEqual(['protocolError']);
  });
});

describe('heartbeat', () => {
  test('answers a ping with its counter', () => {
    const { written, receive } = createLink();
    receive('840000002a');

    expect(written).toEqual(['850000002a']);
  });

  test('measures the round trip of a ping', async () => {
    const { clock, link, receive } = createLink();
    await clock.advanceTime(1000 + 30);
    receive('8500000001');

    expect(link.roundTripMs).toBe(30);
  });

  test('fails after HEARTBEAT_TIMEOUT_MS without a fragment', async () => {
    const { clock, listFailures } = createLink();
    await clock.advanceTime(HEARTBEAT_TIMEOUT_MS);

    expect(listFailures()).toEqual(['heartbeatTimeout']);
  });

  test('counts any fragment as activity', async () => {
    const { clock, receive, listFailures } = createLink();
    await clock.advanceTime(HEARTBEAT_TIMEOUT_MS - 1000);
    receive('8011');
    await clock.advanceTime(HEARTBEAT_TIMEOUT_MS - 1000);

    expect(listFailures()).toEqual([]);
  });

  test('does not time out while suspended', async () => {
    const { clock, link, listFailures } = createLink();
    link.setHeartbeatSuspended(true);
    await clock.advanceTime(10 * HEARTBEAT_TIMEOUT_MS);

    expect(listFailures()).toEqual([]);
  });

  test('does not time out because this process was suspended', async () => {
    const { clock, listFailures } = createLink();
    clock.skipTime(10 * HEARTBEAT_TIMEOUT_MS);
    await clock.advanceTime(0);

    expect(listFailures()).toEqual([]);
  });
});
