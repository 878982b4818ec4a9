import type { GestureFeedback } from '@remote-mac/client';
import type { Point } from '@remote-mac/protocol';
import { durations } from '@remote-mac/theme';
import { useMemo } from 'react';
import {
  ReduceMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { proxy } from 'valtio';

import { useServices } from '../../../contexts';

const RING_VISIBLE_MS = 120;
const LABEL_VISIBLE_MS = 600;
const LABELS: Record<GestureFeedback['kind'], string | null> = {
  click: null,
  doubleClick: 'Double-click',
  tripleClick: 'Triple-click',
  rightClick: 'Right-click',
  hold: 'Move to drag',
  drag: 'Drag',
  scroll: 'Scroll',
};

export interface FeedbackHandle {
  position: SharedValue<Point>;
  opacity: SharedValue<number>;
  state: { label: string | null };
  showGesture(feedback: GestureFeedback): void;
  showZoom(position: Point, scale: number): void;
}

/** Drives `FeedbackRing`. Only a change of label renders anything. */
export function useGestureFeedback(): FeedbackHandle {
  const services = useServices();
  const position = useSharedValue({ x: 0, y: 0 });
  const opacity = useSharedValue(0);

  return useMemo(() => {
    const state = proxy<FeedbackHandle['state']>({ label: null });
    function showRing(nextPosition: Point, label: string | null) {
      state.label = label;
      position.set(nextPosition);
      opacity.set(1);
      // A fade is not motion, and skipping it would hide the ring at once.
      const fade = withTiming(0, { duration: durations.medium, reduceMotion: ReduceMotion.Never });
      opacity.set(withDelay(label ? LABEL_VISIBLE_MS : RING_VISIBLE_MS, fade, ReduceMotion.Never));
    }
    return {
      position,
      opacity,
      state,
      showGesture({ kind, position: gesturePosition }) {
        if (kind === 'rightClick' || kind === 'hold') services.playHaptic('impact');
        showRing(gesturePosition, LABELS[kind]);
      },
      showZoom: (center, scale) => showRing(center, `${Math.round(scale * 100)}%`),
    };
  }, [services, position, opacity]);
}
