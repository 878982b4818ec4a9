import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { clampNumber } from '../rect';

interface Revision {
  text: string;
  /** The fixed end of the selection, as a UTF-16 offset. */
  anchor: number;
  /** The caret. */
  head: number;
}

const MAX_UNDO_COUNT = 100;
/** Longer than any grapheme cluster or word in real text. */
const LOOKBEHIND_LENGTH = 64;
const WORD_END = /[\p{L}\p{M}\p{N}_]*$/u;
const WORD_START = /^[\p{L}\p{M}\p{N}_]*/u;

/** Text with one selection and an undo history. */
export class TextDocument {
  private revision: Revision;
  private undoStack: Revision[] = [];
  private redoStack: Revision[] = [];

  constructor(text: string) {
    this.revision = { text, anchor: 0, head: 0 };
  }

  get text(): string {
    return this.revision.text;
  }

  get head(): number {
    return this.revision.head;
  }

  get selectionStart(): number {
    return Math.min(this.revision.anchor, this.head);
  }

  get selectionEnd(): number {
    return Math.max(this.revision.anchor, this.head);
  }

  get selectedText(): string {
    return this.text.slice(this.selectionStart, this.selectionEnd);
  }

  get canUndo(): boolean {
    return this.undoStack.length > 0;
  }

  get canRedo(): boolean {
    return this.redoStack.length > 0;
  }

  selectRange(anchor: number, head: number): void {
    const { text } = this;
    this.revision = {
      text,
      anchor: clampNumber(anchor, 0, text.length),
      head: clampNumber(head, 0, text.length),
    };
  }

  moveCaret(offset: number, isExtending: boolean): void {
    this.selectRange(isExtending ? this.revision.anchor : offset, offset);
  }

  selectWord(offset: number): void {
    const before = this.text.slice(Math.max(0, offset - LOOKBEHIND_LENGTH), offset);
    this.selectRange(
      offset - (WORD_END.exec(before)?.[0].length ?? 0),
      offset + (WORD_START.exec(this.text.slice(offset))?.[0].length ?? 0),
    );
  }

  selectLine(offset: number): void {
    this.selectRange(this.getLineStart(offset), this.getLineEnd(offset) + 1);
  }

  replaceSelection(replacement: string): void {
    this.replaceRange(this.selectionStart, this.selectionEnd, replacement);
  }

  replaceRange(start: number, end: number, replacement: string): void {
    const caret = start + replacement.length;
    const text = this.text.slice(0, start) + replacement + this.text.slice(end);
    this.undoStack = [...this.undoStack, this.revision].slice(-MAX_UNDO_COUNT);
    this.redoStack = [];
    this.revision = { text, anchor: caret, head: caret };
  }

  undoEdit(): void {
    this.restoreRevision(this.undoStack, this.redoStack);
  }

  redoEdit(): void {
    this.restoreRevision(this.redoStack, this.undoStack);
  }

  getLineStart(offset: number): number {
    return this.text.slice(0, offset).lastIndexOf('\n') + 1;
  }

  getLineEnd(offset: number): number {
    const newlineOffset = this.text.indexOf('\n', offset);
    return newlineOffset === -1 ? this.text.length : newlineOffset;
  }

  getPreviousGraphemeOffset(offset: number): number {
    const before = this.text.slice(Math.max(0, offset - LOOKBEHIND_LENGTH), offset);
    return offset - ([...splitGraphemes(before)].at(-1)?.length ?? 0);
  }

  getNextGraphemeOffset(offset: number): number {
    const [grapheme = ''] = splitGraphemes(this.text.slice(offset));
    return offset + grapheme.length;
  }

  private restoreRevision(source: Revision[], destination: Revision[]): void {
    const revision = source.pop();
    if (!revision) return;
    destination.push(this.revision);
    this.revision = revision;
  }
}
