import { findMenuItems, listMenuEntries, type MenuMatch } from '@remote-mac/client';
import type { MenuItem } from '@remote-mac/protocol';

export type PaletteRow =
  | { type: 'heading'; key: string; title: string }
  | { type: 'submenu'; key: string; title: string; commandCount: number }
  | { type: 'command'; key: string; match: MenuMatch; hasPath: boolean };

export function createSearchRows(matches: readonly MenuMatch[]): PaletteRow[] {
  return matches.map((match) => ({ type: 'command', key: match.item.id, match, hasPath: true }));
}

/** The menu at `path`. The top level starts with the recent commands. */
export function createBrowseRows(
  items: readonly MenuItem[],
  path: readonly string[],
  recentIds: readonly string[],
): PaletteRow[] {
  const menuRows = listMenuEntries(items, path).map((entry): PaletteRow => {
    if (entry.type === 'submenu') return { ...entry, key: `submenu:${entry.title}` };
    const match = { item: entry.item, matchedIndexes: [] };
    return { type: 'command', key: `command:${entry.item.id}`, match, hasPath: false };
  });
  const recentItems = path.length === 0 ? findMenuItems(items, recentIds) : [];
  if (recentItems.length === 0) return menuRows;
  return [
    { type: 'heading', key: 'heading:recent', title: 'Recent' },
    ...createSearchRows(recentItems.map((item) => ({ item, matchedIndexes: [] }))),
    { type: 'heading', key: 'heading:menus', title: 'Menus' },
    ...menuRows,
  ];
}

export function formatMenuPath(path: readonly string[]): string {
  return path.join(' › ');
}
