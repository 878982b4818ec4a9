import type { Modifier } from '@remote-mac/protocol';

import type { MenuNode } from '../../../apps/companion/src/desktop/desktop';

/** A command, or a menu when it has `children`. */
export interface MenuCommand {
  title: string;
  /** In the notation of macOS: "⇧⌘S". */
  shortcut?: string;
  /** Defaults to true. */
  isEnabled?: boolean;
  isChecked?: boolean;
  run?: () => void;
  children?: MenuCommand[];
}

export interface MenuEntry {
  command: MenuCommand;
  /** "File > Save" */
  path: string;
}

const MODIFIER_SYMBOLS: [Modifier, string][] = [
  ['control', '⌃'],
  ['alt', '⌥'],
  ['shift', '⇧'],
  ['meta', '⌘'],
];

export function formatShortcut(key: string, modifiers: readonly Modifier[]): string {
  const symbols = MODIFIER_SYMBOLS.filter(([modifier]) => modifiers.includes(modifier));
  return symbols.map(([, symbol]) => symbol).join('') + key.toUpperCase();
}

/** Lists menus and commands in preorder, so that an entry's index is its `MenuNode.index`. */
export function listMenuEntries(commands: readonly MenuCommand[], pathPrefix = ''): MenuEntry[] {
  return commands.flatMap((command) => {
    const path = pathPrefix + command.title;
    return [{ command, path }, ...listMenuEntries(command.children ?? [], `${path} > `)];
  });
}

export function createMenuNodes(menus: readonly MenuCommand[]): MenuNode[] {
  let nextIndex = 0;
  const createNode = (command: MenuCommand): MenuNode => ({
    index: nextIndex++,
    title: command.title,
    shortcut: command.shortcut ?? null,
    isEnabled: command.isEnabled ?? true,
    isChecked: command.isChecked ?? false,
    children: command.children?.map(createNode) ?? null,
  });
  return menus.map(createNode);
}
