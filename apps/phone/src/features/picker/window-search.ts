import { foldText } from '@remote-mac/client';
import type { RunningWindow } from '@remote-mac/protocol';

/** An app with more windows takes several cards, so that the list can recycle them. */
const MAX_WINDOWS_PER_CARD = 4;

interface SearchEntry {
  window: RunningWindow;
  searchText: string;
}

/** One array of entries for each app. */
type SearchIndex = SearchEntry[][];

export interface AppCardData {
  /** The first of `windows`, which also stands for the app. */
  firstWindow: RunningWindow;
  windows: RunningWindow[];
  /** The index of `firstWindow` among the app's matching windows. */
  startIndex: number;
  matchCount: number;
}

/** Groups `windows` by app: just launched apps first, then in the host's order. */
export function buildSearchIndex(windows: readonly RunningWindow[]): SearchIndex {
  const entriesByApp = new Map<string, SearchEntry[]>();
  const launchedFirst = [...windows].sort(
    (first, second) => Number(second.isJustLaunched) - Number(first.isJustLaunched),
  );
  for (const window of launchedFirst) {
    const appKey = window.bundleId || window.appName;
    const entries = entriesByApp.get(appKey) ?? [];
    // The copy detaches the window from a valtio snapshot, which tracks every property read.
    entries.push({
      window: { ...window },
      searchText: foldText(`${window.appName} ${window.title}`),
    });
    entriesByApp.set(appKey, entries);
  }
  return [...entriesByApp.values()];
}

/** A window matches when each word of `query` occurs in its app name or title. */
export function searchWindows(index: SearchIndex, query: string): AppCardData[] {
  const words = foldText(query).split(/\s+/);
  return index.flatMap((entries) =>
    splitIntoCards(
      entries
        .filter(({ searchText }) => words.every((word) => searchText.includes(word)))
        .map(({ window }) => window),
    ),
  );
}

function splitIntoCards(appWindows: RunningWindow[]): AppCardData[] {
  return appWindows.flatMap((firstWindow, startIndex) => {
    if (startIndex % MAX_WINDOWS_PER_CARD !== 0) return [];
    const windows = appWindows.slice(startIndex, startIndex + MAX_WINDOWS_PER_CARD);
    return { firstWindow, windows, startIndex, matchCount: appWindows.length };
  });
}
