import {
  clampTransform,
  ViewPlanner,
  type ViewLayout,
  type ViewTransform,
} from '@remote-mac/client';
import { durations } from '@remote-mac/theme';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

/** `ViewTransform` as plain numbers, which Reanimated can interpolate. */
type DrawnTransform = { scale: number; x: number; y: number };

export interface ViewHandle {
  planner: ViewPlanner;
  /** Where the view is, or is animating to. Touches are mapped with it. */
  transform: SharedValue<ViewTransform>;
  drawnTransform: SharedValue<DrawnTransform>;
  /** A worklet. */
  moveView(transform: ViewTransform, isAnimated: boolean): void;
}

/** Holds the zoom and pan on the UI thread, and moves the view when `layout` changes. */
export function useViewTransform(layout: ViewLayout): ViewHandle {
  const initial = clampTransform({ scale: layout.scale, offset: { x: 0, y: 0 } }, layout.bounds);
  const transform = useSharedValue(initial);
  const drawnTransform = useSharedValue({ scale: initial.scale, ...initial.offset });
  const [planner] = useState(() => new ViewPlanner(layout));

  const view = useMemo(() => {
    const duration = durations.medium;
    const moveView = (next: ViewTransform, isAnimated: boolean) => {
      'worklet';
      const drawn = { scale: next.scale, x: next.offset.x, y: next.offset.y };
      transform.set(next);
      drawnTransform.set(isAnimated ? withTiming(drawn, { duration }) : drawn);
    };
    return { planner, transform, drawnTransform, moveView };
  }, [planner, transform, drawnTransform]);

  const drawnWindowSize = useRef(layout.windowSize);
  useEffect(() => {
    // A resized window is a new picture, with nothing to animate from.
    const isAnimated = drawnWindowSize.current === layout.windowSize;
    drawnWindowSize.current = layout.windowSize;
    view.moveView(view.planner.planTransform(view.transform.get(), layout), isAnimated);
  }, [view, layout]);

  return view;
}
