import { clampNumber } from '@remote-mac/client';
import type { Point, Size } from '@remote-mac/protocol';
import { sizes, spacing } from '@remote-mac/theme';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { IconButton } from '../../../ui/icon-button';
import { FloatingSurface } from '../floating-surface';

const MARGIN = spacing.sm;
const HANDLE_SIZE = sizes.touchTarget + 2;

interface Props {
  /** The area within which the handle moves. */
  areaSize: Size;
  /** From 0 to 1 on each axis, so that the handle keeps its relative position when the area changes. */
  position: SharedValue<Point>;
  onExpand(): void;
}

/** The collapsed toolbar. It can be dragged off whatever it covers. */
export function ToolbarHandle({ areaSize, position, onExpand }: Props) {
  const travelX = Math.max(1, areaSize.width - HANDLE_SIZE - 2 * MARGIN);
  const travelY = Math.max(1, areaSize.height - HANDLE_SIZE - 2 * MARGIN);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('handle-gesture')
        .onChange(({ changeX, changeY }) => {
          'worklet';
          const { x, y } = position.get();
          position.set({
            x: clampNumber(x + changeX / travelX, 0, 1),
            y: clampNumber(y + changeY / travelY, 0, 1),
          });
        }),
    [position, travelX, travelY],
  );
  const placement = useAnimatedStyle(() => ({
    left: MARGIN + position.get().x * travelX,
    top: MARGIN + position.get().y * travelY,
  }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View testID="toolbar-handle" style={[styles.handle, placement]}>
        <FloatingSurface>
          <IconButton variant="plain" icon={ChevronUp} label="Show toolbar" onPress={onExpand} />
        </FloatingSurface>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ handle: { position: 'absolute' } });
