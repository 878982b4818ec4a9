import type PQueue from 'p-queue';

import type { Context } from '../context';
import type { HostStatus } from '../host-status';
import type { WindowResizer } from '../windows/window-resizer';

/** What consecutive sessions share. The serial queues make one finish before the next begins. */
export interface SessionResources {
  context: Context;
  hostStatus: HostStatus;
  resizer: WindowResizer;
  inputExecutor: PQueue;
  videoExecutor: PQueue;
}
