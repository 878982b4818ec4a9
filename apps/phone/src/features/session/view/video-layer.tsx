import type { Session } from '@remote-mac/client';
import type { Size } from '@remote-mac/protocol';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSnapshot } from 'valtio';

import { useVideoDecoder } from './use-video-decoder';
import type { ViewHandle } from './use-view-transform';

interface Props {
  session: Session;
  view: ViewHandle;
  viewportSize: Size;
}

/**
 * The surface always has the viewport's size, and a transform stretches it over the frame's capture
 * rectangle. Zooming and a change of resolution therefore need no native layout.
 */
export function VideoLayer({ session, view, viewportSize }: Props) {
  const decoder = useVideoDecoder(session, viewportSize);
  const { geometry } = useSnapshot(session.state);
  const { x, y, width, height } = geometry?.captureRect ?? { x: 0, y: 0, ...viewportSize };
  const { drawnTransform } = view;

  const placement = useAnimatedStyle(() => {
    const drawn = drawnTransform.get();
    return {
      transform: [
        { translateX: drawn.x + (x + width / 2) * drawn.scale - viewportSize.width / 2 },
        { translateY: drawn.y + (y + height / 2) * drawn.scale - viewportSize.height / 2 },
        { scaleX: (width * drawn.scale) / viewportSize.width },
        { scaleY: (height * drawn.scale) / viewportSize.height },
      ],
    };
  });

  return (
    <Animated.View testID="video-layer" style={[StyleSheet.absoluteFill, styles.layer, placement]}>
      {decoder && <decoder.View style={StyleSheet.absoluteFill} />}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
