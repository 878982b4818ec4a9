import type { Callback } from 'x11';

import { DesktopError } from '../../desktop-error';

const REQUEST_TIMEOUT_MS = 10_000;

/** The server refused a request, usually because its window was destroyed in the meantime. */
class XRequestError extends Error {
  override readonly name = 'XRequestError';
}

/** Resolves with null instead of rejecting with `XRequestError`. */
export async function catchRequestError<Value>(promise: Promise<Value>): Promise<Value | null> {
  try {
    return await promise;
  } catch (error) {
    if (error instanceof XRequestError) return null;
    throw error;
  }
}

/** Turns the library's callbacks into promises, which settle even if the server never answers. */
export class RequestTracker {
  private readonly pendingRejections = new Set<(error: Error) => void>();
  private closeError: DesktopError | null = null;

  get isClosed(): boolean {
    return this.closeError !== null;
  }

  sendRequest<Reply>(send: (callback: Callback<Reply>) => void): Promise<Reply> {
    return new Promise((resolve, reject) => {
      if (this.closeError) throw this.closeError;
      const stopTracking = () => {
        clearTimeout(timer);
        this.pendingRejections.delete(rejectRequest);
      };
      const rejectRequest = (error: Error) => {
        stopTracking();
        reject(error);
      };
      const timer = setTimeout(() => {
        rejectRequest(new DesktopError('TIMEOUT', `No X reply within ${REQUEST_TIMEOUT_MS} ms`));
      }, REQUEST_TIMEOUT_MS);
      this.pendingRejections.add(rejectRequest);
      send((error, reply) => {
        stopTracking();
        if (error) reject(new XRequestError(error.message, { cause: error }));
        else resolve(reply);
        return true;
      });
    });
  }

  /** Rejects every pending and future request. */
  close(): void {
    this.closeError ??= new DesktopError('INTERNAL', 'The X connection is closed');
    for (const rejectRequest of this.pendingRejections) rejectRequest(this.closeError);
  }
}
