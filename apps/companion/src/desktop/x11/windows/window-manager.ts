import { isDeepStrictEqual } from 'node:util';

import { isSameSize, type Rect } from '@remote-mac/protocol';

import type { AtomName } from '../connection/atoms';
import { CURRENT_TIME, type XConnection } from '../connection/x-connection';
import { pollUntil } from '../../poll-until';
import { clampNumber, intersectRects } from '../../rects';
import { getManagedWindow, type ManagedWindow, type ScreenSnapshot } from './screen-snapshot';
import type { ScreenTracker } from './screen-tracker';

const WINDOW_MANAGER_TIMEOUT_MS = 10_000;
/** EWMH: a request from a pager is the user's own, so focus-stealing prevention does not apply. */
const SOURCE_PAGER = 2;
const STATE_REMOVE = 0;
const STATE_ADD = 1;
/** The position is that of the title bar's corner, or of the shadow's if the app draws one. */
const NORTH_WEST_GRAVITY = 1;
const MOVE_RESIZE_FLAGS = NORTH_WEST_GRAVITY | (0b1111 << 8) | (SOURCE_PAGER << 12);

interface Resize {
  originalFrame: Rect;
  /** Set if the window was maximized: the frame that it had before that. */
  unmaximizedFrame: Rect | null;
  grantedFrame: Rect;
}

/** Asks the window manager to change windows, by the EWMH protocol. Rectangles are in pixels. */
export class WindowManager {
  /** By window id, until the window is restored. */
  private readonly resizes = new Map<number, Resize>();

  constructor(
    private readonly connection: XConnection,
    private readonly tracker: ScreenTracker,
  ) {}

  /** Unminimizes, raises and focuses the window, and switches to its workspace. */
  async activateWindow(windowId: number): Promise<void> {
    this.sendMessage(windowId, '_NET_ACTIVE_WINDOW', [SOURCE_PAGER, CURRENT_TIME]);
    await this.waitUntilIdle();
    await pollUntil(
      async () => (await this.getWindow(windowId)).isViewable,
      WINDOW_MANAGER_TIMEOUT_MS,
    );
  }

  /**
   * Resolves with the frame that the window manager granted. A new frame is kept on the screen. The
   * original one is restored exactly, with its maximized state.
   */
  async setFrame(windowId: number, frame: Rect): Promise<Rect> {
    const window = await this.getWindow(windowId);
    if (isDeepStrictEqual(frame, window.frame)) return frame;
    const previous = this.resizes.get(windowId);
    this.resizes.delete(windowId);

    if (previous && isDeepStrictEqual(frame, previous.originalFrame)) {
      await this.moveAndResize(windowId, previous.unmaximizedFrame ?? frame);
      if (previous.unmaximizedFrame) await this.setMaximized(windowId, STATE_ADD);
      return (await this.getWindow(windowId)).frame;
    }

    const isStillResized = previous && isSameSize(previous.grantedFrame, window.frame);
    const original = isStillResized ? previous : await this.unmaximizeWindow(window);
    const grantedFrame = await this.fitOnScreen(windowId, frame);
    this.resizes.set(windowId, { ...original, grantedFrame });
    return grantedFrame;
  }

  async moveAndResize(windowId: number, target: Rect): Promise<void> {
    const { clientRect, frame } = await this.getWindow(windowId);
    this.sendMessage(windowId, '_NET_MOVERESIZE_WINDOW', [
      MOVE_RESIZE_FLAGS,
      target.x + Math.min(0, clientRect.x - frame.x),
      target.y + Math.min(0, clientRect.y - frame.y),
      Math.max(1, target.width + clientRect.width - frame.width),
      Math.max(1, target.height + clientRect.height - frame.height),
    ]);
    await this.waitUntilIdle();
  }

  private async unmaximizeWindow({ windowId, frame, isMaximized }: ManagedWindow) {
    if (!isMaximized) return { originalFrame: frame, unmaximizedFrame: null };
    await this.setMaximized(windowId, STATE_REMOVE);
    return { originalFrame: frame, unmaximizedFrame: (await this.getWindow(windowId)).frame };
  }

  private async fitOnScreen(windowId: number, frame: Rect): Promise<Rect> {
    const area = getUsableArea(await this.tracker.getSnapshot(), frame);
    await this.moveAndResize(windowId, fitRect(frame, area));
    // The app's minimum size may have pushed the window over the edge again.
    await this.moveAndResize(windowId, fitRect((await this.getWindow(windowId)).frame, area));
    return (await this.getWindow(windowId)).frame;
  }

  private async setMaximized(windowId: number, action: number): Promise<void> {
    const { getAtom } = this.connection;
    this.sendMessage(windowId, '_NET_WM_STATE', [
      action,
      getAtom('_NET_WM_STATE_MAXIMIZED_HORZ'),
      getAtom('_NET_WM_STATE_MAXIMIZED_VERT'),
      SOURCE_PAGER,
    ]);
    await this.waitUntilIdle();
  }

  /**
   * EWMH requests have no reply, and one that changes nothing causes no event. A window manager
   * handles events in order, so its reaction to a later request shows that it is done.
   */
  async waitUntilIdle(): Promise<void> {
    const { client } = this.connection;
    const markerId = this.connection.createHiddenWindow();
    const configured = this.connection.waitForEvent(
      'answer from the window manager',
      WINDOW_MANAGER_TIMEOUT_MS,
      (event) => (event.name === 'ConfigureNotify' && event.wid1 === markerId ? true : null),
    );
    client.ResizeWindow(markerId, 2, 2);
    await configured.finally(() => client.DestroyWindow(markerId));
  }

  private async getWindow(windowId: number): Promise<ManagedWindow> {
    return getManagedWindow(await this.tracker.getSnapshot(), windowId);
  }

  private sendMessage(windowId: number, type: AtomName, data: number[]): void {
    const { client, root, getAtom } = this.connection;
    client.SendClientMessage(root, windowId, getAtom(type), 32, data);
  }
}

/** The panel-free part of the monitor that shows most of `frame`. */
export function getUsableArea({ monitors, workArea }: ScreenSnapshot, frame: Rect): Rect {
  const getOverlap = (area: Rect) => {
    const overlap = intersectRects(area, frame);
    return overlap ? overlap.width * overlap.height : 0;
  };
  const areas = monitors.map((monitor) => intersectRects(monitor, workArea) ?? monitor);
  return areas.reduce((best, area) => (getOverlap(area) > getOverlap(best) ? area : best));
}

/** Shrinks and moves `rect` by the least amount that puts it inside `area`. */
function fitRect(rect: Rect, area: Rect): Rect {
  const width = Math.min(rect.width, area.width);
  const height = Math.min(rect.height, area.height);
  return {
    x: clampNumber(rect.x, area.x, area.x + area.width - width),
    y: clampNumber(rect.y, area.y, area.y + area.height - height),
    width,
    height,
  };
}
