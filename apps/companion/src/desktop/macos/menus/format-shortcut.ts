/** Bits of `AXMenuItemCmdModifiers`, in display order. */
const MODIFIER_SYMBOLS: [mask: number, symbol: string][] = [
  [16, '🌐'],
  [4, '⌃'],
  [2, '⌥'],
  [1, '⇧'],
];
const NO_COMMAND_MASK = 8;

/** By the code point of `AXMenuItemCmdChar`. */
const CHARACTER_SYMBOLS: Record<number, string> = {
  0x03: '⌤',
  0x08: '⌫',
  0x09: '⇥',
  0x0d: '↩',
  0x1b: '⎋',
  0x20: 'Space',
  0x7f: '⌫',
  0xf700: '↑',
  0xf701: '↓',
  0xf702: '←',
  0xf703: '→',
  0xf728: '⌦',
  0xf729: '↖',
  0xf72b: '↘',
  0xf72c: '⇞',
  0xf72d: '⇟',
  ...createFunctionKeySymbols(0xf704, 20),
};

/** By `AXMenuItemCmdGlyph`. */
const GLYPH_SYMBOLS: Record<number, string> = {
  2: '⇥',
  4: '⌤',
  9: 'Space',
  10: '⌦',
  11: '↩',
  23: '⌫',
  27: '⎋',
  98: '⇞',
  100: '←',
  101: '→',
  102: '↖',
  104: '↑',
  105: '↘',
  106: '↓',
  107: '⇟',
  ...createFunctionKeySymbols(111, 12),
};

/** As the menu bar shows it: "⇧⌘S". Null without a key that can be shown. */
export function formatShortcut(character: string, glyph: number, modifiers: number): string | null {
  const key = formatCharacter(character) ?? GLYPH_SYMBOLS[glyph];
  if (key === undefined) return null;
  const symbols = MODIFIER_SYMBOLS.filter(([mask]) => modifiers & mask).map(([, symbol]) => symbol);
  return [...symbols, modifiers & NO_COMMAND_MASK ? '' : '⌘', key].join('');
}

function formatCharacter(character: string): string | undefined {
  const isPrintable = /^[^\p{Cc}\p{Co}]+$/u.test(character);
  const symbol = CHARACTER_SYMBOLS[character.codePointAt(0) ?? 0];
  return symbol ?? (isPrintable ? character : undefined);
}

function createFunctionKeySymbols(firstCode: number, keyCount: number): Record<number, string> {
  return Object.fromEntries(
    Array.from({ length: keyCount }, (_, index) => [firstCode + index, `F${index + 1}`]),
  );
}
