import type { Clock } from '@remote-mac/protocol';
import type { Logger } from 'pino';

import type { Desktop } from './desktop/desktop';

/** What most parts of the companion depend on. */
export interface Context {
  desktop: Desktop;
  clock: Clock;
  logger: Logger;
  /** Reports that `CompanionState` may have changed. */
  notifyChange(): void;
}
