import { EventEmitter } from 'node:events';

import type { Modifier, Point, Rect } from '@remote-mac/protocol';
import type { Logger } from 'pino';

import type {
  CaptureListener,
  Desktop,
  DesktopEvent,
  DesktopStatus,
  DesktopWindow,
  EncodedImage,
  MenuItemReference,
  MenuTree,
  PointerAction,
  ResolutionLimit,
  SimulatorCommand,
  WindowCapture,
} from '../desktop';
import { DesktopError } from '../desktop-error';
import { captureThumbnail } from './capture/capture-thumbnail';
import { openWindowCapture } from './capture/open-window-capture';
import { WindowPictureSource } from './capture/window-picture-source';
import { ClipboardOwner } from './clipboard/clipboard-owner';
import { readClipboard } from './clipboard/read-clipboard';
import { readNumbers } from './connection/properties';
import { catchRequestError } from './connection/request-tracker';
import { XConnection } from './connection/x-connection';
import { FocusGuard, getRootPosition } from './input/focus-guard';
import { startInputWatchdog } from './input/input-watchdog';
import { Keyboard } from './input/keyboard';
import { Pointer } from './input/pointer';
import { resetInput } from './input/reset-input';
import type { LoginSession } from './login-session';
import { AppMenus } from './menus/app-menus';
import { convertToPixels, convertToPoints } from '../rects';
import { getEmulatorShortcut } from './windows/android-emulator';
import { describeWindow } from './windows/describe-window';
import { getPublicWindowId, getXWindowId } from './windows/public-window-id';
import { readAppIcon } from './windows/read-app-icon';
import { readDisplayScale } from './windows/read-display-scale';
import { findManagedWindow, type ManagedWindow } from './windows/screen-snapshot';
import { ScreenTracker } from './windows/screen-tracker';
import { watchWindowList } from './windows/window-list-watcher';
import { WindowManager } from './windows/window-manager';

export interface X11DesktopOptions {
  /** A value of `DISPLAY`, for a server on this machine. */
  displayName: string;
  logger: Logger;
  /** Without it, reading menus rejects with `UNSUPPORTED`. */
  sessionBusAddress?: string;
  /** Closed with the desktop. Without it, the desktop never reports being locked or asleep. */
  loginSession?: LoginSession;
  /** A browser window whose title contains this shows the companion, and is neither listed nor controlled. */
  companionTitle?: string;
  /** The X server ended the connection. Every call but `close` rejects from now on. */
  onDisconnected?: () => void;
}

/** A `publicId` is a window id of the `Desktop` interface, and a `windowId` one of the X server. */
export class X11Desktop implements Desktop {
  readonly platform = 'linux';
  private readonly events = new EventEmitter<{ event: [DesktopEvent] }>();
  private readonly tracker: ScreenTracker;
  private readonly windowManager: WindowManager;
  private readonly focusGuard: FocusGuard;
  private readonly pointer: Pointer;
  private readonly keyboard: Keyboard;
  private readonly clipboardOwner: ClipboardOwner;
  private readonly menus: AppMenus;
  private readonly cleanups: (() => void)[] = [];

  private constructor(
    private readonly connection: XConnection,
    private readonly pixelsPerPoint: number,
    private readonly options: X11DesktopOptions,
  ) {
    this.tracker = new ScreenTracker(connection);
    this.windowManager = new WindowManager(connection, this.tracker);
    this.focusGuard = new FocusGuard(connection, this.tracker, this.windowManager);
    this.pointer = new Pointer(connection);
    this.keyboard = new Keyboard(connection, (windowId) =>
      this.focusGuard.focusWindow(windowId, null),
    );
    this.clipboardOwner = new ClipboardOwner(connection);
    this.menus = new AppMenus(options.sessionBusAddress);
    connection.on('disconnect', () => options.onDisconnected?.());
    options.loginSession?.on('change', () => this.events.emit('event', { type: 'statusChanged' }));
  }

  /** Rejects when the display cannot be opened, or lacks an extension or a window manager. */
  static async open(options: X11DesktopOptions): Promise<X11Desktop> {
    const connection = await XConnection.open(options.displayName);
    try {
      const checkWindows = await readNumbers(
        connection,
        connection.root,
        '_NET_SUPPORTING_WM_CHECK',
      );
      if (checkWindows.length === 0) throw new Error('No EWMH window manager is running');
      await resetInput(connection);
      const desktop = new X11Desktop(connection, await readDisplayScale(connection), options);
      const emitChange = () => desktop.events.emit('event', { type: 'windowsChanged' });
      desktop.cleanups.push(await watchWindowList(desktop.tracker, options.logger, emitChange));
      desktop.cleanups.push(await startInputWatchdog(options.displayName));
      await desktop.menus.enableAccessibility();
      return desktop;
    } catch (error) {
      connection.close();
      throw error;
    }
  }

  subscribe(listener: (event: DesktopEvent) => void): () => void {
    this.events.on('event', listener);
    return () => this.events.off('event', listener);
  }

  async getStatus(): Promise<DesktopStatus> {
    return {
      isLocked: this.options.loginSession?.isLocked ?? false,
      isAsleep: this.options.loginSession?.isAsleep ?? false,
      permissions: { screenRecording: 'granted', accessibility: 'granted' },
    };
  }

  async requestPermission(): Promise<void> {
    throw new DesktopError('UNSUPPORTED', 'X11 has no permissions to request');
  }

