import type { Point, Rect } from '@remote-mac/protocol';

import type {
  ApplicationInfo,
  DisplayInfo,
  WindowInfo,
} from '../../../apps/companion/src/desktop/macos/bridge/message-values';
import { DisplayLayout } from '../../../apps/companion/src/desktop/macos/windows/displays';
import { containsPoint } from '../../../apps/companion/src/desktop/rects';
import type { FakeDesktop } from '../desktop/fake-desktop';
import type { FakeWindow } from '../desktop/fake-window';

const FIRST_PROCESS_ID = 1000;
const MENU_LAYER = 101;
const MENU_WINDOW_ID_OFFSET = 100_000;
/** A simulator's window has a title bar and a bezel around the device screen. */
const SIMULATOR_INSETS = { top: 30, side: 20 };

/** A Retina display, and a standard one to the left of it and 200 points lower. */
const DISPLAYS: DisplayInfo[] = [
  {
    displayId: 1,
    appKitFrame: { x: 0, y: 0, width: 2560, height: 1440 },
    appKitVisibleFrame: { x: 0, y: 0, width: 2560, height: 1415 },
    pixelsPerPoint: 2,
  },
  {
    displayId: 2,
    appKitFrame: { x: -1920, y: 160, width: 1920, height: 1080 },
    appKitVisibleFrame: { x: -1920, y: 160, width: 1920, height: 1055 },
    pixelsPerPoint: 1,
  },
];

/** Presents the windows of a `FakeDesktop` as the window server of macOS would. */
export class FakeWindowServer {
  readonly displays = DISPLAYS;
  readonly layout = new DisplayLayout(DISPLAYS);
  /** Windows that are not on screen. The window server still lists one that its app only retains. */
  readonly offScreenReasons = new Map<FakeWindow, 'minimized' | 'otherSpace' | 'retained'>();
  /** Windows in front of the desktop's, with their apps. */
  readonly overlays: { window: WindowInfo; application: ApplicationInfo }[] = [];
  /** Overrides by the bundle id of a `FakeWindow`. */
  readonly applicationOverrides = new Map<string, Partial<ApplicationInfo>>();
  /** When set, nothing changes the order of the windows. */
  shouldRefuseRaise = false;
  /** The Swift app can be active without a window, and then no other app is. */
  isOwnAppActive = false;
  private readonly bundleIds: string[] = [];

  constructor(readonly desktop: FakeDesktop) {
    this.applicationOverrides.set(desktop.simulator.options.bundleId, {
      bundleId: 'com.apple.iphonesimulator',
    });
  }

  /** Front to back. */
  get visibleWindows(): FakeWindow[] {
    return this.desktop.windows.filter((window) => !this.offScreenReasons.has(window));
  }

  getProcessId({ options: { bundleId } }: FakeWindow): number {
    if (!this.bundleIds.includes(bundleId)) this.bundleIds.push(bundleId);
    return FIRST_PROCESS_ID + this.bundleIds.indexOf(bundleId);
  }

  listAppWindows(processId: number): FakeWindow[] {
    return this.desktop.windows.filter((window) => this.getProcessId(window) === processId);
  }

  getFrame(window: FakeWindow): Rect {
    if (!window.isSimulator) return window.frame;
    const { x, y, width, height } = window.frame;
    const { top, side } = SIMULATOR_INSETS;
    return { x: x - side, y: y - top, width: width + 2 * side, height: height + top + side };
  }

  listWindows(isOnScreenOnly: boolean): WindowInfo[] {
    const windows = isOnScreenOnly ? this.visibleWindows : this.desktop.windows.toReversed();
    return [
      ...this.overlays.map(({ window }) => window),
      ...windows.flatMap((window) => this.describeContextMenu(window) ?? []),
      ...windows.map((window) => this.describeWindow(window)),
    ];
  }

  describeApplication(processId: number): ApplicationInfo {
    const [window] = this.listAppWindows(processId);
    if (!window) {
      const overlay = this.overlays.find(({ application }) => application.processId === processId);
      return overlay?.application ?? { processId, isRegular: false };
    }
    const { appName, bundleId } = window.options;
    return {
      processId,
      name: appName,
      bundleId,
      executablePath: `/Applications/${appName}.app/Contents/MacOS/${appName}`,
      launchedAtEpochMs: window.launchedAtEpochMs,
      isRegular: true,
      ...this.applicationOverrides.get(bundleId),
    };
  }

  findWindowId(location: Point): number {
    return (
      this.listWindows(true).find(({ frame }) => containsPoint(frame, location))?.windowId ?? 0
    );
  }

  /** The window that a click at `location` reaches, directly or through its context menu. */
  findTarget(location: Point): FakeWindow | undefined {
    const windowId = this.findWindowId(location) % MENU_WINDOW_ID_OFFSET;
    return this.desktop.windows.find((window) => window.windowId === windowId);
  }

  async raiseWindow(window: FakeWindow): Promise<void> {
    if (this.shouldRefuseRaise) return;
    this.isOwnAppActive = false;
    if (this.offScreenReasons.get(window) === 'otherSpace') this.offScreenReasons.delete(window);
    await this.desktop.focusWindow(window.windowId);
  }

  private describeWindow(window: FakeWindow): WindowInfo {
    return {
      windowId: window.windowId,
      processId: this.getProcessId(window),
      ownerName: window.options.appName,
      title: window.title,
      layer: 0,
      alpha: 1,
      isOnScreen: !this.offScreenReasons.has(window),
      frame: this.getFrame(window),
    };
  }

  private describeContextMenu(window: FakeWindow): WindowInfo | null {
    if (!window.contextMenu) return null;
    const { rect } = window.contextMenu;
    return {
      ...this.describeWindow(window),
      windowId: MENU_WINDOW_ID_OFFSET + window.windowId,
      title: '',
      layer: MENU_LAYER,
      frame: { ...rect, x: window.frame.x + rect.x, y: window.frame.y + rect.y },
    };
  }
}
