import { ProtocolError, type ErrorCode } from '@remote-mac/protocol';
import type { Logger } from 'pino';

import { DesktopError } from './desktop/desktop-error';
import { StorageError } from './storage/storage-error';

/** The companion declines a request. It is an answer, not a fault, and is not logged. */
export class RefusalError extends Error {
  override readonly name = 'RefusalError';

  constructor(readonly code: ErrorCode) {
    super(`Request refused with ${code}`);
  }
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof RefusalError || error instanceof DesktopError ? error.code : 'INTERNAL';
}

/** The code of one of Node's system errors, such as `ECONNREFUSED`. */
export function getSystemErrorCode(error: unknown): unknown {
  return error instanceof Error && 'code' in error ? error.code : undefined;
}

/** For a message shown to the owner. A log entry goes through `logFailure` instead. */
export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Omits the message of an error from other code, because it may quote a title or typed text. */
export function logFailure(logger: Logger, operation: string, error: unknown): void {
  if (error instanceof RefusalError) return;
  if (
    error instanceof DesktopError ||
    error instanceof ProtocolError ||
    error instanceof StorageError
  ) {
    logger.warn({ errorType: error.name, reason: error.message }, `${operation} failed`);
    return;
  }
  const details = error instanceof Error ? describeForeignError(error) : {};
  logger.error(details, `${operation} failed`);
}

/** Runs `task` without a caller that waits for it. */
export function runInBackground(logger: Logger, operation: string, task: Promise<unknown>): void {
  task.catch((error: unknown) => logFailure(logger, operation, error));
}

function describeForeignError(error: Error): object {
  const { name, message, stack = '' } = error;
  const code = getSystemErrorCode(error);
  // The stack starts with the message, which can span lines.
  const frames = stack
    .split('\n')
    .slice(message.split('\n').length)
    .map((line) => line.trim());
  return { errorType: name, code, frames: frames.filter((line) => line.startsWith('at ')) };
}
