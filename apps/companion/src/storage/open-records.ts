import { z } from 'zod';

import type { CompanionSettings } from '../companion-state';
import type { Context } from '../context';
import { historySchema, type StoredHistoryEntry } from '../history/history';
import { pairedDevicesSchema, type PairedDevice } from '../trust/paired-devices';
import { resizedWindowsSchema, type ResizedWindow } from '../windows/window-resizer';
import type { KeyValueStore } from './key-value-store';
import { openStoredRecord, type StoredRecord } from './stored-record';

const settingsSchema = z.object({ shouldKeepAwake: z.boolean() });

export type Records = {
  devices: StoredRecord<PairedDevice[]>;
  history: StoredRecord<StoredHistoryEntry[]>;
  settings: StoredRecord<CompanionSettings>;
  resizedWindows: StoredRecord<ResizedWindow[]>;
};

/** Reads everything that changes while the companion runs. It writes nothing. */
export async function openRecords(
  context: Context,
  secretStore: KeyValueStore,
  fileStore: KeyValueStore,
): Promise<Records> {
  const [devices, history, settings, resizedWindows] = await Promise.all([
    openStoredRecord(context, { store: secretStore, name: 'devices' }, pairedDevicesSchema, []),
    openStoredRecord(context, { store: fileStore, name: 'history' }, historySchema, []),
    openStoredRecord(context, { store: fileStore, name: 'settings' }, settingsSchema, {
      shouldKeepAwake: false,
    }),
    openStoredRecord(context, { store: fileStore, name: 'windows' }, resizedWindowsSchema, []),
  ]);
  return { devices, history, settings, resizedWindows };
}
