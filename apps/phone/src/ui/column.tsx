import { sizes, spacing } from '@remote-mac/theme';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Full width inside the screen margin on a phone, and a centered column on a wider screen. */
export function Column({ style, ...viewProps }: ViewProps) {
  return <View {...viewProps} style={[styles.column, style]} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
