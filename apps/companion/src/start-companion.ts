import { encodeBase64, sanitizeDisplayName, type Clock } from '@remote-mac/protocol';
import type { Logger } from 'pino';

import { ChangeNotifier } from './change-notifier';
import type { Companion } from './companion';
import type { CompanionState } from './companion-state';
import type { Context } from './context';
import { createComponents, type Components } from './create-components';
import type { Desktop } from './desktop/desktop';
import { HostStatus } from './host-status';
import { startListener } from './network/start-listener';
import { startBackgroundTasks } from './start-background-tasks';
import { FileStore } from './storage/file-store';
import type { KeyValueStore } from './storage/key-value-store';
import { openRecords } from './storage/open-records';
import { loadHostIdentity } from './trust/host-identity';

export interface CompanionOptions {
  desktop: Desktop;
  /** Holds the host key and the paired devices. */
  secretStore: KeyValueStore;
  /** Holds the history, the settings and the original frames of resized windows. */
  dataDirectory: string;
  hostName: string;
  listAddresses: () => string[];
  /** Every interface when omitted. */
  listenHost?: string;
  /** 0 picks a free port. */
  port: number;
  clock: Clock;
  logger: Logger;
}

/** Rejects with `StorageError` when a store is unusable, or with Node's error from `listen`. */
export async function startCompanion(options: CompanionOptions): Promise<Companion> {
  const { desktop, secretStore, clock, logger } = options;
  const notifier = new ChangeNotifier();
  const context: Context = { desktop, clock, logger, notifyChange: () => notifier.notifyChange() };
  const hostName = sanitizeDisplayName(options.hostName);

  const records = await openRecords(context, secretStore, new FileStore(options.dataDirectory));
  const hasPairedDevices = records.devices.value.length > 0;
  const { hostId, handshakeOptions } = await loadHostIdentity(secretStore, hasPairedDevices);
  const hostStatus = new HostStatus(context, options.listAddresses, await desktop.getStatus());
  const components = createComponents({ context, hostName, hostStatus, records });
  const { hub, sessions, history } = components;

  // Bound first, so that a second instance fails before it restores the first one's window.
  const listener = await startListener({
    context,
    handshakeOptions,
    host: options.listenHost,
    port: options.port,
    onIdentified: (peer) => hub.admitPeer(peer),
  });
  const stopBackgroundTasks = startBackgroundTasks(components);
  const { port } = listener;

  return {
    port,
    getState: () => readState(components),
    subscribe: (onChange) => notifier.subscribe(onChange),
    createOffer() {
      hostStatus.refreshAddresses();
      const { addresses } = hostStatus;
      const hostPublicKey = encodeBase64(handshakeOptions.staticKeyPair.publicKey);
      hub.pairing.createOffer({ hostId, hostName, addresses, port, hostPublicKey });
    },
    cancelOffer: () => hub.pairing.cancelOffer(),
    approveDevice: (approvalId) => hub.pairing.approveDevice(approvalId),
    rejectDevice: (approvalId) => hub.pairing.rejectDevice(approvalId),
    revokeDevice: (publicKey) => hub.revokeDevice(publicKey),
    endSession: () => sessions.endSession('endedByHost'),
    listHistory: () => history.listEntries(),
    clearHistory: () => history.clearEntries(),
    async requestPermission(permission, action) {
      await desktop.requestPermission(permission, action);
      await hostStatus.refreshDesktopStatus();
    },
    updateSettings: (patch) => records.settings.setValue({ ...records.settings.value, ...patch }),
    async close() {
      stopBackgroundTasks();
      const endingSession = sessions.close();
      hub.close();
      await Promise.all([endingSession, listener.close()]);
      await Promise.all(Object.values(records).map((record) => record.close()));
    },
  };
}

function readState(components: Components): CompanionState {
  const { context, hostName, hostStatus, records, devices, history, sessions, hub } = components;
  const failedRecord = Object.values(records).find((record) => record.saveError);
  return {
    hostName,
    platform: context.desktop.platform,
    addresses: hostStatus.addresses,
    desktopStatus: hostStatus.desktopStatus,
    blocker: hostStatus.blocker,
    offer: hub.pairing.offer,
    approval: hub.pairing.approval,
    pairingOutcome: hub.pairing.outcome,
    devices: devices
      .listTrustedDevices()
      .map(({ publicKey, displayName, model, approvedAt, lastSeenAt }) => {
        const isConnected = hub.isDeviceConnected(publicKey);
        return { publicKey, displayName, model, approvedAt, lastSeenAt, isConnected };
      }),
    session: sessions.getSummary(),
    settings: records.settings.value,
    historyRevision: history.revision,
    storageFailure: failedRecord?.saveError?.message ?? null,
  };
}
