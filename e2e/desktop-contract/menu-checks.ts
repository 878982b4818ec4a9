import assert from 'node:assert/strict';

import type { MenuItemReference, MenuNode } from '../../apps/companion/src/desktop/desktop';
import { waitUntil } from '../../dev/fakes/wait-until';
import type { CheckContext, CheckList } from './contract-fixture';
import {
  assertEditorText,
  assertRejectsWith,
  assertSelectedText,
  typeText,
} from './editor-actions';

function listMenuNodes(nodes: MenuNode[]): MenuNode[] {
  return nodes.flatMap((node) => [node, ...listMenuNodes(node.children ?? [])]);
}

/** An app may publish its menus a moment after its window appears. */
export function findMenuItem(
  { desktop, windowId }: Pick<CheckContext, 'desktop' | 'windowId'>,
  title: string,
): Promise<{ item: MenuNode; reference: MenuItemReference }> {
  return waitUntil(`the menus have "${title}"`, async () => {
    const { generation, menus } = await desktop.readMenus(windowId);
    const item = listMenuNodes(menus).find((node) => node.title === title && !node.children);
    return item && { item, reference: { generation, index: item.index, title } };
  });
}

async function runMenuItem({ desktop, windowId }: CheckContext, reference: MenuItemReference) {
  await desktop.focusWindow(windowId);
  await desktop.runMenuItem(windowId, reference);
}

export const MENU_CHECKS: CheckList = {
  'reads menus with unique indexes and no separators': async (context) => {
    await findMenuItem(context, context.menuTitles.selectAll);
    const { menus, isTruncated } = await context.desktop.readMenus(context.windowId);
    const nodes = listMenuNodes(menus);
    assert.equal(isTruncated, false);
    assert.equal(new Set(nodes.map(({ index }) => index)).size, nodes.length);
    assert.deepEqual(
      nodes.filter(({ title }) => title === ''),
      [],
    );
  },

  'reports the shortcut of a menu item': async (context) => {
    const { item } = await findMenuItem(context, context.menuTitles.selectAll);
    assert.match(item.shortcut ?? '', /^(⌘|Ctrl\+)A$/);
  },

  'runs a menu item': async (context) => {
    await typeText(context, '123');
    await assertEditorText(context, '123');
    await runMenuItem(
      context,
      (await findMenuItem(context, context.menuTitles.selectAll)).reference,
    );
    await assertSelectedText(context, '123');
  },

  'refuses a disabled menu item': async (context) => {
    const { item, reference } = await findMenuItem(context, context.menuTitles.disabled);
    assert.equal(item.isEnabled, false);
    await assertRejectsWith(() => runMenuItem(context, reference), 'MENU_ITEM_DISABLED');
  },

  'refuses a menu item whose title changed': async (context) => {
    const { reference } = await findMenuItem(context, context.menuTitles.selectAll);
    await assertRejectsWith(
      () => runMenuItem(context, { ...reference, title: 'Other' }),
      'MENU_ITEM_STALE',
    );
  },

  'refuses a menu index that does not exist': async (context) => {
    const { reference } = await findMenuItem(context, context.menuTitles.selectAll);
    await assertRejectsWith(
      () => runMenuItem(context, { ...reference, index: 100_000 }),
      'MENU_ITEM_STALE',
    );
  },
};
