import { radii, sizes, spacing } from '@remote-mac/theme';
import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View, type TextInputProps } from 'react-native';

import { IconButton } from './icon-button';
import { ThemedTextInput } from './text-field';
import { useColors } from './theme';

interface Props extends Omit<TextInputProps, 'style'> {
  value: string;
  onChangeText(text: string): void;
  /** Also the accessibility label. */
  placeholder: string;
}

export function SearchField(props: Props) {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.fill }]}>
      <Search size={20} color={colors.textSecondary} />
      <ThemedTextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          variant="plain"
          color="textSecondary"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.pill,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
});
