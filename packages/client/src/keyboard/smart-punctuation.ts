import type { TextEdit } from './compute-text-edit';

// React Native has no property that turns these substitutions off, so they are reverted here.

const STRAIGHT_QUOTES: Record<string, string> = {
  '“': '"',
  '”': '"',
  '„': '"',
  '‘': "'",
  '’': "'",
  '‚': "'",
};

/** iOS replaces a typed quote before the field sees it. Pasted or dictated text is left alone. */
export function revertSmartQuote(edit: TextEdit): TextEdit {
  const isSingleCharacter = edit.insertText.length === 1;
  const straightQuote = isSingleCharacter ? STRAIGHT_QUOTES[edit.insertText] : undefined;
  return straightQuote ? { ...edit, insertText: straightQuote } : edit;
}

/** Reverts a second hyphen that became a dash, and a second space that became a period. */
export function revertSubstitution(
  edit: TextEdit,
  previousText: string,
  didJustDeleteSpace: boolean,
): TextEdit {
  const { deleteCount, insertText } = edit;
  const replacedCharacter = deleteCount === 1 ? previousText.at(-1) : undefined;
  if (replacedCharacter === '-' && (insertText === '—' || insertText === '–')) {
    return { deleteCount: 0, insertText: '-' };
  }
  if (replacedCharacter === ' ' && (insertText === '.' || insertText === '. ')) {
    return { deleteCount: 0, insertText: insertText.slice(1) };
  }
  // Android reports the deleted space and the inserted period as two changes.
  if (didJustDeleteSpace && deleteCount === 0 && insertText === '. ') {
    return { deleteCount: 0, insertText: '  ' };
  }
  return edit;
}
