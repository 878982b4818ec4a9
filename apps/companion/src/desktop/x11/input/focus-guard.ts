import { isDeepStrictEqual } from 'node:util';

import type { Point, Rect } from '@remote-mac/protocol';

import { DesktopError } from '../../desktop-error';
import { catchRequestError } from '../connection/request-tracker';
import { CURRENT_TIME, NONE, type XConnection } from '../connection/x-connection';
import { pollUntil } from '../../poll-until';
import { clampNumber, containsPoint, intersectRects } from '../../rects';
import { getStreamedRect } from '../windows/android-emulator';
import { findTopLevelId } from '../windows/read-screen-snapshot';
import {
  getManagedWindow,
  type ManagedWindow,
  type ScreenSnapshot,
} from '../windows/screen-snapshot';
import type { ScreenTracker } from '../windows/screen-tracker';
import { selectWindowGroup } from '../windows/window-group';
import { getUsableArea, type WindowManager } from '../windows/window-manager';

/** Some apps take the focus themselves, after the window manager has offered it. */
const FOCUS_TIMEOUT_MS = 1_000;
const FOCUS_POINTER_ROOT = 1;
const GRAB_MODE_ASYNC = 1;
const GRAB_SUCCESS = 0;

/** Makes sure that injected input reaches the streamed window, its menus or its dialogs. */
export class FocusGuard {
  /** Valid for one snapshot, since reparenting a top-level window invalidates that. */
  private focusCache: { snapshot: ScreenSnapshot; focusId: number; topLevelId: number } | null =
    null;

  constructor(
    private readonly connection: XConnection,
    private readonly tracker: ScreenTracker,
    private readonly windowManager: WindowManager,
  ) {}

  /** `offset` is in pixels from the streamed area's origin. One round trip when nothing is wrong. */
  async focusWindow(windowId: number, offset: Point | null): Promise<void> {
    const isReady = () =>
      offset ? this.receivesPress(windowId, offset) : this.receivesKeys(windowId);
    if (await isReady()) return;
    await this.windowManager.activateWindow(windowId);
    if (offset && !(await isReady())) await this.moveOntoScreen(windowId, offset);
    if (!(await pollUntil(isReady, FOCUS_TIMEOUT_MS))) {
      throw new DesktopError('FOCUS_FAILED', `Input would not reach window ${windowId}`);
    }
  }

  private async receivesPress(windowId: number, offset: Point): Promise<boolean> {
    const { client, root } = this.connection;
    const snapshot = await this.tracker.getSnapshot();
    const position = getRootPosition(getManagedWindow(snapshot, windowId), offset);
    if (!snapshot.monitors.some((monitor) => containsPoint(monitor, position))) return false;
    const { child } = await this.connection.sendRequest<{ child: number }>((done) =>
      client.TranslateCoordinates(root, root, position.x, position.y, done),
    );
    // The window may have moved while the request was under way.
    const currentSnapshot = await this.tracker.getSnapshot();
    return (
      isDeepStrictEqual(
        position,
        getRootPosition(getManagedWindow(currentSnapshot, windowId), offset),
      ) &&
      selectWindowGroup(currentSnapshot, windowId).some(({ topLevelId }) => topLevelId === child)
    );
  }

  private async receivesKeys(windowId: number): Promise<boolean> {
    const { focus } = await this.connection.sendRequest<{ focus: number }>((done) =>
      this.connection.client.GetInputFocus(done),
    );
    const snapshot = await this.tracker.getSnapshot();
    const group = selectWindowGroup(snapshot, windowId);
    const focusedTopLevelId = await this.findFocusedTopLevelId(snapshot, focus);
    if (!group.some(({ topLevelId }) => topLevelId === focusedTopLevelId)) return false;

    // Another app's menu, or a screen locker, takes every key without holding the focus.
    const isUnmanaged = ({ topLevelId }: { topLevelId: number }) =>
      !snapshot.managedWindows.some((window) => window.topLevelId === topLevelId);
    const topWindow = snapshot.topLevelWindows.findLast(({ rect }) =>
      intersectRects(rect, snapshot.screenRect),
    );
    if (!topWindow || group.includes(topWindow) || !isUnmanaged(topWindow)) return true;
    return !(await this.isKeyboardGrabbed(focus));
  }

  private async findFocusedTopLevelId(snapshot: ScreenSnapshot, focusId: number): Promise<number> {
    if (focusId === NONE || focusId === FOCUS_POINTER_ROOT) return NONE;
    if (this.focusCache?.snapshot !== snapshot || this.focusCache.focusId !== focusId) {
      const topLevelId = await catchRequestError(findTopLevelId(this.connection, focusId));
      this.focusCache = { snapshot, focusId, topLevelId: topLevelId ?? NONE };
    }
    return this.focusCache.topLevelId;
  }

  /** X has no query for it, but a grab fails while another client holds one. Apps see its focus events. */
  private async isKeyboardGrabbed(windowId: number): Promise<boolean> {
    const { client } = this.connection;
    const status = await catchRequestError(
      this.connection.sendRequest<number>((done) => {
        client.GrabKeyboard(windowId, 0, CURRENT_TIME, GRAB_MODE_ASYNC, GRAB_MODE_ASYNC, done);
        client.UngrabKeyboard(CURRENT_TIME);
      }),
    );
    return status !== GRAB_SUCCESS;
  }

  /** The pointer cannot reach a part of the window that is beyond the screen or under a panel. */
  private async moveOntoScreen(windowId: number, offset: Point): Promise<void> {
    const snapshot = await this.tracker.getSnapshot();
    const { frame } = getManagedWindow(snapshot, windowId);
    const position = getRootPosition(getManagedWindow(snapshot, windowId), offset);
    const area = getUsableArea(snapshot, frame);
    if (!containsPoint(frame, position) || containsPoint(area, position)) return;
    await this.windowManager.moveAndResize(windowId, moveTowardArea(frame, area, position));
  }
}

export function getRootPosition(window: ManagedWindow, offset: Point): Point {
  const origin = getStreamedRect(window);
  return { x: origin.x + offset.x, y: origin.y + offset.y };
}

/** Puts all of `frame` inside `area` if it fits, and otherwise at least `position`. */
function moveTowardArea(frame: Rect, area: Rect, position: Point): Rect {
  const moveAxis = (axis: 'x' | 'y', dimension: 'width' | 'height') => {
    const areaEnd = area[axis] + area[dimension];
    if (frame[dimension] <= area[dimension]) {
      return clampNumber(frame[axis], area[axis], areaEnd - frame[dimension]);
    }
    return frame[axis] + clampNumber(position[axis], area[axis], areaEnd - 1) - position[axis];
  };
  return { ...frame, x: moveAxis('x', 'width'), y: moveAxis('y', 'height') };
}
