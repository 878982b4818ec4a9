import { opacities, radii, sizes, spacing } from '@remote-mac/theme';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Spinner } from './spinner';
import { Text } from './text';
import { useColors, type ColorName } from './theme';
import { Touchable } from './touchable';

type ButtonVariant = 'primary' | 'tinted' | 'plain' | 'destructive';

interface Props {
  label: string;
  onPress(): void;
  icon?: LucideIcon;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const COLORS_BY_VARIANT: Record<ButtonVariant, { content: ColorName; background?: ColorName }> = {
  primary: { content: 'onAccent', background: 'accent' },
  tinted: { content: 'accent', background: 'accentTint' },
  plain: { content: 'accent' },
  destructive: { content: 'danger', background: 'surface' },
};

export function Button({
  label,
  onPress,
  icon: Icon,
  variant = 'primary',
  size = 'large',
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: Props) {
  const colors = useColors();
  const { content, background } = COLORS_BY_VARIANT[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.pill,
          isLarge ? styles.largePill : styles.smallPill,
          background ? { backgroundColor: colors[background] } : styles.plainPill,
        ]}
      >
        {isBusy && <Spinner color={content} />}
        {!isBusy && Icon && <Icon size={isLarge ? 20 : 16} color={colors[content]} />}
        <Text
          variant={isLarge ? 'headline' : 'label'}
          color={content}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: opacities.disabled },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
  },
  largePill: { minHeight: sizes.button, paddingVertical: spacing.sm },
  smallPill: { minHeight: 36, paddingVertical: spacing.xs },
  plainPill: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
