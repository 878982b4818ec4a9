import os from 'node:os';
import path from 'node:path';

import { systemClock } from '@remote-mac/protocol';
import { pino, type Logger } from 'pino';

import { startAdminServer } from '../apps/companion/src/admin/start-admin-server';
import type { Desktop } from '../apps/companion/src/desktop/desktop';
import { listAddresses } from '../apps/companion/src/network/list-addresses';
import { startCompanion } from '../apps/companion/src/start-companion';
import { FileStore } from '../apps/companion/src/storage/file-store';
import { buildCompanionUi } from '../apps/companion/ui/build-ui';
import type { DevOptions } from './dev-options';
import { FakeDesktop } from './fakes/desktop/fake-desktop';
import { LOOPBACK_HOST, type DevPorts } from './ports';
import type { ResourceStack } from './resource-stack';
import { startDevApi } from './start-dev-api';

/** Passes the phone's address policy. The preview dials loopback whatever address it is given. */
const ADVERTISED_ADDRESS = '192.168.1.24';

/** Starts the real companion, its window and the preview's API, and adds them to `resources`. */
export async function startDevCompanion(
  options: DevOptions,
  ports: DevPorts,
  resources: ResourceStack,
  onDisplayClosed: () => void,
): Promise<{ windowUrl: string; devApiUrl: string }> {
  if (options.lan && listAddresses().length === 0) {
    throw new Error(
      'This computer has no private address. Join a network or a VPN, or omit --lan.',
    );
  }
  const logger = pino({ level: 'warn', base: null }, process.stderr);
  const desktop = await resources.addResource(
    openDesktop(options.desktop, logger, onDisplayClosed),
  );
  const companion = await resources.addResource(
    startCompanion({
      desktop,
      secretStore: new FileStore(path.join(options.dataDirectory, 'secrets')),
      dataDirectory: options.dataDirectory,
      hostName: options.desktop === 'fake' ? 'Demo Mac' : os.hostname(),
      listAddresses: options.lan ? listAddresses : () => [ADVERTISED_ADDRESS],
      listenHost: options.lan ? undefined : LOOPBACK_HOST,
      port: ports.phoneLink,
      clock: systemClock,
      logger,
    }),
  );

  const uiDirectory = path.resolve(options.dataDirectory, 'companion-ui');
  await buildCompanionUi(uiDirectory);
  const adminServer = await resources.addResource(
    startAdminServer({ companion, uiDirectory, port: ports.companionWindow, logger }),
  );
  const devApi = await resources.addResource(
    startDevApi({
      companion,
      port: ports.devApi,
      previewPort: ports.preview,
      isPreapproved: options.paired,
    }),
  );
  return { windowUrl: adminServer.url, devApiUrl: devApi.url };
}

async function openDesktop(
  kind: DevOptions['desktop'],
  logger: Logger,
  onDisconnected: () => void,
): Promise<Desktop> {
  if (kind === 'fake') return new FakeDesktop({ clock: systemClock });
  // Imported on demand, because it loads libraries that only Linux has.
  const { openLinuxDesktop } = await import('../apps/companion/src/linux/open-linux-desktop');
  return openLinuxDesktop({ environment: process.env, logger, onDisconnected });
}
