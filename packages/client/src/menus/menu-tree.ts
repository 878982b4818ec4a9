import type { MenuItem } from '@remote-mac/protocol';

export type MenuEntry =
  { type: 'command'; item: MenuItem } | { type: 'submenu'; title: string; commandCount: number };

/** The commands and submenus directly inside the menu at `path`, in the menu bar's order. */
export function listMenuEntries(items: readonly MenuItem[], path: readonly string[]): MenuEntry[] {
  const entries: MenuEntry[] = [];
  const submenus = new Map<string, Extract<MenuEntry, { type: 'submenu' }>>();
  for (const item of items) {
    if (!path.every((title, depth) => item.path[depth] === title)) continue;
    const title = item.path[path.length];
    if (title === undefined) {
      entries.push({ type: 'command', item });
      continue;
    }
    let submenu = submenus.get(title);
    if (!submenu) {
      submenu = { type: 'submenu', title, commandCount: 0 };
      submenus.set(title, submenu);
      entries.push(submenu);
    }
    submenu.commandCount += 1;
  }
  return entries;
}

/** The items that `ids` name, in that order. An id that the app no longer has is left out. */
export function findMenuItems(items: readonly MenuItem[], ids: readonly string[]): MenuItem[] {
  return ids.flatMap((id) => items.find((item) => item.id === id) ?? []);
}
