import { createCanvas } from '@napi-rs/canvas';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { SoftwareCapture } from '../../apps/companion/src/encoding/software-capture';
import { getMonoFont, registerFonts } from '../../dev/fakes/desktop/drawing/fonts';
import { drawCode } from '../../dev/fakes/draw-code';
import { NATIVE_RESOLUTION } from '../../dev/fakes/native-resolution';
import { getPixel, H264Decoder } from '../../dev/node-client/h264-decoder';
import { computeLumaPsnrDb } from '../../dev/node-client/luma-psnr';

const SIZE = { width: 640, height: 400 };
const SHARP_PSNR_DB = 48;
const LARGE_BUDGET = 1_000_000;

/** A capture of `pixels`, which may be taller than the window, and the picture that a decoder shows. */
class CaptureFixture {
  readonly listener = { onContentChanged: vi.fn(), onStopped: vi.fn() };
  readonly capture;
  readonly decoder = new H264Decoder();
  scrollOffset = 0;
  changedRows;
  decoded;

  constructor(
    readonly size,
    readonly pixels = drawCode({ ...size, height: size.height + 400 }),
    format = 'rgba',
  ) {
    this.changedRows = { top: 0, bottom: size.height };
    const layout = { pixelSize: size, windowSize: size, captureRect: { x: 0, y: 0, ...size } };
    const readPicture = async () => ({
      ...this.getSource(),
      ...layout,
      format,
      changedRows: this.changedRows,
    });
    const source = { readPicture, close: async () => this.decoder.close() };
    this.capture = new SoftwareCapture(source, NATIVE_RESOLUTION, this.listener);
    onTestFinished(() => this.capture.close());
  }

  getSource() {
    const stride = this.size.width * 4;
    return { pixels: this.pixels.subarray(this.scrollOffset * stride), stride };
  }

  async encodeFrame(request = {}) {
    const defaults = { purpose: 'update', targetBytes: LARGE_BUDGET, isKeyframe: false };
    const frame = await this.capture.encodeFrame({ ...defaults, ...request });
    if (frame) this.decoded = this.decoder.decodeFrame(frame);
    return frame;
  }

  /** Encodes an update and all its refinements, and returns the refinements. */
  async encodeUntilSharp(targetBytes = LARGE_BUDGET) {
    const frames = [await this.encodeFrame()];
    while (frames.at(-1).isRefinable)
      frames.push(await this.encodeFrame({ purpose: 'refine', targetBytes }));
    return frames.slice(1);
  }

  computePsnrDb() {
    const rect = { x: 0, y: 0, ...this.size };
    return computeLumaPsnrDb(this.decoded, this.getSource(), { rect, format: 'rgba' });
  }
}

function fillRect(pixels, pictureWidth, { x, y, width, height }, color) {
  const view = Buffer.from(pixels.buffer);
  for (let row = y; row < y + height; row += 1) {
    const offset = (row * pictureWidth + x) * 4;
    view.fill(Buffer.from([...color, 255]), offset, offset + width * 4);
  }
}

function drawTextOnWhite(color) {
  registerFonts();
  const context = createCanvas(SIZE.width, SIZE.height).getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, SIZE.width, SIZE.height);
  context.fillStyle = color;
  context.font = getMonoFont(13);
  for (let baseline = 13; baseline < SIZE.height; baseline += 18) {
    context.fillText('return await socket.sendMessage(header);', 16, baseline);
  }
  return new Uint8Array(context.getImageData(0, 0, SIZE.width, SIZE.height).data.buffer);
}

function expectColorWithin(actual, expected, tolerance) {
  const errors = actual.map((value, channel) => Math.abs(value - expected[channel]));
  expect(Math.max(...errors), `${actual} for ${expected}`).toBeLessThanOrEqual(tolerance);
}

