import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

export interface TextEdit {
  /** Backspaces, in grapheme clusters. */
  deleteCount: number;
  insertText: string;
}

/** The backspaces and text that turn `previousText` into `nextText`, with the caret at the end. */
export function computeTextEdit(previousText: string, nextText: string): TextEdit {
  const nextGraphemes = splitGraphemes(nextText);
  let prefixLength = 0;
  for (const grapheme of splitGraphemes(previousText)) {
    if (grapheme !== nextGraphemes.next().value) break;
    prefixLength += grapheme.length;
  }
  return {
    deleteCount: countGraphemes(previousText.slice(prefixLength)),
    insertText: nextText.slice(prefixLength),
  };
}
