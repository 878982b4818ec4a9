import type { CancelTimer, Clock } from '@remote-mac/protocol';
import { z } from 'zod';

import type { HistoryEntry } from '../companion-state';
import { startInterval } from '../start-interval';
import type { StoredRecord } from '../storage/stored-record';
import type { DeviceIdentity } from '../trust/paired-devices';

const RETENTION_MS = 30 * 24 * 60 * 60 * 1000;
/** The live entry's end is saved this often, so that a crash leaves a complete entry. */
const CHECKPOINT_INTERVAL_MS = 60_000;
/** Covers the choice of another window, and the phone's two-minute wait for a relaunch. */
const REOPEN_TIMEOUT_MS = 3 * 60_000;

const storedEntrySchema = z.object({
  deviceId: z.string(),
  deviceName: z.string(),
  startedAt: z.iso.datetime(),
  endedAt: z.iso.datetime(),
  appNames: z.array(z.string()),
});
export const historySchema = z.array(storedEntrySchema);
export type StoredHistoryEntry = z.infer<typeof storedEntrySchema>;

/** Which device viewed which apps, and when. Entries are stored oldest first. */
export class History {
  revision = 0;
  private live: { entry: StoredHistoryEntry; cancelCheckpoints: CancelTimer } | null = null;

  constructor(
    private readonly record: StoredRecord<StoredHistoryEntry[]>,
    private readonly clock: Clock,
  ) {}

  get liveStartedAt(): string | null {
    return this.live?.entry.startedAt ?? null;
  }

  listEntries(): HistoryEntry[] {
    return this.listRetainedEntries()
      .map((entry) => (entry === this.live?.entry ? { ...entry, endedAt: null } : entry))
      .reverse();
  }

  /** Adds `appName` to the live entry, which it opens if there is none. */
  recordApp({ deviceId, displayName }: DeviceIdentity, appName: string): void {
    this.revision += 1;
    if (this.live) {
      this.updateLiveEntry({ appNames: [...new Set([...this.live.entry.appNames, appName])] });
      return;
    }
    const now = this.getTimestamp();
    const entry = {
      deviceId,
      deviceName: displayName,
      startedAt: now,
      endedAt: now,
      appNames: [appName],
    };
    this.openEntry(entry);
    this.record.setValueInBackground([...this.record.value, entry]);
  }

  /** Makes the newest entry live again, if it ended less than `REOPEN_TIMEOUT_MS` ago. */
  reopenNewestEntry(): void {
    const entry = this.record.value.at(-1);
    if (this.live || !entry) return;
    const elapsedMs = this.clock.getEpochMs() - Date.parse(entry.endedAt);
    if (elapsedMs < REOPEN_TIMEOUT_MS) this.openEntry(entry);
  }

  closeLiveEntry(): void {
    this.revision += 1;
    this.updateLiveEntry({});
    this.live?.cancelCheckpoints();
    this.live = null;
  }

  clearEntries(): Promise<void> {
    this.revision += 1;
    return this.record.setValue(this.live ? [this.live.entry] : []);
  }

  pruneEntries(): void {
    const entries = this.listRetainedEntries();
    if (entries.length === this.record.value.length) return;
    this.revision += 1;
    this.record.setValueInBackground(entries);
  }

  private openEntry(entry: StoredHistoryEntry): void {
    const cancelCheckpoints = startInterval(this.clock, CHECKPOINT_INTERVAL_MS, () =>
      this.updateLiveEntry({}),
    );
    this.live = { entry, cancelCheckpoints };
  }

  private listRetainedEntries(): StoredHistoryEntry[] {
    const cutoffMs = this.clock.getEpochMs() - RETENTION_MS;
    return this.record.value.filter(
      (entry) => entry === this.live?.entry || Date.parse(entry.endedAt) > cutoffMs,
    );
  }

  private updateLiveEntry(patch: Partial<StoredHistoryEntry>): void {
    if (!this.live) return;
    const previousEntry = this.live.entry;
    const entry = { ...previousEntry, ...patch, endedAt: this.getTimestamp() };
    this.live.entry = entry;
    this.record.setValueInBackground(
      this.record.value.map((other) => (other === previousEntry ? entry : other)),
    );
  }

  private getTimestamp(): string {
    return new Date(this.clock.getEpochMs()).toISOString();
  }
}
