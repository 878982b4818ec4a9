import type { Modifier, Point, Rect } from '@remote-mac/protocol';

import { logFailure } from '../../errors';
import type { KeyValueStore } from '../../storage/key-value-store';
import type {
  CaptureListener,
  Desktop,
  DesktopEvent,
  MenuItemReference,
  Permission,
  PointerAction,
  ResolutionLimit,
  SimulatorCommand,
} from '../desktop';
import type { HostInfo } from './bridge/message-values';
import { ignoreAppRefusal } from './bridge/platform-error';
import { MacCapture } from './capture/mac-capture';
import { WindowFollower } from './capture/window-follower';
import { readClipboard, writeClipboard } from './host/clipboard';
import { HostMonitor } from './host/host-monitor';
import { openPermissionGrants, type PermissionGrants } from './host/permission-grants';
import { PowerActivity } from './host/power-activity';
import { isTextFieldFocused } from './input/focused-element';
import { InputDevices } from './input/input-devices';
import type { MacContext } from './mac-context';
import { AppMenus } from './menus/app-menus';
import { SimulatorControls } from './simulator/simulator-controls';
import type { WindowSnapshot } from './windows/window-directory';
import { getWindowFrame, setWindowFrame } from './windows/window-frames';
import { captureThumbnail, getAppIcon } from './windows/window-images';
import { createWindowServices, type WindowServices } from './windows/window-services';

/** Longer text was pasted or dictated. One keystroke per character would delay the next input. */
const MAX_KEYSTROKE_TEXT_LENGTH = 8;

/** `signatureId` changes whenever a rebuild invalidates the app's permissions. */
export async function openMacDesktop(
  context: MacContext,
  store: KeyValueStore,
  signatureId: string,
): Promise<MacDesktop> {
  const { hostInfo } = await context.bridge.sendRequest('getHostInfo', {});
  const grants = await openPermissionGrants(context, store, signatureId);
  const desktop = new MacDesktop(context, hostInfo, grants);
  await desktop.readInitialState();
  return desktop;
}

/** The desktop of a Mac, through the Swift app that started this process. */
export class MacDesktop implements Desktop {
  readonly platform = 'macos';
  private readonly windows: WindowServices;
  private readonly power: PowerActivity;
  private readonly monitor: HostMonitor;
  private readonly input: InputDevices;
  private readonly menus: AppMenus;
  private readonly simulators: SimulatorControls;
  private readonly captures = new Set<MacCapture>();

  constructor(
    private readonly context: MacContext,
    readonly hostInfo: HostInfo,
    private readonly grants: PermissionGrants,
  ) {
    this.windows = createWindowServices(context, hostInfo.processId);
    this.power = new PowerActivity(context);
    const { directory } = this.windows;
    this.monitor = new HostMonitor({ context, directory, grants, power: this.power });
    this.input = new InputDevices(context.bridge);
    this.menus = new AppMenus(context);
    this.simulators = new SimulatorControls(context, this.windows, this.input, hostInfo.processId);
  }

  /** Events report what differs from this state. */
  async readInitialState(): Promise<void> {
    await Promise.all([this.monitor.readStatus(), this.monitor.checkWindows()]);
  }

  /** Holds between sessions, while the Mac is on external power. */
  setShouldKeepAwake(shouldKeepAwake: boolean): void {
    this.power.updateConditions({ shouldKeepAwake });
  }

  subscribe(listener: (event: DesktopEvent) => void) {
    this.monitor.on('event', listener);
    return () => void this.monitor.off('event', listener);
  }

  getStatus() {
    return this.monitor.readStatus();
  }

  async requestPermission(permission: Permission, action: 'request' | 'reset') {
    await this.grants.requestPermission(permission, action);
    await this.monitor.readStatus();
  }

  listWindows() {
    return this.windows.directory.listWindows();
  }

  async getAppIcon(windowId: number) {
    const { window } = await this.getSnapshot(windowId);
    return getAppIcon(this.context.bridge, window);
  }

  async captureThumbnail(windowId: number, maxWidthPixels: number) {
    const { window } = await this.getSnapshot(windowId);
    return captureThumbnail(this.context.bridge, window, maxWidthPixels);
  }

