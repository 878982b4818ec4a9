import { sanitizeDisplayName } from '@remote-mac/protocol';
import { proxy } from 'valtio/vanilla';

import type { ClientServices, Diagnostics } from '../client-services';
import { SerialQueue } from '../storage/serial-queue';
import type { StoredRecord } from '../storage/stored-record';
import { settingsSchema, type Settings } from './settings';

const FALLBACK_DISPLAY_NAME = 'Phone';

export class SettingsStore {
  readonly state: Settings;
  private readonly writeQueue = new SerialQueue();

  static async load(
    record: StoredRecord<Settings>,
    services: ClientServices,
  ): Promise<SettingsStore> {
    const displayName = sanitizeDisplayName(services.device.defaultName) || FALLBACK_DISPLAY_NAME;
    const settings = (await record.readValue()) ?? settingsSchema.parse({ displayName });
    return new SettingsStore(record, services.diagnostics, settings);
  }

  private constructor(
    private readonly record: StoredRecord<Settings>,
    private readonly diagnostics: Diagnostics,
    settings: Settings,
  ) {
    this.state = proxy(settings);
    diagnostics.setEnabled(settings.diagnosticsEnabled);
  }

  /** Rejects, and leaves `state` unchanged, when `patch` is invalid or cannot be saved. */
  updateSettings(patch: Partial<Settings>): Promise<void> {
    // An opt-out takes effect without waiting for the write.
    if (patch.diagnosticsEnabled === false) this.diagnostics.setEnabled(false);
    return this.writeQueue.runTask(async () => {
      const settings = settingsSchema.parse({ ...this.state, ...patch });
      await this.record.writeValue(settings);
      Object.assign(this.state, settings);
      if (patch.diagnosticsEnabled !== undefined)
        this.diagnostics.setEnabled(patch.diagnosticsEnabled);
    });
  }
}
