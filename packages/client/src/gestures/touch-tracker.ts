import type { Point } from '@remote-mac/protocol';

import { measureDistance, type PinchStep } from '../layout';

// Runs on the UI thread, so that a pinch moves the view without waiting for JavaScript.

const PAN_THRESHOLD_POINTS = 10;
const PINCH_THRESHOLD_POINTS = 20;

export interface TrackedTouch extends Point {
  id: number;
}

/** The first two fingers. `kind` is decided once and holds until one of them lifts. */
export interface FingerPair {
  kind: 'undecided' | 'pan' | 'pinch';
  startCenter: Point;
  startDistance: number;
  center: Point;
  distance: number;
}

export interface TouchState {
  /** In the order in which they landed. */
  touches: TrackedTouch[];
  pair: FingerPair | null;
}

export type TouchPhase = 'down' | 'move' | 'up';

export const NO_TOUCHES: TouchState = { touches: [], pair: null };

function updateTouches(
  touches: TrackedTouch[],
  phase: TouchPhase,
  changedTouches: readonly TrackedTouch[],
): TrackedTouch[] {
  'worklet';
  if (phase === 'move') {
    return touches.map((touch) => changedTouches.find(({ id }) => id === touch.id) ?? touch);
  }
  const otherTouches = touches.filter((touch) => !changedTouches.some(({ id }) => id === touch.id));
  return phase === 'down' ? otherTouches.concat(changedTouches) : otherTouches;
}

function classifyPair(pair: FingerPair): FingerPair['kind'] {
  'worklet';
  if (pair.kind !== 'undecided') return pair.kind;
  const centerShift = measureDistance(pair.startCenter, pair.center);
  const distanceChange = Math.abs(pair.distance - pair.startDistance);
  if (distanceChange >= PINCH_THRESHOLD_POINTS && distanceChange > centerShift) return 'pinch';
  if (centerShift >= PAN_THRESHOLD_POINTS && centerShift > distanceChange) return 'pan';
  return 'undecided';
}

export function trackTouches(
  state: TouchState,
  phase: TouchPhase,
  changedTouches: readonly TrackedTouch[],
): TouchState {
  'worklet';
  const touches = updateTouches(state.touches, phase, changedTouches);
  const [first, second] = touches;
  if (!first || !second) return { touches, pair: null };

  const center = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
  const distance = Math.max(1, measureDistance(first, second));
  const isSamePair = first.id === state.touches[0]?.id && second.id === state.touches[1]?.id;
  if (!state.pair || !isSamePair) {
    return {
      touches,
      pair: { kind: 'undecided', startCenter: center, startDistance: distance, center, distance },
    };
  }
  const movedPair = { ...state.pair, center, distance };
  return { touches, pair: { ...movedPair, kind: classifyPair(movedPair) } };
}

/** The zoom and pan between two consecutive states, or null unless the fingers are pinching. */
export function computePinchStep(previous: TouchState, next: TouchState): PinchStep | null {
  'worklet';
  if (!previous.pair || next.pair?.kind !== 'pinch') return null;
  return {
    previousCenter: previous.pair.center,
    center: next.pair.center,
    factor: next.pair.distance / previous.pair.distance,
  };
}
