import { expect, onTestFinished, test } from 'vitest';

import { DesktopError } from '../../apps/companion/src/desktop/desktop-error';
import { RecordingSink } from '../../dev/fakes/client/recording-sink';
import { startTestCompanion } from '../../dev/fakes/companion/start-test-companion';
import { waitUntil } from '../../dev/fakes/wait-until';
import { getPixel, H264Decoder } from '../../dev/node-client/h264-decoder';
import { connectNodeClient, pairNodeClient, streamWindow } from '../../dev/node-client/node-client';

/** The editor of the fake desktop, streamed to the real client at the phone's size. */
async function streamEditor() {
  const { companion, desktop, close } = await startTestCompanion();
  const phone = await pairNodeClient(companion);
  const controller = await connectNodeClient(phone);
  onTestFinished(async () => {
    controller.close();
    await close();
  });
  const sink = new RecordingSink();
  const session = await streamWindow(controller, (window) => window.appName === 'Editor', {
    sink,
    pixelRatio: 1,
  });
  return { desktop, phone, session, sink };
}

/** Waits for a keyframe after the first `frameCount` frames, and decodes it with a new decoder. */
async function decodeNextKeyframe(sink, frameCount, isExpected = () => true) {
  const frame = await waitUntil('a keyframe arrives', () =>
    sink.frames
      .slice(frameCount)
      .find((candidate) => candidate.isKeyframe && isExpected(candidate)),
  );
  const decoder = new H264Decoder();
  onTestFinished(() => decoder.close());
  return { geometry: frame.geometry, picture: decoder.decodeFrame(frame) };
}

function expectVisibleContent({ picture }) {
  expect(new Set(picture.pixels).size).toBeGreaterThan(100);
}

async function openContextMenu({ desktop, session }) {
  const { width } = desktop.editor.frame;
  session.sendInput({ t: 'input', kind: 'rightClick', x: width - 20, y: 100 });
  return waitUntil('the menu opens', () => desktop.editor.contextMenu);
}

test('shows the part of a context menu that is outside the window', async () => {
  const context = await streamEditor();
  const { rect } = await openContextMenu(context);

  const { geometry, picture } = await decodeNextKeyframe(
    context.sink,
    0,
    ({ geometry: { captureRect } }) => captureRect.width >= rect.x + rect.width,
  );
  const scale = picture.pixelSize.width / geometry.captureRect.width;
  const [, , blue] = getPixel(
    picture,
    Math.round((rect.x + rect.width - 10) * scale),
    Math.round((rect.y + 20) * scale),
  );
  // The menu's background is #33373f.
  expect(Math.abs(blue - 0x3f)).toBeLessThan(10);
});

test('runs a context menu item that is tapped outside the window', async () => {
  const context = await streamEditor();
  const { desktop, session } = context;
  const point = (await openContextMenu(context)).getItemCenter('Select All');
  expect(point.x).toBeGreaterThan(desktop.editor.frame.width);

  session.sendInput({ t: 'input', kind: 'tap', ...point });

  await waitUntil('a command runs', () => desktop.commandLog.length > 0);
  expect(desktop.commandLog).toEqual(['Context Menu > Select All']);
});

test('sends a picture of a static window when the phone resets its decoder', async () => {
  const { session, sink } = await streamEditor();
  const frameCount = sink.frames.length;
  session.requestKeyframe();

  expectVisibleContent(await decodeNextKeyframe(sink, frameCount));
});

test('sends a picture of a static window when the phone returns from the background', async () => {
  const { desktop, phone, sink } = await streamEditor();
  phone.services.appState.setState('background');
  await waitUntil('the capture closes', () => desktop.openCaptureCount === 0);
  const frameCount = sink.frames.length;
  phone.services.appState.setState('active');

  expectVisibleContent(await decodeNextKeyframe(sink, frameCount));
});

test('names a sleeping desktop, and shows a picture again when it wakes', async () => {
  const { desktop, session, sink } = await streamEditor();
  desktop.setAsleep(true);
  await waitUntil('the session is blocked', () => session.state.status.type === 'blocked');
  expect(session.state.status).toEqual({ type: 'blocked', blocker: 'HOST_ASLEEP' });

  const frameCount = sink.frames.length;
  desktop.setAsleep(false);
  expectVisibleContent(await decodeNextKeyframe(sink, frameCount));
});

test('tells the phone when a capture fails although the permissions look granted', async () => {
  const { desktop, session } = await streamEditor();
  desktop.captureError = new DesktopError('CAPTURE_FAILED', 'The stream yields no frame');
  desktop.stopCaptures('captureFailed');

  await waitUntil('the session ends', () => session.state.status.type === 'ended');
  expect(session.state.status).toMatchObject({ reason: 'captureFailed' });
});
