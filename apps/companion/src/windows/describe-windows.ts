import { MAX_WINDOW_COUNT, type RunningWindow } from '@remote-mac/protocol';

import type { DesktopWindow } from '../desktop/desktop';

const JUST_LAUNCHED_DURATION_MS = 60_000;
/** A terminal lets any program set its title, at any length. */
const MAX_TITLE_LENGTH = 512;

export interface WindowList {
  items: RunningWindow[];
  isTruncated: boolean;
}

export function describeWindows(windows: DesktopWindow[], nowEpochMs: number): WindowList {
  return {
    items: windows.slice(0, MAX_WINDOW_COUNT).map((window) => ({
      windowId: window.windowId,
      appName: truncateTitle(window.appName),
      bundleId: window.bundleId,
      title: truncateTitle(window.title),
      width: window.frame.width,
      height: window.frame.height,
      isSimulator: window.isSimulator,
      isJustLaunched: getJustLaunchedRemainingMs(window, nowEpochMs) > 0,
    })),
    isTruncated: windows.length > MAX_WINDOW_COUNT,
  };
}

/** The time until an `isJustLaunched` turns false, or null if none is true. */
export function getNextBadgeExpiryMs(windows: DesktopWindow[], nowEpochMs: number): number | null {
  const remainingTimesMs = windows
    .map((window) => getJustLaunchedRemainingMs(window, nowEpochMs))
    .filter((remainingMs) => remainingMs > 0);
  return remainingTimesMs.length > 0 ? Math.min(...remainingTimesMs) : null;
}

function getJustLaunchedRemainingMs(window: DesktopWindow, nowEpochMs: number): number {
  if (window.launchedAtEpochMs === null) return 0;
  return window.launchedAtEpochMs + JUST_LAUNCHED_DURATION_MS - nowEpochMs;
}

function truncateTitle(title: string): string {
  return title.slice(0, MAX_TITLE_LENGTH).replace(/\p{Cs}$/u, '');
}
