import type { HistoryEntry } from '../companion-state';

/** The response of `/api/history?limit=N`. */
export interface HistorySlice {
  /** The newest N entries. */
  entries: HistoryEntry[];
  totalCount: number;
}
