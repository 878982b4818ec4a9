import type { EncodedImage } from '../../desktop';
import { type BgraImage, encodePng } from '../capture/encode-png';
import { readProperty } from '../connection/properties';
import type { XConnection } from '../connection/x-connection';

const MAX_ICON_PIXELS = 128;
const MAX_PROPERTY_BYTES = 8 * 1024 * 1024;
const HEADER_BYTES = 8;

export async function readAppIcon(
  connection: XConnection,
  windowId: number,
): Promise<EncodedImage | null> {
  const { data } = await readProperty(connection, windowId, '_NET_WM_ICON', MAX_PROPERTY_BYTES);
  const icons = parseIcons(data).sort((first, second) => getSide(first) - getSide(second));
  const icon = icons.find((candidate) => getSide(candidate) >= MAX_ICON_PIXELS) ?? icons.at(-1);
  return icon ? encodePng(icon, Math.min(1, MAX_ICON_PIXELS / getSide(icon))) : null;
}

function getSide({ size }: BgraImage): number {
  return Math.max(size.width, size.height);
}

/** `_NET_WM_ICON` holds any number of icons: width, height, then one ARGB word per pixel. */
function parseIcons(data: Buffer): BgraImage[] {
  const icons: BgraImage[] = [];
  let offset = 0;
  while (offset + HEADER_BYTES <= data.length) {
    const size = { width: data.readUInt32LE(offset), height: data.readUInt32LE(offset + 4) };
    const start = offset + HEADER_BYTES;
    offset = start + size.width * size.height * 4;
    if (offset === start || offset > data.length) break;
    icons.push({ pixels: data.subarray(start, offset), size, hasAlpha: true });
  }
  return icons;
}
