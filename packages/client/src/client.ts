import { decodeBase64, formatKeyFingerprint } from '@remote-mac/protocol';

import type { ClientContext } from './client-context';
import type { ClientServices } from './client-services';
import { openPairedConnection } from './connection/paired-connection';
import { HostController } from './host-controller';
import type { Host } from './hosts/host';
import { HostStore } from './hosts/host-store';
import { Pairing } from './pairing/pairing';
import { SettingsStore } from './settings/settings-store';
import { loadIdentity } from './storage/identity';
import { createRecords } from './storage/records';

/** Loads the phone's identity, settings and hosts. Rejects with `StorageError`. */
export async function openClient(services: ClientServices): Promise<Client> {
  const records = createRecords(services);
  const settings = await SettingsStore.load(records.settings, services);
  const identity = await loadIdentity(records, services.cryptoProvider);
  const hosts = await HostStore.load(records, services.diagnostics);
  return new Client({ services, identity, settings, hosts });
}

/** Makes the next `openClient` a fresh install. Readable settings are kept, an opt-out among them. */
export async function resetClientStorage(services: ClientServices): Promise<void> {
  const { installMarker, settings } = createRecords(services);
  await settings.readValue().catch(() => settings.removeValue());
  await installMarker.removeValue();
}

/** The phone's logic, without React. */
export class Client {
  readonly settings: SettingsStore;
  readonly hosts: HostStore;

  constructor(private readonly context: ClientContext) {
    this.settings = context.settings;
    this.hosts = context.hosts;
  }

  createPairing(): Pairing {
    return new Pairing(this.context);
  }

  /** The caller closes the controller. */
  connectToHost(hostId: string): HostController {
    return new HostController(this.context, hostId);
  }

  /** Updates each host's `status`. A probe never affects a session. */
  async probeHosts(): Promise<void> {
    await Promise.all(this.hosts.state.hosts.map((host) => this.probeHost(host)));
  }

  /** Deletes the host's trust, then asks the host to revoke this phone without waiting for it. */
  async removeHost(hostId: string): Promise<void> {
    const host = this.hosts.getHost(hostId);
    await this.hosts.deleteHost(hostId);
    const connection = openPairedConnection(this.context, host, {
      onReady: () => {
        const closeConnection = () => connection.close();
        connection.sendRequest({ t: 'device.revoke' }).then(closeConnection, closeConnection);
      },
      // An unreachable host keeps listing this phone until its owner revokes it.
      onClose: () => undefined,
    });
  }

  getKeyFingerprint(hostId: string): string {
    const { hostPublicKey } = this.hosts.getHost(hostId);
    return formatKeyFingerprint(this.context.services.cryptoProvider, decodeBase64(hostPublicKey));
  }

  private probeHost(host: Host): Promise<void> {
    return new Promise((resolve) => {
      const connection = openPairedConnection(this.context, host, {
        onReady: () => {
          connection.close();
          resolve();
        },
        onClose: () => resolve(),
      });
    });
  }
}
