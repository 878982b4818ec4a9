import { MAX_CLIPBOARD_BYTES } from '@remote-mac/protocol';

import { DesktopError } from '../../desktop-error';
import type { Bridge } from '../bridge/bridge';

const TEXT_TYPE = 'public.utf8-plain-text';
/** Password managers mark what they copy with it. */
const CONCEALED_TYPE = 'org.nspasteboard.ConcealedType';

export async function readClipboard(bridge: Bridge): Promise<string> {
  const { types } = await bridge.sendRequest('listClipboardTypes', {});
  if (types.length === 0) return '';
  if (!types.includes(TEXT_TYPE) || types.includes(CONCEALED_TYPE)) {
    throw new DesktopError('CLIPBOARD_NOT_TEXT', 'The clipboard holds no text that may be shared');
  }
  const maxBytes = MAX_CLIPBOARD_BYTES + 1;
  const { payload } = await bridge.sendRequest('readClipboard', { maxBytes });
  if (payload.length > MAX_CLIPBOARD_BYTES) {
    throw new DesktopError(
      'CLIPBOARD_TOO_LARGE',
      `The clipboard exceeds ${MAX_CLIPBOARD_BYTES} bytes`,
    );
  }
  return payload.toString();
}

export async function writeClipboard(bridge: Bridge, text: string): Promise<void> {
  await bridge.sendRequest('writeClipboard', {}, Buffer.from(text));
}

/** The clipboard holds `text` while `task` runs, and afterwards what it held before. */
export async function runWithClipboardText(
  bridge: Bridge,
  text: string,
  task: () => Promise<void>,
): Promise<void> {
  // A password manager no longer clears its entry once another process has rewritten it.
  const { types } = await bridge.sendRequest('listClipboardTypes', {});
  if (types.includes(CONCEALED_TYPE)) {
    throw new DesktopError('CLIPBOARD_NOT_TEXT', 'The clipboard holds concealed content');
  }
  try {
    await bridge.sendRequest('writeTemporaryClipboard', {}, Buffer.from(text));
    await task();
  } finally {
    await bridge.sendRequest('restoreClipboard', {});
  }
}
