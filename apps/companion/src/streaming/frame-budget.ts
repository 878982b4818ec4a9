import type { EncodeRequest } from '../desktop/desktop';

// Each budget is the time for which a frame may occupy the link.
/** Four fifths of a 60 Hz period: motion keeps its frame rate and loses quality first. */
const MOTION_BUDGET_MS = 13;
const SINGLE_UPDATE_BUDGET_MS = 20;
const KEYFRAME_BUDGET_MS = 50;
/** The longest that new content waits behind a refinement step. */
const REFINEMENT_BUDGET_MS = 15;

/** Below this, headers outweigh the picture. */
const MIN_TARGET_BYTES = 1500;
/** Bounds encoding and decoding time on a fast link. */
const MAX_TARGET_BYTES = 256 * 1024;
const MAX_REFINEMENT_BYTES = 48 * 1024;

interface BudgetInput extends Pick<EncodeRequest, 'purpose' | 'isKeyframe'> {
  isInMotion: boolean;
  bytesPerMs: number;
}

export function computeTargetBytes(input: BudgetInput): number {
  const maxBytes = input.purpose === 'refine' ? MAX_REFINEMENT_BYTES : MAX_TARGET_BYTES;
  const linkBytes = Math.round(input.bytesPerMs * getBudgetMs(input));
  return Math.min(Math.max(linkBytes, MIN_TARGET_BYTES), maxBytes);
}

function getBudgetMs({ purpose, isKeyframe, isInMotion }: BudgetInput): number {
  if (isKeyframe) return KEYFRAME_BUDGET_MS;
  if (purpose === 'refine') return REFINEMENT_BUDGET_MS;
  return isInMotion ? MOTION_BUDGET_MS : SINGLE_UPDATE_BUDGET_MS;
}
