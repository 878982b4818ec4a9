import { decodeVideoFrame } from '@remote-mac/protocol';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';

import { SoftwareCapture } from '../../apps/companion/src/encoding/software-capture';
import { VideoStream } from '../../apps/companion/src/streaming/video-stream';
import { drawCode } from '../../dev/fakes/draw-code';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { NATIVE_RESOLUTION } from '../../dev/fakes/native-resolution';
import { SimulatedLink } from '../../dev/link-proxy/simulated-link';
import { H264Decoder } from '../../dev/node-client/h264-decoder';
import { computeLumaPsnrDb } from '../../dev/node-client/luma-psnr';

const SIZE = { width: 1280, height: 800 };
const RECT = { x: 0, y: 0, ...SIZE };
const STRIDE = SIZE.width * 4;

// The real encoder on a fake clock, which stands still while a frame is being encoded.
test('shows the last position, sharp, within 500 ms after scrolling stops at 10 Mbit/s', async () => {
  const clock = new FakeClock();
  const link = new SimulatedLink(clock, { megabitsPerSecond: 10, roundTripMs: 20 });
  const document = drawCode({ ...SIZE, height: 2000 });
  let scrollOffset = 0;
  const getPicture = () => ({
    pixels: document.subarray(scrollOffset * STRIDE),
    format: 'rgba',
    stride: STRIDE,
    pixelSize: SIZE,
    windowSize: SIZE,
    captureRect: RECT,
    changedRows: { top: 0, bottom: SIZE.height },
  });

  let captureListener;
  let pendingFrame;
  async function openCapture(_windowId, limit, listener) {
    captureListener = listener;
    const source = { readPicture: async () => getPicture(), close: async () => undefined };
    const capture = new SoftwareCapture(source, limit, listener);
    return {
      encodeFrame: (request) => (pendingFrame = capture.encodeFrame(request)),
      close: () => capture.close(),
    };
  }
  async function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1) {
      await pendingFrame;
      await clock.advanceTime(1);
    }
  }

  const decoder = new H264Decoder();
  let shown;
  link.onPhoneMessage = (_channel, payload) =>
    (shown = decoder.decodeFrameInPlace(decodeVideoFrame(payload)));
  const listener = { onLatency: () => undefined, onStopped: () => undefined };
  const stream = new VideoStream({
    desktop: { openCapture },
    windowId: 1,
    clock,
    logger: pino(),
    listener,
  });
  onTestFinished(() => stream.stop().then(() => decoder.close()));
  await stream.start(link.host, NATIVE_RESOLUTION);

  for (let step = 0; step < 12; step += 1) {
    await advanceTime(17);
    scrollOffset += 83;
    captureListener.onContentChanged();
  }
  await advanceTime(500);

  expect(computeLumaPsnrDb(shown, getPicture(), { rect: RECT, format: 'rgba' })).toBeGreaterThan(
    48,
  );
});
