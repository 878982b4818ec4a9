import type { Session } from '@remote-mac/client';
import { radii, spacing } from '@remote-mac/theme';
import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { Text } from '../../../ui/text';
import { useColors, type ColorName } from '../../../ui/theme';
import { FloatingSurface } from '../floating-surface';

const MAX_GOOD_LATENCY_MS = 100;
const MAX_FAIR_LATENCY_MS = 250;

function getLatencyColor(latencyMs: number): ColorName {
  if (latencyMs <= MAX_GOOD_LATENCY_MS) return 'success';
  return latencyMs <= MAX_FAIR_LATENCY_MS ? 'warning' : 'danger';
}

export function LatencyPill({ session }: { session: Session }) {
  const colors = useColors();
  const { latencyMs, status } = useSnapshot(session.state);
  if (latencyMs === null || status.type !== 'streaming') return null;
  return (
    <FloatingSurface
      accessible
      role="img"
      aria-label={`Latency ${latencyMs} milliseconds`}
      style={styles.pill}
    >
      <View style={[styles.dot, { backgroundColor: colors[getLatencyColor(latencyMs)] }]} />
      <Text variant="caption" isTabular maxFontSizeMultiplier={1.3}>
        {latencyMs} ms
      </Text>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.sm + 2,
    paddingVertical: 3,
    pointerEvents: 'none',
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
});
