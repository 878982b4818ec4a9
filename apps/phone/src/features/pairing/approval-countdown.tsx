import { APPROVAL_TIMEOUT_MS } from '@remote-mac/protocol';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';

import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { useCurrentTime } from '../../use-current-time';

const UPDATE_INTERVAL_MS = 250;
const RADIUS = 47;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export function ApprovalCountdown({ deadlineEpochMs }: { deadlineEpochMs: number }) {
  const colors = useColors();
  const size = useIsShortScreen() ? 100 : 132;
  const remainingMs = Math.max(0, deadlineEpochMs - useCurrentTime(UPDATE_INTERVAL_MS));
  const remainingSeconds = Math.ceil(remainingMs / 1000);
  const unit = remainingSeconds === 1 ? 'second' : 'seconds';
  return (
    <View
      accessible
      role="timer"
      aria-label={`${remainingSeconds} ${unit} left`}
      style={[styles.countdown, { width: size, height: size }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <G fill="none" strokeWidth={6} transform="rotate(-90 50 50)">
          <Circle cx={50} cy={50} r={RADIUS} stroke={colors.separator} />
          <Circle
            cx={50}
            cy={50}
            r={RADIUS}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / APPROVAL_TIMEOUT_MS)}
          />
        </G>
      </Svg>
      <Text variant="title" isTabular>
        {remainingSeconds}
      </Text>
      <Text variant="secondary" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {unit}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ countdown: { alignItems: 'center', justifyContent: 'center' } });
