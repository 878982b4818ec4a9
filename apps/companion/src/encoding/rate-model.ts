/** Text is indistinguishable from the source: above 48 dB luma PSNR. */
export const SHARP_QUANTIZER = 14;
/** Updates use no finer quantizer, because their bytes are latency: about 37 dB on dense text. */
const FINEST_UPDATE_QUANTIZER = 31;
/** Small text is still legible: about 31 dB. Past it, the frame rate drops instead. */
const COARSEST_UPDATE_QUANTIZER = 37;

// Fitted to text in several fonts and themes.
const BYTES_PER_DETAIL_AT_FINEST_UPDATE = 0.02;
const QUANTIZER_STEPS_PER_HALVING = 7;
const REFINEMENT_BYTES_PER_DETAIL = 0.037;

/** `detail` comes from `DetailMeter`. */
export function predictRefinementBytes(detail: number): number {
  return detail * REFINEMENT_BYTES_PER_DETAIL;
}

function predictUpdateBytes(detail: number, quantizer: number): number {
  const halvingCount = (quantizer - FINEST_UPDATE_QUANTIZER) / QUANTIZER_STEPS_PER_HALVING;
  return (detail * BYTES_PER_DETAIL_AT_FINEST_UPDATE) / 2 ** halvingCount;
}

export function chooseUpdateQuantizer(detail: number, targetBytes: number): number {
  let quantizer = FINEST_UPDATE_QUANTIZER;
  while (
    quantizer < COARSEST_UPDATE_QUANTIZER &&
    predictUpdateBytes(detail, quantizer) > targetBytes
  ) {
    quantizer += 1;
  }
  return quantizer;
}
