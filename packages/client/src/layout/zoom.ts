import type { Point } from '@remote-mac/protocol';

import {
  clampNumber,
  clampTransform,
  computeContainScale,
  mapToWindow,
  type ViewBounds,
  type ViewTransform,
} from './view-transform';

/** The largest scale, as a multiple of the layout's scale or of actual size, whichever is larger. */
const MAX_ZOOM = 4;

export interface ScaleRange {
  minimum: number;
  maximum: number;
}

export interface PinchStep {
  previousCenter: Point;
  center: Point;
  /** The finger distance relative to that of the previous step. */
  factor: number;
}

/** A pinch can zoom out until all content is visible. */
export function computeScaleRange(layoutScale: number, bounds: ViewBounds): ScaleRange {
  return {
    minimum: Math.min(layoutScale, computeContainScale(bounds.visibleSize, bounds.contentRect)),
    maximum: Math.max(layoutScale, 1) * MAX_ZOOM,
  };
}

/** Zooms and pans so that the window point under the fingers stays under them. */
export function applyPinchStep(
  transform: ViewTransform,
  { previousCenter, center, factor }: PinchStep,
  scaleRange: ScaleRange,
  bounds: ViewBounds,
): ViewTransform {
  'worklet';
  const scale = clampNumber(transform.scale * factor, scaleRange.minimum, scaleRange.maximum);
  const anchor = mapToWindow(previousCenter, transform);
  const offset = { x: center.x - anchor.x * scale, y: center.y - anchor.y * scale };
  return clampTransform({ scale, offset }, bounds);
}

/** Changes the scale and keeps the window point at the viewport's top-left corner there. */
export function rescaleTransform(
  transform: ViewTransform,
  scale: number,
  bounds: ViewBounds,
): ViewTransform {
  const factor = scale / transform.scale;
  const offset = { x: transform.offset.x * factor, y: transform.offset.y * factor };
  return clampTransform({ scale, offset }, bounds);
}
