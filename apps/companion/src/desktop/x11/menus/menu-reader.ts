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
    const entries = nodes.filter((entry) => entry !== null);
    // Qt reports every item of a closed menu as invisible.
    const isVisibilityKnown = entries.some(({ isVisible }) => isVisible);
    return entries
      .filter(({ isVisible }) => isVisible || !isVisibilityKnown)
      .map(({ node }) => node);
  }

  /** Null for a separator. */
  private async readItem(item: DbusObject, index: number, depth: number) {
    const title = await this.bus.readName(item);
    if (title === '') return null;
    const [{ isEnabled, isChecked, isVisible }, keyBinding] = await Promise.all([
      this.bus.readStates(item),
      catchPeerError(this.bus.readKeyBinding(item)),
    ]);
    const shortcut = formatShortcut(keyBinding ?? '');
    // Only commands have shortcuts, which saves a call.
    const submenuItems = shortcut === null ? await this.listSubmenuItems(item) : null;
    const children = submenuItems && (await this.readItems(submenuItems, depth + 1));
    const node: MenuNode = { index, title, shortcut, isEnabled, isChecked, children };
    return { node, isVisible };
  }

  /** Null for a command. GTK lists a submenu's items directly. Qt puts a popup menu in between. */
  private async listSubmenuItems(item: DbusObject): Promise<DbusObject[] | null> {
    const children = await this.bus.listChildren(item);
    const [onlyChild] = children;
    if (!onlyChild) return null;
    if (children.length > 1) return children;
    const isPopupMenu = (await this.bus.readRole(onlyChild)) === ROLE_POPUP_MENU;
    return isPopupMenu ? this.bus.listChildren(onlyChild) : children;
  }
}
