import type { Point, Rect, Size } from '@remote-mac/protocol';

import {
  centerOnPoint,
  computeVisibleRect,
  type ViewBounds,
  type ViewTransform,
} from './view-transform';

/** Rounding can leave this many viewport points of a fitted window off screen. */
const OVERFLOW_TOLERANCE = 1;

export function overflowsViewport(scale: number, visibleSize: Size, windowSize: Size): boolean {
  return (
    windowSize.width * scale > visibleSize.width + OVERFLOW_TOLERANCE ||
    windowSize.height * scale > visibleSize.height + OVERFLOW_TOLERANCE
  );
}

/** The visible area within a minimap that draws the content at `minimapScale`. */
export function computeMinimapThumb(
  transform: ViewTransform,
  bounds: ViewBounds,
  minimapScale: number,
): Rect {
  'worklet';
  const visibleRect = computeVisibleRect(transform, bounds);
  return {
    x: (visibleRect.x - bounds.contentRect.x) * minimapScale,
    y: (visibleRect.y - bounds.contentRect.y) * minimapScale,
    width: visibleRect.width * minimapScale,
    height: visibleRect.height * minimapScale,
  };
}

/** Centers the view on the content under `minimapPoint`. */
export function panToMinimapPoint(
  minimapPoint: Point,
  scale: number,
  bounds: ViewBounds,
  minimapScale: number,
): ViewTransform {
  'worklet';
  const windowPoint = {
    x: bounds.contentRect.x + minimapPoint.x / minimapScale,
    y: bounds.contentRect.y + minimapPoint.y / minimapScale,
  };
  return centerOnPoint(windowPoint, scale, bounds);
}
