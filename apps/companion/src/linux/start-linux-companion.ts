import { mkdtemp, rm } from 'node:fs/promises';
import { hostname, tmpdir } from 'node:os';
import { join } from 'node:path';

import { systemClock } from '@remote-mac/protocol';
import type { Logger } from 'pino';

import { buildCompanionUi } from '../../ui/build-ui';
import { startAdminServer } from '../admin/start-admin-server';
import { getDataDirectory } from '../defaults';
import { getSystemErrorCode } from '../errors';
import { listAddresses } from '../network/list-addresses';
import { startCompanion } from '../start-companion';
import { KeyringSecretStore } from '../storage/keyring-secret-store';
import { StorageError } from '../storage/storage-error';
import { openLinuxDesktop } from './open-linux-desktop';
import { StartupError } from './startup-error';

interface LinuxCompanionOptions {
  port: number;
  /** Every interface when omitted. */
  listenHost?: string;
  logger: Logger;
  onDisplayLost: () => void;
  /** Receives a function for each started part. The caller runs them in reverse, also on failure. */
  addCleanup: (cleanup: () => void | Promise<void>) => void;
}

/** Starts the companion on this session's display and keyring. Resolves with its window's URL. */
export async function startLinuxCompanion(options: LinuxCompanionOptions): Promise<string> {
  const { port, listenHost, logger, addCleanup } = options;
  const desktop = await openLinuxDesktop({
    environment: process.env,
    logger,
    onDisconnected: options.onDisplayLost,
  });
  addCleanup(() => desktop.close());

  const isListenedOn = (address: string) => listenHost === undefined || address === listenHost;
  const companion = await startCompanion({
    desktop,
    secretStore: new KeyringSecretStore(),
    dataDirectory: getDataDirectory(),
    hostName: hostname(),
    listAddresses: () => listAddresses().filter(isListenedOn),
    listenHost,
    port,
    clock: systemClock,
    logger,
  }).catch((error: unknown) => {
    throw explainStartFailure(error, options);
  });
  addCleanup(() => companion.close());

  const uiDirectory = await mkdtemp(join(tmpdir(), 'remote-mac-ui-'));
  addCleanup(() => rm(uiDirectory, { recursive: true, force: true }));
  await buildCompanionUi(uiDirectory);
  const adminServer = await startAdminServer({ companion, uiDirectory, port: 0, logger });
  addCleanup(() => adminServer.close());
  return adminServer.url;
}

function explainStartFailure(error: unknown, { port, listenHost }: LinuxCompanionOptions): unknown {
  if (error instanceof StorageError) {
    const advice =
      error.reason === 'unavailable'
        ? ' The companion needs an unlocked Secret Service, such as GNOME Keyring or KWallet.'
        : '';
    return new StartupError(error.message + advice, { cause: error });
  }
  const code = getSystemErrorCode(error);
  if (code === 'EADDRINUSE' || code === 'EACCES') {
    return new StartupError(
      `Port ${port} is not available. Stop the program that uses it, or pass another --port.`,
    );
  }
  if (code === 'EADDRNOTAVAIL') {
    return new StartupError(
      `This computer has no address ${listenHost}. Pass another --listen-host.`,
    );
  }
  return error;
}
