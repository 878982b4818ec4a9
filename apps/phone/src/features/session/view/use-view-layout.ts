import {
  clampNumber,
  computeContainScale,
  computeContentRect,
  computeScale,
  computeScaleRange,
  computeViewBounds,
  type Obstruction,
  type ScaleRange,
  type Session,
  type ViewLayout,
} from '@remote-mac/client';
import type { Size } from '@remote-mac/protocol';
import { useEffect, useMemo } from 'react';
import { useSnapshot } from 'valtio';

const SCALE_TOLERANCE = 1e-6;

export interface ZoomableLayout extends ViewLayout {
  /** The scale at zoom 1. */
  layoutScale: number;
  scaleRange: ScaleRange;
}

/** The result, and its `bounds`, keep their identity until one of their numbers changes. */
export function useViewLayout(
  session: Session,
  viewportSize: Size,
  { keyboardHeight, controlsHeight }: Obstruction,
): ZoomableLayout {
  const { geometry, view, window } = useSnapshot(session.state);
  const { layoutMode, zoom } = view;
  const { isSimulator } = window;
  const { width: windowWidth, height: windowHeight } = geometry?.windowSize ?? viewportSize;
  const { x, y, width, height } = geometry
    ? computeContentRect(geometry)
    : { x: 0, y: 0, ...viewportSize };

  const windowSize = useMemo(
    () => ({ width: windowWidth, height: windowHeight }),
    [windowWidth, windowHeight],
  );
  const bounds = useMemo(() => {
    const obstruction = { keyboardHeight, controlsHeight };
    return computeViewBounds(viewportSize, windowSize, { x, y, width, height }, obstruction);
  }, [viewportSize, windowSize, x, y, width, height, keyboardHeight, controlsHeight]);

  const isKeyboardOpen = keyboardHeight !== null;
  const layout = useMemo(() => {
    // A simulator receives every gesture, so all of its screen has to be in view.
    const layoutScale = isSimulator
      ? computeContainScale(viewportSize, windowSize)
      : computeScale(layoutMode, viewportSize, windowSize);
    const scaleRange = computeScaleRange(layoutScale, bounds);
    const scale = clampNumber(layoutScale * zoom, scaleRange.minimum, scaleRange.maximum);
    return { windowSize, bounds, scale, isKeyboardOpen, layoutScale, scaleRange };
  }, [viewportSize, windowSize, bounds, layoutMode, zoom, isSimulator, isKeyboardOpen]);

  // The video's resolution follows the session's zoom, so that has to be the zoom on screen.
  const isZoomOutOfRange =
    geometry !== null && Math.abs(layout.scale - layout.layoutScale * zoom) > SCALE_TOLERANCE;
  useEffect(() => {
    if (isZoomOutOfRange) session.setView({ layoutMode, zoom: layout.scale / layout.layoutScale });
  }, [session, isZoomOutOfRange, layoutMode, layout]);

  return layout;
}
