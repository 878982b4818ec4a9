import type { MenuItem } from '@remote-mac/protocol';
import { radii, spacing } from '@remote-mac/theme';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { Separator } from '../../ui/card';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CommandRow } from './command-row';
import type { PaletteRow } from './palette-rows';

interface Props {
  rows: PaletteRow[];
  runningId: string | null;
  onOpenMenu(title: string): void;
  onRunCommand(item: MenuItem): void;
}

function isCardRow(row: PaletteRow | undefined): boolean {
  return row !== undefined && row.type !== 'heading';
}

/** The rows between two headings are drawn as one card. */
export function PaletteList({ rows, runningId, onOpenMenu, onRunCommand }: Props) {
  const colors = useColors();

  function renderRow({ item: row, index }: ListRenderItemInfo<PaletteRow>) {
    if (row.type === 'heading') {
      const headingStyle = [styles.heading, index > 0 && styles.laterHeading];
      return (
        <Text role="heading" variant="caption" color="textSecondary" style={headingStyle}>
          {row.title}
        </Text>
      );
    }
    const isFirst = !isCardRow(rows[index - 1]);
    const isLast = !isCardRow(rows[index + 1]);
    return (
      <View
        style={[
          { backgroundColor: colors.surface },
          isFirst && styles.first,
          isLast && styles.last,
        ]}
      >
        {row.type === 'command' ? (
          <CommandRow
            match={row.match}
            hasPath={row.hasPath}
            isRunning={row.match.item.id === runningId}
            onPress={() => onRunCommand(row.match.item)}
          />
        ) : (
          <Touchable aria-label={`${row.title} menu`} onPress={() => onOpenMenu(row.title)}>
            <Row
              title={row.title}
              trailing={
                <View style={styles.trailing}>
                  <Text variant="secondary" color="textSecondary" isTabular>
                    {row.commandCount}
                  </Text>
                  <ChevronRight size={18} color={colors.textSecondary} />
                </View>
              }
            />
          </Touchable>
        )}
        {!isLast && <Separator />}
      </View>
    );
  }

  return (
    <FlatList
      data={rows}
      renderItem={renderRow}
      initialNumToRender={14}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  laterHeading: { paddingTop: spacing.lg },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
