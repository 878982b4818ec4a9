import {
  createTouchInput,
  type GestureOutput,
  type InputComposer,
  type Session,
  type TouchInput,
  type TouchInputMode,
} from '@remote-mac/client';
import type { Point } from '@remote-mac/protocol';
import { useEffect, useMemo, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useServices } from '../../../contexts';
import type { FeedbackHandle } from './use-gesture-feedback';
import type { ViewHandle } from './use-view-transform';

interface Options {
  session: Session;
  composer: InputComposer;
  view: ViewHandle;
  feedback: FeedbackHandle;
  /** Null until the first frame has placed the window. */
  mode: TouchInputMode | null;
}

/** Connects the recognizer for `mode` to the host, the feedback ring and the trackpad's pointer. */
export function useTouchInput({ session, composer, view, feedback, mode }: Options) {
  const { clock } = useServices();
  const pointer = useSharedValue<Point>({ x: 0, y: 0 });
  const recognizer = useRef<TouchInput>(null);

  useEffect(() => {
    if (mode === null) return;
    const { planner, transform, moveView } = view;
    const output: GestureOutput = {
      sendInput(message) {
        if (message.t === 'input' && message.kind !== 'move') planner.recordPress(message);
        composer.sendGesture(message);
      },
      showFeedback: feedback.showGesture,
      movePointer(windowPoint) {
        pointer.set(windowPoint);
        moveView(planner.followPointer(transform.get(), windowPoint), false);
      },
    };
    const center = planner.findCenter(transform.get());
    pointer.set(center);
    const touchInput = createTouchInput(mode, clock, output, center);
    recognizer.current = touchInput;
    const unsubscribe = session.subscribeToEvents((event) => {
      if (event.type === 'inputReset') touchInput.cancelGesture();
    });
    return () => {
      unsubscribe();
      touchInput.cancelGesture();
    };
  }, [session, composer, view, feedback, mode, clock, pointer]);

  const touchInput = useMemo<TouchInput>(
    () => ({
      handleSample: (sample) => recognizer.current?.handleSample(sample),
      cancelGesture: () => recognizer.current?.cancelGesture(),
    }),
    [],
  );
  return { touchInput, pointer };
}
