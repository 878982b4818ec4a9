/** Becomes the `error` of a reply. */
export class FakePlatformError extends Error {
  constructor(readonly code: number) {
    super(`Platform error ${code}`);
  }
}
