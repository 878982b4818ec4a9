import type { EncodeRequest } from '../desktop/desktop';

// Each budget is the time for which a frame may occupy the link.
/** Four fifths of a 60 Hz period: motion keeps its frame rate and loses quality first. */
const MOTION_BUDGET_MS = 13;
const SINGLE_UPDATE_BUDGET_MS = 20;
const KEYFRAME_BUDGET_MS = 50;
/** New content can wait this long behind a refinement step. */
const REFINEMENT_BUDGET_MS = 15;

/** Smaller frames leave a slow link idle between them. Larger ones take long to encode and decode. */
const BYTE_LIMITS = {
  update: { minBytes: 1500, maxBytes: 256 * 1024 },
  refine: { minBytes: 7 * 1024, maxBytes: 48 * 1024 },
};

interface BudgetInput extends Pick<EncodeRequest, 'purpose' | 'isKeyframe'> {
  isInMotion: boolean;
  bytesPerMs: number;
}

export function computeTargetBytes(input: BudgetInput): number {
  const { minBytes, maxBytes } = BYTE_LIMITS[input.purpose];
  const linkBytes = Math.round(input.bytesPerMs * getBudgetMs(input));
  return Math.min(Math.max(linkBytes, minBytes), maxBytes);
}

function getBudgetMs({ purpose, isKeyframe, isInMotion }: BudgetInput): number {
  if (isKeyframe) return KEYFRAME_BUDGET_MS;
  if (purpose === 'refine') return REFINEMENT_BUDGET_MS;
  return isInMotion ? MOTION_BUDGET_MS : SINGLE_UPDATE_BUDGET_MS;
}
