import { computeTextEdit, type TextEdit } from './compute-text-edit';
import { revertSubstitution } from './smart-punctuation';

// Keyboards neither report nor repeat Backspace reliably in an empty field, so the field starts
// with padding to delete. Both characters are invisible, and no keyboard layout types them.
const FIRST_PADDING_CHARACTER = '\u2063';
const SECOND_PADDING_CHARACTER = '\u2064';
const PADDING_PATTERN = /[\u2063\u2064]/g;
const PADDING_LENGTH = 32;
const MIN_PADDING_LENGTH = 8;

function removePadding(fieldText: string): string {
  return fieldText.replace(PADDING_PATTERN, '');
}

function diffTypedText(previousText: string, nextText: string): TextEdit {
  // Appending needs no backspace, and hosts differ in how much of a cluster one deletes.
  if (nextText.startsWith(previousText)) {
    return { deleteCount: 0, insertText: nextText.slice(previousText.length) };
  }
  return computeTextEdit(previousText, nextText);
}

/**
 * Turns the successive texts of the phone's hidden input field into edits for the host.
 *
 * The native field ignores a new value when a keystroke overtakes it. Each reset therefore switches
 * to the other padding character, and the next change shows which text it was made to.
 */
export class InputField {
  private paddingCharacter = FIRST_PADDING_CHARACTER;
  private reportedText = FIRST_PADDING_CHARACTER.repeat(PADDING_LENGTH);
  private isResetPending = false;
  private didJustDeleteSpace = false;

  /** The text that the native field should hold. */
  get value(): string {
    return this.isResetPending ? this.paddingCharacter.repeat(PADDING_LENGTH) : this.reportedText;
  }

  /** Forgets the typed text and ends any composition, because the host's caret may have moved. */
  resetBaseline(): void {
    this.didJustDeleteSpace = false;
    if (this.value === this.paddingCharacter.repeat(PADDING_LENGTH)) return;
    this.isResetPending = true;
    this.paddingCharacter = this.getOtherPaddingCharacter();
  }

  applyChange(fieldText: string): TextEdit {
    const wasResetIgnored =
      this.isResetPending && fieldText.includes(this.getOtherPaddingCharacter());
    const previousFieldText = wasResetIgnored ? this.reportedText : this.value;
    this.isResetPending = wasResetIgnored;
    this.reportedText = fieldText;

    const previousText = removePadding(previousFieldText);
    const text = removePadding(fieldText);
    const edit = revertSubstitution(
      diffTypedText(previousText, text),
      previousText,
      this.didJustDeleteSpace,
    );
    this.didJustDeleteSpace = previousText === `${text} `;
    if (fieldText.length - text.length < MIN_PADDING_LENGTH) this.resetBaseline();

    // Deleting padding is one Backspace, also when a held key removes it all as one word.
    if (text === previousText && fieldText.length < previousFieldText.length) {
      return { deleteCount: 1, insertText: '' };
    }
    // The text that this change replaces is no longer in front of the host's caret.
    if (wasResetIgnored && edit.insertText !== '') return { ...edit, deleteCount: 0 };
    return edit;
  }

  private getOtherPaddingCharacter(): string {
    return this.paddingCharacter === FIRST_PADDING_CHARACTER
      ? SECOND_PADDING_CHARACTER
      : FIRST_PADDING_CHARACTER;
  }
}
