import { isDeepStrictEqual } from 'node:util';

import { isSameSize, type Rect, type Size } from '@remote-mac/protocol';
import { z } from 'zod';

import { coalesceCalls } from '../coalesce-calls';
import type { Context } from '../context';
import type { DesktopWindow } from '../desktop/desktop';
import { logFailure } from '../errors';
import type { StoredRecord } from '../storage/stored-record';

/** Entries accumulate for apps that quit while resized and never return. The oldest is dropped. */
const MAX_RESIZED_WINDOW_COUNT = 100;

const sizeSchema = z.object({ width: z.number(), height: z.number() });
const resizedWindowSchema = z.object({
  bundleId: z.string(),
  windowId: z.number(),
  originalFrame: sizeSchema.extend({ x: z.number(), y: z.number() }),
  /** Null from just before a resize until its result, which the app can clamp, is known. */
  appliedSize: sizeSchema.nullable(),
});
export const resizedWindowsSchema = z.array(resizedWindowSchema);
export type ResizedWindow = z.infer<typeof resizedWindowSchema>;

interface ResizeTarget {
  windowId: number;
  size: Size;
}

/** Keeps at most one window at the phone's size, and restores every other that it resized. */
export class WindowResizer {
  private target: ResizeTarget | null = null;
  /** A target is applied once, so that the owner can still resize the window by hand. */
  private appliedTarget: ResizeTarget | null = null;

  constructor(
    private readonly context: Context,
    private readonly record: StoredRecord<ResizedWindow[]>,
  ) {}

  /** Never rejects: a window that cannot be resized is streamed as it is. */
  setTarget(target: ResizeTarget | null): Promise<void> {
    if (!isDeepStrictEqual(target, this.target)) this.target = target;
    return this.reconcileWindows();
  }

  /** Applies the target, and restores what can be restored now. Never rejects. */
  readonly reconcileWindows = coalesceCalls(async () => {
    const { target } = this;
    const isTargetPending = target !== null && target !== this.appliedTarget;
    const hasOtherEntries = this.record.value.some(({ windowId }) => windowId !== target?.windowId);
    if (!isTargetPending && !hasOtherEntries) return;

    await this.runStep('Resizing a window', async () => {
      const windows = await this.context.desktop.listWindows();
      for (const entry of this.record.value) {
        await this.runStep('Restoring a window', () => this.reconcileEntry(entry, windows, target));
      }
      if (!isTargetPending) return;
      this.appliedTarget = target;
      const window = windows.find(({ windowId }) => windowId === target.windowId);
      if (window && !window.isSimulator && !window.isFullScreen) {
        await this.resizeWindow(window, target.size);
      }
    });
  });

  private async runStep(operation: string, step: () => Promise<void>): Promise<void> {
    await step().catch((error: unknown) => logFailure(this.context.logger, operation, error));
  }

  private async reconcileEntry(
    entry: ResizedWindow,
    windows: DesktopWindow[],
    target: ResizeTarget | null,
  ): Promise<void> {
    const { desktop } = this.context;
    const window = findEntryWindow(entry, windows, this.record.value);
    // The app is not running, or the window's own frame is hidden behind full screen.
    if (!window || window.isFullScreen) return;
    const { windowId } = window;
    if (windowId === target?.windowId) {
      if (windowId !== entry.windowId) this.replaceEntry(entry, { ...entry, windowId });
      return;
    }
    if (hasAppliedSize(entry, await desktop.getWindowFrame(windowId))) {
      await desktop.setWindowFrame(windowId, entry.originalFrame);
    }
    this.replaceEntry(entry, null);
  }

  private async resizeWindow({ windowId, bundleId }: DesktopWindow, size: Size): Promise<void> {
    const { desktop } = this.context;
    const frame = await desktop.getWindowFrame(windowId);
    if (isSameSize(frame, size)) return;

    const previousEntry = this.record.value.find((entry) =>
      isEntryOf(entry, { windowId, bundleId }),
    );
    const isStillResized = previousEntry && hasAppliedSize(previousEntry, frame);
    const originalFrame = isStillResized ? previousEntry.originalFrame : frame;
    const entry: ResizedWindow = { bundleId, windowId, originalFrame, appliedSize: null };
    const otherEntries = this.record.value.filter((other) => other !== previousEntry);
    try {
      await this.record.setValue([...otherEntries, entry].slice(-MAX_RESIZED_WINDOW_COUNT));
    } catch (error) {
      this.replaceEntry(entry, previousEntry ?? null);
      throw error;
    }
    const { width, height } = await desktop.setWindowFrame(windowId, { ...frame, ...size });
    this.replaceEntry(entry, { ...entry, appliedSize: { width, height } });
  }

  private replaceEntry(entry: ResizedWindow, replacement: ResizedWindow | null): void {
    this.record.setValueInBackground(
      this.record.value.flatMap((other) => (other === entry ? (replacement ?? []) : other)),
    );
  }
}

/** The entry's own window, or else one in which its relaunched app has kept the phone's size. */
function findEntryWindow(
  entry: ResizedWindow,
  windows: DesktopWindow[],
  entries: readonly ResizedWindow[],
): DesktopWindow | undefined {
  const { appliedSize, bundleId } = entry;
  const ownWindow = windows.find((window) => isEntryOf(entry, window));
  if (ownWindow || appliedSize === null) return ownWindow;
  return windows.find(
    (window) =>
      window.bundleId === bundleId &&
      isSameSize(window.frame, appliedSize) &&
      !entries.some((other) => isEntryOf(other, window)),
  );
}

function isEntryOf(
  entry: ResizedWindow,
  window: Pick<DesktopWindow, 'windowId' | 'bundleId'>,
): boolean {
  return entry.windowId === window.windowId && entry.bundleId === window.bundleId;
}

function hasAppliedSize({ appliedSize }: ResizedWindow, frame: Rect): boolean {
  return appliedSize === null || isSameSize(appliedSize, frame);
}
