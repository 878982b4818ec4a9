import type { Rect, Size } from '@remote-mac/protocol';

import { APP_ICONS, drawAppIcon } from '../drawing/app-icon';
import { drawLabel, fillRect, type DrawingContext } from '../drawing/shapes';
import { drawLandscape } from '../trails/landscape';

export const STATUS_BAR_HEIGHT = 54;

const ICON_SIZE = 62;
const HOME_APPS = [
  { name: 'Trails', icon: APP_ICONS.trails },
  { name: 'Notes', icon: APP_ICONS.notes },
  { name: 'Clock', icon: APP_ICONS.clock },
  { name: 'Mail', icon: APP_ICONS.mail },
];

export function getHomeIconRect(index: number): Rect {
  return { x: 32 + index * 92, y: STATUS_BAR_HEIGHT + 24, width: ICON_SIZE, height: ICON_SIZE };
}

export function drawHomeScreen(context: DrawingContext, screenSize: Size): void {
  const wallpaperWidth = Math.max(screenSize.width, screenSize.height);
  drawLandscape(context, { x: 0, y: 0, width: wallpaperWidth, height: screenSize.height }, 0, 225);
  HOME_APPS.forEach(({ name, icon }, index) => {
    const rect = getHomeIconRect(index);
    drawAppIcon(context, icon, rect);
    const center = { x: rect.x + ICON_SIZE / 2, y: rect.y + ICON_SIZE + 14 };
    drawLabel(context, name, {
      ...center,
      size: 12,
      weight: 600,
      color: '#1B2140',
      align: 'center',
    });
  });
}

/** Draws the camera cutout, the home indicator and, in portrait, the status bar. */
export function drawSystemOverlays(context: DrawingContext, { width, height }: Size): void {
  const color = '#101318';
  fillRect(context, { x: width / 2 - 70, y: height - 13, width: 140, height: 5 }, color, 2.5);
  if (width > height) {
    fillRect(context, { x: 12, y: height / 2 - 62, width: 36, height: 124 }, '#000000', 18);
    return;
  }
  fillRect(context, { x: width / 2 - 62, y: 12, width: 124, height: 36 }, '#000000', 18);
  drawLabel(context, '9:41', { x: 72, y: 30, size: 17, weight: 600, color, align: 'center' });
  for (let barIndex = 0; barIndex < 4; barIndex += 1) {
    const barHeight = 5 + barIndex * 2.4;
    const bar = {
      x: width - 98 + barIndex * 5.5,
      y: 36 - barHeight,
      width: 3.5,
      height: barHeight,
    };
    fillRect(context, bar, color, 1);
  }
  fillRect(context, { x: width - 66, y: 24, width: 25, height: 12 }, color, 4);
  fillRect(context, { x: width - 40, y: 28, width: 2, height: 4 }, color, 1);
}
