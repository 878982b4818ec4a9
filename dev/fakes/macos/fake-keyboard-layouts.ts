/** What key codes 0 to 50 type. A middle dot stands for a dead key or a key that types no text. */
export interface FakeKeyboardLayout {
  plain: string;
  shift: string;
  /** Replaces `plain` while Command is held. */
  command?: string;
}

const KEY_CODE_COUNT = 128;
/** The keypad's digits are the same on every layout. */
const KEYPAD_DIGITS: Record<number, string> = { 82: '0', 83: '1', 84: '2', 85: '3' };

export const US_LAYOUT: FakeKeyboardLayout = {
  plain: "asdfhgzxcv§bqweryt123465=97-80]ou[ip·lj'k;\\,/nm.· `",
  shift: 'ASDFHGZXCV±BQWERYT!@#$^%+(&_*)}OU{IP·LJ"K:|<?NM>· ~',
};

export const FRENCH_LAYOUT: FakeKeyboardLayout = {
  plain: 'qsdfhgwxcv@bazeryt&é"\'§(-çè)!à$ou·ip·ljùkm·;=n,:· <',
  shift: 'QSDFHGWXCV#BAZERYT123465_97°80*OU·IP·LJ%KM£.+N?/· >',
};

export const RUSSIAN_LAYOUT: FakeKeyboardLayout = {
  plain: 'фывапрячсм>ийцукне123465=97-80ъщгхшз·доэлжёб/тью· ]',
  shift: 'ФЫВАПРЯЧСМ<ИЙЦУКНЕ!"№%,:+(._;)ЪЩГХШЗ·ДОЭЛЖЁБ?ТЬЮ· [',
  command: US_LAYOUT.plain,
};

/** `modifierState` is Carbon's: 1 Command, 2 Shift, 8 Option. No Option layer types anything. */
export function translateKeys(layout: FakeKeyboardLayout, modifierState: number): string[] {
  const unshifted = modifierState & 1 ? (layout.command ?? layout.plain) : layout.plain;
  const layer = modifierState & 2 ? layout.shift : unshifted;
  const characters = modifierState & 8 ? '' : layer;
  return Array.from({ length: KEY_CODE_COUNT }, (_, keyCode) =>
    (characters[keyCode] ?? KEYPAD_DIGITS[keyCode] ?? '').replace('·', ''),
  );
}
