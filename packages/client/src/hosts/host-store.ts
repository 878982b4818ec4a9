import { isAllowedHostAddress, normalizeAddress, sanitizeDisplayName } from '@remote-mac/protocol';
import { proxy } from 'valtio/vanilla';

import type { Diagnostics } from '../client-services';
import type { Records } from '../storage/records';
import { SerialQueue } from '../storage/serial-queue';
import { StorageError } from '../storage/storage-error';
import type { Host, StoredHost } from './host';
import { HostInputError } from './host-input-error';

export const MAX_CUSTOM_ADDRESS_COUNT = 4;

/** The paired hosts. A user's change reaches `state` only after it is saved. */
export class HostStore {
  readonly state: { hosts: Host[] };
  private readonly writeQueue = new SerialQueue();

  static async load(records: Records, diagnostics: Diagnostics): Promise<HostStore> {
    const hostIds = (await records.hostIndex.readValue()) ?? [];
    const hosts = await Promise.all(
      hostIds.map(async (hostId) => {
        const storedHost = await records.getHostRecord(hostId).readValue();
        if (!storedHost)
          throw new StorageError('corrupt', `Indexed host "${hostId}" has no record`);
        return convertToHost(storedHost);
      }),
    );
    return new HostStore(records, diagnostics, hosts);
  }

  private constructor(
    private readonly records: Records,
    private readonly diagnostics: Diagnostics,
    hosts: Host[],
  ) {
    this.state = proxy({ hosts });
  }

  findHost(hostId: string): Host | undefined {
    return this.state.hosts.find((host) => host.id === hostId);
  }

  getHost(hostId: string): Host {
    const host = this.findHost(hostId);
    if (!host) throw new Error(`No paired host has hostId "${hostId}"`);
    return host;
  }

  /** Adds `host`, or replaces the one with its id. */
  saveHost(host: Host): Promise<void> {
    return this.writeQueue.runTask(async () => {
      // The record precedes the index, so that an interruption leaves no dangling id.
      await this.writeHost(host);
      const existingHost = this.findHost(host.id);
      if (existingHost) {
        Object.assign(existingHost, host);
        return;
      }
      await this.records.hostIndex.writeValue([...this.state.hosts.map(({ id }) => id), host.id]);
      this.state.hosts.push(host);
    });
  }

  deleteHost(hostId: string): Promise<void> {
    return this.writeQueue.runTask(async () => {
      const remainingHosts = this.state.hosts.filter(({ id }) => id !== hostId);
      await this.records.hostIndex.writeValue(remainingHosts.map(({ id }) => id));
      this.state.hosts = remainingHosts;
      await this.records.getHostRecord(hostId).removeValue();
    });
  }

  renameHost(hostId: string, text: string): Promise<void> {
    return this.editHost(hostId, () => {
      const nickname = sanitizeDisplayName(text);
      if (nickname === '') throw new HostInputError('emptyName', 'nickname is empty');
      return { nickname };
    });
  }

  addCustomAddress(hostId: string, text: string): Promise<void> {
    return this.editHost(hostId, (host) => {
      const address = normalizeAddress(text);
      if (!isAllowedHostAddress(address)) {
        throw new HostInputError(
          'invalidAddress',
          'address is not a private IP, .local or .ts.net name',
        );
      }
      const customAddresses = [...new Set([...host.customAddresses, address])];
      if (customAddresses.length > MAX_CUSTOM_ADDRESS_COUNT) {
        throw new HostInputError(
          'tooManyAddresses',
          `A host has at most ${MAX_CUSTOM_ADDRESS_COUNT} custom addresses`,
        );
      }
      return { customAddresses };
    });
  }

  removeCustomAddress(hostId: string, address: string): Promise<void> {
    return this.editHost(hostId, (host) => {
      const customAddresses = host.customAddresses.filter((candidate) => candidate !== address);
      // `lastAddress` is dialled first, so it would keep the removed address in use.
      const [reportedAddress] = host.addresses;
      return host.lastAddress === address && reportedAddress !== undefined
        ? { customAddresses, lastAddress: reportedAddress }
        : { customAddresses };
    });
  }

  /** Applies `patch` at once. The next connection observes it again, so a failed save loses nothing. */
  recordObservation(hostId: string, patch: Partial<Host>): void {
    const host = this.findHost(hostId);
    if (!host) return;
    const previousRecord = JSON.stringify(convertToStoredHost(host));
    Object.assign(host, patch);
    if (JSON.stringify(convertToStoredHost(host)) === previousRecord) return;

    this.writeQueue
      .runTask(async () => {
        if (this.findHost(hostId)) await this.writeHost(host);
      })
      .catch((error: unknown) => this.diagnostics.reportCrash(error));
  }

  private editHost(hostId: string, createPatch: (host: Host) => Partial<Host>): Promise<void> {
    return this.writeQueue.runTask(async () => {
      const host = this.getHost(hostId);
      const patch = createPatch(host);
      await this.writeHost({ ...host, ...patch });
      Object.assign(host, patch);
    });
  }

  private writeHost(host: Host): Promise<void> {
    return this.records.getHostRecord(host.id).writeValue(convertToStoredHost(host));
  }
}

function convertToHost({ isRevoked, ...fields }: StoredHost): Host {
  return { ...fields, status: isRevoked ? 'revoked' : 'unknown' };
}

function convertToStoredHost({ status, ...fields }: Host): StoredHost {
  return { ...fields, isRevoked: status === 'revoked' };
}
