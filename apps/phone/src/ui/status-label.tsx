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
    <View style={styles.line}>
      <View style={styles.status}>
        <View style={[styles.dot, { backgroundColor: colors[color] }]} />
        <Text variant="caption" color={color} style={styles.text}>
          {label}
        </Text>
      </View>
      {detail !== undefined && (
        <Text variant="secondary" color="textSecondary" numberOfLines={1} style={styles.text}>
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  status: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 6 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.pill },
  text: { flexShrink: 1 },
});
