import type { Point, Rect, Size } from '@remote-mac/protocol';

/** `minimum` wins over a smaller `maximum`, as when content is shorter than its viewport. */
export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.max(minimum, Math.min(value, maximum));
}

export function createRectAtOrigin({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

/** Includes the right and bottom edges, where a clamped touch lands. */
export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x <= rect.x + rect.width && y >= rect.y && y <= rect.y + rect.height;
}

export function insetRect({ x, y, width, height }: Rect, inset: number): Rect {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}
