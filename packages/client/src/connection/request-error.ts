import type { ErrorCode } from '@remote-mac/protocol';

export type RequestErrorCode = ErrorCode | 'DISCONNECTED';

export class RequestError extends Error {
  override readonly name = 'RequestError';

  constructor(
    readonly code: RequestErrorCode,
    message: string = `Request failed with ${code}`,
  ) {
    super(message);
  }
}
