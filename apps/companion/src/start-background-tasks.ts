import type { Components } from './create-components';
import { runInBackground } from './errors';
import { startInterval } from './start-interval';

/** Node reports no change of the network interfaces. */
const ADDRESS_POLL_INTERVAL_MS = 10_000;
const HISTORY_PRUNE_INTERVAL_MS = 60 * 60 * 1000;

/** Starts the subscriptions and the periodic work. The result stops them. */
export function startBackgroundTasks(components: Components): () => void {
  const { context, hostStatus, history, resizer, hub } = components;
  const { desktop, clock, logger } = context;
  const refreshStatus = () =>
    runInBackground(logger, 'Reading the desktop status', hostStatus.refreshDesktopStatus());

  const stopFunctions = [
    desktop.subscribe((event) => {
      if (event.type === 'statusChanged') refreshStatus();
      else hub.windowList.publishChanges();
      // A relaunch or an unlock can make a window restorable.
      void resizer.reconcileWindows();
    }),
    startInterval(clock, ADDRESS_POLL_INTERVAL_MS, () => hostStatus.refreshAddresses()),
    startInterval(clock, HISTORY_PRUNE_INTERVAL_MS, () => history.pruneEntries()),
  ];
  refreshStatus();
  history.pruneEntries();
  // A killed companion leaves its window resized, and can leave a button down.
  void resizer.reconcileWindows();
  runInBackground(logger, 'Releasing input', desktop.releaseInput());
  return () => stopFunctions.forEach((stop) => stop());
}
