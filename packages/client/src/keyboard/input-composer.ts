import {
  isCharacterKey,
  type CancelTimer,
  type Clock,
  type InputMessage,
  type Modifier,
  type NamedKey,
} from '@remote-mac/protocol';
import { proxy } from 'valtio/vanilla';

import type { Unsubscribe } from '../client-services';
import type { TextEdit } from './compute-text-edit';
import { InputField } from './input-field';
import { MODIFIERS, type ModifierState } from './modifiers';
import { revertSmartQuote } from './smart-punctuation';

const KEY_REPEAT_INTERVAL_MS = 50;
const NEXT_MODIFIER_STATE: Record<ModifierState, ModifierState> = {
  off: 'oneShot',
  oneShot: 'locked',
  locked: 'off',
};

interface InputComposerOptions {
  clock: Clock;
  /** True on iOS, whose keyboard curls typed quotes. */
  hasSmartQuotes: boolean;
  sendInput(message: InputMessage): void;
}

/** The named key that `edit` stands for, if it is one. */
function findNamedKey({ deleteCount, insertText }: TextEdit): NamedKey | null {
  if (deleteCount === 1 && insertText === '') return 'Backspace';
  if (deleteCount === 0 && insertText === '\n') return 'Enter';
  if (deleteCount === 0 && insertText === '\t') return 'Tab';
  return null;
}

/** Combines typed text, the key row and pointer input with the modifiers that are switched on. */
export class InputComposer {
  readonly modifiers = proxy<Record<Modifier, ModifierState>>({
    control: 'off',
    alt: 'off',
    meta: 'off',
    shift: 'off',
  });
  private field = new InputField();
  private setFieldValue: ((value: string) => void) | null = null;
  private cancelRepeatTimer: CancelTimer | null = null;

  constructor(private readonly options: InputComposerOptions) {}

  /**
   * Starts with an empty baseline. `setFieldValue` sets the native field's text, and is called
   * synchronously, as a controlled input requires. Detaching also switches the modifiers off.
   */
  attachField(setFieldValue: (value: string) => void): Unsubscribe {
    this.field = new InputField();
    this.setFieldValue = setFieldValue;
    setFieldValue(this.field.value);
    return () => {
      this.setFieldValue = null;
      this.resetInput();
    };
  }

  handleFieldChange(fieldText: string): void {
    const edit = this.field.applyChange(fieldText);
    this.sendEdit(this.options.hasSmartQuotes ? revertSmartQuote(edit) : edit);
    this.setFieldValue?.(this.field.value);
  }

  /** `key` is a `NamedKey` or one character. */
  pressKey(key: string): void {
    this.sendKey(key, this.consumeModifiers());
  }

  /** Presses `key` now and repeatedly, with the same modifiers, until `stopKeyRepeat`. */
  startKeyRepeat(key: NamedKey): void {
    this.stopKeyRepeat();
    const modifiers = this.consumeModifiers();
    const repeatKey = () => {
      this.cancelRepeatTimer = this.options.clock.startTimer(KEY_REPEAT_INTERVAL_MS, repeatKey);
      this.sendKey(key, modifiers);
    };
    repeatKey();
  }

  stopKeyRepeat(): void {
    this.cancelRepeatTimer?.();
    this.cancelRepeatTimer = null;
  }

  cycleModifier(modifier: Modifier): void {
    this.modifiers[modifier] = NEXT_MODIFIER_STATE[this.modifiers[modifier]];
    // Ends a composition, so that the shortcut's letter arrives as a character of its own.
    this.resetBaseline();
  }

  /** Sends a gesture's message. A press takes the modifiers and can move the host's caret. */
  sendGesture(message: InputMessage): void {
    if (message.t !== 'input' || message.kind === 'move' || message.kind === 'up') {
      return this.options.sendInput(message);
    }
    this.options.sendInput({ ...message, modifiers: this.consumeModifiers() });
    this.resetBaseline();
  }

  /** Stops a repeating key, switches every modifier off and resets the baseline. */
  resetInput(): void {
    this.stopKeyRepeat();
    for (const modifier of MODIFIERS) this.modifiers[modifier] = 'off';
    this.resetBaseline();
  }

  private resetBaseline(): void {
    this.field.resetBaseline();
    this.setFieldValue?.(this.field.value);
  }

  private sendEdit(edit: TextEdit): void {
    const { deleteCount, insertText } = edit;
    if (deleteCount === 0 && insertText === '') return;

    const modifiers = this.consumeModifiers();
    const namedKey = findNamedKey(edit);
    if (namedKey === 'Backspace' && modifiers === undefined) {
      // The field and the host lost the same character, so a composition can continue.
      return this.options.sendInput({ t: 'key', key: namedKey });
    }
    if (namedKey) return this.sendKey(namedKey, modifiers);
    if (modifiers && deleteCount === 0 && isCharacterKey(insertText)) {
      return this.sendKey(insertText, modifiers);
    }
    this.options.sendInput({ t: 'text', s: insertText, deleteCount: deleteCount || undefined });
    if (/[\n\t]/.test(insertText)) this.field.resetBaseline();
  }

  private sendKey(key: string, modifiers: Modifier[] | undefined): void {
    this.options.sendInput({ t: 'key', key, modifiers });
    this.resetBaseline();
  }

  /** The modifiers that are on, or undefined for none. One-shot modifiers switch off. */
  private consumeModifiers(): Modifier[] | undefined {
    const activeModifiers = MODIFIERS.filter((modifier) => this.modifiers[modifier] !== 'off');
    for (const modifier of activeModifiers) {
      if (this.modifiers[modifier] === 'oneShot') this.modifiers[modifier] = 'off';
    }
    return activeModifiers.length > 0 ? activeModifiers : undefined;
  }
}
