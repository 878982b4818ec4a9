import { countUtf8Bytes, MAX_CLIPBOARD_BYTES } from '@remote-mac/protocol';

import { RequestError } from '../connection/request-error';

export function assertClipboardSize(text: string): void {
  const byteCount = countUtf8Bytes(text);
  if (byteCount <= MAX_CLIPBOARD_BYTES) return;
  throw new RequestError(
    'CLIPBOARD_TOO_LARGE',
    `text of ${byteCount} bytes exceeds ${MAX_CLIPBOARD_BYTES}`,
  );
}
