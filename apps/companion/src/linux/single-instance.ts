import { z } from 'zod';

import { catchPeerError, DbusClient, type DbusObject } from '../desktop/x11/dbus-client';
import { findSessionBusAddress } from './session-environment';
import { StartupError } from './startup-error';

const BUS_NAME = 'app.remotemac.Companion';
const INSTANCE: DbusObject = { destination: BUS_NAME, path: '/app/remotemac/Companion' };
const OPEN_WINDOW_METHOD = { interface: BUS_NAME, member: 'OpenWindow' };

/** A name on the session bus, which only one process can own and which a crash cannot leave behind. */
export class SingleInstance {
  private constructor(private readonly client: DbusClient) {}

  static async connect(environment: NodeJS.ProcessEnv): Promise<SingleInstance> {
    const address = findSessionBusAddress(environment);
    const client = address && (await DbusClient.connect(address).catch(() => null));
    if (!client) {
      throw new StartupError(
        'No D-Bus session bus was found, and the keyring needs one. Start the companion from a terminal in your desktop session.',
      );
    }
    return new SingleInstance(client);
  }

  /** Resolves with false when another companion is running. */
  acquireName(): Promise<boolean> {
    return this.client.acquireName(BUS_NAME);
  }

  onWindowRequested(listener: () => void): void {
    this.client.serveMethod(OPEN_WINDOW_METHOD, listener);
  }

  /** Asks the running companion to open its window. One that is still starting ignores it. */
  async requestWindow(): Promise<void> {
    await catchPeerError(this.client.callMethod(INSTANCE, OPEN_WINDOW_METHOD, z.unknown()));
  }

  close(): void {
    this.client.close();
  }
}
