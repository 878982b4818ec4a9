import { isDeepStrictEqual } from 'node:util';

import type { FrameGeometry, Rect } from '@remote-mac/protocol';

import { computeEncodedGeometry } from '../../../streaming/encoded-size';
import type { ResolutionLimit } from '../../desktop';
import { intersectRects, toRelativeRect, uniteRects } from '../../rects';
import type { CaptureSource, WindowInfo } from '../bridge/message-values';
import type { Display } from '../windows/displays';
import { isContentWindow, type WindowSnapshot } from '../windows/window-directory';

export interface CapturePlan {
  source: CaptureSource;
  geometry: FrameGeometry;
}

interface CapturePlanInput {
  snapshot: Pick<WindowSnapshot, 'window' | 'simulator' | 'onScreenWindows'>;
  attachedWindows: WindowInfo[];
  /** The window's frame or a simulator's device screen, in global points. */
  contentRect: Rect;
  display: Display;
  resolutionLimit: ResolutionLimit;
}

/**
 * Captures the app's windows on one display, which includes menus and dialogs. A window that is not
 * wholly on that display is captured by itself instead, because the display's edge would cut it.
 */
export function planCapture(input: CapturePlanInput): CapturePlan {
  const { snapshot, attachedWindows, contentRect, display } = input;
  const { window, simulator } = snapshot;
  if (!window.isOnScreen || !isInside(contentRect, display.frame)) {
    const { pixelSize, windowSize } = computeGeometry(input, window.frame);
    // A window source cannot be padded, so it is stretched by that one pixel.
    const geometry = {
      pixelSize,
      windowSize,
      captureRect: toRelativeRect(window.frame, contentRect),
    };
    return { source: { window: { windowId: window.windowId } }, geometry };
  }

  const shownWindows = [window, ...attachedWindows];
  const extraRects = simulator
    ? []
    : attachedWindows.flatMap(({ frame }) => intersectRects(frame, display.frame) ?? []);
  const shownRect = extraRects.reduce(uniteRects, contentRect);
  const geometry = computeGeometry(input, shownRect);
  const { width, height } = geometry.captureRect;
  const paddedRect = { ...shownRect, width, height };
  const globalRect = intersectRects(paddedRect, display.frame) ?? shownRect;
  const processIds = sortNumbers([...new Set(shownWindows.map(({ processId }) => processId))]);
  // Capturing adds a small indicator window to the app. Excluding it would replace the stream again.
  const excludedWindows = snapshot.onScreenWindows.filter(
    (other) =>
      isContentWindow(other) &&
      processIds.includes(other.processId) &&
      !shownWindows.some(({ windowId }) => windowId === other.windowId),
  );
  return {
    source: {
      display: {
        displayId: display.displayId,
        processIds,
        excludedWindowIds: sortNumbers(excludedWindows.map(({ windowId }) => windowId)),
        sourceRect: toRelativeRect(globalRect, display.frame),
      },
    },
    geometry: { ...geometry, captureRect: toRelativeRect(globalRect, contentRect) },
  };
}

/** The new source rectangle if nothing else differs, in which case the stream can go on. */
export function findMovedSourceRect(previous: CapturePlan, next: CapturePlan): Rect | null {
  if (!('display' in previous.source && 'display' in next.source)) return null;
  const { sourceRect } = next.source.display;
  const movedPlan = {
    ...previous,
    source: { display: { ...previous.source.display, sourceRect } },
  };
  return isDeepStrictEqual(movedPlan, next) ? sourceRect : null;
}

export function isInside(inner: Rect, outer: Rect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

function computeGeometry(input: CapturePlanInput, globalRect: Rect): FrameGeometry {
  const { contentRect, display, resolutionLimit } = input;
  return computeEncodedGeometry({
    windowSize: { width: contentRect.width, height: contentRect.height },
    captureRect: toRelativeRect(globalRect, contentRect),
    nativePixelsPerPoint: display.pixelsPerPoint,
    resolutionLimit,
  });
}

function sortNumbers(numbers: number[]): number[] {
  return numbers.toSorted((first, second) => first - second);
}
