import { fontSizes } from '@remote-mac/theme';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { FONT_FAMILIES, useColors, type ColorName } from './theme';

type TextVariant = keyof typeof variantStyles;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives every digit the same width, for timers and latency. */
  isTabular?: boolean;
}

export const MAX_FONT_SCALE = 2;
/** Large styles grow less, as the platforms' own do. */
const MAX_FONT_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  heading: 1.5,
};

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        variantStyles[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create({
  title: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: fontSizes.title,
    lineHeight: 40,
    letterSpacing: -0.8,
  },
  heading: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: fontSizes.heading,
    lineHeight: 29,
    letterSpacing: -0.4,
  },
  headline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: fontSizes.body, lineHeight: 22 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: fontSizes.secondary, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.semibold, fontSize: fontSizes.secondary, lineHeight: 18 },
});

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
