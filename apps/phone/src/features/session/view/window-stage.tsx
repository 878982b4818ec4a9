import {
  overflowsViewport,
  type InputComposer,
  type Obstruction,
  type Session,
  type TouchSample,
} from '@remote-mac/client';
import type { Size } from '@remote-mac/protocol';
import { spacing } from '@remote-mac/theme';
import { useCallback } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSnapshot } from 'valtio';

import { useClient } from '../../../contexts';
import { FeedbackRing } from './feedback-ring';
import { LatencyPill } from './latency-pill';
import { Minimap } from './minimap';
import { TrackpadPointer } from './trackpad-pointer';
import { useGestureFeedback } from './use-gesture-feedback';
import { useTouchGesture } from './use-touch-gesture';
import { useTouchInput } from './use-touch-input';
import { useViewLayout } from './use-view-layout';
import { useViewTransform } from './use-view-transform';
import { VideoLayer } from './video-layer';
import { createActionMessage, WINDOW_ACTIONS } from './window-actions';

interface Props extends Obstruction {
  session: Session;
  composer: InputComposer;
  viewportSize: Size;
}

/** The live window, and everything that is drawn in its coordinates. */
export function WindowStage({ session, composer, viewportSize, ...obstruction }: Props) {
  const { window, geometry } = useSnapshot(session.state);
  const { pointerMode, showLatency } = useSnapshot(useClient().settings.state);
  const inputMode = window.isSimulator ? 'simulator' : pointerMode;
  const mode = geometry ? inputMode : null;
  const canZoom = !window.isSimulator;

  const layout = useViewLayout(session, viewportSize, obstruction);
  const view = useViewTransform(layout);
  const feedback = useGestureFeedback();
  const { touchInput, pointer } = useTouchInput({ session, composer, view, feedback, mode });

  const onSample = useCallback(
    (sample: TouchSample) => {
      touchInput.handleSample(sample);
      const { pair, transform } = sample;
      if (canZoom && pair?.kind === 'pinch') feedback.showZoom(pair.center, transform.scale);
    },
    [touchInput, feedback, canZoom],
  );
  const { layoutScale, bounds } = layout;
  const onZoomEnd = useCallback(
    (scale: number) => session.setView({ ...session.state.view, zoom: scale / layoutScale }),
    [session, layoutScale],
  );
  const onCancel = touchInput.cancelGesture;
  const gesture = useTouchGesture({ view, layout, canZoom, onSample, onCancel, onZoomEnd });

  function runWindowAction({ nativeEvent }: AccessibilityActionEvent) {
    const point =
      mode === 'trackpad' ? pointer.get() : view.planner.findCenter(view.transform.get());
    const message = createActionMessage(nativeEvent.actionName, point);
    if (message) composer.sendGesture(message);
  }

  // An open menu does not count, because the view zooms out to show it.
  const visibleSize = layout.isKeyboardOpen ? bounds.visibleSize : viewportSize;
  const hasMinimap = overflowsViewport(layout.scale, visibleSize, layout.windowSize);

  return (
    <>
      <VideoLayer session={session} view={view} viewportSize={viewportSize} />
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          accessible
          role="img"
          aria-label={`Live view of ${window.appName}`}
          accessibilityActions={WINDOW_ACTIONS}
          onAccessibilityAction={runWindowAction}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      <FeedbackRing feedback={feedback} viewportWidth={viewportSize.width} />
      {mode === 'trackpad' && <TrackpadPointer view={view} pointer={pointer} />}
      <View style={styles.corner}>
        {showLatency && <LatencyPill session={session} />}
        {hasMinimap && <Minimap view={view} bounds={bounds} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    top: 2,
    right: spacing.sm,
    alignItems: 'flex-end',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
