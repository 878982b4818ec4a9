import { base64KeySchema, type Clock } from '@remote-mac/protocol';
import { z } from 'zod';

import type { StoredRecord } from '../storage/stored-record';

/** Phones probe their hosts often, and each update is a keychain write. */
const LAST_SEEN_RESOLUTION_MS = 60_000;

const pairedDeviceSchema = z.object({
  publicKey: base64KeySchema,
  deviceId: z.string(),
  displayName: z.string(),
  model: z.string(),
  approvedAt: z.iso.datetime(),
  lastSeenAt: z.iso.datetime(),
  revoked: z.boolean(),
});
export const pairedDevicesSchema = z.array(pairedDeviceSchema);
export type PairedDevice = z.infer<typeof pairedDeviceSchema>;

/** Only `publicKey` is proven by the handshake. The phone chooses the other fields. */
export type DeviceIdentity = Pick<PairedDevice, 'publicKey' | 'deviceId' | 'displayName' | 'model'>;

/** The devices that the owner has approved, identified by their public keys. */
export class PairedDevices {
  constructor(
    private readonly record: StoredRecord<PairedDevice[]>,
    private readonly clock: Clock,
  ) {}

  listTrustedDevices(): PairedDevice[] {
    return this.record.value.filter((device) => !device.revoked);
  }

  findTrustedDevice(publicKey: string): PairedDevice | undefined {
    return this.listTrustedDevices().find((device) => device.publicKey === publicKey);
  }

  /** Also clears a revocation. If saving fails, the device gains no trust. */
  async trustDevice(identity: DeviceIdentity): Promise<void> {
    const { publicKey } = identity;
    const wasTrusted = this.findTrustedDevice(publicKey) !== undefined;
    const now = new Date(this.clock.getEpochMs()).toISOString();
    const device = { ...identity, approvedAt: now, lastSeenAt: now, revoked: false };
    try {
      await this.record.setValue([...this.listOtherDevices(publicKey), device]);
    } catch (error) {
      if (!wasTrusted) this.record.setValueInBackground(this.listOtherDevices(publicKey));
      throw error;
    }
  }

  /** The device loses its trust at once, even if saving fails. */
  revokeDevice(publicKey: string): Promise<void> {
    return this.record.setValue(this.patchDevice(publicKey, { revoked: true }));
  }

  /** Updates the last-seen time, and the name, which the phone's user can change. */
  recordContact({ publicKey, displayName }: DeviceIdentity): void {
    const device = this.findTrustedDevice(publicKey);
    if (!device) return;
    const nowMs = this.clock.getEpochMs();
    const isRecent = Math.abs(nowMs - Date.parse(device.lastSeenAt)) < LAST_SEEN_RESOLUTION_MS;
    if (isRecent && displayName === device.displayName) return;
    const lastSeenAt = new Date(nowMs).toISOString();
    this.record.setValueInBackground(this.patchDevice(publicKey, { displayName, lastSeenAt }));
  }

  private listOtherDevices(publicKey: string): PairedDevice[] {
    return this.record.value.filter((device) => device.publicKey !== publicKey);
  }

  private patchDevice(publicKey: string, patch: Partial<PairedDevice>): PairedDevice[] {
    return this.record.value.map((device) =>
      device.publicKey === publicKey ? { ...device, ...patch } : device,
    );
  }
}
