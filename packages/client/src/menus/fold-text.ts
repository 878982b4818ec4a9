const ACCENTED_LETTER_PATTERN = /[\u00c0-\u04ff\u1e00-\u1fff]/g;
/** Letters that Unicode does not decompose. */
const BASE_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ı: 'i', ς: 'σ', σ: 'σ' };

function removeAccent(letter: string): string {
  return BASE_LETTERS[letter.toLowerCase()] ?? letter.normalize('NFD').charAt(0);
}

/**
 * Removes letter case, and Latin, Greek and Cyrillic accents, for searching. An index into the
 * result is also an index into the NFC form of `text`.
 */
export function foldText(text: string): string {
  return text.normalize('NFC').replace(ACCENTED_LETTER_PATTERN, removeAccent).toLowerCase();
}
