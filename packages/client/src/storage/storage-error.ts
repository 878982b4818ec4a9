export type StorageErrorReason = 'unavailable' | 'corrupt' | 'missingKey' | 'newerVersion';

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
