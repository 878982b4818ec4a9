import {
  computeContainScale,
  computeMinimapThumb,
  panToMinimapPoint,
  type ViewBounds,
} from '@remote-mac/client';
import type { Point } from '@remote-mac/protocol';
import { radii, sizes, spacing } from '@remote-mac/theme';
import { useMemo } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useColors } from '../../../ui/theme';
import { FloatingSurface } from '../floating-surface';
import type { ViewHandle } from './use-view-transform';

const MAX_MAP_SIZE = { width: 88, height: 72 };
const PAN_ACTIONS = [
  { name: 'panLeft', label: 'Move view left', x: -1, y: 0 },
  { name: 'panRight', label: 'Move view right', x: 1, y: 0 },
  { name: 'panUp', label: 'Move view up', x: 0, y: -1 },
  { name: 'panDown', label: 'Move view down', x: 0, y: 1 },
];

interface Props {
  view: ViewHandle;
  bounds: ViewBounds;
}

/** Outlines the window and the part of it on screen. Dragging on it pans the view. */
export function Minimap({ view, bounds }: Props) {
  const colors = useColors();
  const { transform, moveView } = view;
  const mapScale = computeContainScale(MAX_MAP_SIZE, bounds.contentRect);
  const mapSize = {
    width: bounds.contentRect.width * mapScale,
    height: bounds.contentRect.height * mapScale,
  };

  const gesture = useMemo(() => {
    const panView = ({ x, y }: Point) => {
      'worklet';
      moveView(panToMinimapPoint({ x, y }, transform.get().scale, bounds, mapScale), false);
    };
    return Gesture.Pan()
      .withTestId('minimap-gesture')
      .minDistance(0)
      .hitSlop(spacing.sm)
      .onBegin(panView)
      .onStart(panView)
      .onUpdate(panView);
  }, [transform, moveView, bounds, mapScale]);

  const thumbPlacement = useAnimatedStyle(() => {
    const { x, y, width, height } = computeMinimapThumb(transform.get(), bounds, mapScale);
    return { left: x, top: y, width, height };
  });

  /** Pans by half of the visible area. */
  function runPanAction({ nativeEvent }: AccessibilityActionEvent) {
    const action = PAN_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
    if (!action) return;
    const thumb = computeMinimapThumb(transform.get(), bounds, mapScale);
    const center = {
      x: thumb.x + (thumb.width * (1 + action.x)) / 2,
      y: thumb.y + (thumb.height * (1 + action.y)) / 2,
    };
    moveView(panToMinimapPoint(center, transform.get().scale, bounds, mapScale), true);
  }

  return (
    <FloatingSurface
      accessible
      role="img"
      aria-label="Minimap"
      accessibilityHint="Drag to move around the window"
      accessibilityActions={PAN_ACTIONS.map(({ name, label }) => ({ name, label }))}
      onAccessibilityAction={runPanAction}
      style={styles.frame}
    >
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={[styles.map, mapSize, { backgroundColor: colors.background }]}
        >
          <Animated.View
            style={[
              styles.thumb,
              { borderColor: colors.accent, backgroundColor: colors.selectedFill },
              thumbPlacement,
            ]}
          />
        </View>
      </GestureDetector>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  frame: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs + 2,
    borderRadius: radii.control,
  },
  map: { borderRadius: spacing.xs },
  thumb: { position: 'absolute', borderWidth: 1.5, borderRadius: spacing.xs },
});
