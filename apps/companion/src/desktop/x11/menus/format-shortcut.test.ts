import { expect, it } from 'vitest';

import { formatShortcut } from './format-shortcut';

it.each([
  ['a;<Alt>f:a;<Primary><Shift>s', 'Ctrl+Shift+S'],
  [';;<Shift><Control>Page_Up', 'Ctrl+Shift+Page Up'],
  ['i;<Alt>v:i;<Primary>plus', 'Ctrl++'],
  ['f;<Alt>v:f;F11', 'F11'],
  ['Ctrl+Shift+S', 'Ctrl+Shift+S'],
  ['Alt+Left', 'Alt+Left'],
])('formats the key binding %s as %s', (keyBinding, expectedShortcut) => {
  expect(formatShortcut(keyBinding)).toBe(expectedShortcut);
});

it.each(['', 'l;<Alt>f:l;', 'Alt+C'])('finds no shortcut in "%s"', (keyBinding) => {
  expect(formatShortcut(keyBinding)).toBeNull();
});
