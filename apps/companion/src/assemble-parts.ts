import { ConnectionHub } from './connections/connection-hub';
import type { Context } from './context';
import { runInBackground } from './errors';
import { History } from './history/history';
import type { HostStatus } from './host-status';
import { SessionManager } from './sessions/session-manager';
import { startInterval } from './start-interval';
import type { Records } from './storage/open-records';
import { PairedDevices } from './trust/paired-devices';
import { WindowResizer } from './windows/window-resizer';

/** Node reports no change of the network interfaces. */
const ADDRESS_POLL_INTERVAL_MS = 10_000;
const HISTORY_PRUNE_INTERVAL_MS = 60 * 60 * 1000;

interface PartDependencies {
  context: Context;
  hostName: string;
  hostStatus: HostStatus;
  records: Records;
}

export interface Parts extends PartDependencies {
  devices: PairedDevices;
  history: History;
  resizer: WindowResizer;
  sessions: SessionManager;
  hub: ConnectionHub;
}

/** Connects the parts to each other. Nothing runs or is written yet. */
export function assembleParts(dependencies: PartDependencies): Parts {
  const { context, hostName, hostStatus, records } = dependencies;
  const devices = new PairedDevices(records.devices, context.clock);
  const history = new History(records.history, context.clock);
  const resizer = new WindowResizer(context, records.resizedWindows);
  const sessions = new SessionManager({ context, hostStatus, resizer, history });
  const hub = new ConnectionHub({ context, hostName, hostStatus, devices, sessions });
  return { ...dependencies, devices, history, resizer, sessions, hub };
}

/** Starts the subscriptions and the periodic work. The result stops them. */
export function startWatching({ context, hostStatus, history, resizer, hub }: Parts): () => void {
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
