import type { EncodedImage } from '../../desktop';
import type { Bridge } from '../bridge/bridge';
import type { WindowInfo } from '../bridge/message-values';
import { ignoreAppRefusal } from '../bridge/platform-error';

const ICON_SIZE_PIXELS = 128;
const MAX_THUMBNAIL_HEIGHT_PIXELS = 1024;

export async function getAppIcon(bridge: Bridge, window: WindowInfo): Promise<EncodedImage | null> {
  const params = { processId: window.processId, sizePixels: ICON_SIZE_PIXELS };
  const { payload } = await bridge.sendRequest('getAppIcon', params);
  return payload.length > 0 ? { mimeType: 'image/png', data: payload } : null;
}

export async function captureThumbnail(
  bridge: Bridge,
  { windowId, frame }: Pick<WindowInfo, 'windowId' | 'frame'>,
  maxWidthPixels: number,
): Promise<EncodedImage | null> {
  const scale = Math.min(
    1,
    maxWidthPixels / frame.width,
    MAX_THUMBNAIL_HEIGHT_PIXELS / frame.height,
  );
  const pixelSize = {
    width: Math.max(1, Math.round(frame.width * scale)),
    height: Math.max(1, Math.round(frame.height * scale)),
  };
  // A minimized window has no picture.
  const reply = await bridge
    .sendRequest('captureThumbnail', { windowId, pixelSize })
    .catch(ignoreAppRefusal);
  return reply?.payload.length ? { mimeType: 'image/jpeg', data: reply.payload } : null;
}
