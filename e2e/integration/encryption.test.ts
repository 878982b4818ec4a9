import { expect, it } from 'vitest';

import { RecordingSink } from '../../dev/fakes/client/recording-sink';
import { waitUntil } from '../../dev/fakes/wait-until';
import { streamWindow } from '../../dev/node-client/node-client';
import type { LoopbackNetwork } from '../../dev/node-client/node-network';
import { connectPhone, isEditorWindow, startPairedSetup } from './connected-phone';

/** Passes every outgoing WebSocket message through `transformOutgoing`, and records both directions. */
function interceptSockets(network: LoopbackNetwork) {
  const interceptor = {
    recording: [] as Uint8Array[],
    transformOutgoing: (bytes: Uint8Array) => [bytes],
  };
  const openSocket = network.openSocket.bind(network);
  network.openSocket = (ipAddress, port, listener) => {
    const socket = openSocket(ipAddress, port, {
      ...listener,
      onMessage(bytes) {
        interceptor.recording.push(bytes);
        listener.onMessage(bytes);
      },
    });
    return {
      ...socket,
      send(bytes) {
        interceptor.recording.push(bytes);
        interceptor.transformOutgoing(bytes).forEach((message) => socket.send(message));
      },
    };
  };
  return interceptor;
}

async function startInterceptedSession() {
  const setup = await startPairedSetup();
  setup.desktop.editor.setText('');
  const interceptor = interceptSockets(setup.phone.network);
  const controller = await connectPhone(setup.phone);
  const sink = new RecordingSink();
  const session = await streamWindow(controller, isEditorWindow, { sink });
  return { ...setup, interceptor, session, sink };
}

it('puts no typed text, title, device name or NAL data on the socket', async () => {
  const { desktop, interceptor, session, sink } = await startInterceptedSession();
  session.sendInput({ t: 'text', s: 'héllo 👋 secret' });
  await waitUntil('the text arrives', () => desktop.editor.text === 'héllo 👋 secret');

  const recording = Buffer.concat(interceptor.recording);
  const keyframe = Buffer.from(sink.frames[0].data);
  const plaintexts = [
    'héllo 👋 secret',
    session.state.window.title,
    'Test phone',
    keyframe.subarray(0, 16),
    keyframe.subarray(-16),
  ];
  expect(recording.length).toBeGreaterThan(keyframe.length);
  expect(plaintexts.filter((plaintext) => recording.includes(plaintext))).toEqual([]);
});

it('closes the connection on a replayed message', async () => {
  const { desktop, interceptor, session, logLines } = await startInterceptedSession();
  interceptor.transformOutgoing = (bytes) => [bytes, bytes];
  session.sendInput({ t: 'text', s: 'a' });

  await waitUntil('the phone is disconnected', () => session.state.status.type === 'reconnecting');
  expect(logLines.join()).toContain('failed authentication');
  expect(desktop.editor.text).not.toBe('aa');
});

it('closes the connection on reordered messages', async () => {
  const { desktop, interceptor, session, logLines } = await startInterceptedSession();
  const heldMessages: Uint8Array[] = [];
  interceptor.transformOutgoing = (bytes) =>
    heldMessages.unshift(bytes) === 2 ? heldMessages : [];
  session.sendInput({ t: 'text', s: 'a' });
  session.sendInput({ t: 'text', s: 'b' });

  await waitUntil('the phone is disconnected', () => session.state.status.type === 'reconnecting');
  expect(logLines.join()).toContain('failed authentication');
  expect(desktop.editor.text).toBe('');
});
