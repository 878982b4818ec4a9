import type { Point, Rect } from '@remote-mac/protocol';

function createRect(left: number, top: number, right: number, bottom: number): Rect {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

function hasArea(rect: Rect): boolean {
  return rect.width > 0 && rect.height > 0;
}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && y >= rect.y && x < rect.x + rect.width && y < rect.y + rect.height;
}

/** Null when the rectangles do not overlap. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  const intersection = createRect(
    Math.max(first.x, second.x),
    Math.max(first.y, second.y),
    Math.min(first.x + first.width, second.x + second.width),
    Math.min(first.y + first.height, second.y + second.height),
  );
  return hasArea(intersection) ? intersection : null;
}

export function uniteRects(first: Rect, second: Rect): Rect {
  return createRect(
    Math.min(first.x, second.x),
    Math.min(first.y, second.y),
    Math.max(first.x + first.width, second.x + second.width),
    Math.max(first.y + first.height, second.y + second.height),
  );
}

/** The parts of `rect` outside `removed`, as up to four rectangles. */
export function subtractRect(rect: Rect, removed: Rect): Rect[] {
  const inner = intersectRects(rect, removed);
  if (!inner) return [rect];
  const innerBottom = inner.y + inner.height;
  const right = rect.x + rect.width;
  return [
    createRect(rect.x, rect.y, right, inner.y),
    createRect(rect.x, innerBottom, right, rect.y + rect.height),
    createRect(rect.x, inner.y, inner.x, innerBottom),
    createRect(inner.x + inner.width, inner.y, right, innerBottom),
  ].filter(hasArea);
}

export function toRelativeRect(rect: Rect, origin: Point): Rect {
  return { ...rect, x: rect.x - origin.x, y: rect.y - origin.y };
}

export function convertToPoints(rect: Rect, pixelsPerPoint: number): Rect {
  return {
    x: rect.x / pixelsPerPoint,
    y: rect.y / pixelsPerPoint,
    width: rect.width / pixelsPerPoint,
    height: rect.height / pixelsPerPoint,
  };
}

export function convertToPixels(rect: Rect, pixelsPerPoint: number): Rect {
  return {
    x: Math.round(rect.x * pixelsPerPoint),
    y: Math.round(rect.y * pixelsPerPoint),
    width: Math.round(rect.width * pixelsPerPoint),
    height: Math.round(rect.height * pixelsPerPoint),
  };
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
