import type { Modifier } from '@remote-mac/protocol';

import type { Bridge } from '../bridge/bridge';

/** Terminals send other bytes for keypad digits, so the main keys are used. */
const KEYPAD_CODES = { first: 65, last: 92 };

/** `state` is a Carbon modifier mask shifted right by 8: 1 Command, 2 Shift, 8 Option. */
const LAYERS = {
  plain: { state: 0, modifiers: [] },
  shift: { state: 2, modifiers: ['shift'] },
  option: { state: 8, modifiers: ['alt'] },
  optionShift: { state: 10, modifiers: ['alt', 'shift'] },
  command: { state: 1, modifiers: [] },
  commandShift: { state: 3, modifiers: ['shift'] },
} satisfies Record<string, { state: number; modifiers: Modifier[] }>;

const LAYERS_BY_USE = {
  /** Terminals can treat Option as Meta, so text never relies on it. */
  text: [LAYERS.plain, LAYERS.shift],
  shortcut: [LAYERS.plain, LAYERS.shift, LAYERS.option, LAYERS.optionShift],
  /** Some layouts, such as Russian and "Dvorak - QWERTY ⌘", change while Command is held. */
  commandShortcut: [
    LAYERS.command,
    LAYERS.commandShift,
    LAYERS.plain,
    LAYERS.shift,
    LAYERS.option,
    LAYERS.optionShift,
  ],
};

export interface Keystroke {
  keyCode: number;
  modifiers: readonly Modifier[];
}

/** Maps each character to the simplest keystroke that types it. The layout can change at any time. */
export async function readKeystrokes(
  bridge: Bridge,
  use: keyof typeof LAYERS_BY_USE,
  isAsciiCapable = false,
): Promise<Map<string, Keystroke>> {
  const layers = LAYERS_BY_USE[use];
  const modifierStates = layers.map(({ state }) => state);
  const reply = await bridge.sendRequest('translateKeys', { isAsciiCapable, modifierStates });
  const keystrokes = new Map<string, Keystroke>();
  layers.forEach(({ modifiers }, layerIndex) => {
    reply.characters[layerIndex]?.forEach((character, keyCode) => {
      const isKeypad = keyCode >= KEYPAD_CODES.first && keyCode <= KEYPAD_CODES.last;
      if (character === '' || isKeypad || keystrokes.has(character)) return;
      keystrokes.set(character, { keyCode, modifiers });
    });
  });
  return keystrokes;
}

/** Falls back to the latest Latin layout, as macOS does for shortcuts. */
export async function findShortcutKeystroke(
  bridge: Bridge,
  character: string,
  modifiers: readonly Modifier[],
): Promise<Keystroke | null> {
  const use = modifiers.includes('meta') ? 'commandShortcut' : 'shortcut';
  const keystroke =
    (await readKeystrokes(bridge, use)).get(character) ??
    (await readKeystrokes(bridge, use, true)).get(character);
  if (!keystroke) return null;
  return { ...keystroke, modifiers: [...new Set([...modifiers, ...keystroke.modifiers])] };
}
