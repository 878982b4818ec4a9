import type { ErrorCode } from '@remote-mac/protocol';

/** An expected failure. The phone receives `code`; `message` is logged, so it holds no title or text. */
export class DesktopError extends Error {
  override readonly name = 'DesktopError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
