import { SoftwareCapture } from '../../../encoding/software-capture';
import type {
  CaptureListener,
  CaptureStopReason,
  ResolutionLimit,
  WindowCapture,
} from '../../desktop';
import { findManagedWindow } from '../windows/screen-snapshot';
import type { WindowPictureSource } from './window-picture-source';

/** A closing window, and one whose window manager restarts, is unmapped for a moment first. */
const HIDDEN_TIMEOUT_MS = 1_000;

/** Encodes `source`, and tells `listener` when its window changes or goes away. */
export function openWindowCapture(
  source: WindowPictureSource,
  windowId: number,
  resolutionLimit: ResolutionLimit,
  listener: CaptureListener,
): WindowCapture {
  const { connection, tracker } = source;
  let isStopped = false;
  let hiddenTimer: NodeJS.Timeout | undefined;

  function stopCapture(reason: CaptureStopReason): void {
    if (isStopped) return;
    stopNotifying();
    listener.onStopped(reason);
  }

  function stopNotifying(): void {
    isStopped = true;
    clearTimeout(hiddenTimer);
  }

  function notifyContentChanged(): void {
    if (!isStopped) listener.onContentChanged();
  }

  async function checkWindow(): Promise<void> {
    const snapshot = await tracker.getSnapshot();
    if (isStopped) return;
    const window = findManagedWindow(snapshot, windowId);
    if (!window) {
      stopCapture('windowClosed');
    } else if (window.isViewable) {
      clearTimeout(hiddenTimer);
      hiddenTimer = undefined;
      if (source.isOutdated(snapshot)) notifyContentChanged();
    } else {
      // Someone at the desktop minimized it or left its workspace, and X keeps no pixels for it.
      hiddenTimer ??= setTimeout(() => stopCapture('endedByHost'), HIDDEN_TIMEOUT_MS);
    }
  }

  function handleScreenChange(): void {
    checkWindow().catch(() => stopCapture('captureFailed'));
  }

  // Wakes the display, and keeps it awake until the connection closes.
  connection.client.ForceScreenSaver(false);
  connection.extensions['screen-saver'].Suspend(true);

  source.on('damage', notifyContentChanged);
  tracker.on('change', handleScreenChange);
  connection.on('disconnect', () => stopCapture('captureFailed'));
  handleScreenChange();

  const closeSource = () => {
    stopNotifying();
    return source.close();
  };
  return new SoftwareCapture(
    { readPicture: () => source.readPicture(), close: closeSource },
    resolutionLimit,
    listener,
  );
}
