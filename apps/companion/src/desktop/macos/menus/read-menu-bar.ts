import { MAX_MENU_ITEM_COUNT } from '@remote-mac/protocol';
import { z } from 'zod';

import type { MenuNode, MenuTree } from '../../desktop';
import { attributeTypes, readApplication, readElement, readElements } from '../accessibility';
import type { MacContext } from '../mac-context';
import { formatShortcut } from './format-shortcut';

// A browser's bookmarks or history can hold thousands of items, and each costs a call to the app.
const MAX_SUBMENU_ITEM_COUNT = 500;
const MAX_MENU_DEPTH = 6;
const READ_TIMEOUT_MS = 3_000;

const applicationSchema = z.object({ AXMenuBar: attributeTypes.element });
const containerSchema = z.object({
  AXRole: attributeTypes.string,
  AXChildren: attributeTypes.elements,
});
const itemSchema = z.object({
  AXTitle: attributeTypes.string,
  AXEnabled: attributeTypes.boolean,
  AXChildren: attributeTypes.elements,
  AXMenuItemCmdChar: attributeTypes.string,
  AXMenuItemCmdGlyph: attributeTypes.number,
  AXMenuItemCmdModifiers: attributeTypes.number,
  AXMenuItemMarkChar: attributeTypes.string,
});

/** A menu whose items are still to be read into `nodes`. */
interface UnreadMenu {
  itemIds: number[];
  nodes: MenuNode[];
  depth: number;
}

/** A node's `index` is its element id. Reads breadth-first, so that a limit cuts the deepest items. */
export async function readMenuBar(
  { bridge, clock }: MacContext,
  processId: number,
): Promise<Omit<MenuTree, 'generation'>> {
  const deadlineMs = clock.getMonotonicMs() + READ_TIMEOUT_MS;
  const application = await readApplication(bridge, processId, applicationSchema);
  const menuBar = await readElement(bridge, application?.AXMenuBar ?? null, containerSchema);
  const menus: MenuNode[] = [];
  // The first item is the Apple menu, which has Shut Down.
  const queue: UnreadMenu[] = [
    { itemIds: menuBar?.AXChildren.slice(1) ?? [], nodes: menus, depth: 0 },
  ];
  let remainingCount = MAX_MENU_ITEM_COUNT;
  let isTruncated = false;

  for (const { itemIds, nodes, depth } of queue) {
    const isPastLimit = depth > MAX_MENU_DEPTH || clock.getMonotonicMs() > deadlineMs;
    const readCount = isPastLimit ? 0 : Math.min(MAX_SUBMENU_ITEM_COUNT, remainingCount);
    isTruncated ||= itemIds.length > readCount;
    // A separator has no title.
    const items = (await readElements(bridge, itemIds.slice(0, readCount), itemSchema)).filter(
      ({ AXTitle }) => AXTitle !== '',
    );
    remainingCount -= items.length;
    const childIds = items.flatMap(({ AXChildren }) => AXChildren);
    const children = await readElements(bridge, childIds, containerSchema);
    for (const item of items) {
      // An ordinary item can have children too, such as the tag buttons in Finder.
      const submenu = children.find(
        ({ elementId, AXRole }) => AXRole === 'AXMenu' && item.AXChildren.includes(elementId),
      );
      const childNodes: MenuNode[] = [];
      if (submenu) queue.push({ itemIds: submenu.AXChildren, nodes: childNodes, depth: depth + 1 });
      nodes.push({
        index: item.elementId,
        title: item.AXTitle,
        shortcut: formatShortcut(
          item.AXMenuItemCmdChar,
          item.AXMenuItemCmdGlyph,
          item.AXMenuItemCmdModifiers,
        ),
        isEnabled: item.AXEnabled,
        isChecked: item.AXMenuItemMarkChar !== '',
        children: submenu ? childNodes : null,
      });
    }
  }
  return { menus, isTruncated };
}

/** The nodes that can be run. Pressing a submenu's parent would leave the submenu open. */
export function listCommands(nodes: MenuNode[]): MenuNode[] {
  return nodes.flatMap((node) => (node.children ? listCommands(node.children) : node));
}
