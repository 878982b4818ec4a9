import type { ChildProcess } from 'node:child_process';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { systemClock } from '@remote-mac/protocol';
import { createBirpc, type BirpcReturn } from 'birpc';
import { onTestFinished } from 'vitest';

import type { Companion } from '../../apps/companion/src/companion';
import { FileStore } from '../../apps/companion/src/storage/file-store';
import { createTemporaryDirectory } from '../../apps/companion/test/temporary-directory';
import { startTestCompanion } from '../../dev/fakes/companion/start-test-companion';
import { FakeDesktop } from '../../dev/fakes/desktop/fake-desktop';
import { waitUntil } from '../../dev/fakes/wait-until';
import {
  connectNodeClient,
  streamWindow,
  type PairedNodeClient,
} from '../../dev/node-client/node-client';
import type { CompanionProcess } from './companion-process';
import { createChannelToChild, killProcess, spawnNodeProcess } from './process-rpc';
import {
  createCaptureServer,
  type CaptureServer,
  type DesktopNotification,
} from './remote-desktop';

const ENTRY_PATH = fileURLToPath(new URL('companion-process.ts', import.meta.url));

interface RunningCompanion {
  child: ChildProcess;
  companion: BirpcReturn<CompanionProcess, CaptureServer>;
}

/** One computer: a desktop and a data directory, on which companion processes come and go. */
class FaultHost {
  readonly desktop = new FakeDesktop({ clock: systemClock });
  private port = 0;

  constructor(readonly directory: string) {}

  /**
   * With `maxFileBlockCount`, the kernel writes a file up to that many 512-byte blocks and then
   * fails the write, as a full disk does.
   */
  spawnCompanion(maxFileBlockCount?: number): RunningCompanion {
    const child =
      maxFileBlockCount === undefined
        ? spawnNodeProcess(ENTRY_PATH, [process.execPath])
        : spawnNodeProcess(
            ENTRY_PATH,
            ['sh', '-c', 'ulimit -f "$0" && exec "$@"', `${maxFileBlockCount}`, process.execPath],
            // The limit would truncate the entries of the cache that other processes share.
            { TSX_DISABLE_CACHE: '1' },
          );
    const notifyChild = (notification: DesktopNotification) =>
      void companion.handleNotification.asEvent(notification);
    const captureServer = createCaptureServer(this.desktop, notifyChild);
    const companion = createBirpc<CompanionProcess, CaptureServer>(captureServer, {
      ...createChannelToChild(child),
      resolver: (name, method) => method ?? Reflect.get(this.desktop, name).bind(this.desktop),
    });
    const unsubscribe = this.desktop.subscribe(notifyChild);
    child.once('exit', () => {
      unsubscribe();
      companion.$close(new Error('The companion process exited'));
      void captureServer.stopCapture();
    });
    onTestFinished(() => killProcess(child));
    return { child, companion };
  }

  async startServing({ companion }: RunningCompanion): Promise<void> {
    this.port = await companion.startServing(this.directory);
  }

  async startCompanion(maxFileBlockCount?: number): Promise<RunningCompanion> {
    const running = this.spawnCompanion(maxFileBlockCount);
    await this.startServing(running);
    return running;
  }

  /** For a companion that suffers no fault, which saves the start of a process. */
  async startCompanionInProcess(): Promise<Companion> {
    const { desktop, directory } = this;
    const secretStore = new FileStore(directory);
    const { companion } = await startTestCompanion({
      desktop,
      secretStore,
      dataDirectory: directory,
    });
    onTestFinished(() => companion.close());
    this.port = companion.port;
    return companion;
  }

  /** Connects to the latest companion. Each has a new port, since another test may take the old one. */
  async connectPhone(phone: PairedNodeClient) {
    phone.network.selectPort = () => this.port;
    const controller = await connectNodeClient(phone);
    onTestFinished(() => controller.close());
    return controller;
  }

  async streamEditor(phone: PairedNodeClient) {
    const controller = await this.connectPhone(phone);
    return streamWindow(controller, ({ appName }) => appName === 'Editor', { pixelRatio: 1 });
  }

  /** The content of each store, by file name. */
  async readStores(): Promise<Record<string, string>> {
    const entries = await readdir(this.directory, { withFileTypes: true });
    const stores: Record<string, string> = {};
    for (const { name } of entries.filter((entry) => entry.isFile())) {
      if (name.endsWith('.json')) stores[name] = await readFile(this.getPath(name), 'utf8');
    }
    return stores;
  }

  async waitForStore(fileName: string): Promise<void> {
    await waitUntil(`${fileName} is saved`, async () => fileName in (await this.readStores()));
  }

  getPath(fileName: string): string {
    return path.join(this.directory, fileName);
  }
}

export async function createFaultHost(): Promise<FaultHost> {
  const host = new FaultHost(await createTemporaryDirectory());
  onTestFinished(() => host.desktop.close());
  return host;
}
