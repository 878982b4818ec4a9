import { MAX_MENU_ITEM_COUNT, type MenuItem } from '@remote-mac/protocol';

import type { MenuItemReference, MenuNode, MenuTree } from '../desktop/desktop';

interface MenuCommand {
  item: MenuItem;
  reference: MenuItemReference;
}

export interface FlatMenus {
  /** By id, in menu order. */
  commands: Map<string, MenuCommand>;
  isTruncated: boolean;
}

interface Leaf {
  node: MenuNode;
  path: string[];
  isEnabled: boolean;
}

/** Lists the commands under ids such as `file.save`. Duplicates become `file.save~2` and so on. */
export function flattenMenus({ generation, menus, isTruncated }: MenuTree): FlatMenus {
  const leaves = listLeaves(menus, [], true);
  const commands = new Map<string, MenuCommand>();
  const countsBySlug = new Map<string, number>();

  for (const { node, path, isEnabled } of leaves.slice(0, MAX_MENU_ITEM_COUNT)) {
    const { index, title, shortcut, isChecked } = node;
    const slug = [...path, title].map(createSlug).join('.');
    const count = (countsBySlug.get(slug) ?? 0) + 1;
    countsBySlug.set(slug, count);
    const id = count === 1 ? slug : `${slug}~${count}`;
    commands.set(id, {
      item: { id, path, title, shortcut, enabled: isEnabled, checked: isChecked },
      reference: { generation, index, title },
    });
  }
  return { commands, isTruncated: isTruncated || leaves.length > MAX_MENU_ITEM_COUNT };
}

function listLeaves(nodes: MenuNode[], path: string[], isParentEnabled: boolean): Leaf[] {
  return nodes.flatMap((node) => {
    const isEnabled = isParentEnabled && node.isEnabled;
    if (node.children === null) return { node, path, isEnabled };
    return listLeaves(node.children, [...path, node.title], isEnabled);
  });
}

function createSlug(title: string): string {
  const words = title
    .normalize('NFC')
    .toLowerCase()
    .match(/[\p{L}\p{M}\p{N}]+/gu);
  return words?.join('-') ?? 'item';
}