  async getWindowFrame(windowId: number) {
    const { window } = await this.getSnapshot(windowId);
    return getWindowFrame(this.windows.elements, window);
  }

  async setWindowFrame(windowId: number, frame: Rect) {
    const { window } = await this.getSnapshot(windowId);
    // A session resizes its window before the capture raises it from another Space.
    if (!(await this.windows.elements.findElement(window))) {
      await this.windows.focus.tryFocusWindow(windowId);
    }
    return setWindowFrame(this.context.bridge, this.windows.elements, window, frame);
  }

  async openCapture(windowId: number, resolutionLimit: ResolutionLimit, listener: CaptureListener) {
    const { context, windows } = this;
    await context.bridge.sendRequest('wakeDisplay', {});
    await windows.focus.tryFocusWindow(windowId);
    const follower = new WindowFollower(context.bridge, windows, windowId);
    const capture: MacCapture = new MacCapture({
      context,
      resolutionLimit,
      listener,
      readPlan: (limit) => follower.readPlan(limit),
      onClosed: async () => {
        this.captures.delete(capture);
        this.power.updateConditions({ isStreaming: this.captures.size > 0 });
        await follower
          .restorePosition()
          .catch((error: unknown) => logFailure(context.logger, 'Moving a window back', error));
      },
    });
    this.captures.add(capture);
    this.power.updateConditions({ isStreaming: true });
    try {
      await capture.open();
    } catch (error) {
      await capture.close();
      throw error;
    }
    return capture;
  }

  focusWindow(windowId: number, point?: Point) {
    const { focus, contentRects } = this.windows;
    const locatePoint =
      point && ((snapshot: WindowSnapshot) => contentRects.convertToGlobal(snapshot, point));
    return focus.focusWindow(windowId, locatePoint);
  }

  sendPointer(windowId: number, action: PointerAction) {
    return this.input.sendPointer(action, async () =>
      this.windows.contentRects.getContentRect(await this.getSnapshot(windowId)),
    );
  }

  async sendScroll(windowId: number, point: Point, delta: Point) {
    const snapshot = await this.getSnapshot(windowId);
    const location = await this.windows.contentRects.convertToGlobal(snapshot, point);
    await this.input.sendScroll(location, delta);
  }

  async typeText(windowId: number, text: string) {
    const snapshot = await this.getSnapshot(windowId);
    const { simulator, window } = snapshot;
    if (simulator) return this.simulators.typeText(snapshot, simulator, text);
    const shouldInsert =
      text.length > MAX_KEYSTROKE_TEXT_LENGTH &&
      (await isTextFieldFocused(this.context.bridge, window.processId).catch(ignoreAppRefusal));
    return shouldInsert ? this.input.insertText(text) : this.input.typeText(text);
  }

  pressKey(_windowId: number, key: string, modifiers: readonly Modifier[]) {
    return this.input.pressKey(key, modifiers);
  }

  releaseInput() {
    return this.input.releaseInput();
  }

  async readMenus(windowId: number) {
    const { window } = await this.getSnapshot(windowId);
    // An app in the background reports its document commands as disabled.
    await this.windows.focus.tryFocusWindow(windowId);
    return this.menus.readMenus(window.processId);
  }

  async runMenuItem(windowId: number, reference: MenuItemReference) {
    const { window } = await this.getSnapshot(windowId);
    await this.menus.runMenuItem(window.processId, reference);
  }

  readClipboard() {
    return readClipboard(this.context.bridge);
  }

  writeClipboard(text: string) {
    return writeClipboard(this.context.bridge, text);
  }

  async sendSimulatorCommand(windowId: number, command: SimulatorCommand) {
    await this.simulators.sendCommand(await this.getSnapshot(windowId), command);
  }

  async close() {
    this.monitor.close();
    this.setShouldKeepAwake(false);
    await Promise.all([...this.captures].map((capture) => capture.close()));
    await this.releaseInput().catch((error: unknown) =>
      logFailure(this.context.logger, 'Releasing input', error),
    );
    await this.grants.close();
  }

  private getSnapshot(windowId: number): Promise<WindowSnapshot> {
    return this.windows.directory.getSnapshot(windowId);
  }
}
