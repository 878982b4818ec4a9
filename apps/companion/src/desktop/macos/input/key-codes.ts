import type { Modifier, NamedKey } from '@remote-mac/protocol';

const NUMERIC_PAD_FLAG = 0x20_0000;

/** These keys are the same on every keyboard layout. */
export const NAMED_KEY_CODES: Record<NamedKey, number> = {
  Enter: 36,
  Tab: 48,
  Backspace: 51,
  Escape: 53,
  Home: 115,
  PageUp: 116,
  Delete: 117,
  End: 119,
  PageDown: 121,
  ArrowLeft: 123,
  ArrowRight: 124,
  ArrowDown: 125,
  ArrowUp: 126,
};

/** `flags` is the `CGEventFlags` mask, with the bit for the left key that virtual machines read. */
export const MODIFIER_KEYS: Record<Modifier, { keyCode: number; flags: number }> = {
  meta: { keyCode: 55, flags: 0x10_0008 },
  shift: { keyCode: 56, flags: 0x02_0002 },
  alt: { keyCode: 58, flags: 0x08_0020 },
  control: { keyCode: 59, flags: 0x04_0001 },
};

/**
 * A keyboard marks its arrow keys with `maskNumericPad`, and views test for that. It also sets
 * `maskSecondaryFn`, which is omitted because Control with an arrow would then leave the Space.
 */
export function getKeyFlags(keyCode: number): number {
  const isArrow = keyCode >= NAMED_KEY_CODES.ArrowLeft && keyCode <= NAMED_KEY_CODES.ArrowUp;
  return isArrow ? NUMERIC_PAD_FLAG : 0;
}

export function computeFlags(modifiers: readonly Modifier[]): number {
  return modifiers.reduce((flags, modifier) => flags | MODIFIER_KEYS[modifier].flags, 0);
}
