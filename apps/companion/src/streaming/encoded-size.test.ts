import fc from 'fast-check';
import { expect, test } from 'vitest';

import { NATIVE_RESOLUTION } from '../../../../dev/fakes/native-resolution';
import { computeEncodedGeometry } from './encoded-size';

function computeGeometry(width, height, nativePixelsPerPoint, limit = {}) {
  return computeEncodedGeometry({
    windowSize: { width, height },
    captureRect: { x: 0, y: 0, width, height },
    nativePixelsPerPoint,
    resolutionLimit: { ...NATIVE_RESOLUTION, ...limit },
  });
}

test('encodes native pixels when the phone shows more', () => {
  expect(computeGeometry(900, 700, 2).pixelSize).toEqual({ width: 1800, height: 1400 });
});

test('pads odd sides and extends the capture rectangle over the padding', () => {
  expect(computeGeometry(901, 703, 1)).toEqual({
    windowSize: { width: 901, height: 703 },
    captureRect: { x: 0, y: 0, width: 902, height: 704 },
    pixelSize: { width: 902, height: 704 },
  });
});

test('scales down to the pixels that the phone shows', () => {
  const { pixelSize } = computeGeometry(900, 700, 2, { pixelsPerPoint: 1.3 });

  expect(pixelSize).toEqual({ width: 1170, height: 910 });
});

test('keeps native pixels rather than scaling down by a few percent', () => {
  const { pixelSize } = computeGeometry(900, 700, 2, { pixelsPerPoint: 1.9 });

  expect(pixelSize).toEqual({ width: 1800, height: 1400 });
});

test('fits a 5120×2880 window into level 5.1', () => {
  expect(computeGeometry(5120, 2880, 1).pixelSize).toEqual({ width: 2724, height: 1532 });
});

test('always gives even sides within the decoder limits', () => {
  const side = fc.integer({ min: 1, max: 8000 });
  const limitSide = fc.integer({ min: 176, max: 4096 });
  const maxPixelCount = fc.integer({ min: 100_000, max: 9_000_000 });
  const limits = fc.record({ maxWidth: limitSide, maxHeight: limitSide, maxPixelCount });
  fc.assert(
    fc.property(side, side, fc.constantFrom(1, 1.5, 2), limits, (x, y, scale, decoderLimits) => {
      const { width, height } = computeGeometry(x, y, scale, { decoderLimits }).pixelSize;
      expect([width % 2, height % 2]).toEqual([0, 0]);
      expect(width).toBeLessThanOrEqual(decoderLimits.maxWidth);
      expect(height).toBeLessThanOrEqual(decoderLimits.maxHeight);
      expect(width * height).toBeLessThanOrEqual(decoderLimits.maxPixelCount);
    }),
    { seed: 1 },
  );
});
