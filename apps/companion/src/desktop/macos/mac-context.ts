import type { Clock } from '@remote-mac/protocol';
import type { Logger } from 'pino';

import type { Bridge } from './bridge/bridge';
import type { RunProgram } from './run-program';

export const BUNDLE_ID = 'app.remotemac.companion';

/** What every part of the macOS backend works with. */
export interface MacContext {
  bridge: Bridge;
  runProgram: RunProgram;
  clock: Clock;
  logger: Logger;
}
