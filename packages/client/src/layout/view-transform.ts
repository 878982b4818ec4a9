import type { Point, Rect, Size } from '@remote-mac/protocol';

// Code marked 'worklet' also runs on the phone's UI thread. The compiler makes each worklet a
// constant that captures its callees, so it can call only worklets that are declared above it.

/** Viewport point = window point × `scale` + `offset`. */
export interface ViewTransform {
  scale: number;
  offset: Point;
}

export interface ViewBounds {
  /** The part of the viewport, from its top-left corner, that the keyboard leaves visible. */
  visibleSize: Size;
  /** The window and any menu or dialog that extends past it, in window points. */
  contentRect: Rect;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function measureDistance(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function mapToWindow(viewportPoint: Point, { scale, offset }: ViewTransform): Point {
  'worklet';
  return { x: (viewportPoint.x - offset.x) / scale, y: (viewportPoint.y - offset.y) / scale };
}

export function mapToViewport(windowPoint: Point, { scale, offset }: ViewTransform): Point {
  'worklet';
  return { x: windowPoint.x * scale + offset.x, y: windowPoint.y * scale + offset.y };
}

function clampAxisOffset(
  offset: number,
  contentStart: number,
  contentLength: number,
  visibleLength: number,
): number {
  'worklet';
  const freeLength = visibleLength - contentLength;
  if (freeLength >= 0) return freeLength / 2 - contentStart;
  return clampNumber(offset + contentStart, freeLength, 0) - contentStart;
}

/** On each axis, centers content that fits and leaves no gap beside content that does not. */
export function clampTransform(
  { scale, offset }: ViewTransform,
  { visibleSize, contentRect }: ViewBounds,
): ViewTransform {
  'worklet';
  const { x, y, width, height } = contentRect;
  return {
    scale,
    offset: {
      x: clampAxisOffset(offset.x, x * scale, width * scale, visibleSize.width),
      y: clampAxisOffset(offset.y, y * scale, height * scale, visibleSize.height),
    },
  };
}

/** The part of the content that is on screen, in window points. */
export function computeVisibleRect(transform: ViewTransform, bounds: ViewBounds): Rect {
  'worklet';
  const { visibleSize, contentRect } = bounds;
  const start = mapToWindow({ x: 0, y: 0 }, transform);
  const end = mapToWindow({ x: visibleSize.width, y: visibleSize.height }, transform);
  const x = Math.max(start.x, contentRect.x);
  const y = Math.max(start.y, contentRect.y);
  return {
    x,
    y,
    width: Math.min(end.x, contentRect.x + contentRect.width) - x,
    height: Math.min(end.y, contentRect.y + contentRect.height) - y,
  };
}

/** Moves `windowPoint` to the center of the visible area, as far as the content's edges allow. */
export function centerOnPoint(
  windowPoint: Point,
  scale: number,
  bounds: ViewBounds,
): ViewTransform {
  'worklet';
  const offset = {
    x: bounds.visibleSize.width / 2 - windowPoint.x * scale,
    y: bounds.visibleSize.height / 2 - windowPoint.y * scale,
  };
  return clampTransform({ scale, offset }, bounds);
}

/** The largest scale at which all of `contentSize` is visible. */
export function computeContainScale(visibleSize: Size, contentSize: Size): number {
  'worklet';
  return Math.min(visibleSize.width / contentSize.width, visibleSize.height / contentSize.height);
}
