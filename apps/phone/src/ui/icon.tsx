import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors, type ColorName } from './theme';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
}

/** A row's icon, in a theme color. */
export function Icon({ icon: Glyph, color = 'textSecondary' }: Props) {
  return (
    <View aria-hidden>
      <Glyph size={20} color={useColors()[color]} />
    </View>
  );
}
