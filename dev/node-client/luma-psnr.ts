import type { Rect } from '@remote-mac/protocol';

import { BYTES_PER_PIXEL } from '../../apps/companion/src/encoding/video-frames';

/** The result for identical pictures, which JSON can hold. */
export const LOSSLESS_PSNR_DB = 100;
const BT709_WEIGHTS = { rgba: [0.2126, 0.7152, 0.0722], bgra: [0.0722, 0.7152, 0.2126] } as const;

export interface PixelRows {
  pixels: Uint8Array;
  stride: number;
}

interface PsnrOptions {
  rect: Rect;
  format: keyof typeof BT709_WEIGHTS;
  /** Compares every nth row only. */
  rowInterval?: number;
}

export function computeLumaPsnrDb(
  actual: PixelRows,
  expected: PixelRows,
  { rect, format, rowInterval = 1 }: PsnrOptions,
): number {
  const [firstWeight, secondWeight, thirdWeight] = BT709_WEIGHTS[format];
  const actualPixels = actual.pixels;
  const expectedPixels = expected.pixels;
  let squaredError = 0;
  let pixelCount = 0;
  for (let y = rect.y; y < rect.y + rect.height; y += rowInterval) {
    for (let x = rect.x; x < rect.x + rect.width; x += 1) {
      const actualOffset = y * actual.stride + x * BYTES_PER_PIXEL;
      const expectedOffset = y * expected.stride + x * BYTES_PER_PIXEL;
      const error =
        firstWeight * ((actualPixels[actualOffset] ?? 0) - (expectedPixels[expectedOffset] ?? 0)) +
        secondWeight *
          ((actualPixels[actualOffset + 1] ?? 0) - (expectedPixels[expectedOffset + 1] ?? 0)) +
        thirdWeight *
          ((actualPixels[actualOffset + 2] ?? 0) - (expectedPixels[expectedOffset + 2] ?? 0));
      squaredError += error * error;
    }
    pixelCount += rect.width;
  }
  return Math.min(LOSSLESS_PSNR_DB, 10 * Math.log10((255 ** 2 * pixelCount) / squaredError));
}
