import type { Property } from 'x11';

import type { AtomName } from './atoms';
import type { XConnection } from './x-connection';

const ANY_TYPE = 0;
const DEFAULT_MAX_BYTES = 64 * 1024;

export const PROPERTY_MODE = { replace: 0, append: 2 };

export function readProperty(
  connection: XConnection,
  windowId: number,
  name: AtomName,
  maxBytes: number = DEFAULT_MAX_BYTES,
): Promise<Property> {
  const atom = connection.getAtom(name);
  const wordCount = Math.ceil(maxBytes / 4);
  return connection.sendRequest((done) =>
    connection.client.GetProperty(0, windowId, atom, ANY_TYPE, 0, wordCount, done),
  );
}

/** The values of a 32-bit property. Empty when the property does not exist. */
export async function readNumbers(
  connection: XConnection,
  windowId: number,
  name: AtomName,
): Promise<number[]> {
  const { data } = await readProperty(connection, windowId, name);
  return decodeNumbers(data);
}

export function decodeNumbers(data: Buffer): number[] {
  return Array.from({ length: Math.floor(data.length / 4) }, (_, index) =>
    data.readUInt32LE(index * 4),
  );
}

/** Empty when the property does not exist. */
export async function readText(
  connection: XConnection,
  windowId: number,
  name: AtomName,
): Promise<string> {
  const { type, data } = await readProperty(connection, windowId, name);
  return data.toString(type === connection.getAtom('UTF8_STRING') ? 'utf8' : 'latin1');
}
