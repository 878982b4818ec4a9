import { Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import type { Point, Rect } from '@remote-mac/protocol';

import { getSansFont } from './fonts';

export type DrawingContext = SKRSContext2D;

export function fillRect(context: DrawingContext, rect: Rect, color: string, radius = 0): void {
  context.fillStyle = color;
  context.beginPath();
  context.roundRect(rect.x, rect.y, rect.width, rect.height, radius);
  context.fill();
}

export function fillCircle(
  context: DrawingContext,
  center: Point,
  radius: number,
  color: string,
): void {
  context.fillStyle = color;
  context.beginPath();
  context.arc(center.x, center.y, radius, 0, 2 * Math.PI);
  context.fill();
}

export function drawClipped(
  context: DrawingContext,
  rect: Rect,
  radius: number,
  draw: () => void,
): void {
  context.save();
  context.beginPath();
  context.roundRect(rect.x, rect.y, rect.width, rect.height, radius);
  context.clip();
  draw();
  context.restore();
}

interface LabelStyle extends Point {
  size: number;
  color: string;
  weight?: 400 | 600 | 700;
  align?: 'left' | 'center' | 'right';
}

/** `style.y` is the vertical center of the line. */
export function drawLabel(context: DrawingContext, text: string, style: LabelStyle): void {
  context.font = getSansFont(style.size, style.weight ?? 400);
  context.fillStyle = style.color;
  context.textAlign = style.align ?? 'left';
  context.fillText(text, style.x, style.y + style.size * 0.36);
}

const GLYPH_VIEW_BOX_SIZE = 24;

/** Strokes SVG path data that is laid out on a 24-unit square. */
export function drawGlyph(
  context: DrawingContext,
  pathData: string,
  rect: Rect,
  color: string,
): void {
  context.save();
  context.translate(rect.x, rect.y);
  context.scale(rect.width / GLYPH_VIEW_BOX_SIZE, rect.height / GLYPH_VIEW_BOX_SIZE);
  context.strokeStyle = color;
  context.lineWidth = 2;
  context.lineCap = 'round';
  context.lineJoin = 'round';
  context.stroke(new Path2D(pathData));
  context.restore();
}
