import { createCanvas, type Canvas } from '@napi-rs/canvas';
import type { Rect } from '@remote-mac/protocol';

import { registerFonts } from './fonts';
import type { DrawingContext } from './shapes';

/** Draws the points in `rect` at `pixelsPerPoint`, reusing `previousCanvas` if it has that size. */
export function rasterizeRect(
  rect: Rect,
  pixelsPerPoint: number,
  draw: (context: DrawingContext) => void,
  previousCanvas?: Canvas,
): Canvas {
  registerFonts();
  const width = Math.max(1, Math.round(rect.width * pixelsPerPoint));
  const height = Math.max(1, Math.round(rect.height * pixelsPerPoint));
  const isReusable = previousCanvas?.width === width && previousCanvas.height === height;
  const canvas = isReusable ? previousCanvas : createCanvas(width, height);
  const context = canvas.getContext('2d');
  context.reset();
  context.scale(pixelsPerPoint, pixelsPerPoint);
  context.translate(-rect.x, -rect.y);
  draw(context);
  return canvas;
}
