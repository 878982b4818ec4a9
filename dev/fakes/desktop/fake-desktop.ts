import { EventEmitter } from 'node:events';

import {
  MAX_CLIPBOARD_BYTES,
  type Clock,
  type HostPlatform,
  type Modifier,
  type Point,
  type Rect,
} from '@remote-mac/protocol';

import type {
  CaptureListener,
  CaptureStopReason,
  Desktop,
  DesktopEvent,
  DesktopStatus,
  MenuItemReference,
  Permission,
  PermissionState,
  PointerAction,
  ResolutionLimit,
  SimulatorCommand,
} from '../../../apps/companion/src/desktop/desktop';
import { DesktopError } from '../../../apps/companion/src/desktop/desktop-error';
import { SoftwareCapture } from '../../../apps/companion/src/encoding/software-capture';
import { EditorWindow } from './editor/editor-window';
import { FakePictureSource } from './fake-picture-source';
import type { AppHost, FakeWindow, WindowOptions } from './fake-window';
import type { InputRecord } from './input-record';
import { createMenuNodes, listMenuEntries } from './menu-command';
import { containsPoint } from './rect';
import { SimulatorWindow } from './simulator/simulator-window';
import { TerminalWindow } from './terminal/terminal-window';
import { TRAILS_OPTIONS, TrailsWindow } from './trails/trails-window';
import { renderAppIcon, renderThumbnail } from './window-images';
import { WindowManager } from './window-manager';

/** The logs drop their oldest record past this. */
const MAX_LOG_LENGTH = 10_000;
const INITIAL_APP_AGE_MS = 60 * 60_000;

/** A desktop with an editor, a terminal and a simulator. It changes only in response to a call. */
export class FakeDesktop implements Desktop, AppHost {
  readonly clock: Clock;
  readonly platform: HostPlatform;
  readonly editor: EditorWindow;
  readonly terminal: TerminalWindow;
  readonly simulator: SimulatorWindow;
  readonly inputLog: InputRecord[] = [];
  /** The menu commands that ran, by menu or by shortcut: "File > Save". */
  readonly commandLog: string[] = [];
  readonly permissionRequests: { permission: Permission; action: 'request' | 'reset' }[] = [];
  readonly heldButtons = new Set<PointerAction['button']>();
  /** Null stands for content that is not text. */
  clipboard: string | null = '';
  shouldFailFocus = false;
  /** When set, `openCapture` rejects with it. */
  captureError: Error | null = null;

  private readonly events = new EventEmitter<{ event: [DesktopEvent] }>();
  private readonly manager = new WindowManager(() =>
    this.events.emit('event', { type: 'windowsChanged' }),
  );
  private readonly pictureSources = new Set<FakePictureSource>();
  private menuGeneration = 0;
  private status: DesktopStatus = {
    isLocked: false,
    isAsleep: false,
    permissions: { screenRecording: 'granted', accessibility: 'granted' },
  };

  constructor({ clock, platform = 'macos' }: { clock: Clock; platform?: HostPlatform }) {
    this.clock = clock;
    this.platform = platform;
    this.simulator = this.manager.addWindow(new SimulatorWindow(this));
    this.terminal = this.manager.addWindow(
      new TerminalWindow(this, {
        quitApp: () => this.quitApp(TRAILS_OPTIONS.bundleId),
        launchApp: (rowHeight) => (this.launchWindow().list.rowHeight = rowHeight),
      }),
    );
    this.editor = this.launchEditor();
    for (const window of this.windows) window.launchedAtEpochMs -= INITIAL_APP_AGE_MS;
  }

  /** Front to back. */
  get windows(): readonly FakeWindow[] {
    return this.manager.windows;
  }

  get openCaptureCount(): number {
    return this.pictureSources.size;
  }

  setLocked(isLocked: boolean): void {
    this.updateStatus({ isLocked });
  }

  setAsleep(isAsleep: boolean): void {
    this.updateStatus({ isAsleep });
  }

  setPermission(permission: Permission, state: PermissionState): void {
    this.updateStatus({ permissions: { ...this.status.permissions, [permission]: state } });
  }

  /** Opens a window of the sample app, Trails, which has no menus. */
  launchWindow(overrides: Partial<WindowOptions> = {}): TrailsWindow {
    return this.manager.addWindow(new TrailsWindow(this, overrides));
  }

  launchEditor(overrides: Partial<WindowOptions> = {}): EditorWindow {
    return this.manager.addWindow(new EditorWindow(this, overrides));
  }

  quitApp(bundleId: string): void {
    this.manager.closeAppWindows(bundleId);
  }

  stopCaptures(reason: CaptureStopReason): void {
    for (const source of [...this.pictureSources]) source.stopCapture(reason);
  }

  recordCommand(path: string): void {
    appendToLog(this.commandLog, path);
  }

  subscribe(listener: (event: DesktopEvent) => void) {
    this.events.on('event', listener);
    return () => void this.events.off('event', listener);
  }

  async getStatus() {
    return this.status;
  }

  /** The simulated owner grants whatever is requested. */
  async requestPermission(permission: Permission, action: 'request' | 'reset') {
    appendToLog(this.permissionRequests, { permission, action });
    const isStale = this.status.permissions[permission] === 'stale';
    if (!isStale || action === 'reset') this.setPermission(permission, 'granted');
  }

