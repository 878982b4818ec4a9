// A companion that the tests kill. Its desktop is the parent's, and all its stores are files.
import { EventEmitter } from 'node:events';
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';
import path from 'node:path';

import { systemClock } from '@remote-mac/protocol';
import { createBirpc } from 'birpc';
import { pino } from 'pino';

import type { Companion } from '../../apps/companion/src/companion';
import { startCompanion } from '../../apps/companion/src/start-companion';
import { FileStore } from '../../apps/companion/src/storage/file-store';
import { createChannelToParent } from './process-rpc';
import {
  createRemoteDesktop,
  type DesktopNotification,
  type DesktopNotifications,
  type DesktopServer,
} from './remote-desktop';

export type CompanionProcess = typeof commands & Companion;

const notifications: DesktopNotifications = new EventEmitter();

const commands = {
  async startServing(directory: string): Promise<number> {
    const companion = await startCompanion({
      desktop: createRemoteDesktop(parent, notifications),
      secretStore: new FileStore(directory),
      dataDirectory: directory,
      hostName: 'Studio Mac',
      listAddresses: () => ['192.168.1.24'],
      listenHost: '127.0.0.1',
      port: 0,
      clock: systemClock,
      logger: pino({ enabled: false }),
    });
    Object.assign(commands, companion);
    return companion.port;
  },

  /** The next write of the store `name` stops halfway, where SIGKILL ends this process. */
  killDuringWrite(name: string): void {
    const { writeFile } = fs;
    fs.writeFile = async (file, data, options) => {
      if (!path.basename(String(file)).startsWith(name)) return writeFile(file, data, options);
      const text = String(data);
      await writeFile(file, text.slice(0, text.length / 2), options);
      process.kill(process.pid, 'SIGKILL');
    };
    syncBuiltinESMExports();
  },

  handleNotification(notification: DesktopNotification): void {
    notifications.emit('notification', notification);
  },
};

const parent = createBirpc<DesktopServer, object>(commands, createChannelToParent());
