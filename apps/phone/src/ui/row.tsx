import { sizes, spacing } from '@remote-mac/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

interface Props {
  title: string;
  description?: string;
  /** Sets the title in semibold, for a row that names an item and not an option. */
  isProminent?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** One row of a card. Wrap it in a Touchable to make it a button. */
export function Row({ title, description, isProminent = false, leading, trailing }: Props) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.labels}>
        <Text variant={isProminent ? 'label' : 'body'}>{title}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
});
