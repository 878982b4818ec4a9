import type { ModifierState } from '@remote-mac/client';
import { radii, sizes, spacing } from '@remote-mac/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type PressableProps } from 'react-native';

import { Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

const MAX_NARROW_LEGEND_LENGTH = 4;

/** What is printed on a key. */
export type KeyLegend = string | LucideIcon;

interface Props extends Omit<PressableProps, 'style'> {
  legend: KeyLegend;
  state?: ModifierState;
}

export function KeyCap({ legend, state = 'off', ...pressableProps }: Props) {
  const colors = useColors();
  const isOn = state !== 'off';
  const legendColor = isOn ? 'onAccent' : 'text';
  const Icon = typeof legend === 'string' ? null : legend;
  const isWide = typeof legend === 'string' && legend.length > MAX_NARROW_LEGEND_LENGTH;
  return (
    <Touchable {...pressableProps} style={[styles.target, isWide && styles.wideTarget]}>
      <View style={[styles.cap, { backgroundColor: isOn ? colors.accent : colors.fill }]}>
        {Icon && <Icon size={17} color={colors[legendColor]} />}
        {typeof legend === 'string' && (
          <Text
            variant="caption"
            color={legendColor}
            allowFontScaling={false}
            style={styles.legend}
          >
            {legend}
          </Text>
        )}
        {state === 'locked' && <View style={[styles.lock, { backgroundColor: colors.onAccent }]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The gaps between caps belong to the targets, as on the system keyboard.
  target: {
    flex: 1,
    height: sizes.touchTarget + spacing.xs,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
  },
  wideTarget: { flex: 1.5 },
  cap: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: spacing.sm },
  legend: { fontSize: 12 },
  lock: { position: 'absolute', bottom: 4, width: 12, height: 2, borderRadius: radii.pill },
});
