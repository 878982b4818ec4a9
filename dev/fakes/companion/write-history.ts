import type { StoredHistoryEntry } from '../../../apps/companion/src/history/history';
import { FileStore } from '../../../apps/companion/src/storage/file-store';
import { writeRecord } from '../../../apps/companion/src/storage/record-format';

/** Seeds the history of a companion that has not started. The order of `entries` does not matter. */
export function writeHistory(dataDirectory: string, entries: StoredHistoryEntry[]): Promise<void> {
  const oldestFirst = entries.toSorted(
    (first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt),
  );
  return writeRecord({ store: new FileStore(dataDirectory), name: 'history' }, oldestFirst);
}
