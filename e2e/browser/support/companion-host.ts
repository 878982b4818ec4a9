import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import type { HostController, Pairing } from '@remote-mac/client';
import { systemClock, type CancelTimer, type Clock, type HostPlatform } from '@remote-mac/protocol';
import { pino } from 'pino';

import { startAdminServer } from '../../../apps/companion/src/admin/start-admin-server';
import type { StoredHistoryEntry } from '../../../apps/companion/src/history/history';
import { MemorySecretStore } from '../../../dev/fakes/companion/memory-secret-store';
import { startTestCompanion } from '../../../dev/fakes/companion/start-test-companion';
import { writeHistory } from '../../../dev/fakes/companion/write-history';
import { FakeDesktop } from '../../../dev/fakes/desktop/fake-desktop';
import {
  connectNodeClient,
  openNodeClient,
  pairNodeClient,
  streamWindow,
  type PairedNodeClient,
} from '../../../dev/node-client/node-client';
import { ResourceStack } from '../../../dev/resource-stack';

export interface HostOptions {
  platform?: HostPlatform;
  history?: StoredHistoryEntry[];
}

export interface PhoneIdentity {
  name?: string;
  model?: string;
}

/** Real time, so that heartbeats continue, in which a test can fire one long timer early. */
class AdjustableClock implements Clock {
  private readonly timers = new Set<{
    delayMs: number;
    callback: () => void;
    cancelTimer: CancelTimer;
  }>();

  getEpochMs = systemClock.getEpochMs;
  getMonotonicMs = systemClock.getMonotonicMs;

  startTimer(delayMs: number, callback: () => void): CancelTimer {
    const cancelTimer = () => {
      this.timers.delete(timer);
      cancelSystemTimer();
    };
    const timer = { delayMs, callback, cancelTimer };
    const cancelSystemTimer = systemClock.startTimer(delayMs, () => {
      cancelTimer();
      callback();
    });
    this.timers.add(timer);
    return cancelTimer;
  }

  /** Fires the pending timers that were started with exactly `delayMs`. */
  fireTimers(delayMs: number): void {
    for (const timer of [...this.timers].filter((candidate) => candidate.delayMs === delayMs)) {
      timer.cancelTimer();
      timer.callback();
    }
  }
}

/** A real companion with its admin server, and phones under Node that talk to it. */
export async function startCompanionHost(
  uiDirectory: string,
  { platform, history = [] }: HostOptions,
) {
  const resources = new ResourceStack();
  const dataDirectory = await mkdtemp(path.join(os.tmpdir(), 'remote-mac-'));
  await resources.addResource({ close: () => rm(dataDirectory, { recursive: true }) });
  await writeHistory(dataDirectory, history);

  const clock = new AdjustableClock();
  const network = { addresses: ['192.168.1.24'] };
  const secretStore = new MemorySecretStore();
  const desktop = new FakeDesktop({ clock, platform });
  const { companion } = await resources.addResource(
    startTestCompanion({
      clock,
      desktop,
      secretStore,
      dataDirectory,
      listAddresses: () => network.addresses,
    }),
  );
  const adminServer = await resources.addResource(
    startAdminServer({ companion, uiDirectory, port: 0, logger: pino({ level: 'silent' }) }),
  );

  async function openPhone({ name = 'Work phone', model = 'iPhone 17 Pro' }: PhoneIdentity) {
    const phone = await openNodeClient();
    phone.services.device.model = model;
    await phone.client.settings.updateSettings({ displayName: name });
    return phone;
  }

  return {
    companion,
    desktop,
    clock,
    network,
    secretStore,
    adminServer,
    close: () => resources.close(),

    /** Leaves the decision to the companion window. */
    async requestPairing(code: string, identity: PhoneIdentity = {}): Promise<Pairing> {
      const pairing = (await openPhone(identity)).client.createPairing();
      await resources.addResource({ close: async () => pairing.reset() });
      pairing.submitCode(code);
      return pairing;
    },

    async pairPhone(identity: PhoneIdentity = {}): Promise<PairedNodeClient> {
      const phone = await pairNodeClient(companion, await openPhone(identity));
      companion.cancelOffer();
      return phone;
    },

    async streamEditor(phone: PairedNodeClient): Promise<HostController> {
      const controller = await connectNodeClient(phone);
      await resources.addResource({ close: async () => controller.close() });
      await streamWindow(controller, (window) => window.appName === 'Editor');
      return controller;
    },
  };
}

export type CompanionHost = Awaited<ReturnType<typeof startCompanionHost>>;

export function createHistoryEntry(
  startedAt: Date,
  overrides: Partial<StoredHistoryEntry> = {},
): StoredHistoryEntry {
  return {
    deviceId: 'phone',
    deviceName: 'Work phone',
    startedAt: startedAt.toISOString(),
    endedAt: new Date(startedAt.getTime() + 25 * 60_000).toISOString(),
    appNames: ['Editor', 'Terminal'],
    ...overrides,
  };
}
