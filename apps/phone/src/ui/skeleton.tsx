import { spacing } from '@remote-mac/theme';
import { useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from './theme';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.5;

/** A pulsing placeholder. Reanimated keeps it still under Reduce Motion. */
export function Skeleton({ style }: { style: StyleProp<ViewStyle> }) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      style={[{ backgroundColor: colors.fill, borderRadius: spacing.sm }, style, pulseStyle]}
    />
  );
}
