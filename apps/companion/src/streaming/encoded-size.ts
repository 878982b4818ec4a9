import type { DecoderLimits, FrameGeometry, Rect, Size } from '@remote-mac/protocol';

import type { ResolutionLimit } from '../desktop/desktop';

/** H.264 level 5.1 at 60 frames per second, which hardware encoders and decoders share. */
const MAX_PIXEL_COUNT = 4_177_920;
const MAX_SIDE_PIXELS = 4096;
/** A smaller reduction than this blurs text and saves few bytes. */
const MAX_DOWNSCALE_FACTOR = 0.9;
const ROUNDING_TOLERANCE = 1e-6;

interface GeometryInput {
  windowSize: Size;
  /** The area to show, in points from the window's top-left corner. */
  captureRect: Rect;
  nativePixelsPerPoint: number;
  resolutionLimit: ResolutionLimit;
}

/**
 * Chooses the window's native pixels, capped by what the phone can show and decode. 4:2:0 needs even
 * sides, and scaling by one pixel would blur all text, so at native resolution an odd side is padded
 * on the right or at the bottom, and the result's `captureRect` grows to cover the padding.
 */
export function computeEncodedGeometry(input: GeometryInput): FrameGeometry {
  const { windowSize, captureRect, nativePixelsPerPoint, resolutionLimit } = input;
  const nativeWidth = Math.max(1, Math.round(captureRect.width * nativePixelsPerPoint));
  const nativeHeight = Math.max(1, Math.round(captureRect.height * nativePixelsPerPoint));
  const paddedSize = {
    width: nativeWidth + (nativeWidth % 2),
    height: nativeHeight + (nativeHeight % 2),
  };

  const displayFactor = resolutionLimit.pixelsPerPoint / nativePixelsPerPoint;
  const factor = Math.min(
    displayFactor > MAX_DOWNSCALE_FACTOR ? 1 : displayFactor,
    computeDecoderFactor(paddedSize, resolutionLimit.decoderLimits),
  );
  if (factor < 1) {
    const pixelSize = {
      width: roundDownToEven(paddedSize.width * factor),
      height: roundDownToEven(paddedSize.height * factor),
    };
    return { windowSize, captureRect, pixelSize };
  }

  const paddedRect = {
    ...captureRect,
    width: (captureRect.width * paddedSize.width) / nativeWidth,
    height: (captureRect.height * paddedSize.height) / nativeHeight,
  };
  return { windowSize, captureRect: paddedRect, pixelSize: paddedSize };
}

/** The largest scale factor at which a picture of `size` can be decoded. */
function computeDecoderFactor(size: Size, limits: DecoderLimits): number {
  return Math.min(
    Math.min(limits.maxWidth, MAX_SIDE_PIXELS) / size.width,
    Math.min(limits.maxHeight, MAX_SIDE_PIXELS) / size.height,
    Math.sqrt(Math.min(limits.maxPixelCount, MAX_PIXEL_COUNT) / (size.width * size.height)),
  );
}

function roundDownToEven(pixels: number): number {
  return Math.max(2, 2 * Math.floor(pixels / 2 + ROUNDING_TOLERANCE));
}
