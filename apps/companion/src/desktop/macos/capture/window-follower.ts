import { isDeepStrictEqual } from 'node:util';

import { isSameSize, type Point, type Size } from '@remote-mac/protocol';
import PQueue from 'p-queue';

import type { ResolutionLimit } from '../../desktop';
import { DesktopError } from '../../desktop-error';
import { writeAttribute } from '../accessibility';
import type { Bridge } from '../bridge/bridge';
import type { WindowInfo } from '../bridge/message-values';
import { ignoreAppRefusal } from '../bridge/platform-error';
import { findAttachedWindows } from '../windows/attached-windows';
import { computeOriginInside, readDisplayLayout, type Display } from '../windows/displays';
import type { WindowElement } from '../windows/window-elements';
import type { WindowServices } from '../windows/window-services';
import { isInside, planCapture, type CapturePlan } from './capture-plan';

interface WindowMove {
  elementId: number;
  originalPosition: Point;
  appliedPosition: Point;
}

/** Keeps a streamed window where it can be captured, and reads what to capture. */
export class WindowFollower {
  private positionedSize: Size | null = null;
  private latestMove: WindowMove | null = null;
  private isFinished = false;
  /** Makes `restorePosition` wait for a move that is in progress. */
  private readonly moveQueue = new PQueue({ concurrency: 1 });

  constructor(
    private readonly bridge: Bridge,
    private readonly windows: WindowServices,
    private readonly windowId: number,
  ) {}

  async readPlan(resolutionLimit: ResolutionLimit): Promise<CapturePlan> {
    const { directory, elements, contentRects } = this.windows;
    let snapshot = await directory.getSnapshot(this.windowId);
    const display = (await readDisplayLayout(this.bridge)).getDisplay(snapshot.window.frame);
    const hasChanged = snapshot.window.isOnScreen
      ? await this.moveOntoDisplay(snapshot.window, display)
      : await this.restoreWindow(snapshot.window);
    if (hasChanged) snapshot = await directory.getSnapshot(this.windowId);

    const attachedWindows = await findAttachedWindows(snapshot, directory, elements);
    const contentRect = await contentRects.getContentRect(snapshot);
    return planCapture({ snapshot, attachedWindows, contentRect, display, resolutionLimit });
  }

  /** Undoes `moveOntoDisplay`, unless the window has been moved since. No further move follows. */
  async restorePosition(): Promise<void> {
    this.isFinished = true;
    await this.moveQueue.onIdle();
    if (!this.latestMove) return;
    const { elementId, originalPosition, appliedPosition } = this.latestMove;
    const element = await this.windows.elements.readWindow(elementId);
    if (isDeepStrictEqual(element?.AXPosition, appliedPosition)) {
      await writeAttribute(this.bridge, elementId, 'AXPosition', originalPosition);
    }
  }

  /** Once for each size, so that the owner can still drag the window anywhere. */
  private async moveOntoDisplay(window: WindowInfo, display: Display): Promise<boolean> {
    if (this.positionedSize && isSameSize(this.positionedSize, window.frame)) return false;
    this.positionedSize = window.frame;
    if (isInside(window.frame, display.frame)) return false;
    const element = await this.windows.elements.findElement(window).catch(ignoreAppRefusal);
    if (!element || this.isFinished) return false;
    const position = computeOriginInside(window.frame, display.visibleFrame);
    await this.moveQueue.add(() => this.moveWindow(element, position)).catch(ignoreAppRefusal);
    return true;
  }

  private async moveWindow({ elementId, AXPosition }: WindowElement, position: Point) {
    const { latestMove } = this;
    const isStillMoved = latestMove && isDeepStrictEqual(latestMove.appliedPosition, AXPosition);
    const originalPosition = isStillMoved ? latestMove.originalPosition : AXPosition;
    await writeAttribute(this.bridge, elementId, 'AXPosition', position);
    // The app can adjust the position.
    const element = await this.windows.elements.readWindow(elementId);
    const appliedPosition = element?.AXPosition ?? position;
    this.latestMove = { elementId, originalPosition, appliedPosition };
  }

  /** A minimized or hidden window has no picture. One on another Space does, and stays there. */
  private async restoreWindow(window: WindowInfo): Promise<boolean> {
    const { directory, elements, focus } = this.windows;
    if (await elements.isDestroyed(window).catch(ignoreAppRefusal)) {
      directory.markClosed(window.windowId);
      throw new DesktopError('WINDOW_NOT_FOUND', `Window ${window.windowId} has closed`);
    }
    if (!(await focus.isMinimizedOrHidden(window).catch(ignoreAppRefusal))) return false;
    await focus.tryFocusWindow(window.windowId);
    return true;
  }
}
