import type { Point, Rect } from '@remote-mac/protocol';
import { z } from 'zod';

import { intersectRects, toRelativeRect } from '../../rects';
import { attributeTypes, findDescendant, readElement } from '../accessibility';
import type { WindowInfo } from '../bridge/message-values';
import { ignoreAppRefusal } from '../bridge/platform-error';
import type { MacContext } from '../mac-context';
import type { WindowSnapshot } from './window-directory';
import type { WindowElements } from './window-elements';

const DEVICE_SCREEN_SUBROLE = 'iOSContentGroup';
/** A booting device has no screen element yet, and a search reads up to 200 elements. */
const SEARCH_INTERVAL_MS = 1_000;

const screenSchema = z.object({ AXPosition: attributeTypes.point, AXSize: attributeTypes.size });

interface DeviceScreen {
  windowId: number;
  elementId: number | null;
  searchedAtMs: number;
  /** In points from the window's top-left corner. */
  rect: Rect | null;
}

/** Finds the part of a window that the phone shows: all of it, or a simulator's device screen. */
export class ContentRects {
  /** Of the latest simulator, since one window streams at a time. */
  private screen: DeviceScreen | null = null;

  constructor(
    private readonly context: MacContext,
    private readonly elements: WindowElements,
  ) {}

  /** In global points. */
  async getContentRect({ window, simulator }: WindowSnapshot): Promise<Rect> {
    // The Android emulator exposes no element for its screen.
    if (!simulator || simulator.type === 'android') return window.frame;
    if (this.screen?.windowId !== window.windowId) {
      this.screen = {
        windowId: window.windowId,
        elementId: null,
        searchedAtMs: -Infinity,
        rect: null,
      };
    }
    const { screen } = this;
    // A busy simulator keeps the rectangle that it had.
    await this.refreshScreen(screen, window).catch(ignoreAppRefusal);
    if (!screen.rect) return window.frame;
    const { x, y } = window.frame;
    const globalRect = { ...screen.rect, x: x + screen.rect.x, y: y + screen.rect.y };
    return intersectRects(globalRect, window.frame) ?? window.frame;
  }

  async convertToGlobal(snapshot: WindowSnapshot, point: Point): Promise<Point> {
    const { x, y } = await this.getContentRect(snapshot);
    return { x: x + point.x, y: y + point.y };
  }

  private async refreshScreen(screen: DeviceScreen, window: WindowInfo): Promise<void> {
    const { bridge, clock } = this.context;
    const windowElement = await this.elements.findElement(window);
    if (!windowElement) return;
    let element = await readElement(bridge, screen.elementId, screenSchema);
    if (!element && clock.getMonotonicMs() - screen.searchedAtMs >= SEARCH_INTERVAL_MS) {
      screen.searchedAtMs = clock.getMonotonicMs();
      const match = await findDescendant(
        bridge,
        windowElement.elementId,
        ({ AXSubrole }) => AXSubrole === DEVICE_SCREEN_SUBROLE,
      );
      screen.elementId = match?.elementId ?? null;
      element = await readElement(bridge, screen.elementId, screenSchema);
    }
    const rect = element && { ...element.AXPosition, ...element.AXSize };
    screen.rect = rect && roundRect(toRelativeRect(rect, windowElement.AXPosition));
  }
}

/** A scaled device has a fractional frame, and a fractional source rectangle blurs the picture. */
function roundRect({ x, y, width, height }: Rect): Rect {
  return {
    x: Math.round(x),
    y: Math.round(y),
    width: Math.round(width),
    height: Math.round(height),
  };
}
