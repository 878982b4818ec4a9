import { MenuSearch } from '@remote-mac/client';
import type { MenuItem } from '@remote-mac/protocol';
import { sizes, spacing } from '@remote-mac/theme';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { BlockingState } from '../../ui/blocking-state';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { PaletteList } from './palette-list';
import { createBrowseRows, createSearchRows, formatMenuPath } from './palette-rows';

const NO_ITEMS: readonly MenuItem[] = [];

interface Props {
  items: readonly MenuItem[];
  recentIds: readonly string[];
  query: string;
  runningId: string | null;
  onRunCommand(item: MenuItem): void;
}

/** The menu tree, or the matches while `query` is not empty. */
export function PaletteBrowser({ items, recentIds, query, runningId, onRunCommand }: Props) {
  const [path, setPath] = useState<string[]>([]);
  const isSearching = query !== '';
  // Indexing waits until the tree is on screen.
  const deferredItems = useDeferredValue(items, NO_ITEMS);
  const indexedItems = isSearching ? items : deferredItems;
  const search = useMemo(() => new MenuSearch(indexedItems), [indexedItems]);
  const rows = useMemo(
    () =>
      isSearching
        ? createSearchRows(search.findMatches(query, recentIds))
        : createBrowseRows(items, path, recentIds),
    [items, recentIds, search, isSearching, query, path],
  );

  if (isSearching && rows.length === 0) {
    return (
      <BlockingState
        icon={SearchX}
        title="No matching commands"
        message={`Nothing in these menus matches “${query}”. Try another word.`}
      />
    );
  }
  return (
    <>
      {!isSearching && path.length > 0 && (
        <Touchable
          aria-label={`Back to ${path.at(-2) ?? 'all menus'}`}
          onPress={() => setPath(path.slice(0, -1))}
          style={styles.breadcrumb}
        >
          <Icon icon={ChevronLeft} color="accent" />
          <Text variant="label" color="accent" numberOfLines={1} style={styles.path}>
            {formatMenuPath(path)}
          </Text>
        </Touchable>
      )}
      <PaletteList
        // Each menu and each query starts at the top.
        key={JSON.stringify([query, path])}
        rows={rows}
        runningId={runningId}
        onOpenMenu={(title) => setPath([...path, title])}
        onRunCommand={onRunCommand}
      />
    </>
  );
}

const styles = StyleSheet.create({
  breadcrumb: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  path: { flex: 1 },
});
