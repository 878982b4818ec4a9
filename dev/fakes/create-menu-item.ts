import type { MenuItem } from '@remote-mac/protocol';

/** `command` is a path such as "File > Save", which is also the item's id. */
export function createMenuItem(command: string, overrides: Partial<MenuItem> = {}): MenuItem {
  const path = command.split(' > ');
  const title = path.pop() ?? command;
  return { id: command, path, title, shortcut: null, enabled: true, checked: false, ...overrides };
}
