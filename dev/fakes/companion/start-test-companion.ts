import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { systemClock } from '@remote-mac/protocol';
import { pino } from 'pino';

import type { Companion } from '../../../apps/companion/src/companion';
import type { Desktop } from '../../../apps/companion/src/desktop/desktop';
import { startCompanion, type CompanionOptions } from '../../../apps/companion/src/start-companion';
import type { KeyValueStore } from '../../../apps/companion/src/storage/key-value-store';
import { FakeDesktop } from '../desktop/fake-desktop';
import { MemorySecretStore } from './memory-secret-store';

export interface TestCompanion<Backend extends Desktop = FakeDesktop> {
  companion: Companion;
  desktop: Backend;
  secretStore: KeyValueStore;
  dataDirectory: string;
  /** Everything that the default logger wrote, at every level. */
  logLines: string[];
  /** Also closes the desktop, and removes the data directory unless the caller supplied it. */
  close(): Promise<void>;
}

type Overrides = Partial<Omit<CompanionOptions, 'desktop'>>;

/** The real companion on a free loopback port. It advertises a private address that is never dialled. */
export function startTestCompanion<Backend extends Desktop>(
  overrides: Overrides & { desktop: Backend },
): Promise<TestCompanion<Backend>>;
export function startTestCompanion(overrides?: Overrides): Promise<TestCompanion>;
export async function startTestCompanion(
  overrides: Partial<CompanionOptions> = {},
): Promise<TestCompanion<Desktop>> {
  const clock = overrides.clock ?? systemClock;
  const desktop = overrides.desktop ?? new FakeDesktop({ clock });
  const secretStore = overrides.secretStore ?? new MemorySecretStore();
  const dataDirectory =
    overrides.dataDirectory ?? (await mkdtemp(path.join(os.tmpdir(), 'remote-mac-')));
  const logLines: string[] = [];

  async function releaseResources(): Promise<void> {
    await desktop.close();
    if (!overrides.dataDirectory) await rm(dataDirectory, { recursive: true, force: true });
  }

  const companion = await startCompanion({
    hostName: 'Studio Mac',
    listAddresses: () => ['192.168.1.24'],
    listenHost: '127.0.0.1',
    port: 0,
    logger: pino({ level: 'trace' }, { write: (line) => logLines.push(line) }),
    ...overrides,
    clock,
    desktop,
    secretStore,
    dataDirectory,
  }).catch(async (error: unknown) => {
    await releaseResources();
    throw error;
  });

  return {
    companion,
    desktop,
    secretStore,
    dataDirectory,
    logLines,
    async close() {
      await companion.close();
      await releaseResources();
    },
  };
}
