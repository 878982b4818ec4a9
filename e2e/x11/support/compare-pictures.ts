import type { Size } from '@remote-mac/protocol';

interface RgbaPicture {
  pixels: ArrayLike<number>;
  /** Bytes per row. */
  stride: number;
}

function getLuma({ pixels, stride }: RgbaPicture, x: number, y: number): number {
  const offset = y * stride + x * 4;
  return (
    0.2126 * (pixels[offset] ?? 0) +
    0.7152 * (pixels[offset + 1] ?? 0) +
    0.0722 * (pixels[offset + 2] ?? 0)
  );
}

/** The luma PSNR of the top-left `size` pixels of two pictures, in dB. */
export function computeLumaPsnr(
  first: RgbaPicture,
  second: RgbaPicture,
  { width, height }: Size,
): number {
  let squaredError = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      squaredError += (getLuma(first, x, y) - getLuma(second, x, y)) ** 2;
  }
  return 10 * Math.log10((255 ** 2 * width * height) / squaredError);
}

/** Counts the pixels of a saturated green, which the tests give to windows that must not be seen. */
export function countGreenPixels({ pixels, stride }: RgbaPicture, { width, height }: Size): number {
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
