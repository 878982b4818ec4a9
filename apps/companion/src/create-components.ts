import { ConnectionHub } from './connections/connection-hub';
import type { Context } from './context';
import { History } from './history/history';
import type { HostStatus } from './host-status';
import { SessionManager } from './sessions/session-manager';
import type { Records } from './storage/open-records';
import { PairedDevices } from './trust/paired-devices';
import { WindowResizer } from './windows/window-resizer';

interface ComponentDependencies {
  context: Context;
  hostName: string;
  hostStatus: HostStatus;
  records: Records;
}

export interface Components extends ComponentDependencies {
  devices: PairedDevices;
  history: History;
  resizer: WindowResizer;
  sessions: SessionManager;
  hub: ConnectionHub;
}

/** Connects the components to each other. Nothing runs or is written yet. */
export function createComponents(dependencies: ComponentDependencies): Components {
  const { context, hostName, hostStatus, records } = dependencies;
  const devices = new PairedDevices(records.devices, context.clock);
  const history = new History(records.history, context.clock);
  const resizer = new WindowResizer(context, records.resizedWindows);
  const sessions = new SessionManager({ context, hostStatus, resizer, history });
  const hub = new ConnectionHub({ context, hostName, hostStatus, devices, sessions });
  return { ...dependencies, devices, history, resizer, sessions, hub };
}
