import { EventEmitter } from 'node:events';

import {
  isNamedKey,
  type Clock,
  type Modifier,
  type Point,
  type Rect,
  type Size,
} from '@remote-mac/protocol';

import type { DesktopWindow, PointerAction } from '../../../apps/companion/src/desktop/desktop';
import { uniteRects } from '../../../apps/companion/src/desktop/rects';
import { ContextMenu } from './context-menu';
import type { AppIcon } from './drawing/app-icon';
import type { DrawingContext } from './drawing/shapes';
import { listMenuEntries, formatShortcut, type MenuCommand, type MenuEntry } from './menu-command';
import { containsPoint, createRectAtOrigin } from './rect';

/** What the desktop offers to the apps that run on it. */
export interface AppHost {
  readonly clock: Clock;
  clipboard: string | null;
  recordCommand(path: string): void;
}

export interface WindowOptions {
  appName: string;
  bundleId: string;
  icon: AppIcon;
  title: string;
  frame: Rect;
  minimumSize: Size;
}

let nextWindowId = 41;

/** One window of an app. Subclasses draw the content and respond to input. */
export abstract class FakeWindow {
  readonly windowId = nextWindowId++;
  readonly events = new EventEmitter<{ contentChanged: []; infoChanged: []; closed: [] }>();
  readonly isSimulator: boolean = false;
  isFullScreen = false;
  launchedAtEpochMs: number;
  title: string;
  /** In global points. */
  frame: Rect;
  minimumSize: Size;
  contextMenu: ContextMenu | null = null;
  /** Replaces the app's own menu bar when set. */
  customMenus: MenuCommand[] | null = null;

  constructor(
    protected readonly host: AppHost,
    readonly options: WindowOptions,
  ) {
    this.title = options.title;
    this.frame = options.frame;
    this.minimumSize = options.minimumSize;
    this.launchedAtEpochMs = host.clock.getEpochMs();
  }

  getInfo(): DesktopWindow {
    const { windowId, launchedAtEpochMs, title, isSimulator, isFullScreen } = this;
    const { appName, bundleId } = this.options;
    const frame = { ...this.frame };
    return {
      windowId,
      appName,
      bundleId,
      launchedAtEpochMs,
      title,
      frame,
      isSimulator,
      isFullScreen,
    };
  }

  /** Moves or resizes the window. The size is rounded and clamped to `minimumSize`. */
  setFrame(changes: Partial<Rect>): void {
    const frame = { ...this.frame, ...changes };
    this.frame = {
      ...frame,
      width: Math.max(Math.round(frame.width), this.minimumSize.width),
      height: Math.max(Math.round(frame.height), this.minimumSize.height),
    };
    this.contextMenu = null;
    this.events.emit('infoChanged');
    this.invalidateContent();
  }

  setTitle(title: string): void {
    this.title = title;
    this.events.emit('infoChanged');
    this.invalidateContent();
  }

  close(): void {
    this.events.emit('closed');
  }

  invalidateContent(): void {
    this.events.emit('contentChanged');
  }

  /** The window and its open context menu, in window points. */
  getCaptureRect(): Rect {
    const windowRect = createRectAtOrigin(this.frame);
    return uniteRects(windowRect, this.contextMenu?.rect ?? windowRect);
  }

  drawWindow(context: DrawingContext): void {
    this.drawContent(context);
    this.contextMenu?.drawMenu(context);
  }

  getMenus(): MenuCommand[] {
    return this.customMenus ?? this.createMenus();
  }

  runCommand({ command, path }: MenuEntry): void {
    if (command.isEnabled === false) return;
    this.host.recordCommand(path);
    command.run?.();
    this.invalidateContent();
  }

  dispatchPointer(action: PointerAction): void {
    if (action.button === 'right') {
      if (action.type === 'down') this.openContextMenu(action.point);
    } else if (this.contextMenu) {
      if (action.type === 'up') this.selectContextMenuItem(this.contextMenu, action.point);
    } else {
      this.handlePointer?.(action);
    }
  }

  dispatchKey(key: string, modifiers: readonly Modifier[]): void {
    if (this.contextMenu) {
      this.contextMenu = null;
      if (key === 'Escape') return;
    }
    const shortcut = formatShortcut(key, modifiers);
    const entry = listMenuEntries(this.getMenus()).find(
      ({ command }) => command.shortcut === shortcut,
    );
    const isPrintable = !isNamedKey(key) && modifiers.every((modifier) => modifier === 'shift');
    if (entry) this.runCommand(entry);
    else if (!isPrintable) this.handleKey?.(key, modifiers);
    else this.handleText?.(modifiers.includes('shift') ? key.toUpperCase() : key);
  }

  cancelDrag?(): void;
  handleScroll?(delta: Point): void;
  handleText?(text: string): void;
  /** Receives the left button, unless a context menu is open. */
  protected handlePointer?(action: PointerAction): void;
  /** Receives the named keys and key combinations that are not the shortcut of a menu command. */
  protected handleKey?(key: string, modifiers: readonly Modifier[]): void;
  protected createContextMenuCommands?(): MenuCommand[];
  protected abstract createMenus(): MenuCommand[];
  protected abstract drawContent(context: DrawingContext): void;

  private openContextMenu(point: Point): void {
    const commands = this.createContextMenuCommands?.();
    const isInsideWindow = containsPoint(createRectAtOrigin(this.frame), point);
    this.contextMenu = commands && isInsideWindow ? new ContextMenu(point, commands) : null;
  }

  private selectContextMenuItem(menu: ContextMenu, point: Point): void {
    this.contextMenu = null;
    const command = menu.findCommand(point);
    if (command) this.runCommand({ command, path: `Context Menu > ${command.title}` });
  }
}
