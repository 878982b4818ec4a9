import { MAX_CLIPBOARD_BYTES } from '@remote-mac/protocol';

import { DesktopError } from '../../desktop-error';
import type { AtomName } from '../connection/atoms';
import { decodeNumbers, readProperty } from '../connection/properties';
import { CURRENT_TIME, NONE, type XConnection } from '../connection/x-connection';
import { readClipboardOwner } from './clipboard-owner';

const OWNER_TIMEOUT_MS = 5_000;
/** How much of an oversized INCR transfer is read and dropped, so that its owner can finish. */
const MAX_DRAINED_BYTES = 64 * MAX_CLIPBOARD_BYTES;
const PROPERTY_NEW_VALUE = 0;
const TEXT_TARGETS: AtomName[] = ['UTF8_STRING', 'text/plain;charset=utf-8', 'STRING'];

export async function readClipboard(connection: XConnection): Promise<string> {
  if ((await readClipboardOwner(connection)) === NONE) return '';
  const targets = decodeNumbers((await convertSelection(connection, 'TARGETS')) ?? Buffer.alloc(0));
  const target = TEXT_TARGETS.find((name) => targets.includes(connection.getAtom(name)));
  const bytes = target && (await convertSelection(connection, target));
  if (!bytes) throw new DesktopError('CLIPBOARD_NOT_TEXT', 'The clipboard offers no text target');
  const text = bytes.toString(target === 'STRING' ? 'latin1' : 'utf8');
  assertWithinClipboardLimit(Buffer.byteLength(text));
  return text;
}

/** Null when the owner refuses the target. */
async function convertSelection(connection: XConnection, target: AtomName): Promise<Buffer | null> {
  const { client, getAtom } = connection;
  // A window per transfer, so that a late answer cannot be taken for that of the next one.
  const windowId = connection.createHiddenWindow();
  try {
    const answered = connection.waitForEvent('SelectionNotify', OWNER_TIMEOUT_MS, (event) =>
      event.name === 'SelectionNotify' && event.requestor === windowId ? event.property : null,
    );
    const property = getAtom('_REMOTE_MAC_TRANSFER');
    client.ConvertSelection(
      windowId,
      getAtom('CLIPBOARD'),
      getAtom(target),
      property,
      CURRENT_TIME,
    );
    if ((await answered) === NONE) return null;

    const { type, data, bytesAfter } = await readTransferProperty(connection, windowId);
    if (type === getAtom('INCR')) return await readIncrementally(connection, windowId);
    assertWithinClipboardLimit(data.length + bytesAfter);
    return data;
  } finally {
    client.DestroyWindow(windowId);
  }
}

/** ICCCM's INCR: deleting the property asks for the next chunk, and an empty chunk is the last. */
async function readIncrementally(connection: XConnection, windowId: number): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  while (byteCount <= MAX_DRAINED_BYTES) {
    const stored = connection.waitForEvent('INCR chunk', OWNER_TIMEOUT_MS, (event) => {
      const isOwnProperty = event.name === 'PropertyNotify' && event.wid === windowId;
      return isOwnProperty && event.state === PROPERTY_NEW_VALUE ? true : null;
    });
    connection.client.DeleteProperty(windowId, connection.getAtom('_REMOTE_MAC_TRANSFER'));
    await stored;
    const { data, bytesAfter } = await readTransferProperty(connection, windowId);
    if (data.length === 0) break;
    byteCount += data.length + bytesAfter;
    if (byteCount <= MAX_CLIPBOARD_BYTES) chunks.push(data);
  }
  assertWithinClipboardLimit(byteCount);
  return Buffer.concat(chunks);
}

function readTransferProperty(connection: XConnection, windowId: number) {
  return readProperty(connection, windowId, '_REMOTE_MAC_TRANSFER', MAX_CLIPBOARD_BYTES);
}

function assertWithinClipboardLimit(byteCount: number): void {
  if (byteCount <= MAX_CLIPBOARD_BYTES) return;
  throw new DesktopError(
    'CLIPBOARD_TOO_LARGE',
    `Clipboard text of ${byteCount} bytes exceeds ${MAX_CLIPBOARD_BYTES}`,
  );
}
