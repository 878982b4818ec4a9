import type { EncodedImage } from '../../../apps/companion/src/desktop/desktop';
import { drawAppIcon } from './drawing/app-icon';
import { rasterizeRect } from './drawing/rasterizer';
import type { FakeWindow } from './fake-window';
import { createRectAtOrigin } from './rect';

const ICON_RECT = createRectAtOrigin({ width: 128, height: 128 });
const THUMBNAIL_QUALITY = 85;

export function renderAppIcon(window: FakeWindow): EncodedImage {
  const canvas = rasterizeRect(ICON_RECT, 1, (context) =>
    drawAppIcon(context, window.options.icon, ICON_RECT),
  );
  return { mimeType: 'image/png', data: canvas.encodeSync('png') };
}

export function renderThumbnail(window: FakeWindow, maxWidthPixels: number): EncodedImage {
  const rect = createRectAtOrigin(window.frame);
  const pixelsPerPoint = Math.min(1, maxWidthPixels / rect.width);
  const canvas = rasterizeRect(rect, pixelsPerPoint, (context) => window.drawWindow(context));
  return { mimeType: 'image/jpeg', data: canvas.encodeSync('jpeg', THUMBNAIL_QUALITY) };
}
