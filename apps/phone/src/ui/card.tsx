import { radii } from '@remote-mac/theme';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from './theme';

export function Card({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

export function Separator() {
  return <View style={[styles.separator, { backgroundColor: useColors().separator }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderCurve: 'continuous', overflow: 'hidden' },
  separator: { height: 1 },
});