describe('window sizes', () => {
  test.each([
    { width: 901, height: 703 },
    { width: 200, height: 120 },
    { width: 15, height: 9 },
  ])('shows a $width×$height window without blurring it', async (size) => {
    const fixture = new CaptureFixture(size);
    await fixture.encodeUntilSharp();

    expect(fixture.computePsnrDb()).toBeGreaterThan(SHARP_PSNR_DB);
  });

  test('scales a 5120×2880 window to what a phone decodes, with its edges in place', async () => {
    const size = { width: 5120, height: 2880 };
    const pixels = new Uint8Array(size.width * size.height * 4);
    fillRect(pixels, size.width, { x: 2560, y: 1440, width: 2560, height: 1440 }, [255, 255, 255]);
    const fixture = new CaptureFixture(size, pixels);
    await fixture.encodeUntilSharp();

    expect(fixture.decoded.pixelSize).toEqual({ width: 2724, height: 1532 });
    expectColorWithin(getPixel(fixture.decoded, 1362, 766), [255, 255, 255], 4);
    expectColorWithin(getPixel(fixture.decoded, 1361, 766), [0, 0, 0], 4);
    expectColorWithin(getPixel(fixture.decoded, 1362, 765), [0, 0, 0], 4);
  });

  test('starts a smaller sequence with a keyframe when the phone shows fewer pixels', async () => {
    const fixture = new CaptureFixture(SIZE);
    await fixture.encodeFrame();
    fixture.capture.setResolutionLimit({ ...NATIVE_RESOLUTION, pixelsPerPoint: 0.5 });

    expect(fixture.listener.onContentChanged).toHaveBeenCalledOnce();
    expect(await fixture.encodeFrame()).toMatchObject({ isKeyframe: true });
    expect(fixture.decoded.pixelSize).toEqual({ width: 320, height: 200 });
  });
});

describe('colors', () => {
  const LEVELS = [0, 128, 255];
  const COLORS = LEVELS.flatMap((red) =>
    LEVELS.flatMap((green) => LEVELS.map((blue) => [red, green, blue])),
  );
  const PATCH_SIDE = 24;

  test.each(['rgba', 'bgra'])('keeps a %s color chart within 4 of 255', async (format) => {
    const size = { width: COLORS.length * PATCH_SIDE, height: PATCH_SIDE };
    const pixels = new Uint8Array(size.width * size.height * 4);
    COLORS.forEach((color, index) => {
      const rect = { x: index * PATCH_SIDE, y: 0, width: PATCH_SIDE, height: PATCH_SIDE };
      fillRect(pixels, size.width, rect, format === 'bgra' ? color.toReversed() : color);
    });
    const fixture = new CaptureFixture(size, pixels, format);
    await fixture.encodeUntilSharp();

    COLORS.forEach((color, index) =>
      expectColorWithin(
        getPixel(fixture.decoded, (index + 0.5) * PATCH_SIDE, PATCH_SIDE / 2),
        color,
        4,
      ),
    );
  });

  test.each(['blue', 'red', 'darkorange'])(
    'refines %s text on white until it is sharp',
    async (color) => {
      const fixture = new CaptureFixture(SIZE, drawTextOnWhite(color));
      await fixture.encodeUntilSharp();

      expect(fixture.computePsnrDb()).toBeGreaterThan(SHARP_PSNR_DB);
    },
  );

  test('converts a few changed rows with the same colors as a whole picture', async () => {
    const fixture = new CaptureFixture({ width: 641, height: 401 });
    await fixture.encodeUntilSharp();
    fillRect(fixture.pixels, 641, { x: 601, y: 371, width: 40, height: 30 }, [0, 255, 0]);
    fixture.changedRows = { top: 371, bottom: 401 };
    await fixture.encodeUntilSharp();

    expectColorWithin(getPixel(fixture.decoded, 640, 400), [0, 255, 0], 4);
  });
});

