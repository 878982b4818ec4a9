import { MAX_CLIPBOARD_BYTES, type InputMessage } from '@remote-mac/protocol';
import { subscribe } from 'valtio/vanilla';
import { describe, expect, it, vi } from 'vitest';

import {
  createStreamingClient,
  startScriptedSession,
} from '../../../../dev/fakes/client/scripted-client';
import { createRunningWindow } from '../../../../dev/fakes/client/scripted-host';

const WINDOW_SIZE = { width: 900, height: 700 };
const PASTE: InputMessage = { t: 'key', key: 'v', modifiers: ['meta'] };

describe('video', () => {
  it('delivers a frame without changing observable state', async () => {
    const { session, host, sink, clock } = await createStreamingClient();
    const onStateChange = vi.fn();
    subscribe(session.state, onStateChange);
    host.sendFrame(WINDOW_SIZE, { isKeyframe: false });
    await clock.advanceTime(0);
    expect(sink.frames).toHaveLength(2);
    expect(onStateChange).not.toHaveBeenCalled();
  });

  it("drops the previous window's frames until a keyframe", async () => {
    const setup = await createStreamingClient();
    const { sink } = await startScriptedSession(setup, createRunningWindow({ windowId: 42 }));
    setup.host.sendFrame(WINDOW_SIZE, { isKeyframe: false });
    await setup.clock.advanceTime(0);
    expect(sink.frames).toEqual([]);
  });

  it('asks for more pixels after zooming in', async () => {
    const { session, host, clock } = await createStreamingClient();
    session.setView({ layoutMode: 'readable', zoom: 1.5 });
    await clock.advanceTime(0);
    expect(host.listMessages('display.update').at(-1)?.display.pixelsPerPoint).toBe(4.5);
  });

  it('restores the layout and zoom of the same app', async () => {
    const setup = await createStreamingClient();
    setup.session.setView({ layoutMode: 'fitHeight', zoom: 2 });
    setup.controller.endSession();
    const { session } = await startScriptedSession(setup, createRunningWindow());
    expect(session.state.view).toEqual({ layoutMode: 'fitHeight', zoom: 2 });
  });
});

describe('simulator', () => {
  const simulator = createRunningWindow({ isSimulator: true, width: 402, height: 874 });

  it('is never resized', async () => {
    const { host } = await createStreamingClient(simulator);
    expect(host.listMessages('session.start')[0].display.shouldResizeWindow).toBe(false);
  });

  it('rotates once when the phone does', async () => {
    const { session, host, clock } = await createStreamingClient(simulator);
    session.setViewportSize({ width: 760, height: 390 });
    session.setViewportSize({ width: 750, height: 370 });
    await clock.advanceTime(0);
    expect(host.listMessages('simulator.rotate')).toMatchObject([{ orientation: 'landscape' }]);
  });
});

it('ignores a late keyframe of the previous window', async () => {
  const { session, host, clock } = await createStreamingClient();
  const { geometry, window } = session.state;
  host.sendFrame({ width: 123, height: 456 }, { windowId: window.windowId + 1 });
  await clock.advanceTime(0);
  expect(session.state.geometry).toBe(geometry);
});

