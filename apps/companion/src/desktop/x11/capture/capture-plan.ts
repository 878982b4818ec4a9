import type { Rect } from '@remote-mac/protocol';

import { intersectRects, subtractRect, uniteRects } from '../../rects';
import { getStreamedRect } from '../windows/android-emulator';
import {
  findManagedWindow,
  type ScreenSnapshot,
  type TopLevelWindow,
} from '../windows/screen-snapshot';
import { selectWindowGroup } from '../windows/window-group';

interface PlannedLayer {
  window: TopLevelWindow;
  /** The part of the window that is drawn into the picture. */
  visibleRect: Rect;
  /** The parts where a newly allocated pixmap can hold pixels of other apps. */
  foreignRects: Rect[];
}

/** What a picture of one window consists of, in pixels from the root window's origin. */
export interface CapturePlan {
  streamedRect: Rect;
  /** Encloses every layer. */
  bounds: Rect;
  /** Bottom to top, starting with the streamed window. */
  layers: PlannedLayer[];
}

/** Null when the window is closed or not viewable. */
export function planCapture(snapshot: ScreenSnapshot, windowId: number): CapturePlan | null {
  const mainWindow = findManagedWindow(snapshot, windowId);
  if (!mainWindow?.isViewable) return null;
  const mainIndex = snapshot.topLevelWindows.findIndex(
    ({ topLevelId }) => topLevelId === mainWindow.topLevelId,
  );
  if (mainIndex < 0) return null;

  const windowsFromMain = snapshot.topLevelWindows.slice(mainIndex);
  const group = selectWindowGroup(snapshot, windowId);
  const streamedRect = getStreamedRect(mainWindow);

  const layers = windowsFromMain.flatMap((window): PlannedLayer[] => {
    if (!group.includes(window)) return [];
    const isMain = window.topLevelId === mainWindow.topLevelId;
    const managedWindow = snapshot.managedWindows.find(
      ({ topLevelId }) => topLevelId === window.topLevelId,
    );
    const shownRect = isMain ? streamedRect : (managedWindow?.frame ?? window.rect);
    const visibleRect = intersectRects(shownRect, window.rect);
    if (!visibleRect) return [];
    // A menu or dialog that has not drawn yet shows what is below it: safe only over its window.
    const safeRect = isMain ? snapshot.screenRect : streamedRect;
    const overlaps = windowsFromMain
      .filter((other) => !group.includes(other))
      .flatMap((other) => intersectRects(other.rect, window.rect) ?? []);
    return [
      { window, visibleRect, foreignRects: [...subtractRect(window.rect, safeRect), ...overlaps] },
    ];
  });
  const bounds = layers.map((layer) => layer.visibleRect).reduce(uniteRects, streamedRect);
  return { streamedRect, bounds, layers };
}
