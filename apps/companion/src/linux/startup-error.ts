/** The companion cannot start. `message` tells the owner why and what to do, in one line. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}
