import type { FrameGeometry, Point, Rect, Size } from '@remote-mac/protocol';

import { clampNumber } from './view-transform';

/** The encoder pads the right and bottom edges by less than this to make the pixel size even. */
const MAX_PADDING_PIXELS = 2;

/** The area that can be seen and tapped: the window, extended by an open menu or dialog. */
export function computeContentRect({ windowSize, captureRect, pixelSize }: FrameGeometry): Rect {
  const maxPaddingPoints = (MAX_PADDING_PIXELS * captureRect.width) / pixelSize.width;
  const selectEdge = (windowEdge: number, captureEdge: number) =>
    captureEdge - windowEdge > maxPaddingPoints ? captureEdge : windowEdge;
  const x = Math.min(0, captureRect.x);
  const y = Math.min(0, captureRect.y);
  return {
    x,
    y,
    width: selectEdge(windowSize.width, captureRect.x + captureRect.width) - x,
    height: selectEdge(windowSize.height, captureRect.y + captureRect.height) - y,
  };
}

export function exceedsWindow(contentRect: Rect, windowSize: Size): boolean {
  return contentRect.width > windowSize.width || contentRect.height > windowSize.height;
}

export function containsPoint({ x, y, width, height }: Rect, point: Point): boolean {
  return point.x >= x && point.x < x + width && point.y >= y && point.y < y + height;
}

/** The nearest point that `rect` contains. */
export function clampToRect({ x, y, width, height }: Rect, point: Point): Point {
  return {
    x: clampNumber(point.x, x, x + width - 1),
    y: clampNumber(point.y, y, y + height - 1),
  };
}
