import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { useColors, type ColorName } from './theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

/** The alpha digits that make a `#RRGGBB` color its own tint. */
const TINT_ALPHA = '22';

export function IconTile({ icon: Icon, color = 'accent', size = 48 }: Props) {
  const colors = useColors();
  const backgroundColor = color === 'accent' ? colors.accentTint : colors[color] + TINT_ALPHA;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon size={size / 2} color={colors[color]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
