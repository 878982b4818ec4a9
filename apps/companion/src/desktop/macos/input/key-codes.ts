import type { Modifier, NamedKey } from '@remote-mac/protocol';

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

export function computeFlags(modifiers: readonly Modifier[]): number {
  return modifiers.reduce((flags, modifier) => flags | MODIFIER_KEYS[modifier].flags, 0);
}
