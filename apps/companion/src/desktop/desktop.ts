import type {
  DecoderLimits,
  FrameGeometry,
  HostPlatform,
  Modifier,
  Orientation,
  Point,
  Rect,
} from '@remote-mac/protocol';

/**
 * What the companion needs from an operating system. A backend calls its platform and leaves the
 * decisions (pacing, click counts, queueing, menu ids) to the code above it.
 *
 * Every promise settles within a timeout. Expected failures reject with `DesktopError`.
 * A `Point` is in points from the top-left corner of the window's frame, title bar included; for a
 * simulator, from the top-left corner of its device screen.
 */
export interface Desktop {
  readonly platform: HostPlatform;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (event: DesktopEvent) => void): () => void;
  getStatus(): Promise<DesktopStatus>;
  /** Opens the system's prompt or settings page. `reset` first clears a stale grant. */
  requestPermission(permission: Permission, action: 'request' | 'reset'): Promise<void>;

  /** Application windows, front to back, never the companion's own. */
  listWindows(): Promise<DesktopWindow[]>;
  /** At most 128 pixels a side. */
  getAppIcon(windowId: number): Promise<EncodedImage | null>;
  captureThumbnail(windowId: number, maxWidthPixels: number): Promise<EncodedImage | null>;
  /** In global points, title bar included. */
  getWindowFrame(windowId: number): Promise<Rect>;
  /** Resolves with the resulting frame, which the app or the display may have clamped. */
  setWindowFrame(windowId: number, frame: Rect): Promise<Rect>;

  /** Restores and raises the window, and keeps the display awake until the capture closes. */
  openCapture(
    windowId: number,
    resolutionLimit: ResolutionLimit,
    listener: CaptureListener,
  ): Promise<WindowCapture>;

  /**
   * Raises the window if necessary, then verifies that it (or its menu or dialog) receives keys, or
   * a press at `point` when one is given. Rejects with `FOCUS_FAILED` otherwise.
   */
  focusWindow(windowId: number, point?: Point): Promise<void>;
  sendPointer(windowId: number, action: PointerAction): Promise<void>;
  /** Positive `delta.y` moves content down. The backend carries fractions over to the next call. */
  sendScroll(windowId: number, point: Point, delta: Point): Promise<void>;
  /** `text` holds no control characters; the caller sends newlines and tabs through `pressKey`. */
  typeText(windowId: number, text: string): Promise<void>;
  /** Presses and releases a `NamedKey`, or the key that types the character `key`. */
  pressKey(windowId: number, key: string, modifiers: readonly Modifier[]): Promise<void>;
  /** Releases every button and key that this backend holds. */
  releaseInput(): Promise<void>;

  /** The tree is empty for an app without menus. */
  readMenus(windowId: number): Promise<MenuTree>;
  /** Rechecks the item. Rejects with `MENU_ITEM_STALE` or `MENU_ITEM_DISABLED`. */
  runMenuItem(windowId: number, reference: MenuItemReference): Promise<void>;

  /** Empty when the clipboard is. Rejects with `CLIPBOARD_NOT_TEXT` or `CLIPBOARD_TOO_LARGE`. */
  readClipboard(): Promise<string>;
  /** Resolves once a paste would insert `text`. */
  writeClipboard(text: string): Promise<void>;

  /** Rejects with `UNSUPPORTED` when the window's simulator offers no way to do it. */
  sendSimulatorCommand(windowId: number, command: SimulatorCommand): Promise<void>;

  close(): Promise<void>;
}

export type DesktopEvent = { type: 'statusChanged' } | { type: 'windowsChanged' };

export type Permission = 'screenRecording' | 'accessibility';
/** `stale`: the system's settings show a grant, but it belongs to an earlier build. */
export type PermissionState = 'granted' | 'denied' | 'stale';

export interface DesktopStatus {
  isLocked: boolean;
  isAsleep: boolean;
  permissions: Record<Permission, PermissionState>;
}

export interface DesktopWindow {
  windowId: number;
  appName: string;
  /** The bundle identifier, else the executable path. */
  bundleId: string;
  /** When the app's process started, or null if unknown. */
  launchedAtEpochMs: number | null;
  title: string;
  frame: Rect;
  isSimulator: boolean;
  isFullScreen: boolean;
}

export interface EncodedImage {
  mimeType: 'image/png' | 'image/jpeg';
  data: Uint8Array;
}

export interface ResolutionLimit {
  /** The most pixels per window point that the phone can show. */
  pixelsPerPoint: number;
  decoderLimits: DecoderLimits;
}

export type CaptureStopReason = 'windowClosed' | 'endedByHost' | 'captureFailed';

export interface CaptureListener {
  /** The picture or its geometry changed. Also called once when the first picture is available. */
  onContentChanged(): void;
  /** The capture ended by itself, and no further call follows. */
  onStopped(reason: CaptureStopReason): void;
}

export interface EncodeRequest {
  /** The byte budget. An encoder may exceed it. */
  targetBytes: number;
  /** `update` encodes the latest picture; `refine` encodes the previous one at a higher quality. */
  purpose: 'update' | 'refine';
  isKeyframe: boolean;
}

export interface EncodedFrame {
  /** One H.264 access unit in Annex B format, with SPS and PPS on a keyframe. */
  data: Uint8Array;
  /** Also true without a request, for the first frame of each pixel size. */
  isKeyframe: boolean;
  geometry: FrameGeometry;
  /** Whether another `refine` would make the picture visibly sharper. */
  isRefinable: boolean;
}

export interface WindowCapture {
  /** Leads to `onContentChanged` if the pixel size changes. */
  setResolutionLimit(resolutionLimit: ResolutionLimit): void;
  /** One call at a time. Null when there is nothing to send. Every returned frame must be sent. */
  encodeFrame(request: EncodeRequest): Promise<EncodedFrame | null>;
  close(): Promise<void>;
}

export interface PointerAction {
  /** `move` drags while a button is down. */
  type: 'down' | 'move' | 'up';
  point: Point;
  button: 'left' | 'right';
  /** 1 for a single click, 2 for the second click of a double-click, and so on. */
  clickCount: number;
  /** Held from `down` to `up`. */
  modifiers: readonly Modifier[];
}

export interface MenuTree {
  /** Identifies this read. Indexes of older generations may be stale. */
  generation: number;
  menus: MenuNode[];
  isTruncated: boolean;
}

/** A command, or a menu when `children` is not null. Separators are omitted. */
export interface MenuNode {
  index: number;
  title: string;
  /** Formatted for display in the host's convention: "⇧⌘S", "Ctrl+Shift+S". */
  shortcut: string | null;
  isEnabled: boolean;
  isChecked: boolean;
  children: MenuNode[] | null;
}

export interface MenuItemReference {
  generation: number;
  index: number;
  title: string;
}

export type SimulatorCommand =
  | { type: 'rotate'; orientation: Orientation }
  | { type: 'home' }
  | { type: 'pinch'; phase: 'begin' | 'move' | 'end'; scale: number };
