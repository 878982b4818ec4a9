import { isSameSize, type Size } from '@remote-mac/protocol';

import type { ResolutionLimit } from '../../desktop';
import { DesktopError } from '../../desktop-error';
import type { Bridge } from '../bridge/bridge';
import type { WindowInfo } from '../bridge/message-values';
import { ignoreAppRefusal } from '../bridge/platform-error';
import { findAttachedWindows } from '../windows/attached-windows';
import { computeOriginInside, readDisplayLayout, type Display } from '../windows/displays';
import type { WindowServices } from '../windows/window-services';
import { writeAttribute } from '../accessibility';
import { isInside, planCapture, type CapturePlan } from './capture-plan';

/** Keeps a streamed window where it can be captured, and reads what to capture. */
export class WindowFollower {
  private positionedSize: Size | null = null;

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

  /** Once for each size, so that the owner can still drag the window anywhere. */
  private async moveOntoDisplay(window: WindowInfo, display: Display): Promise<boolean> {
    if (this.positionedSize && isSameSize(this.positionedSize, window.frame)) return false;
    this.positionedSize = window.frame;
    if (isInside(window.frame, display.frame)) return false;
    const element = await this.windows.elements.findElement(window).catch(ignoreAppRefusal);
    if (!element) return false;
    const origin = computeOriginInside(window.frame, display.visibleFrame);
    await writeAttribute(this.bridge, element.elementId, 'AXPosition', origin).catch(
      ignoreAppRefusal,
    );
    return true;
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
