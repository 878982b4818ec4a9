import { useIsFocused } from '@react-navigation/native';
import { radii, spacing } from '@remote-mac/theme';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useServices } from '../../contexts';
import { useRootNavigation } from '../../navigation/routes';
import type { ScannerProps } from '../../services';
import { Button } from '../../ui/button';
import { Message } from '../../ui/message';
import { ScreenBody } from '../../ui/screen-body';
import { useColors } from '../../ui/theme';
import { useIsShortScreen } from '../../ui/use-is-short-screen';
import { useAppState } from '../../use-app-state';
import { PairFrame } from './pair-frame';

const MAX_FRAME_SIZE = 256;
const FRAME_HEIGHT_RATIO = 0.36;
const CORNERS_PATH =
  'M1 22V12A11 11 0 0 1 12 1h10M78 1h10a11 11 0 0 1 11 11v10M99 78v10a11 11 0 0 1-11 11H78M22 99H12A11 11 0 0 1 1 88V78';

export function Viewfinder(scannerProps: Pick<ScannerProps, 'onScan' | 'onUnavailable'>) {
  const { Scanner } = useServices().camera;
  const navigation = useRootNavigation();
  const colors = useColors();
  const isFocused = useIsFocused();
  const isInForeground = useAppState() !== 'background';
  const isShortScreen = useIsShortScreen();
  const frameSize = Math.min(MAX_FRAME_SIZE, useWindowDimensions().height * FRAME_HEIGHT_RATIO);

  const corners = (
    <Svg width={frameSize} height={frameSize} viewBox="0 0 100 100" aria-hidden>
      <Path
        d={CORNERS_PATH}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
    </Svg>
  );
  const setupButton = (
    <Button
      label="Set up the companion app"
      variant="plain"
      onPress={() => navigation.navigate('Setup')}
    />
  );

  return (
    <View style={[styles.container, { backgroundColor: colors.background }]}>
      <Scanner
        {...scannerProps}
        isActive={isFocused && isInForeground}
        style={StyleSheet.absoluteFill}
      />
      <GradientScrim />
      <PairFrame isTransparent>
        <ScreenBody isCentered actions={!isShortScreen && setupButton}>
          <View style={styles.centered}>{corners}</View>
          <View style={[styles.caption, { backgroundColor: colors.floatingSurface }]}>
            <Message
              title="Scan the code on your desktop"
              message="In the companion, choose Pair a phone."
            />
          </View>
        </ScreenBody>
      </PairFrame>
    </View>
  );
}

/** Darkens the camera's picture behind the header and the button, so that they are readable on a bright scene. */
function GradientScrim() {
  const { background } = useColors();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <LinearGradient id="scrim" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0.1} stopColor={background} stopOpacity={0.8} />
          <Stop offset={0.3} stopColor={background} stopOpacity={0.1} />
          <Stop offset={0.7} stopColor={background} stopOpacity={0.1} />
          <Stop offset={0.88} stopColor={background} stopOpacity={0.88} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#scrim)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  centered: { alignItems: 'center' },
  caption: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.card,
  },
});
