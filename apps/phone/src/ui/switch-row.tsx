import { durations, radii } from '@remote-mac/theme';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '../contexts';
import { Row } from './row';
import { useColors } from './theme';
import { Touchable } from './touchable';

interface Props {
  title: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
}

const TRACK_WIDTH = 50;
const TRACK_PADDING = 2;
const THUMB_SIZE = 26;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The whole row is the switch, so it is one touch target and one stop for a screen reader. */
export function SwitchRow({ title, description, value, onChange }: Props) {
  const services = useServices();

  function toggleValue() {
    services.playHaptic('selection');
    onChange(!value);
  }

  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={description}
      onPress={toggleValue}
    >
      <Row title={title} description={description} trailing={<SwitchIndicator isOn={value} />} />
    </Touchable>
  );
}

function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const colors = useColors();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.short }) }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.switchTrack }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: colors.switchThumb }, thumbPosition]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: TRACK_WIDTH, padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill },
});
