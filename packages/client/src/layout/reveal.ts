import type { Point, Size } from '@remote-mac/protocol';

import {
  centerOnPoint,
  clampNumber,
  clampTransform,
  computeContainScale,
  computeVisibleRect,
  mapToViewport,
  type ViewBounds,
  type ViewTransform,
} from './view-transform';

/** Viewport points kept between a revealed point and the edge of the visible area. */
const REVEAL_MARGIN = 40;

function computeAxisShift(position: number, visibleLength: number): number {
  const margin = Math.min(REVEAL_MARGIN, visibleLength / 2);
  return clampNumber(position, margin, visibleLength - margin) - position;
}

/** Pans by the smallest distance that brings `windowPoint` into the visible area. */
export function revealPoint(
  transform: ViewTransform,
  windowPoint: Point,
  bounds: ViewBounds,
): ViewTransform {
  const position = mapToViewport(windowPoint, transform);
  const offset = {
    x: transform.offset.x + computeAxisShift(position.x, bounds.visibleSize.width),
    y: transform.offset.y + computeAxisShift(position.y, bounds.visibleSize.height),
  };
  return clampTransform({ scale: transform.scale, offset }, bounds);
}

/**
 * Zooms out and pans until the content that extends past the window is visible, together with
 * what `transform` already shows. The frame does not say where along that edge the menu lies.
 */
export function revealOverflow(
  transform: ViewTransform,
  windowSize: Size,
  bounds: ViewBounds,
): ViewTransform {
  const { contentRect, visibleSize } = bounds;
  const visibleRect = computeVisibleRect(transform, bounds);
  const contentRight = contentRect.x + contentRect.width;
  const contentBottom = contentRect.y + contentRect.height;
  const left = contentRect.x < 0 ? contentRect.x : visibleRect.x;
  const top = contentRect.y < 0 ? contentRect.y : visibleRect.y;
  const right = contentRight > windowSize.width ? contentRight : visibleRect.x + visibleRect.width;
  const bottom =
    contentBottom > windowSize.height ? contentBottom : visibleRect.y + visibleRect.height;
  const containScale = computeContainScale(visibleSize, {
    width: Math.max(1, right - left),
    height: Math.max(1, bottom - top),
  });
  const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
  return centerOnPoint(center, Math.min(transform.scale, containScale), bounds);
}
