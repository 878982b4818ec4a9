import { radii, spacing } from '@remote-mac/theme';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useColors, type ColorName } from './theme';

export interface Status {
  label: string;
  color: ColorName;
}

interface Props extends Status {
  detail?: string;
}

export function StatusLabel({ label, color, detail }: Props) {
  const colors = useColors();
  return (
    <View style={styles.status}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <Text variant="secondary" color="textSecondary" numberOfLines={2} style={styles.text}>
        <Text variant="caption" color={color}>
          {label}
        </Text>
        {detail !== undefined && ` · ${detail}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  text: { flexShrink: 1 },
});
