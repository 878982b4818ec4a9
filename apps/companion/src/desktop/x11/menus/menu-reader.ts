import { MAX_MENU_ITEM_COUNT } from '@remote-mac/protocol';

import type { MenuNode } from '../../desktop';
import { catchPeerError, type DbusObject } from '../dbus-client';
import type { AccessibilityBus } from './accessibility-bus';
import { formatShortcut } from './format-shortcut';

const ROLE_POPUP_MENU = 41;
const MAX_MENU_DEPTH = 10;

/** One traversal of a menu bar. The calls for all items of a level are in flight together. */
export class MenuReader {
  /** By `MenuNode.index`. */
  readonly accessibles: DbusObject[] = [];
  isTruncated = false;

  constructor(private readonly bus: AccessibilityBus) {}

  async readMenuBar(menuBar: DbusObject): Promise<MenuNode[]> {
    return this.readItems(await this.bus.listChildren(menuBar), 0);
  }

  private async readItems(items: DbusObject[], depth: number): Promise<MenuNode[]> {
    const capacity = depth < MAX_MENU_DEPTH ? MAX_MENU_ITEM_COUNT - this.accessibles.length : 0;
    if (items.length > capacity) this.isTruncated = true;
    const nodes = await Promise.all(
      items.slice(0, capacity).map((item) => {
        const index = this.accessibles.push(item) - 1;
        return catchPeerError(this.readItem(item, index, depth));
      }),
    );
    return nodes.filter((node) => node !== null);
  }

  /** Null for a separator or a hidden item. */
  private async readItem(item: DbusObject, index: number, depth: number): Promise<MenuNode | null> {
    const [{ name, childCount }, { isEnabled, isChecked, isVisible }] = await Promise.all([
      this.bus.readSummary(item),
      this.bus.readStates(item),
    ]);
    if (name === '' || !isVisible) return null;
    const node = { index, title: name, isEnabled, isChecked };
    if (childCount > 0) {
      const children = await this.readItems(await this.listSubmenuItems(item), depth + 1);
      return { ...node, shortcut: null, children };
    }
    const keyBinding = await catchPeerError(this.bus.readKeyBinding(item));
    return { ...node, shortcut: formatShortcut(keyBinding ?? ''), children: null };
  }

  /** GTK lists a submenu's items directly. Qt puts a popup menu in between. */
  private async listSubmenuItems(item: DbusObject): Promise<DbusObject[]> {
    const children = await this.bus.listChildren(item);
    const [onlyChild] = children;
    if (!onlyChild || children.length > 1) return children;
    const isPopupMenu = (await this.bus.readRole(onlyChild)) === ROLE_POPUP_MENU;
    return isPopupMenu ? this.bus.listChildren(onlyChild) : children;
  }
}