  async listWindows() {
    return this.windows.map((window) => window.getInfo());
  }

  async getAppIcon(windowId: number) {
    return renderAppIcon(this.manager.getWindow(windowId));
  }

  async captureThumbnail(windowId: number, maxWidthPixels: number) {
    return renderThumbnail(this.manager.getWindow(windowId), maxWidthPixels);
  }

  async getWindowFrame(windowId: number) {
    return { ...this.manager.getWindow(windowId).frame };
  }

  async setWindowFrame(windowId: number, frame: Rect) {
    this.manager.getWindow(windowId).setFrame(frame);
    return this.getWindowFrame(windowId);
  }

  async openCapture(windowId: number, resolutionLimit: ResolutionLimit, listener: CaptureListener) {
    const window = this.manager.getWindow(windowId);
    if (this.captureError) throw this.captureError;
    this.manager.raiseWindow(window);
    const source = new FakePictureSource(window, listener, () =>
      this.pictureSources.delete(source),
    );
    this.pictureSources.add(source);
    const capture = new SoftwareCapture(source, resolutionLimit, listener);
    listener.onContentChanged();
    return capture;
  }

  async focusWindow(windowId: number, point?: Point) {
    const window = this.manager.getWindow(windowId);
    if (this.shouldFailFocus || (point && !containsPoint(window.getCaptureRect(), point))) {
      throw new DesktopError('FOCUS_FAILED', `Window ${windowId} does not receive the input`);
    }
    if (this.windows[0] !== window) this.manager.raiseWindow(window);
  }

  async sendPointer(windowId: number, action: PointerAction) {
    if (action.type === 'up') this.heldButtons.delete(action.button);
    this.deliverInput({ windowId, kind: 'pointer', ...action }, (window) => {
      if (action.type === 'down') this.heldButtons.add(action.button);
      window.dispatchPointer(action);
    });
  }

  async sendScroll(windowId: number, point: Point, delta: Point) {
    this.deliverInput({ windowId, kind: 'scroll', point, delta }, (window) =>
      window.handleScroll?.(delta),
    );
  }

  async typeText(windowId: number, text: string) {
    this.deliverInput({ windowId, kind: 'text', text }, (window) => window.handleText?.(text));
  }

  async pressKey(windowId: number, key: string, modifiers: readonly Modifier[]) {
    this.deliverInput({ windowId, kind: 'key', key, modifiers }, (window) =>
      window.dispatchKey(key, modifiers),
    );
  }

  async sendSimulatorCommand(windowId: number, command: SimulatorCommand) {
    if (this.manager.getWindow(windowId) !== this.simulator) {
      throw new DesktopError('UNSUPPORTED', `Window ${windowId} is not a simulator`);
    }
    this.deliverInput({ windowId, kind: 'simulator', command }, () =>
      this.simulator.handleCommand(command),
    );
  }

  async releaseInput() {
    this.heldButtons.clear();
    for (const window of this.windows) window.cancelDrag?.();
  }

  async readMenus(windowId: number) {
    const menus = createMenuNodes(this.manager.getWindow(windowId).getMenus());
    this.menuGeneration += 1;
    return { generation: this.menuGeneration, menus, isTruncated: false };
  }

  async runMenuItem(windowId: number, { generation, index, title }: MenuItemReference) {
    const window = this.manager.getWindow(windowId);
    const entry = listMenuEntries(window.getMenus())[index];
    if (generation !== this.menuGeneration || entry?.command.title !== title) {
      throw new DesktopError(
        'MENU_ITEM_STALE',
        `Menu item ${index} of generation ${generation} changed`,
      );
    }
    if (entry.command.isEnabled === false) {
      throw new DesktopError('MENU_ITEM_DISABLED', `Menu item ${index} is disabled`);
    }
    window.runCommand(entry);
  }

  async readClipboard() {
    if (this.clipboard === null) {
      throw new DesktopError('CLIPBOARD_NOT_TEXT', 'The clipboard holds no text');
    }
    const byteCount = Buffer.byteLength(this.clipboard);
    if (byteCount > MAX_CLIPBOARD_BYTES) {
      throw new DesktopError('CLIPBOARD_TOO_LARGE', `The clipboard holds ${byteCount} bytes`);
    }
    return this.clipboard;
  }

  async writeClipboard(text: string) {
    this.clipboard = text;
  }

  async close() {
    this.events.removeAllListeners();
    this.terminal.stopScript();
  }

  private updateStatus(changes: Partial<DesktopStatus>): void {
    this.status = { ...this.status, ...changes };
    this.events.emit('event', { type: 'statusChanged' });
  }

  /** Accepts input in every status, so that `inputLog` shows input that the caller had to drop. */
  private deliverInput(record: InputRecord, applyInput: (window: FakeWindow) => void): void {
    const window = this.manager.getWindow(record.windowId);
    appendToLog(this.inputLog, record);
    applyInput(window);
    window.invalidateContent();
  }
}

function appendToLog<Entry>(log: Entry[], entry: Entry): void {
  if (log.push(entry) > MAX_LOG_LENGTH) log.shift();
}
