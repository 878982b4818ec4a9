import type { EncodedImage } from '../../desktop';
import { pollUntil } from '../../poll-until';
import { encodePng } from './encode-png';
import type { WindowPictureSource } from './window-picture-source';

const REDRAW_QUIET_MS = 120;
const REDRAW_TIMEOUT_MS = 600;

/** Null for a minimized window, of which X keeps no pixels. Closes `source`. */
export async function captureThumbnail(
  source: WindowPictureSource,
  maxWidthPixels: number,
): Promise<EncodedImage | null> {
  try {
    if (!(await source.readPicture())) return null;
    await waitForRedraw(source);
    const picture = await source.readPicture();
    if (!picture) return null;
    const { pixels, pixelSize: size } = picture;
    return encodePng({ pixels, size, hasAlpha: false }, Math.min(1, maxWidthPixels / size.width));
  } finally {
    await source.close();
  }
}

/** The first read makes the app draw the parts of its window that other windows cover. */
async function waitForRedraw(source: WindowPictureSource): Promise<void> {
  let changedAtMs = performance.now();
  source.on('damage', () => (changedAtMs = performance.now()));
  await pollUntil(async () => {
    await source.readPicture();
    return performance.now() - changedAtMs > REDRAW_QUIET_MS;
  }, REDRAW_TIMEOUT_MS);
}
