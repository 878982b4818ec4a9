import type { Size } from '@remote-mac/protocol';

import type { PixelRows } from '../../../dev/node-client/luma-psnr';

/** Counts the pixels of a saturated green, which the tests give to windows that must not be seen. */
export function countGreenPixels({ pixels, stride }: PixelRows, { width, height }: Size): number {
  let count = 0;
  for (let y = 0; y < height; y++) {
    // The bytes between `width` and `stride` are uninitialized.
    for (let offset = y * stride; offset < y * stride + width * 4; offset += 4) {
      const redAndBlue = (pixels[offset] ?? 0) + (pixels[offset + 2] ?? 0);
      if ((pixels[offset + 1] ?? 0) > 225 && redAndBlue < 60) count++;
    }
  }
  return count;
}
