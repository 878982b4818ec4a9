import { splitTitle, type MenuMatch } from '@remote-mac/client';
import { opacities, sizes, spacing } from '@remote-mac/theme';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { FONT_FAMILIES, useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { formatMenuPath } from './palette-rows';

interface Props {
  match: MenuMatch;
  hasPath: boolean;
  isRunning: boolean;
  onPress(): void;
}

export function CommandRow({ match, hasPath, isRunning, onPress }: Props) {
  const colors = useColors();
  const { title, path, shortcut, enabled, checked } = match.item;
  const label = [title, checked && 'checked', path.join(', '), shortcut].filter(Boolean).join(', ');
  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      disabled={!enabled}
      onPress={onPress}
      style={[styles.row, !enabled && styles.disabled]}
    >
      <View style={styles.labels}>
        <Text style={styles.title}>
          {splitTitle(match).map(({ text, isMatch }, index) => (
            <Text key={index} color={isMatch && enabled ? 'accent' : 'text'} style={styles.title}>
              {text}
            </Text>
          ))}
        </Text>
        {hasPath && (
          <Text variant="secondary" color="textSecondary" numberOfLines={1}>
            {formatMenuPath(path)}
          </Text>
        )}
      </View>
      {isRunning && <Spinner />}
      {checked && <Check size={18} color={colors.accent} />}
      {shortcut !== null && (
        <View style={[styles.shortcut, { backgroundColor: colors.fill }]}>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {shortcut}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  disabled: { opacity: opacities.disabled },
  labels: { flex: 1 },
  title: { fontFamily: FONT_FAMILIES.medium },
  shortcut: { paddingHorizontal: spacing.sm, paddingVertical: 3, borderRadius: spacing.sm },
});
