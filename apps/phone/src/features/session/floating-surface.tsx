import { radii } from '@remote-mac/theme';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useColors } from '../../ui/theme';

interface Props extends ViewProps {
  shape?: 'pill' | 'card';
}

/** The background of everything that floats over the video. */
export function FloatingSurface({ shape = 'pill', style, ...viewProps }: Props) {
  const colors = useColors();
  const appearance = {
    backgroundColor: shape === 'pill' ? colors.floatingSurface : colors.surface,
    borderColor: colors.floatingBorder,
    borderRadius: radii[shape],
    boxShadow: `0 4px 16px ${colors.shadow}`,
  };
  return <View {...viewProps} style={[styles.surface, appearance, style]} />;
}

const styles = StyleSheet.create({ surface: { borderWidth: 1, borderCurve: 'continuous' } });