  async listWindows(): Promise<DesktopWindow[]> {
    const snapshot = await this.tracker.getSnapshot();
    const listedWindows = snapshot.managedWindows.filter(
      (window) =>
        window.isApplicationWindow &&
        // A dialog is streamed with its window.
        !findManagedWindow(snapshot, window.transientFor) &&
        !this.showsCompanion(window),
    );
    const descriptions = await Promise.all(
      listedWindows.map((window) =>
        catchRequestError(describeWindow(this.connection, window, this.pixelsPerPoint)),
      ),
    );
    return descriptions.filter((window) => window !== null).reverse();
  }

  async getAppIcon(publicId: number): Promise<EncodedImage | null> {
    const { windowId } = await this.getWindow(publicId);
    return catchRequestError(readAppIcon(this.connection, windowId));
  }

  async captureThumbnail(publicId: number, maxWidthPixels: number): Promise<EncodedImage | null> {
    const { windowId } = await this.getWindow(publicId);
    return captureThumbnail(await this.openPictureSource(windowId), maxWidthPixels);
  }

  async getWindowFrame(publicId: number): Promise<Rect> {
    return convertToPoints((await this.getWindow(publicId)).frame, this.pixelsPerPoint);
  }

  async setWindowFrame(publicId: number, frame: Rect): Promise<Rect> {
    const { windowId } = await this.getWindow(publicId);
    const pixelFrame = convertToPixels(frame, this.pixelsPerPoint);
    const grantedFrame = await this.windowManager.setFrame(windowId, pixelFrame);
    return convertToPoints(grantedFrame, this.pixelsPerPoint);
  }

  async openCapture(
    publicId: number,
    resolutionLimit: ResolutionLimit,
    listener: CaptureListener,
  ): Promise<WindowCapture> {
    const { windowId } = await this.getWindow(publicId);
    await this.windowManager.activateWindow(windowId);
    const source = await this.openPictureSource(windowId);
    return openWindowCapture(source, windowId, resolutionLimit, listener);
  }

  async focusWindow(publicId: number, point?: Point): Promise<void> {
    const { windowId } = await this.getWindow(publicId);
    await this.focusGuard.focusWindow(windowId, point ? this.getPixelOffset(point) : null);
    // A browser can switch to the companion's tab while it is streamed.
    if (this.showsCompanion(await this.getWindow(publicId))) {
      throw new DesktopError('FOCUS_FAILED', `Window ${publicId} shows the companion`);
    }
  }

  async sendPointer(publicId: number, action: PointerAction): Promise<void> {
    try {
      await this.pointer.sendAction(action, await this.getRootPosition(publicId, action.point));
    } catch (error) {
      // The press may have closed the window, and the button must not stay down.
      this.pointer.releaseAll();
      throw error;
    }
    // A click-to-focus window manager holds each click back, and later keys would overtake it.
    if (action.type === 'up') await this.windowManager.waitUntilIdle();
  }

  async sendScroll(publicId: number, point: Point, delta: Point): Promise<void> {
    await this.pointer.sendScroll(await this.getRootPosition(publicId, point), delta);
  }

  typeText(publicId: number, text: string): Promise<void> {
    return this.keyboard.typeText(getXWindowId(publicId), text);
  }

  pressKey(publicId: number, key: string, modifiers: readonly Modifier[]): Promise<void> {
    return this.keyboard.pressKey(getXWindowId(publicId), key, modifiers);
  }

  async releaseInput(): Promise<void> {
    if (this.connection.isClosed) return;
    this.pointer.releaseAll();
    await this.connection.synchronize();
  }

  async readMenus(publicId: number): Promise<MenuTree> {
    return this.menus.readMenus(await this.getWindow(publicId));
  }

  async runMenuItem(publicId: number, reference: MenuItemReference): Promise<void> {
    const { windowId } = await this.getWindow(publicId);
    await this.menus.runMenuItem(windowId, reference);
  }

  readClipboard(): Promise<string> {
    return readClipboard(this.connection);
  }

  writeClipboard(text: string): Promise<void> {
    return this.clipboardOwner.writeText(text);
  }

  async sendSimulatorCommand(publicId: number, command: SimulatorCommand): Promise<void> {
    const shortcut = getEmulatorShortcut(await this.getWindow(publicId), command);
    if (shortcut) await this.pressKey(publicId, shortcut.key, shortcut.modifiers);
  }

  async close(): Promise<void> {
    try {
      if (!this.connection.isClosed) await resetInput(this.connection);
    } finally {
      for (const cleanup of this.cleanups.splice(0)) cleanup();
      this.connection.close();
      this.options.loginSession?.close();
      await this.menus.close();
    }
  }

  private async getWindow(publicId: number): Promise<ManagedWindow> {
    const { managedWindows } = await this.tracker.getSnapshot();
    const window = managedWindows.find((candidate) => getPublicWindowId(candidate) === publicId);
    if (!window) throw new DesktopError('WINDOW_NOT_FOUND', `No window has id ${publicId}`);
    return window;
  }

  private showsCompanion({ title }: ManagedWindow): boolean {
    const { companionTitle } = this.options;
    return companionTitle !== undefined && title.includes(companionTitle);
  }

  private openPictureSource(windowId: number): Promise<WindowPictureSource> {
    return WindowPictureSource.open(this.options.displayName, windowId, this.pixelsPerPoint);
  }

  private getPixelOffset({ x, y }: Point): Point {
    return { x: Math.floor(x * this.pixelsPerPoint), y: Math.floor(y * this.pixelsPerPoint) };
  }

  private async getRootPosition(publicId: number, point: Point): Promise<Point> {
    return getRootPosition(await this.getWindow(publicId), this.getPixelOffset(point));
  }
}
