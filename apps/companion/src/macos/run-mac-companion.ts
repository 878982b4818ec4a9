import { once } from 'node:events';
import os from 'node:os';
import path from 'node:path';

import { startAdminServer } from '../admin/start-admin-server';
import type { MacContext } from '../desktop/macos/mac-context';
import { getSystemErrorCode } from '../errors';
import { startCompanion, type CompanionOptions } from '../start-companion';
import { StorageError } from '../storage/storage-error';
import { createProcessContext, openBundledDesktop, RESOURCE_NAMES } from './app-environment';
import { AppShell } from './app-shell';

interface MacCompanionOptions extends Pick<
  CompanionOptions,
  'secretStore' | 'dataDirectory' | 'listenHost' | 'port'
> {
  /** The directory of the bundled scripts. */
  resourceDirectory: string;
  listAddresses(localHostName?: string): string[];
}

/** Runs until the Swift app stops it or exits. The app restarts it after any status but 0. */
export async function runMacCompanion(options: MacCompanionOptions): Promise<never> {
  const context = createProcessContext();
  try {
    process.exit(await serveUntilStopped(context, options));
  } catch (error) {
    const message = describeStartFailure(error, options.port);
    if (message === null) throw error;
    // A restart would fail in the same way, so the owner is told instead.
    await context.bridge.sendRequest('setExitMessage', { message });
    process.exit(0);
  }
}

/** Resolves with the exit status. */
async function serveUntilStopped(
  context: MacContext,
  options: MacCompanionOptions,
): Promise<number> {
  const { bridge, clock, logger } = context;
  const { resourceDirectory, dataDirectory } = options;
  const exitStatus = Promise.race([
    once(process, 'SIGTERM').then(() => 0),
    once(bridge, 'closed').then(() => 1),
  ]);

  const desktop = await openBundledDesktop(context, resourceDirectory, dataDirectory);
  const { computerName = os.hostname(), localHostName } = desktop.hostInfo;
  const companion = await startCompanion({
    ...options,
    desktop,
    hostName: computerName,
    listAddresses: () => options.listAddresses(localHostName),
    clock,
    logger,
  });
  const uiDirectory = path.join(resourceDirectory, RESOURCE_NAMES.uiDirectory);
  const adminServer = await startAdminServer({ companion, uiDirectory, port: 0, logger });
  const shell = new AppShell({ context, companion, desktop, adminUrl: adminServer.url });

  await exitStatus;
  shell.close();
  await adminServer.close();
  await companion.close();
  await desktop.close();
  return exitStatus;
}

function describeStartFailure(error: unknown, port: number): string | null {
  if (error instanceof StorageError) return error.message;
  if (getSystemErrorCode(error) === 'EADDRINUSE') {
    return `Another program uses port ${port}. Quit it or the other copy of Remote Mac, then start again.`;
  }
  return null;
}
