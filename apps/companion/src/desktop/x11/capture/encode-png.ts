import type { Size } from '@remote-mac/protocol';
import { PNG } from 'pngjs';

import type { EncodedImage } from '../../desktop';

const CHANNEL_COUNT = 4;
const PNG_COLOR_TYPE = { rgb: 2, rgba: 6 } as const;
const PNG_FILTER_UP = 2;

export interface BgraImage {
  /** Rows without padding. */
  pixels: Uint8Array;
  size: Size;
  hasAlpha: boolean;
}

/** Shrinks the image by `scale` (at most 1), averaging the pixels that each output pixel covers. */
export function encodePng(image: BgraImage, scale: number): EncodedImage {
  const width = Math.max(1, Math.round(image.size.width * scale));
  const height = Math.max(1, Math.round(image.size.height * scale));
  const png = new PNG({ width, height });
  const getSourceX = (x: number) => Math.floor((x * image.size.width) / width);
  const getSourceY = (y: number) => Math.floor((y * image.size.height) / height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const color = averagePixels(
        image,
        getSourceX(x),
        getSourceY(y),
        getSourceX(x + 1),
        getSourceY(y + 1),
      );
      png.data.set(color, (y * width + x) * CHANNEL_COUNT);
    }
  }
  const colorType = image.hasAlpha ? PNG_COLOR_TYPE.rgba : PNG_COLOR_TYPE.rgb;
  return {
    mimeType: 'image/png',
    data: PNG.sync.write(png, { colorType, filterType: PNG_FILTER_UP }),
  };
}

/** Returns RGBA. Colors are weighted by alpha, so that transparent pixels leave no dark fringe. */
function averagePixels(image: BgraImage, left: number, top: number, right: number, bottom: number) {
  const { pixels, size, hasAlpha } = image;
  let [red, green, blue, alphaSum] = [0, 0, 0, 0];
  for (let y = top; y < bottom; y++) {
    for (let x = left; x < right; x++) {
      const offset = (y * size.width + x) * CHANNEL_COUNT;
      const alpha = hasAlpha ? (pixels[offset + 3] ?? 0) : 255;
      blue += (pixels[offset] ?? 0) * alpha;
      green += (pixels[offset + 1] ?? 0) * alpha;
      red += (pixels[offset + 2] ?? 0) * alpha;
      alphaSum += alpha;
    }
  }
  const weight = Math.max(1, alphaSum);
  return [
    red / weight,
    green / weight,
    blue / weight,
    alphaSum / ((right - left) * (bottom - top)),
  ];
}
