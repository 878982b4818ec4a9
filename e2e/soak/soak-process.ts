// The companion under test. It has a process of its own, so that the figures exclude the phone.
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { systemClock } from '@remote-mac/protocol';
import { createBirpc } from 'birpc';
import { pino } from 'pino';

import type { Companion } from '../../apps/companion/src/companion';
import type { Desktop } from '../../apps/companion/src/desktop/desktop';
import { startCompanion } from '../../apps/companion/src/start-companion';
import { FileStore } from '../../apps/companion/src/storage/file-store';
import { createChannelToParent } from '../faults/process-rpc';
import { countSharedMemorySegments } from '../x11/support/count-shared-memory-segments';
import type { Usage } from './usage';

const BYTES_PER_MEGABYTE = 1_000_000;
const logger = pino({ level: 'warn' });

interface SoakProcessOptions {
  directory: string;
  /** Null selects `FakeDesktop`. */
  x11: { displayName: string; sessionBusAddress: string | undefined } | null;
}

export type SoakProcess = typeof commands & Companion;

// Imported on demand, so that the backend not in use adds no memory.
async function openDesktop({ x11 }: SoakProcessOptions): Promise<Desktop> {
  if (x11) {
    const { X11Desktop } = await import('../../apps/companion/src/desktop/x11/x11-desktop');
    return X11Desktop.open({ ...x11, logger });
  }
  const { FakeDesktop } = await import('../../dev/fakes/desktop/fake-desktop');
  return new FakeDesktop({ clock: systemClock });
}

const commands = {
  async startServing(options: SoakProcessOptions): Promise<void> {
    const companion = await startCompanion({
      desktop: await openDesktop(options),
      secretStore: new FileStore(path.join(options.directory, 'secrets')),
      dataDirectory: path.join(options.directory, 'data'),
      hostName: 'Soak host',
      listAddresses: () => ['192.168.1.24'],
      listenHost: '127.0.0.1',
      port: 0,
      clock: systemClock,
      logger,
    });
    Object.assign(commands, companion);
  },

  async readUsage(): Promise<Usage> {
    // Read before the collection, so that it is the figure that a user would see.
    const residentMegabytes = process.memoryUsage.rss() / BYTES_PER_MEGABYTE;
    globalThis.gc?.();
    return {
      residentMegabytes,
      heapMegabytes: process.memoryUsage().heapUsed / BYTES_PER_MEGABYTE,
      fileDescriptorCount: (await readdir('/dev/fd')).length,
      handleCount: process.getActiveResourcesInfo().length,
      sharedMemorySegmentCount: await countSharedMemorySegments(process.pid),
    };
  },
};

createBirpc(commands, createChannelToParent());
