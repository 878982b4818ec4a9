import { RequestError } from '@remote-mac/client';
import { MAX_CLIPBOARD_BYTES } from '@remote-mac/protocol';

export interface TransferOutcome {
  tone: 'success' | 'warning' | 'danger';
  message: string;
}

const BYTES_PER_KB = 1024;
const BYTES_PER_MB = 1024 * 1024;

/** Rounds up, so that a size over the limit never reads as the limit itself. */
export function formatByteCount(byteCount: number): string {
  if (byteCount === 1) return '1 byte';
  if (byteCount < BYTES_PER_KB) return `${byteCount} bytes`;
  if (byteCount < BYTES_PER_MB) return `${Math.ceil(byteCount / BYTES_PER_KB)} KB`;
  return `${Math.ceil((byteCount / BYTES_PER_MB) * 100) / 100} MB`;
}

export const CLIPBOARD_LIMIT_TEXT = formatByteCount(MAX_CLIPBOARD_BYTES);

export function describeReadFailure(error: unknown): TransferOutcome {
  switch (error instanceof RequestError ? error.code : null) {
    case 'CLIPBOARD_NOT_TEXT':
      return {
        tone: 'warning',
        message: 'The desktop’s clipboard holds something other than text.',
      };
    case 'CLIPBOARD_TOO_LARGE':
      return {
        tone: 'warning',
        message: `The desktop’s text is over ${CLIPBOARD_LIMIT_TEXT}. Copy a smaller part.`,
      };
    default:
      return { tone: 'danger', message: 'Couldn’t get the desktop’s text. Try again.' };
  }
}
