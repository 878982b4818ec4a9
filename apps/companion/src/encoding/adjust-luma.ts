import type { Rect } from '@remote-mac/protocol';

import { clampNumber } from '../desktop/rects';
import type { YuvPlanes } from './video-frames';

// BT.709 in limited range. Every channel below is in luma code values, from black to white.
const BLACK = 16;
const WHITE = 235;
const NEUTRAL_CHROMA = 128;
const CHROMA_SCALE = (WHITE - BLACK) / 224;
const RED_WEIGHT = 0.2126;
const GREEN_WEIGHT = 0.7152;
const BLUE_WEIGHT = 0.0722;
const MAX_SAMPLE = 255;
/** Rounding alone moves a saturated color this far out of range. */
const CLIPPING_TOLERANCE = 2;
const ITERATION_COUNT = 4;

/** What a decoder adds to luma to get each channel. */
interface ChannelOffsets {
  red: number;
  green: number;
  blue: number;
}

/**
 * In 4:2:0, four pixels share one color. Beside colored text, that color pushes a white or black
 * pixel out of the RGB range, and the decoder's clipping changes its brightness, which blurs the
 * glyph. This rewrites such luma samples in `region`, whose bounds are even, to offset the clipping.
 */
export function adjustLuma({ luma, blueChroma, redChroma }: YuvPlanes, region: Rect): void {
  for (let y = region.y; y < region.y + region.height; y += 2) {
    for (let x = region.x; x < region.x + region.width; x += 2) {
      const blueSample = blueChroma.bytes[(y >> 1) * blueChroma.stride + (x >> 1)] ?? 0;
      const redSample = redChroma.bytes[(y >> 1) * redChroma.stride + (x >> 1)] ?? 0;
      if (blueSample === NEUTRAL_CHROMA && redSample === NEUTRAL_CHROMA) continue;

      const offsets = computeChannelOffsets(blueSample, redSample);
      const index = y * luma.stride + x;
      adjustSample(luma.bytes, index, offsets);
      adjustSample(luma.bytes, index + 1, offsets);
      adjustSample(luma.bytes, index + luma.stride, offsets);
      adjustSample(luma.bytes, index + luma.stride + 1, offsets);
    }
  }
}

function computeChannelOffsets(blueSample: number, redSample: number): ChannelOffsets {
  const red = 2 * (1 - RED_WEIGHT) * CHROMA_SCALE * (redSample - NEUTRAL_CHROMA);
  const blue = 2 * (1 - BLUE_WEIGHT) * CHROMA_SCALE * (blueSample - NEUTRAL_CHROMA);
  return { red, green: -(RED_WEIGHT * red + BLUE_WEIGHT * blue) / GREEN_WEIGHT, blue };
}

function adjustSample(samples: Uint8Array, index: number, offsets: ChannelOffsets): void {
  const sourceLuma = samples[index] ?? 0;
  if (!isClipped(sourceLuma, offsets)) return;
  let luma = sourceLuma;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    luma += sourceLuma - computeDisplayedLuma(luma, offsets);
  }
  samples[index] = clampNumber(Math.round(luma), 0, MAX_SAMPLE);
}

function isClipped(luma: number, { red, green, blue }: ChannelOffsets): boolean {
  return (
    luma + Math.min(red, green, blue) < BLACK - CLIPPING_TOLERANCE ||
    luma + Math.max(red, green, blue) > WHITE + CLIPPING_TOLERANCE
  );
}

function computeDisplayedLuma(luma: number, { red, green, blue }: ChannelOffsets): number {
  return (
    RED_WEIGHT * clampNumber(luma + red, BLACK, WHITE) +
    GREEN_WEIGHT * clampNumber(luma + green, BLACK, WHITE) +
    BLUE_WEIGHT * clampNumber(luma + blue, BLACK, WHITE)
  );
}
