import type { Rect } from '@remote-mac/protocol';

import { drawClipped, fillCircle, type DrawingContext } from '../drawing/shapes';

const RIDGE_COUNT = 4;
const PEAK_COUNT = 7;

/** Draws mountain ridges under a sun. The same `hue` always gives the same picture. */
export function drawLandscape(
  context: DrawingContext,
  rect: Rect,
  radius: number,
  hue: number,
): void {
  const { x, y, width, height } = rect;
  drawClipped(context, rect, radius, () => {
    const sky = context.createLinearGradient(0, y, 0, y + height * 0.6);
    sky.addColorStop(0, `hsl(${hue + 20}, 60%, 78%)`);
    sky.addColorStop(1, 'hsl(40, 90%, 90%)');
    context.fillStyle = sky;
    context.fillRect(x, y, width, height);
    fillCircle(context, { x: x + width * 0.76, y: y + height * 0.26 }, height * 0.11, '#FFF8E1');

    for (let ridgeIndex = 0; ridgeIndex < RIDGE_COUNT; ridgeIndex += 1) {
      context.fillStyle = `hsl(${hue}, 42%, ${64 - ridgeIndex * 14}%)`;
      context.beginPath();
      context.moveTo(x, y + height);
      for (let peakIndex = 0; peakIndex < PEAK_COUNT; peakIndex += 1) {
        const variation =
          Math.sin(hue + peakIndex * 2.4 + ridgeIndex * 1.7) * (0.13 - ridgeIndex * 0.03);
        const depth = 0.36 + ridgeIndex * 0.11 + variation;
        context.lineTo(x + (width * peakIndex) / (PEAK_COUNT - 1), y + height * depth);
      }
      context.lineTo(x + width, y + height);
      context.fill();
    }
  });
}
