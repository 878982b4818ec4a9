import type { ResolutionLimit } from '../../apps/companion/src/desktop/desktop';
import { PHONE_DECODER_LIMITS } from './client/recording-sink';

/** A phone that shows and decodes more pixels than the companion ever encodes. */
export const NATIVE_RESOLUTION: ResolutionLimit = {
  pixelsPerPoint: 3,
  decoderLimits: PHONE_DECODER_LIMITS,
};
