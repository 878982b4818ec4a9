import { opacities, radii, sizes } from '@remote-mac/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress(): void;
  variant?: 'surface' | 'plain';
  color?: ColorName;
  /** Whether the panel that this button toggles is open. Omit it for a one-time action. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = 'surface',
  color = 'text',
  isSelected,
  isDisabled = false,
}: Props) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'surface' && { backgroundColor: colors.surface },
        isSelected && { backgroundColor: colors.accent },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={22} color={isSelected ? colors.onAccent : colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: opacities.disabled },
});
