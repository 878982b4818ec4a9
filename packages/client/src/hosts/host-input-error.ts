export class HostInputError extends Error {
  override readonly name = 'HostInputError';

  constructor(
    readonly reason: 'emptyName' | 'invalidAddress' | 'tooManyAddresses',
    message: string,
  ) {
    super(message);
  }
}
