import type { Point } from '@remote-mac/protocol';
import MousePointer2 from 'lucide-react-native/icons/mouse-pointer-2';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useColors } from '../../../ui/theme';
import type { ViewHandle } from './use-view-transform';

const POINTER_SIZE = 28;
/** The arrow's tip is at (4, 4) on the icon's 24-unit grid. */
const TIP_OFFSET = (POINTER_SIZE * 4) / 24;

interface Props {
  view: ViewHandle;
  /** A window point. */
  pointer: SharedValue<Point>;
}

export function TrackpadPointer({ view, pointer }: Props) {
  const colors = useColors();
  const { drawnTransform } = view;
  const placement = useAnimatedStyle(() => {
    const drawn = drawnTransform.get();
    return {
      transform: [
        { translateX: pointer.get().x * drawn.scale + drawn.x },
        { translateY: pointer.get().y * drawn.scale + drawn.y },
      ],
    };
  });
  return (
    <Animated.View testID="trackpad-pointer" aria-hidden style={[styles.pointer, placement]}>
      <MousePointer2
        size={POINTER_SIZE}
        color={colors.text}
        fill={colors.black}
        strokeWidth={1.5}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pointer: { position: 'absolute', top: -TIP_OFFSET, left: -TIP_OFFSET, pointerEvents: 'none' },
});
