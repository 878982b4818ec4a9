import { clampNumber } from '@remote-mac/client';
import { radii, spacing } from '@remote-mac/theme';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSnapshot } from 'valtio';

import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { FloatingSurface } from '../floating-surface';
import type { FeedbackHandle } from './use-gesture-feedback';

const RING_SIZE = 52;
const LABEL_WIDTH = 140;
const LABEL_HEIGHT = 30;
/** From the ring's center to the label's, so that the finger does not cover the label. */
const LABEL_DISTANCE = 52;

interface Props {
  feedback: FeedbackHandle;
  viewportWidth: number;
}

/** Marks where a gesture acted, and names it. */
export function FeedbackRing({ feedback, viewportWidth }: Props) {
  const colors = useColors();
  const { label } = useSnapshot(feedback.state);
  const { position, opacity } = feedback;

  const ringPlacement = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: position.get().x }, { translateY: position.get().y }],
  }));
  const labelPlacement = useAnimatedStyle(() => {
    const { x, y } = position.get();
    const isLabelAbove = y > LABEL_DISTANCE + LABEL_HEIGHT;
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: clampNumber(x - LABEL_WIDTH / 2, 0, viewportWidth - LABEL_WIDTH) },
        { translateY: isLabelAbove ? y - LABEL_DISTANCE : y + LABEL_DISTANCE },
      ],
    };
  });

  return (
    <View testID="gesture-feedback" aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Animated.View style={[styles.ring, { borderColor: colors.accent }, ringPlacement]}>
        <View style={[styles.ringFill, { backgroundColor: colors.accent }]} />
      </Animated.View>
      <Animated.View style={[styles.labelAnchor, labelPlacement]}>
        {label !== null && (
          <FloatingSurface style={styles.label}>
            <Text variant="caption" isTabular maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </FloatingSurface>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
  ring: {
    position: 'absolute',
    top: -RING_SIZE / 2,
    left: -RING_SIZE / 2,
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 2.5,
    borderRadius: radii.pill,
  },
  ringFill: { flex: 1, borderRadius: radii.pill, opacity: 0.22 },
  labelAnchor: {
    position: 'absolute',
    top: -LABEL_HEIGHT / 2,
    left: 0,
    width: LABEL_WIDTH,
    alignItems: 'center',
  },
  label: { height: LABEL_HEIGHT, justifyContent: 'center', paddingHorizontal: spacing.md },
});
