import type { CancelTimer, Clock } from '@remote-mac/protocol';

import type { Database } from './database';
import { deleteExpiredEvents } from './event-store';

const RETENTION_INTERVAL_MS = 60 * 60 * 1000;

/** Deletes expired events now and every hour. Resolves after the first attempt. */
export async function startRetention(
  database: Database,
  clock: Clock,
  onError: (error: unknown) => void,
): Promise<CancelTimer> {
  let cancelTimer: CancelTimer;

  async function runRetention(): Promise<void> {
    cancelTimer = clock.startTimer(RETENTION_INTERVAL_MS, () => void runRetention());
    await deleteExpiredEvents(database, clock.getEpochMs()).catch(onError);
  }

  await runRetention();
  return () => cancelTimer();
}
