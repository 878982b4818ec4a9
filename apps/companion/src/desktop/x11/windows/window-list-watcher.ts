import type { Logger } from 'pino';

import { runInBackground } from '../../../errors';
import type { ScreenSnapshot } from './screen-snapshot';
import type { ScreenTracker } from './screen-tracker';

/** A window that is being dragged changes the screen on every pointer event. */
const READ_DELAY_MS = 100;

/**
 * Calls `listener` when a window opens, closes, or changes its title or size. Resolves with a
 * function that stops watching.
 */
export async function watchWindowList(
  tracker: ScreenTracker,
  logger: Logger,
  listener: () => void,
): Promise<() => void> {
  let timer: NodeJS.Timeout | undefined;
  let signature = getSignature(await tracker.getSnapshot());

  // Sees the snapshots of every reader, so a short-lived window that was listed is also reported gone.
  function compareSnapshot(snapshot: ScreenSnapshot): void {
    const previousSignature = signature;
    signature = getSignature(snapshot);
    if (signature !== previousSignature) listener();
  }

  function scheduleRead(): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      runInBackground(logger, 'Reading the window list', tracker.getSnapshot());
    }, READ_DELAY_MS);
  }

  tracker.on('snapshot', compareSnapshot).on('change', scheduleRead);
  // A change during the first read had no listener yet.
  scheduleRead();
  return () => {
    tracker.off('snapshot', compareSnapshot).off('change', scheduleRead);
    clearTimeout(timer);
  };
}

function getSignature({ managedWindows }: ScreenSnapshot): string {
  return managedWindows
    .map(({ windowId, processId, title, frame }) =>
      JSON.stringify([windowId, processId, title, frame.width, frame.height]),
    )
    .sort()
    .join();
}
