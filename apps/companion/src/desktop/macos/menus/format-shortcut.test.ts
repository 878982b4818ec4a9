import { expect, it } from 'vitest';

import { formatShortcut } from './format-shortcut';

it.each([
  ['S', 0, 0, '⌘S'],
  ['S', 0, 1, '⇧⌘S'],
  ['S', 0, 7, '⌃⌥⇧⌘S'],
  ['K', 0, 12, '⌃K'],
  ['F', 0, 24, '🌐F'],
  [' ', 0, 4, '⌃⌘Space'],
  ['\b', 23, 0, '⌘⌫'],
  ['\uf702', 0, 2, '⌥⌘←'],
  ['\uf708', 0, 8, 'F5'],
  ['', 122, 8, 'F12'],
  ['\uf8fe', 104, 0, '⌘↑'],
  ['', 0, 0, null],
  ['', 999, 0, null],
])(
  'formats the character %j, glyph %i and modifiers %i as %s',
  (character, glyph, modifiers, expected) => {
    expect(formatShortcut(character, glyph, modifiers)).toBe(expected);
  },
);
