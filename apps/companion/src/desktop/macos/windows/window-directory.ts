import { EventEmitter } from 'node:events';
import { isDeepStrictEqual } from 'node:util';

import type { DesktopWindow } from '../../desktop';
import { DesktopError } from '../../desktop-error';
import type { Bridge } from '../bridge/bridge';
import type { ApplicationInfo, WindowInfo } from '../bridge/message-values';
import { BUNDLE_ID } from '../mac-context';
import { detectSimulator, type Simulator } from '../simulator/detect-simulator';
import { readDisplayLayout } from './displays';

export const NORMAL_WINDOW_LAYER = 0;
/** Smaller windows are helpers, such as the window sharing indicator. */
const MIN_WINDOW_SIZE = { width: 100, height: 60 };

/** A window at one moment. */
export interface WindowSnapshot {
  window: WindowInfo;
  application: ApplicationInfo;
  simulator: Simulator | null;
  /** Of every app, front to back. */
  onScreenWindows: WindowInfo[];
}

/** The windows that a phone may see. The companion's own are not among them. */
export class WindowDirectory extends EventEmitter<{ changed: [] }> {
  private fingerprint: string | null = null;
  private closedWindowIds = new Set<number>();

  constructor(
    private readonly bridge: Bridge,
    private readonly ownProcessId: number,
  ) {
    super();
  }

  async listWindows(): Promise<DesktopWindow[]> {
    const [onScreenWindows, allWindows, { displays }] = await Promise.all([
      this.listOnScreenWindows(),
      this.listAllWindows(),
      readDisplayLayout(this.bridge),
    ]);
    // Only the on-screen list is ordered front to back.
    const windows = [...onScreenWindows, ...allWindows]
      .filter(isContentWindow)
      .filter((window, index, all) => all.findIndex(hasId(window.windowId)) === index);
    const applications = await this.listApplications(windows);
    return windows.flatMap((window) => {
      const application = applications.get(window.processId);
      if (!application || !this.isListed(window, application)) return [];
      return {
        windowId: window.windowId,
        appName: application.name ?? window.ownerName,
        bundleId: application.bundleId ?? application.executablePath ?? window.ownerName,
        launchedAtEpochMs: application.launchedAtEpochMs ?? null,
        title: window.title,
        frame: window.frame,
        isSimulator: detectSimulator(window, application) !== null,
        isFullScreen: displays.some(({ frame }) => isDeepStrictEqual(frame, window.frame)),
      };
    });
  }

  async getSnapshot(windowId: number): Promise<WindowSnapshot> {
    const onScreenWindows = await this.listOnScreenWindows();
    const window =
      onScreenWindows.find(hasId(windowId)) ?? (await this.listAllWindows()).find(hasId(windowId));
    const application = window && (await this.listApplications([window])).get(window.processId);
    if (!window || !application || !this.isSelectableApp(window, application)) {
      throw new DesktopError('WINDOW_NOT_FOUND', `No window has windowId ${windowId}`);
    }
    return {
      window,
      application,
      simulator: detectSimulator(window, application),
      onScreenWindows,
    };
  }

  /** An app can keep a closed window, which the window server then lists like a minimized one. */
  markClosed(windowId: number): void {
    this.closedWindowIds.add(windowId);
  }

  /** By process id. */
  async listApplications(windows: WindowInfo[]): Promise<Map<number, ApplicationInfo>> {
    const processIds = [...new Set(windows.map((window) => window.processId))];
    const { applications } = await this.bridge.sendRequest('listApplications', { processIds });
    return new Map(applications.map((application) => [application.processId, application]));
  }

  /** Every read emits `changed` if it differs from the last, so no caller is left with an old list. */
  async listOnScreenWindows(): Promise<WindowInfo[]> {
    const { windows } = await this.bridge.sendRequest('listWindows', { isOnScreenOnly: true });
    const fingerprint = computeFingerprint(windows);
    const hasChanged = this.fingerprint !== null && fingerprint !== this.fingerprint;
    this.fingerprint = fingerprint;
    if (hasChanged) this.emit('changed');
    return windows;
  }

  private async listAllWindows(): Promise<WindowInfo[]> {
    const { windows } = await this.bridge.sendRequest('listWindows', { isOnScreenOnly: false });
    const offScreenIds = windows.flatMap(({ windowId, isOnScreen }) =>
      isOnScreen ? [] : windowId,
    );
    this.closedWindowIds = new Set(offScreenIds.filter((id) => this.closedWindowIds.has(id)));
    return windows.filter(({ windowId }) => !this.closedWindowIds.has(windowId));
  }

  private isListed(window: WindowInfo, application: ApplicationInfo): boolean {
    if (!this.isSelectableApp(window, application)) return false;
    // Apps keep untitled helper windows off screen.
    return window.isOnScreen || (window.title !== '' && application.isRegular);
  }

  /** A bare executable that a build launched has no bundle id, and often no Dock icon. */
  private isSelectableApp(window: WindowInfo, application: ApplicationInfo): boolean {
    if (window.processId === this.ownProcessId || application.bundleId === BUNDLE_ID) return false;
    const isSystemProcess = application.executablePath?.startsWith('/System/') ?? true;
    const isBareExecutable = application.bundleId === undefined && !isSystemProcess;
    return (
      application.isRegular || isBareExecutable || detectSimulator(window, application) !== null
    );
  }
}

/** Changes when a window opens, closes, or changes its title or size. */
function computeFingerprint(windows: WindowInfo[]): string {
  return windows
    .filter(isContentWindow)
    .map(({ windowId, title, frame }) => [windowId, frame.width, frame.height, title].join())
    .sort()
    .join('\n');
}

function hasId(windowId: number): (window: WindowInfo) => boolean {
  return (window) => window.windowId === windowId;
}

export function isContentWindow({ layer, alpha, frame }: WindowInfo): boolean {
  return (
    layer === NORMAL_WINDOW_LAYER &&
    alpha > 0 &&
    frame.width >= MIN_WINDOW_SIZE.width &&
    frame.height >= MIN_WINDOW_SIZE.height
  );
}
