import type { Point, Rect, Size } from '@remote-mac/protocol';

import { exceedsWindow } from './content-rect';
import { revealOverflow, revealPoint } from './reveal';
import { computeVisibleRect, type ViewBounds, type ViewTransform } from './view-transform';
import { rescaleTransform } from './zoom';

export interface ViewLayout {
  windowSize: Size;
  bounds: ViewBounds;
  /** The layout mode's scale times the user's zoom. */
  scale: number;
  isKeyboardOpen: boolean;
}

export interface Obstruction {
  /** The height of the keyboard within the viewport, or null while the user is not typing. */
  keyboardHeight: number | null;
  /** The toolbar and the key row. */
  controlsHeight: number;
}

/** The controls float over the window, except while they could hide the caret or an open menu. */
export function computeViewBounds(
  viewportSize: Size,
  windowSize: Size,
  contentRect: Rect,
  { keyboardHeight, controlsHeight }: Obstruction,
): ViewBounds {
  const avoidsControls = keyboardHeight !== null || exceedsWindow(contentRect, windowSize);
  const hiddenHeight = avoidsControls ? (keyboardHeight ?? 0) + controlsHeight : 0;
  const height = Math.max(1, viewportSize.height - hiddenHeight);
  return { visibleSize: { width: viewportSize.width, height }, contentRect };
}

/** Decides where the view moves when the layout, the window, a menu or the keyboard changes. */
export class ViewPlanner {
  private lastPress: Point | null = null;
  /** Restored when the menu or dialog that extends past the window closes. */
  private transformBeforeOverflow: ViewTransform | null = null;

  constructor(private layout: ViewLayout) {}

  recordPress(windowPoint: Point): void {
    this.lastPress = windowPoint;
  }

  planTransform(transform: ViewTransform, layout: ViewLayout): ViewTransform {
    const previousLayout = this.layout;
    this.layout = layout;
    const { windowSize, bounds, scale } = layout;

    if (exceedsWindow(bounds.contentRect, windowSize)) {
      const didUserZoom = scale !== previousLayout.scale && bounds === previousLayout.bounds;
      if (didUserZoom) {
        this.transformBeforeOverflow = null;
        return rescaleTransform(transform, scale, bounds);
      }
      this.transformBeforeOverflow ??= transform;
      const baseTransform = rescaleTransform(this.transformBeforeOverflow, scale, bounds);
      return revealOverflow(baseTransform, windowSize, bounds);
    }

    const nextTransform = rescaleTransform(
      this.transformBeforeOverflow ?? transform,
      scale,
      bounds,
    );
    this.transformBeforeOverflow = null;
    if (windowSize.width !== previousLayout.windowSize.width) this.lastPress = null;
    if (!layout.isKeyboardOpen || bounds === previousLayout.bounds) return nextTransform;

    const visibleRect = computeVisibleRect(nextTransform, bounds);
    const bottomEdge = { x: visibleRect.x + visibleRect.width / 2, y: windowSize.height };
    return revealPoint(nextTransform, this.lastPress ?? bottomEdge, bounds);
  }

  /** Pans so that the trackpad's pointer stays on screen. */
  followPointer(transform: ViewTransform, windowPoint: Point): ViewTransform {
    return revealPoint(transform, windowPoint, this.layout.bounds);
  }

  /** The window point in the middle of the visible area. */
  findCenter(transform: ViewTransform): Point {
    const { x, y, width, height } = computeVisibleRect(transform, this.layout.bounds);
    return { x: x + width / 2, y: y + height / 2 };
  }
}
