import type { Point } from '@remote-mac/protocol';
import { z } from 'zod';

import { DesktopError } from '../../desktop-error';
import { pollUntil } from '../../poll-until';
import { containsPoint } from '../../rects';
import { attributeTypes, readApplication, writeAttribute } from '../accessibility';
import type { WindowInfo } from '../bridge/message-values';
import { ignoreAppRefusal } from '../bridge/platform-error';
import type { MacContext } from '../mac-context';
import { pressMenuItem } from '../menus/app-menus';
import { listCommands, readMenuBar } from '../menus/read-menu-bar';
import { findAttachedWindows } from './attached-windows';
import { readDisplayLayout } from './displays';
import type { WindowDirectory, WindowSnapshot } from './window-directory';
import { isAuxiliaryWindow, type WindowElements } from './window-elements';

/** Long enough for the animation of a Space change or of leaving the Dock. */
const RAISE_TIMEOUT_MS = 1_000;
/** A sheet can have a sheet. */
const MAX_SHEET_DEPTH = 4;

const focusSchema = z.object({
  AXFrontmost: attributeTypes.boolean,
  AXFocusedWindow: attributeTypes.element,
});
const visibilitySchema = z.object({ AXHidden: attributeTypes.boolean });

/** Maps a window point to a global point, which changes when raising moves the window. */
type LocatePoint = (snapshot: WindowSnapshot) => Promise<Point>;

/** Posted events reach whatever is in front, so each one is preceded by a check of what that is. */
export class WindowFocus {
  constructor(
    private readonly context: MacContext,
    private readonly directory: WindowDirectory,
    private readonly elements: WindowElements,
  ) {}

  /** Verifies that the window receives keys, or a press when `locatePoint` is given. */
  async focusWindow(windowId: number, locatePoint?: LocatePoint): Promise<void> {
    await this.assertUnlocked();
    const verifyInput = async () =>
      this.verifyInput(await this.directory.getSnapshot(windowId), locatePoint);
    const verdict = await verifyInput();
    if (verdict === 'accepted') return;
    if (verdict === 'needsRaise') {
      await this.raiseWindow(windowId);
      const isAccepted = async () => (await verifyInput()) === 'accepted';
      if (await pollUntil(isAccepted, RAISE_TIMEOUT_MS)) return;
    }
    throw new DesktopError('FOCUS_FAILED', `Window ${windowId} does not receive the input`);
  }

  /** Raises the window unless it has the focus, and accepts that macOS may decline. */
  async tryFocusWindow(windowId: number): Promise<void> {
    await this.focusWindow(windowId).catch((error: unknown) => {
      if (!(error instanceof DesktopError && error.code === 'FOCUS_FAILED'))
        ignoreAppRefusal(error);
    });
  }

  /** Activates `otherProcessId`, then the window's app again. */
  async reactivateWindow(window: WindowInfo, otherProcessId: number): Promise<void> {
    const { bridge } = this.context;
    await bridge.sendRequest('activateApplication', { processId: otherProcessId });
    const isInactive = async () =>
      !(await readApplication(bridge, window.processId, focusSchema))?.AXFrontmost;
    if (!(await pollUntil(isInactive, RAISE_TIMEOUT_MS))) {
      throw new DesktopError('FOCUS_FAILED', `Process ${window.processId} stayed active`);
    }
    await this.focusWindow(window.windowId);
  }

  async isMinimizedOrHidden(window: WindowInfo): Promise<boolean> {
    const element = await this.elements.findElement(window);
    const application = await readApplication(
      this.context.bridge,
      window.processId,
      visibilitySchema,
    );
    return Boolean(element?.AXMinimized || application?.AXHidden);
  }

  /** Text would otherwise go to the password field. */
  private async assertUnlocked(): Promise<void> {
    const { loginSession } = await this.context.bridge.sendRequest('getLoginSession', {});
    if (loginSession.isLocked || !loginSession.isOnConsole) {
      throw new DesktopError('HOST_LOCKED', 'The login session is locked');
    }
  }

