import type { HostController } from '@remote-mac/client';
import { MAX_WINDOW_COUNT } from '@remote-mac/protocol';
import { sizes, spacing } from '@remote-mac/theme';
import { FlashList } from '@shopify/flash-list';
import AppWindow from 'lucide-react-native/icons/app-window';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';

import { IconTile } from '../../ui/icon-tile';
import { Message } from '../../ui/message';
import { Notice } from '../../ui/notice';
import { SearchField } from '../../ui/search-field';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { AppCard } from './app-card';
import { ContinueRow } from './continue-row';
import { CELL_PADDING, GRID_PADDING, useGrid } from './grid';
import { ListCell } from './list-cell';
import { buildSearchIndex, searchWindows, type AppCardData } from './window-search';

interface Props {
  controller: HostController;
  isResumeRequested: boolean;
}

/** The search field and the grid of a connected host's windows. */
export function WindowBrowser({ controller, isResumeRequested }: Props) {
  const { items, isTruncated } = useSnapshot(controller.windows.state);
  const [query, setQuery] = useState('');
  // Not deferred: FlashList drops the layouts of removed items while it renders, and throws if an
  // interruptible render lets their cells report a layout before the commit.
  const appliedQuery = query.trim();
  const searchIndex = useMemo(() => buildSearchIndex(items ?? []), [items]);
  const cards = useMemo(
    () => searchWindows(searchIndex, appliedQuery),
    [searchIndex, appliedQuery],
  );
  const { columnCount, hasLargeThumbnails } = useGrid();
  const { bottom } = useSafeAreaInsets();

  const refreshControl = useRefreshControl(() => {
    controller.images.refreshThumbnails();
    return controller.windows.refreshWindows();
  });

  const renderCard = useCallback(
    ({ item }: { item: AppCardData }) => (
      <View style={styles.cell}>
        <AppCard controller={controller} card={item} hasLargeThumbnail={hasLargeThumbnails} />
      </View>
    ),
    [controller, hasLargeThumbnails],
  );

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.container}>
      <View style={styles.search}>
        <SearchField value={query} onChangeText={setQuery} placeholder="Search apps and windows" />
      </View>
      <FlashList
        data={cards}
        renderItem={renderCard}
        keyExtractor={getCardKey}
        CellRendererComponent={ListCell}
        getItemType={getCardType}
        masonry={columnCount > 1}
        numColumns={columnCount}
        // A card that is added at the top, such as a launched app, must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: GRID_PADDING,
          paddingBottom: bottom + spacing.sm,
        }}
        ListHeaderComponent={
          <ContinueRow
            controller={controller}
            isSearching={appliedQuery !== ''}
            isResumeRequested={isResumeRequested}
          />
        }
        ListEmptyComponent={<NoCards query={searchIndex.length > 0 ? appliedQuery : ''} />}
        ListFooterComponent={isTruncated ? <TruncationNotice /> : null}
      />
    </KeyboardAvoidingView>
  );
}

function getCardKey({ firstWindow }: AppCardData): string {
  return String(firstWindow.windowId);
}

function getCardType({ matchCount }: AppCardData): string {
  return matchCount === 1 ? 'singleWindow' : 'windowGroup';
}

function NoCards({ query }: { query: string }) {
  return (
    <View style={styles.empty}>
      {query === '' ? (
        <Message
          picture={<IconTile icon={AppWindow} size={sizes.messageIcon} />}
          title="No open windows"
          message="Open an app on the desktop, and it shows up here."
        />
      ) : (
        <Message
          picture={<IconTile icon={SearchX} color="textSecondary" size={sizes.messageIcon} />}
          title="No match"
          message={`No app or window is named “${query}”. Check the spelling, or try fewer words.`}
        />
      )}
    </View>
  );
}

function TruncationNotice() {
  return (
    <View style={styles.cell}>
      <Notice
        message={`Only the first ${MAX_WINDOW_COUNT} windows are listed. Close some on the desktop to see the rest.`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  search: { paddingHorizontal: spacing.lg, paddingBottom: CELL_PADDING },
  cell: { padding: CELL_PADDING },
  empty: { paddingTop: 2 * spacing.xxl },
});
