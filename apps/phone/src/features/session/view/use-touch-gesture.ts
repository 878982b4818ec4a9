import {
  applyPinchStep,
  computePinchStep,
  NO_TOUCHES,
  trackTouches,
  type TouchPhase,
  type TouchSample,
  type TrackedTouch,
} from '@remote-mac/client';
import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ZoomableLayout } from './use-view-layout';
import type { ViewHandle } from './use-view-transform';

interface Options {
  view: ViewHandle;
  layout: ZoomableLayout;
  canZoom: boolean;
  onSample(sample: TouchSample): void;
  /** The system took the touches away, for example for an incoming call. */
  onCancel(): void;
  onZoomEnd(scale: number): void;
}

/** Tracks the fingers and applies a pinch on the UI thread. The callbacks run on the JS thread. */
export function useTouchGesture({ view, layout, canZoom, onSample, onCancel, onZoomEnd }: Options) {
  const touchState = useSharedValue(NO_TOUCHES);
  const { transform, moveView } = view;
  const { bounds, scaleRange } = layout;

  return useMemo(() => {
    const applyTouches = (phase: TouchPhase, changedTouches: TrackedTouch[]) => {
      'worklet';
      const previous = touchState.get();
      const next = trackTouches(previous, phase, changedTouches);
      touchState.set(next);

      const pinchStep = canZoom ? computePinchStep(previous, next) : null;
      if (pinchStep)
        moveView(applyPinchStep(transform.get(), pinchStep, scaleRange, bounds), false);
      if (canZoom && previous.pair?.kind === 'pinch' && !pinchStep) {
        scheduleOnRN(onZoomEnd, transform.get().scale);
      }
      scheduleOnRN(onSample, {
        touches: next.touches,
        pair: next.pair,
        transform: transform.get(),
        contentRect: bounds.contentRect,
      });
    };

    // It never activates, because that would cancel a press that another finger has on the key row.
    return Gesture.Manual()
      .withTestId('window-gesture')
      .onTouchesDown((event) => {
        'worklet';
        applyTouches('down', event.changedTouches);
      })
      .onTouchesMove((event) => {
        'worklet';
        applyTouches('move', event.changedTouches);
      })
      .onTouchesUp((event, manager) => {
        'worklet';
        applyTouches('up', event.changedTouches);
        if (event.numberOfTouches === 0) manager.fail();
      })
      .onTouchesCancelled(() => {
        'worklet';
        const { touches } = touchState.get();
        if (touches.length === 0) return;
        scheduleOnRN(onCancel);
        applyTouches('up', touches);
      });
  }, [touchState, transform, moveView, bounds, scaleRange, canZoom, onSample, onCancel, onZoomEnd]);
}
