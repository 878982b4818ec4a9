import { decodeVideoFrame } from '@remote-mac/protocol';
import { pino } from 'pino';
import { describe, expect, test, vi } from 'vitest';

import { DesktopError } from '../../apps/companion/src/desktop/desktop-error';
import { KEYFRAME_TIMEOUT_MS } from '../../apps/companion/src/streaming/frame-sender';
import { VideoStream } from '../../apps/companion/src/streaming/video-stream';
import { FakeClock } from '../../dev/fakes/fake-clock';
import { NATIVE_RESOLUTION } from '../../dev/fakes/native-resolution';
import { SimulatedLink } from '../../dev/link-proxy/simulated-link';

const ROUND_TRIP_MS = 40;

function createFrame(isKeyframe, width = 100) {
  const size = { width, height: 100 };
  const geometry = { windowSize: size, pixelSize: size, captureRect: { x: 0, y: 0, ...size } };
  return { data: new Uint8Array(10), isKeyframe, geometry, isRefinable: false };
}

/** A stream of a scripted capture, and the frames that the phone receives. */
function createStream() {
  const clock = new FakeClock();
  const link = new SimulatedLink(clock, { roundTripMs: ROUND_TRIP_MS, megabitsPerSecond: 100 });
  const frames = [];
  link.onPhoneMessage = (_channel, payload) => frames.push(decodeVideoFrame(payload));
  const capture = {
    encodeFrame: vi.fn(async ({ isKeyframe }) => createFrame(isKeyframe)),
    setResolutionLimit: vi.fn(),
    close: vi.fn(async () => undefined),
  };
  const openCapture = vi.fn(async (_windowId, _limit, captureListener) => {
    captureListener.onContentChanged();
    return capture;
  });
  const listener = { onLatency: vi.fn(), onStopped: vi.fn() };
  const logger = pino({ enabled: false });
  const stream = new VideoStream({
    desktop: { openCapture },
    windowId: 1,
    clock,
    logger,
    listener,
  });
  const getCaptureListener = () => openCapture.mock.lastCall[2];

  async function startStream() {
    await stream.start(link.host, NATIVE_RESOLUTION);
    await clock.advanceTime(100);
  }
  async function changeContent() {
    getCaptureListener().onContentChanged();
    await clock.advanceTime(100);
  }
  return {
    clock,
    link,
    frames,
    capture,
    openCapture,
    listener,
    stream,
    getCaptureListener,
    startStream,
    changeContent,
  };
}

const listKeyframeFlags = (frames) => frames.map((frame) => frame.isKeyframe);

describe('frames', () => {
  test('sends one keyframe for a static window, and nothing more', async () => {
    const { clock, frames, startStream } = createStream();
    await startStream();
    await clock.advanceTime(30_000);

    expect(listKeyframeFlags(frames)).toEqual([true]);
  });

  test('sends a keyframe of a static window on request', async () => {
    const { clock, frames, stream, startStream } = createStream();
    await startStream();
    stream.requestKeyframe();
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(listKeyframeFlags(frames)).toEqual([true, true]);
  });

  test('answers requests with the keyframe that is already in flight', async () => {
    const { clock, frames, stream, startStream } = createStream();
    await startStream();
    for (let index = 0; index < 5; index += 1) {
      stream.requestKeyframe();
      await clock.advanceTime(5);
    }
    await clock.advanceTime(1000);

    expect(listKeyframeFlags(frames)).toEqual([true, true]);
  });

  test('repeats a keyframe request that the encoder dropped', async () => {
    const { clock, capture, frames, startStream } = createStream();
    capture.encodeFrame.mockResolvedValueOnce(null);
    await startStream();
    await clock.advanceTime(100);

    expect(listKeyframeFlags(frames)).toEqual([true]);
  });

  test('limits a window that changes every millisecond to about 75 frames per second', async () => {
    const { clock, frames, getCaptureListener, startStream } = createStream();
    await startStream();
    for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 1) {
      getCaptureListener().onContentChanged();
      await clock.advanceTime(1);
    }

    expect(frames.length).toBeGreaterThan(70);
    expect(frames.length).toBeLessThan(82);
  });

  test('increments the geometry generation when the window size changes', async () => {
    const { capture, frames, changeContent, startStream } = createStream();
    await startStream();
    await changeContent();
    capture.encodeFrame.mockResolvedValue(createFrame(true, 200));
    await changeContent();

    expect(frames.map((frame) => frame.geometryGeneration)).toEqual([0, 0, 1]);
  });
});

describe('latency', () => {
  test('reports the time from capture to acknowledgement after the first frame', async () => {
    const { clock, capture, listener, startStream } = createStream();
    capture.encodeFrame.mockImplementation(
      () => new Promise((resolve) => clock.startTimer(20, () => resolve(createFrame(true)))),
    );
    await startStream();

    expect(listener.onLatency.mock.calls).toEqual([[ROUND_TRIP_MS + 20]]);
  });

  test('follows the round trip while the window is static', async () => {
    const { clock, link, listener, startStream } = createStream();
    await startStream();
    link.conditions = { ...link.conditions, roundTripMs: 100 };
    await clock.advanceTime(10_000);

    expect(listener.onLatency).toHaveBeenLastCalledWith(100);
  });
});

describe('lifecycle', () => {
  test('begins with a keyframe again after a stop', async () => {
    const { frames, stream, startStream } = createStream();
    await startStream();
    await stream.stop();
    await startStream();

    expect(listKeyframeFlags(frames)).toEqual([true, true]);
  });

  test('discards a frame that was being encoded at the stop', async () => {
    const { clock, frames, stream, getCaptureListener, startStream } = createStream();
    await startStream();
    getCaptureListener().onContentChanged();
    await stream.stop();
    await clock.advanceTime(100);

    expect(frames).toHaveLength(1);
  });

  test('closes a capture that opens after the stop', async () => {
    const { clock, link, capture, openCapture, stream } = createStream();
    openCapture.mockImplementation(
      () => new Promise((resolve) => clock.startTimer(50, () => resolve(capture))),
    );
    const starting = stream.start(link.host, NATIVE_RESOLUTION);
    await clock.advanceTime(10);
    await Promise.all([starting, stream.stop(), clock.advanceTime(100)]);

    expect(capture.close).toHaveBeenCalledOnce();
  });

  test('rejects with the error of a capture that cannot open', async () => {
    const { openCapture, startStream } = createStream();
    openCapture.mockRejectedValue(new DesktopError('WINDOW_NOT_FOUND', 'Window 1 is closed'));

    await expect(startStream()).rejects.toMatchObject({ code: 'WINDOW_NOT_FOUND' });
  });

  test('reports a capture that opens but never yields a picture', async () => {
    const { clock, capture, openCapture, listener, startStream } = createStream();
    openCapture.mockResolvedValue(capture);
    await startStream();
    await clock.advanceTime(KEYFRAME_TIMEOUT_MS);

    expect(listener.onStopped.mock.calls).toEqual([['captureFailed']]);
    expect(capture.close).toHaveBeenCalledOnce();
  });

  test('reports an encoder error', async () => {
    const { capture, listener, changeContent, startStream } = createStream();
    await startStream();
    capture.encodeFrame.mockRejectedValue(new Error('Encoder failed'));
    await changeContent();

    expect(listener.onStopped.mock.calls).toEqual([['captureFailed']]);
  });

  test('leaves no timer after a stop', async () => {
    const { clock, link, stream, startStream } = createStream();
    await startStream();
    await stream.stop();
    link.host.close();
    link.phone.close();

    expect(clock.pendingTimerCount).toBe(0);
  });
});