describe('input', () => {
  it("tags a press with the latest frame's geometry generation", async () => {
    const { session, host, clock } = await createStreamingClient();
    host.sendFrame({ width: 400, height: 700 }, { geometryGeneration: 2 });
    await clock.advanceTime(0);
    session.sendInput({ t: 'input', kind: 'tap', x: 1, y: 2 });
    await clock.advanceTime(0);
    expect(host.listMessages('input')).toMatchObject([{ geometryGeneration: 2 }]);
  });

  it('adopts the epoch of a refusal', async () => {
    const { session, host, clock } = await createStreamingClient();
    host.sendMessage({ t: 'input.refused', code: 'FOCUS_FAILED', inputEpoch: 1 });
    await clock.advanceTime(0);
    session.sendInput({ t: 'text', s: 'a' });
    await clock.advanceTime(0);
    expect(host.listMessages('text')).toMatchObject([{ inputEpoch: 1 }]);
  });

  it('reports a refusal after resetting input', async () => {
    const { session, host, clock } = await createStreamingClient();
    const onEvent = vi.fn();
    session.subscribeToEvents(onEvent);
    host.sendMessage({ t: 'input.refused', code: 'FOCUS_FAILED', inputEpoch: 1 });
    await clock.advanceTime(0);
    expect(onEvent.mock.calls).toEqual([
      [{ type: 'inputReset' }],
      [{ type: 'inputRefused', code: 'FOCUS_FAILED' }],
    ]);
  });

  it('does not replay input typed while reconnecting', async () => {
    const { session, host, services, clock } = await createStreamingClient();
    services.networkStatus.changeNetwork();
    session.sendInput({ t: 'text', s: 'a' });
    await clock.advanceTime(2000);
    expect(host.listMessages('text')).toEqual([]);
  });

  it('splits long text between code points', async () => {
    const { session, host, clock } = await createStreamingClient();
    const text = 'a' + '👋'.repeat(20_000);
    session.sendInput({ t: 'text', s: text });
    await clock.advanceTime(0);
    const chunks = host.listMessages('text').map((message) => message.s);
    expect(chunks.join('')).toBe(text);
    expect(chunks.filter((chunk) => /\p{Cs}/u.test(chunk))).toEqual([]);
  });

  it('sends no empty text message', async () => {
    const { session, host, clock } = await createStreamingClient();
    session.sendInput({ t: 'text', s: '', deleteCount: 0 });
    await clock.advanceTime(0);
    expect(host.listMessages('text')).toEqual([]);
  });
});

describe('clipboard', () => {
  it('sends a paste only after 1 MB of text has arrived', async () => {
    const { session, host, clock } = await createStreamingClient();
    const sending = session.sendClipboard('a'.repeat(MAX_CLIPBOARD_BYTES));
    session.sendInput(PASTE);
    await sending;
    await clock.advanceTime(0);
    expect(host.messages.slice(-2).map((message) => message.t)).toEqual(['clip.set', 'key']);
  });

  it('reads the clipboard only after the text being sent has arrived', async () => {
    const { session, host } = await createStreamingClient();
    await Promise.all([
      session.sendClipboard('a'.repeat(MAX_CLIPBOARD_BYTES)),
      session.readClipboard(),
    ]);
    expect(host.messages.slice(-2).map((message) => message.t)).toEqual(['clip.set', 'clip.get']);
  });

  it('discards a waiting paste when the text is refused', async () => {
    const { session, host, clock } = await createStreamingClient();
    host.replies.set('clip.set', { t: 'error', code: 'TIMEOUT' });
    const sending = session.sendClipboard('new');
    session.sendInput(PASTE);
    await expect(sending).rejects.toMatchObject({ code: 'TIMEOUT' });
    await clock.advanceTime(0);
    expect(host.listMessages('key')).toEqual([]);
  });

  it('refuses text past the limit in UTF-8 bytes, naming its size', async () => {
    const { session } = await createStreamingClient();
    await expect(session.sendClipboard('é'.repeat(MAX_CLIPBOARD_BYTES / 2 + 1))).rejects.toThrow(
      '1048578 bytes',
    );
  });

  it('refuses text past the limit that the host sends', async () => {
    const { session, host } = await createStreamingClient();
    host.replies.set('clip.get', { t: 'clip.text', text: 'a'.repeat(MAX_CLIPBOARD_BYTES + 1) });
    await expect(session.readClipboard()).rejects.toMatchObject({ code: 'CLIPBOARD_TOO_LARGE' });
  });

  it('rejects a request that the host never answers', async () => {
    const { session, host, clock } = await createStreamingClient();
    host.replies.set('clip.get', null);
    const reading = session.readClipboard().catch((error) => error.code);
    await clock.advanceTime(30_000);
    expect(await reading).toBe('TIMEOUT');
  });
});
