import { isNamedKey, type Modifier, type NamedKey } from '@remote-mac/protocol';

export const NO_SYMBOL = 0;
const MAX_LATIN1_CODE_POINT = 0xff;
const UNICODE_KEYSYM_OFFSET = 0x01000000;

const NAMED_KEYSYMS: Record<NamedKey, number> = {
  Backspace: 0xff08,
  Tab: 0xff09,
  Enter: 0xff0d,
  Escape: 0xff1b,
  Home: 0xff50,
  ArrowLeft: 0xff51,
  ArrowUp: 0xff52,
  ArrowRight: 0xff53,
  ArrowDown: 0xff54,
  PageUp: 0xff55,
  PageDown: 0xff56,
  End: 0xff57,
  Delete: 0xffff,
};

/** The left key, then the right one. */
export const MODIFIER_KEYSYMS: Record<Modifier, number[]> = {
  shift: [0xffe1, 0xffe2],
  control: [0xffe3, 0xffe4],
  alt: [0xffe9, 0xffea],
  meta: [0xffeb, 0xffec],
};

/** `key` is a `NamedKey` or one code point. */
export function getKeysym(key: string): number {
  if (isNamedKey(key)) return NAMED_KEYSYMS[key];
  return getCharacterKeysym(key);
}

export function getCharacterKeysym(character: string): number {
  const codePoint = character.codePointAt(0) ?? NO_SYMBOL;
  return codePoint <= MAX_LATIN1_CODE_POINT ? codePoint : UNICODE_KEYSYM_OFFSET + codePoint;
}
