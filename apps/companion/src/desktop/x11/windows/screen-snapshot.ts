import type { Rect } from '@remote-mac/protocol';

import { DesktopError } from '../../desktop-error';

// Every rectangle here is in pixels from the root window's origin.

/** An application window that the window manager manages. */
export interface ManagedWindow {
  windowId: number;
  /** The child of the root window that contains it: usually the window manager's frame. */
  topLevelId: number;
  /** Null for a client on another machine. */
  processId: number | null;
  clientRect: Rect;
  /** What the user sees as the window: with the title bar, without a drop shadow. */
  frame: Rect;
  title: string;
  /** The window that it is a dialog of, or 0. */
  transientFor: number;
  /** False for panels, the desktop background, tool palettes and splash screens. */
  isApplicationWindow: boolean;
  /** False when it is minimized or on another workspace. */
  isViewable: boolean;
  isFullScreen: boolean;
  isMaximized: boolean;
}

/** A viewable child of the root window. */
export interface TopLevelWindow {
  topLevelId: number;
  /** Includes the X border. */
  rect: Rect;
  borderWidth: number;
  visual: number;
  depth: number;
  /** Bypasses the window manager, as menus, tooltips and screen lockers do. */
  isPopup: boolean;
  transientFor: number;
}

export interface ScreenSnapshot {
  /** Bottom to top. */
  managedWindows: ManagedWindow[];
  /** Bottom to top. */
  topLevelWindows: TopLevelWindow[];
  screenRect: Rect;
  monitors: Rect[];
  /** The screen without its panels. */
  workArea: Rect;
  /** Window ids that differ only in these bits were created by one X client. */
  resourceMask: number;
}

export function findManagedWindow(
  snapshot: ScreenSnapshot,
  windowId: number,
): ManagedWindow | undefined {
  return snapshot.managedWindows.find((window) => window.windowId === windowId);
}

export function getManagedWindow(snapshot: ScreenSnapshot, windowId: number): ManagedWindow {
  const window = findManagedWindow(snapshot, windowId);
  if (!window) throw new DesktopError('WINDOW_NOT_FOUND', `No window has id ${windowId}`);
  return window;
}
