import type { ResolutionLimit } from '../../apps/companion/src/desktop/desktop';

/** A phone that shows and decodes more pixels than the companion ever encodes. */
export const NATIVE_RESOLUTION: ResolutionLimit = {
  pixelsPerPoint: 3,
  decoderLimits: { maxWidth: 4096, maxHeight: 4096, maxPixelCount: 4096 * 2304 },
};