  private async verifyInput(
    snapshot: WindowSnapshot,
    locatePoint?: LocatePoint,
  ): Promise<'accepted' | 'needsRaise' | 'refused'> {
    const { window } = snapshot;
    if (!window.isOnScreen || !(await this.hasFocus(window))) return 'needsRaise';
    const attachedWindows = await findAttachedWindows(snapshot, this.directory, this.elements);
    const targets = [window, ...attachedWindows];
    if (!locatePoint) return (await this.receivesKeys(targets)) ? 'accepted' : 'needsRaise';

    const location = await locatePoint(snapshot);
    if (!targets.some(({ frame }) => containsPoint(frame, location))) return 'refused';
    if (await this.receivesPress(targets, location)) return 'accepted';
    // Raising the window would close its menu.
    return attachedWindows.length > 0 ? 'refused' : 'needsRaise';
  }

  private async hasFocus(window: WindowInfo): Promise<boolean> {
    const application = await readApplication(this.context.bridge, window.processId, focusSchema);
    if (!application?.AXFrontmost) return false;
    const windowElement = await this.elements.findElement(window);
    if (application.AXFocusedWindow === windowElement?.elementId) return true;

    let focusedElement = await this.elements.readWindow(application.AXFocusedWindow);
    for (let depth = 0; depth < MAX_SHEET_DEPTH && focusedElement?.AXRole === 'AXSheet'; depth++) {
      focusedElement = await this.elements.readWindow(focusedElement.AXParent);
    }
    // An app that exposes no windows has no other window to confuse this one with.
    if (!focusedElement) return windowElement === null;
    return (
      focusedElement.elementId === windowElement?.elementId || isAuxiliaryWindow(focusedElement)
    );
  }

  /** Spotlight and similar panels take the keys while the app stays frontmost. */
  private async receivesKeys(targets: WindowInfo[]): Promise<boolean> {
    const { processId } = await this.context.bridge.sendRequest('getFocusedProcessId', {});
    return processId === 0 || targets.some((target) => target.processId === processId);
  }

  private async receivesPress(targets: WindowInfo[], location: Point): Promise<boolean> {
    const { bridge } = this.context;
    const appKitPoint = (await readDisplayLayout(bridge)).convertToAppKit(location);
    const { windowId } = await bridge.sendRequest('findWindowAtPoint', { appKitPoint });
    return targets.some((target) => target.windowId === windowId);
  }

  /** Apps differ in which of these steps they support, so every one is tried. */
  private async raiseWindow(windowId: number): Promise<void> {
    const { bridge } = this.context;
    const { window } = await this.directory.getSnapshot(windowId);
    const { processId } = window;
    const application = await bridge.sendRequest('getApplicationElement', { processId });
    await writeAttribute(bridge, application.elementId, 'AXHidden', false).catch(ignoreAppRefusal);
    const wasRaised = await this.raiseWithinApp(window);
    await writeAttribute(bridge, application.elementId, 'AXFrontmost', true).catch(
      ignoreAppRefusal,
    );
    await bridge.sendRequest('activateApplication', { processId });
    if (wasRaised || window.isOnScreen) return;
    // A window on another Space has no element until the Space has changed.
    await this.selectInWindowMenu(window).catch(ignoreAppRefusal);
    await pollUntil(() => this.raiseWithinApp(window), RAISE_TIMEOUT_MS);
  }

  /** Activation keeps the current Space when the app has a window there, and this does not. */
  private async selectInWindowMenu({ processId, title }: WindowInfo): Promise<void> {
    const { menus } = await readMenuBar(this.context, processId);
    const items = menus.find((menu) => menu.title === 'Window')?.children ?? [];
    // The windows are listed after the commands.
    const item = listCommands(items).findLast((command) => command.title === title);
    if (item) await pressMenuItem(this.context.bridge, item.index);
  }

  private async raiseWithinApp(window: WindowInfo): Promise<boolean> {
    const { bridge } = this.context;
    const element = await this.elements.findElement(window);
    if (!element) return false;
    const { elementId } = element;
    if (element.AXMinimized) {
      await writeAttribute(bridge, elementId, 'AXMinimized', false).catch(ignoreAppRefusal);
    }
    await writeAttribute(bridge, elementId, 'AXMain', true).catch(ignoreAppRefusal);
    await bridge
      .sendRequest('performAction', { elementId, name: 'AXRaise' })
      .catch(ignoreAppRefusal);
    return true;
  }
}