describe('updates', () => {
  test('sends nothing when a reported change left the pixels as they were', async () => {
    const fixture = new CaptureFixture(SIZE);
    await fixture.encodeUntilSharp();

    expect(await fixture.encodeFrame()).toBeNull();
  });

  test('leaves the other pixels unchanged while a caret blinks on sharp text', async () => {
    const fixture = new CaptureFixture(SIZE);
    await fixture.encodeUntilSharp();
    const sharpPixels = fixture.decoded.pixels;
    const originalSource = fixture.pixels.slice();
    const caret = { x: 150, y: 100, width: 2, height: 16 };
    // The two macroblocks that hold the caret, and the pixels that share their chroma samples.
    const caretBlocks = { x: 143, y: 95, width: 18, height: 34 };
    const maskCaret = (pixels) => {
      const masked = pixels.slice();
      fillRect(masked, fixture.decoded.stride / 4, caretBlocks, [0, 0, 0]);
      return Buffer.from(masked);
    };

    for (let blink = 0; blink < 6; blink += 1) {
      fixture.pixels.set(originalSource);
      if (blink % 2 === 0) fillRect(fixture.pixels, SIZE.width, caret, [255, 255, 255]);
      await fixture.encodeFrame();
      expect(maskCaret(fixture.decoded.pixels).equals(maskCaret(sharpPixels))).toBe(true);
    }
  });

  test('sends a typed character sharp at once', async () => {
    const fixture = new CaptureFixture(SIZE);
    await fixture.encodeUntilSharp();
    const rect = { x: 150, y: 100, width: 8, height: 16 };
    fillRect(fixture.pixels, SIZE.width, rect, [255, 255, 255]);

    expect(await fixture.encodeFrame()).toMatchObject({ isRefinable: false });
    expect(
      computeLumaPsnrDb(fixture.decoded, fixture.getSource(), { rect, format: 'rgba' }),
    ).toBeGreaterThan(42);
  });

  test.each([7, 54])('codes a scroll of %d pixels in a fraction of a keyframe', async (step) => {
    const fixture = new CaptureFixture(SIZE);
    const keyframe = await fixture.encodeFrame();
    fixture.scrollOffset = step;
    const update = await fixture.encodeFrame();

    expect(update.data.length).toBeLessThan(keyframe.data.length / 3);
  });

  test('codes a new page more coarsely to fit a small budget, but legibly', async () => {
    const [generous, tight] = [new CaptureFixture(SIZE), new CaptureFixture(SIZE)];
    for (const fixture of [generous, tight]) {
      await fixture.encodeFrame();
      fixture.scrollOffset = 400;
    }
    const generousFrame = await generous.encodeFrame();
    const tightFrame = await tight.encodeFrame({ targetBytes: 1500 });

    expect(tightFrame.data.length).toBeLessThan(0.65 * generousFrame.data.length);
    expect(tight.computePsnrDb()).toBeGreaterThan(30);
  });

  test('keeps each refinement step near its budget', async () => {
    const fixture = new CaptureFixture(SIZE);
    const steps = await fixture.encodeUntilSharp(4000);

    expect(steps.length).toBeGreaterThan(3);
    expect(Math.max(...steps.map((frame) => frame.data.length))).toBeLessThan(1.25 * 4000);
    expect(fixture.computePsnrDb()).toBeGreaterThan(SHARP_PSNR_DB);
  });

  test('gives a keyframe that a new decoder can start from', async () => {
    const fixture = new CaptureFixture(SIZE);
    await fixture.encodeUntilSharp();
    const keyframe = await fixture.encodeFrame({ isKeyframe: true });
    const decoder = new H264Decoder();
    onTestFinished(() => decoder.close());

    expect(Buffer.from(decoder.decodeFrame(keyframe).pixels).equals(fixture.decoded.pixels)).toBe(
      true,
    );
  });

  test('keeps a keyframe of a sharp picture within its budget', async () => {
    const fixture = new CaptureFixture(SIZE);
    await fixture.encodeUntilSharp(4000);
    const keyframe = await fixture.encodeFrame({ isKeyframe: true, targetBytes: 20_000 });

    expect(keyframe.data.length).toBeLessThan(1.25 * 20_000);
  });

  test('can be closed while a frame is being encoded', async () => {
    const { capture } = new CaptureFixture(SIZE);
    const request = { purpose: 'update', targetBytes: LARGE_BUDGET, isKeyframe: false };
    await capture.encodeFrame(request);
    const pendingFrame = capture.encodeFrame({ ...request, purpose: 'refine' });
    await capture.close();

    expect(await pendingFrame).toMatchObject({ isKeyframe: false });
    expect(await capture.encodeFrame(request)).toBeNull();
  });
});
