import { expect, it } from 'vitest';

import { FakeClock } from '../../../../../../dev/fakes/fake-clock';
import { FakePlatformError } from '../../../../../../dev/fakes/macos/fake-platform-error';
import { waitUntil } from '../../../../../../dev/fakes/wait-until';
import { openTestMac } from '../../../../test/open-test-mac';
import { FIRST_FRAME_TIMEOUT_MS, MAX_REFINEMENT_COUNT } from './capture-stream';

const RESOLUTION_LIMIT = {
  pixelsPerPoint: 0.25,
  decoderLimits: { maxWidth: 4096, maxHeight: 4096, maxPixelCount: 2 ** 24 },
};

async function openEditorCapture(prepareApp?) {
  const mac = await openTestMac({ prepareApp });
  const state = { changeCount: 0, stopReason: null };
  const capture = await mac.desktop.openCapture(mac.editorId, RESOLUTION_LIMIT, {
    onContentChanged: () => (state.changeCount += 1),
    onStopped: (reason) => (state.stopReason = reason),
  });
  const encodeFrame = (request = {}) =>
    capture.encodeFrame({ targetBytes: 10_000, purpose: 'update', isKeyframe: false, ...request });
  const stopStream = (code) => {
    const { captureId } = mac.app.listRequests('startCapture').at(-1)!;
    mac.app.sendEvent({ captureStopped: { captureId, code } });
  };
  const waitForStop = () => waitUntil('the capture stops', () => state.stopReason);
  return { ...mac, capture, state, encodeFrame, stopStream, waitForStop };
}

it('turns a byte budget into the bitrate of one frame in sixty', async () => {
  const { app, encodeFrame } = await openEditorCapture();
  await encodeFrame({ targetBytes: 10_000 });
  expect(app.listRequests('encodeFrame')[0]!.options).toEqual({
    frameIndex: 1,
    framesPerSecond: 60,
    bitsPerSecond: 4_800_000,
    isKeyframe: true,
  });
});

it('encodes nothing for an update without a new picture', async () => {
  const { encodeFrame } = await openEditorCapture();
  await encodeFrame();
  expect(await encodeFrame()).toBeNull();
});

it('refines a static picture a fixed number of times', async () => {
  const { encodeFrame } = await openEditorCapture();
  let frame = await encodeFrame();
  let refinementCount = 0;
  for (; frame!.isRefinable; refinementCount += 1) frame = await encodeFrame({ purpose: 'refine' });
  expect(refinementCount).toBe(MAX_REFINEMENT_COUNT);
});

it('does not restart refinement after a dropped frame', async () => {
  const { app, encodeFrame } = await openEditorCapture();
  await encodeFrame();
  for (let count = 1; count < MAX_REFINEMENT_COUNT; count += 1)
    await encodeFrame({ purpose: 'refine' });
  const { encodeFrame: encodeNormally } = app.handlers;
  app.handlers.encodeFrame = () => ({ isKeyframe: false });
  await encodeFrame({ purpose: 'refine' });
  app.handlers.encodeFrame = encodeNormally;
  expect(await encodeFrame()).toMatchObject({ isRefinable: false });
});

it('rewrites the SPS of a keyframe', async () => {
  const { app, encodeFrame } = await openEditorCapture();
  const payload = Buffer.from('0000000127640028ac56c0780227e59a80808081', 'hex');
  app.handlers.encodeFrame = () => ({ isKeyframe: true, payload });
  expect(Buffer.from((await encodeFrame())!.data).toString('hex')).toBe(
    '0000000127640028ac56c0780227e59a80808083682010b8',
  );
});

it('offers a dropped keyframe again', async () => {
  const { app, state, encodeFrame } = await openEditorCapture();
  const { encodeFrame: encodeNormally } = app.handlers;
  app.handlers.encodeFrame = () => ({ isKeyframe: false });
  expect(await encodeFrame()).toBeNull();
  app.handlers.encodeFrame = encodeNormally;
  await waitUntil('the change is reported again', () => state.changeCount === 2);
  expect(await encodeFrame()).toMatchObject({ isKeyframe: true });
});

it('follows a moved window without a keyframe', async () => {
  const { app, fake, encodeFrame } = await openEditorCapture();
  await encodeFrame();
  fake.editor.setFrame({ x: 300 });
  await waitUntil(
    'the source moves',
    () => app.listRequests('moveCapture').at(-1)?.sourceRect.x === 300,
  );
  expect(await waitUntil('a frame arrives', encodeFrame)).toMatchObject({ isKeyframe: false });
});

