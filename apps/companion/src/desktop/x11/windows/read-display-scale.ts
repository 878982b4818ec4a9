import { readText } from '../connection/properties';
import type { XConnection } from '../connection/x-connection';

const BASE_DPI = 96;

/** Pixels per point. Desktops announce their scale to apps as the `Xft.dpi` resource. */
export async function readDisplayScale(connection: XConnection): Promise<number> {
  const resources = await readText(connection, connection.root, 'RESOURCE_MANAGER');
  const dpi = Number(/^Xft\.dpi:\s*(\d+)/m.exec(resources)?.[1] ?? BASE_DPI);
  return Math.max(1, Math.round(dpi / BASE_DPI));
}
