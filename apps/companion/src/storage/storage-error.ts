type StorageErrorReason = 'unavailable' | 'corrupt' | 'newerVersion' | 'saveFailed';

/** `message` is a sentence for the owner. It names the store and never quotes its content. */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    readonly reason: StorageErrorReason,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