it('shows a context menu that extends past the window', async () => {
  const { desktop, editorId, encodeFrame } = await openEditorCapture();
  await desktop.sendPointer(editorId, {
    type: 'down',
    point: { x: 880, y: 300 },
    button: 'right',
    clickCount: 1,
    modifiers: [],
  });
  await waitUntil(
    'the picture grows',
    async () => (await encodeFrame())?.geometry.captureRect.width === 880 + 176,
  );
});

it('moves a window that is partly off its display onto it', async () => {
  const { fake } = await openEditorCapture((app) =>
    app.desktop.editor.setFrame({ x: 2000, y: 1000 }),
  );
  expect(fake.editor.frame).toEqual({ x: 1660, y: 740, width: 900, height: 700 });
});

it('moves that window back when the capture closes', async () => {
  const { fake, capture } = await openEditorCapture((app) =>
    app.desktop.editor.setFrame({ x: 2000, y: 1000 }),
  );
  await capture.close();
  expect(fake.editor.frame).toMatchObject({ x: 2000, y: 1000 });
});

it('leaves that window where the owner has dragged it since', async () => {
  const { fake, capture } = await openEditorCapture((app) =>
    app.desktop.editor.setFrame({ x: 2000, y: 1000 }),
  );
  fake.editor.setFrame({ x: 300, y: 200 });
  await capture.close();
  expect(fake.editor.frame).toMatchObject({ x: 300, y: 200 });
});

it('restores a window that is minimized while it streams', async () => {
  const { app, fake } = await openEditorCapture();
  app.server.offScreenReasons.set(fake.editor, 'minimized');
  await waitUntil('the window is back', () => app.server.offScreenReasons.size === 0);
});

it('goes on capturing a window whose Space the owner has left', async () => {
  const { app, fake } = await openEditorCapture();
  app.server.offScreenReasons.set(fake.editor, 'otherSpace');
  await waitUntil(
    'the window is captured by itself',
    () => app.listRequests('startCapture').at(-1)!.source.window,
  );
  expect(app.server.offScreenReasons.size).toBe(1);
});

it('treats a window that its app closed but retains as closed', async () => {
  const { app, desktop, fake, editorId, waitForStop } = await openEditorCapture();
  app.server.offScreenReasons.set(fake.editor, 'retained');
  expect(await waitForStop()).toBe('windowClosed');
  expect((await desktop.listWindows()).map(({ windowId }) => windowId)).not.toContain(editorId);
});

it('opens once a sleeping display has woken', async () => {
  const { app, encodeFrame } = await openEditorCapture(({ handlers }) => {
    const { startCapture } = handlers;
    handlers.startCapture = () => {
      handlers.startCapture = startCapture;
      throw new FakePlatformError(-3815);
    };
  });
  expect(app.listRequests('wakeDisplay')).toHaveLength(1);
  expect(await encodeFrame()).toMatchObject({ isKeyframe: true });
});

it('restarts a stream that the system stopped', async () => {
  const { state, encodeFrame, stopStream } = await openEditorCapture();
  await encodeFrame();
  stopStream(-3821);
  await waitUntil('a keyframe arrives', async () => (await encodeFrame())?.isKeyframe);
  expect(state.stopReason).toBeNull();
});

it('ends when the owner stops sharing from the menu bar', async () => {
  const { app, stopStream, waitForStop } = await openEditorCapture();
  stopStream(-3817);
  expect(await waitForStop()).toBe('endedByHost');
  expect(app.listRequests('startCapture')).toHaveLength(1);
});

it('fails when each new encoder fails too', async () => {
  const { app, state, encodeFrame } = await openEditorCapture();
  app.handlers.encodeFrame = () => Promise.reject(new FakePlatformError(-12903));
  await waitUntil('the capture stops', async () => (await encodeFrame()) ?? state.stopReason);
  expect(state.stopReason).toBe('captureFailed');
});

it('fails to open, and releases the stream, when no frame comes', async () => {
  const clock = new FakeClock();
  const { app, desktop, editorId } = await openTestMac({ clock });
  app.handlers.startCapture = () => undefined;
  const opening = desktop.openCapture(editorId, RESOLUTION_LIMIT, {
    onContentChanged() {},
    onStopped() {},
  });
  const failure = expect(opening).rejects.toMatchObject({ code: 'CAPTURE_FAILED' });
  await waitUntil('the stream starts', () => app.listRequests('startCapture').length > 0);
  await clock.advanceTime(FIRST_FRAME_TIMEOUT_MS);
  await failure;
  await waitUntil('the stream stops', () => app.listRequests('stopCapture').length > 0);
});

it('keeps the display awake until the capture closes', async () => {
  const { app, capture } = await openEditorCapture();
  await capture.close();
  await waitUntil('the activity ends', () => app.listRequests('setActivity').length === 2);
  expect(app.listRequests('setActivity')).toEqual([{ mode: 'streaming' }, { mode: 'idle' }]);
});
