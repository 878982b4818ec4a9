import { sizes, spacing } from '@remote-mac/theme';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useIsShortScreen } from './use-is-short-screen';

/** Full width inside the screen margin on a phone, and a centered column on a tablet. */
export function Column({ style, ...viewProps }: ViewProps) {
  const maxWidth = useIsShortScreen() ? '100%' : sizes.column;
  return <View {...viewProps} style={[styles.column, { maxWidth }, style]} />;
}

const styles = StyleSheet.create({
  column: {
    width: '100%',
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
