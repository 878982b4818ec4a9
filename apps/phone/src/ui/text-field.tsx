import { fontSizes, radii, sizes, spacing } from '@remote-mac/theme';
import type { Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MAX_FONT_SCALE, Text } from './text';
import { FONT_FAMILIES, useColors, useScheme } from './theme';
import { useAnnouncement } from './use-announcement';

interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

interface FieldProps extends InputProps {
  label: string;
  hint?: string;
  /** Replaces `hint`. */
  error?: string;
}

/** A TextInput with the theme's font and colors, and no box. */
export function ThemedTextInput({ style, ...inputProps }: InputProps) {
  const colors = useColors();
  return (
    <TextInput
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

export function TextField({ label, hint, error, style, ...inputProps }: FieldProps) {
  const colors = useColors();
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="caption" color="textSecondary" style={styles.note}>
        {label}
      </Text>
      <ThemedTextInput
        aria-label={label}
        {...inputProps}
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor: error ? colors.danger : colors.accent },
          style,
        ]}
      />
      {note !== undefined && (
        <Text variant="secondary" color={error ? 'danger' : 'textSecondary'} style={styles.note}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.regular, fontSize: fontSizes.body },
  field: { gap: spacing.sm, paddingTop: spacing.sm },
  box: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1.5,
    borderRadius: radii.control,
  },
  note: { paddingHorizontal: spacing.xs },
});
