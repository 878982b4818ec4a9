import { describe, expect, it } from 'vitest';

import { createMenuItem } from '../../../../dev/fakes/create-menu-item';
import { AppMenus, MenuCache } from './menu-cache';
import { MenuSearch, splitTitle } from './menu-search';
import { findMenuItems, listMenuEntries } from './menu-tree';

const ITEMS = [
  'File > Auto Save',
  'File > Revert To > Last Saved',
  'File > Revert To > Browse',
  'File > Save As…',
  'File > Save',
  'View > Show all previous revisions here',
  'Édition > Préférences',
  'Édition > Re\u0301sume\u0301 long',
  'Правка > Ещё',
  'Widok > Połącz',
  '编辑 > 保存',
].map((command) => createMenuItem(command));

function findTitles(query, recentIds = []) {
  return new MenuSearch(ITEMS).findMatches(query, recentIds).map(({ item }) => item.title);
}

describe('tree', () => {
  it('lists commands and submenus in menu order', () => {
    expect(listMenuEntries(ITEMS, ['File'])).toMatchObject([
      { item: { title: 'Auto Save' } },
      { type: 'submenu', title: 'Revert To', commandCount: 2 },
      { item: { title: 'Save As…' } },
      { item: { title: 'Save' } },
    ]);
  });

  it('leaves out a recent command that the app no longer has', () => {
    expect(findMenuItems(ITEMS, ['File > Print', 'File > Save'])).toMatchObject([
      { title: 'Save' },
    ]);
  });
});

describe('search', () => {
  it('ranks the exact title first, then prefixes, and omits scattered letters', () => {
    expect(findTitles('save')).toEqual(['Save', 'Save As…', 'Auto Save', 'Last Saved']);
  });

  it.each([
    ['  PREFERENCES ', 'Préférences'],
    ['sàve as', 'Save As…'],
    ['résumé', 'Re\u0301sume\u0301 long'],
    ['еще', 'Ещё'],
    ['polacz', 'Połącz'],
    ['保存', '保存'],
    ['revert browse', 'Browse'],
  ])('finds %j', (query, expectedTitle) => {
    expect(findTitles(query)[0]).toBe(expectedTitle);
  });

  it('finds the commands of a menu by its name', () => {
    expect(findTitles('edition')).toHaveLength(2);
  });

  it('puts a recent match first', () => {
    expect(findTitles('save', ['Правка > Ещё', 'File > Auto Save'])[0]).toBe('Auto Save');
  });

  it('finds nothing for an unknown word', () => {
    expect(findTitles('(.*')).toEqual([]);
  });

  it('highlights the match in a title with combining accents', () => {
    const [match] = new MenuSearch(ITEMS).findMatches('long', []);
    expect(splitTitle(match)).toEqual([
      { text: 'Résumé ', isMatch: false },
      { text: 'long', isMatch: true },
    ]);
  });
});

describe('cache', () => {
  const listing = { items: ITEMS, isTruncated: false };

  it('keeps the last listing when a refresh fails', async () => {
    const menus = new AppMenus();
    await menus.refreshListing(async () => listing);
    await menus.refreshListing(() => Promise.reject(new Error('timeout')));
    expect(menus.state).toMatchObject({ listing, status: 'failed' });
  });

  it('ignores the late result of an earlier refresh', async () => {
    const menus = new AppMenus();
    let resolveEarlier;
    const earlier = menus.refreshListing(
      () => new Promise((resolve) => (resolveEarlier = resolve)),
    );
    await menus.refreshListing(async () => listing);
    resolveEarlier({ items: [], isTruncated: false });
    await earlier;
    expect(menus.state.listing).toBe(listing);
  });

  it('remembers the five latest distinct commands', () => {
    const menus = new AppMenus();
    for (const id of 'abcdefd') menus.recordCommand(id);
    expect(menus.state.recentIds).toEqual([...'dfecb']);
  });

  it('drops the app that was used longest ago', () => {
    const cache = new MenuCache();
    const [first, second] = Array.from({ length: 16 }, (_, index) =>
      cache.getAppMenus(`app ${index}`),
    );
    cache.getAppMenus('app 0');
    cache.getAppMenus('app 16');
    expect(cache.getAppMenus('app 0')).toBe(first);
    expect(cache.getAppMenus('app 1')).not.toBe(second);
  });
});
