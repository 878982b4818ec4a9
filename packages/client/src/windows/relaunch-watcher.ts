import type { CancelTimer, Clock, RunningWindow } from '@remote-mac/protocol';
import { proxy } from 'valtio/vanilla';

const RELAUNCH_TIMEOUT_MS = 120_000;

/** Recognizes the window that a rebuilt app opens after its streamed window has closed. */
export class RelaunchWatcher {
  /** `appName` is set while waiting. */
  readonly state = proxy<{ appName: string | null }>({ appName: null });
  private streamedWindow: RunningWindow | null = null;
  private windows: readonly RunningWindow[] = [];
  /** The windows that existed beside the streamed one. They are never its replacement. */
  private siblingWindowIds = new Set<number>();
  private deadlineEpochMs = 0;
  private cancelTimer: CancelTimer | null = null;

  constructor(private readonly clock: Clock) {}

  trackWindow(window: RunningWindow): void {
    this.cancelWait();
    this.streamedWindow = window;
    this.siblingWindowIds = collectWindowIds([window, ...this.windows]);
  }

  updateWindows(windows: readonly RunningWindow[]): void {
    this.windows = windows;
    const windowIds = collectWindowIds(windows);
    const isStreamedWindowOpen =
      this.streamedWindow !== null && windowIds.has(this.streamedWindow.windowId);
    if (isStreamedWindowOpen && this.state.appName === null) this.siblingWindowIds = windowIds;
  }

  /** Call when the tracked window has closed. */
  startWait(): void {
    if (!this.streamedWindow?.bundleId) return;
    this.state.appName = this.streamedWindow.appName;
    // Timers stop in the background, so the deadline is also checked against the wall clock.
    this.deadlineEpochMs = this.clock.getEpochMs() + RELAUNCH_TIMEOUT_MS;
    this.cancelTimer = this.clock.startTimer(RELAUNCH_TIMEOUT_MS, () => this.cancelWait());
  }

  cancelWait(): void {
    this.cancelTimer?.();
    this.state.appName = null;
  }

  findRelaunchedWindow(): RunningWindow | undefined {
    if (this.state.appName === null || this.clock.getEpochMs() >= this.deadlineEpochMs)
      return undefined;
    return this.windows.find(
      ({ bundleId, windowId }) =>
        bundleId === this.streamedWindow?.bundleId && !this.siblingWindowIds.has(windowId),
    );
  }
}

function collectWindowIds(windows: readonly RunningWindow[]): Set<number> {
  return new Set(windows.map(({ windowId }) => windowId));
}
