import type { Modifier } from '@remote-mac/protocol';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { InputEvent } from '../bridge/message-values';
import { computeFlags, getKeyFlags, MODIFIER_KEYS } from './key-codes';
import type { Keystroke } from './keyboard-layout';

/** macOS cuts the text of a key event at this many UTF-16 code units. */
const MAX_EVENT_CODE_UNIT_COUNT = 20;
/** Apps lose key events that arrive without a gap. */
const KEYSTROKE_INTERVAL_MS = 1;

/** Modifiers get key events of their own, because simulators ignore the flags of other events. */
export function createModifierEvents(modifiers: readonly Modifier[]): {
  pressEvents: InputEvent[];
  releaseEvents: InputEvent[];
} {
  const createEvents = (isDown: boolean) =>
    modifiers.map((modifier, index) => {
      const heldModifiers = modifiers.slice(0, isDown ? index + 1 : index);
      return createKeyEvent(MODIFIER_KEYS[modifier].keyCode, isDown, heldModifiers);
    });
  return { pressEvents: createEvents(true), releaseEvents: createEvents(false).toReversed() };
}

export function createKeystrokeEvents({ keyCode, modifiers }: Keystroke, text = ''): InputEvent[] {
  const { pressEvents, releaseEvents } = createModifierEvents(modifiers);
  return [
    ...pressEvents,
    createKeyEvent(keyCode, true, modifiers, text),
    { ...createKeyEvent(keyCode, false, modifiers, text), delayAfterMs: KEYSTROKE_INTERVAL_MS },
    ...releaseEvents,
  ];
}

/** Uses the real key wherever the layout has one, because some apps ignore an event's text. */
export function createTextEvents(text: string, keystrokes: Map<string, Keystroke>): InputEvent[] {
  return [...splitGraphemes(text)].flatMap((grapheme) => {
    const keystroke = keystrokes.get(grapheme);
    return keystroke ? createKeystrokeEvents(keystroke) : createUnicodeEvents(grapheme);
  });
}

/** Puts as much of `text` into each event as fits. The key code of these events has no meaning. */
export function createUnicodeEvents(text: string): InputEvent[] {
  const segments = [...splitGraphemes(text)].flatMap((grapheme) =>
    grapheme.length > MAX_EVENT_CODE_UNIT_COUNT ? [...grapheme] : grapheme,
  );
  const chunks: string[] = [];
  let chunk = '';
  for (const segment of segments) {
    if (chunk.length + segment.length > MAX_EVENT_CODE_UNIT_COUNT) {
      chunks.push(chunk);
      chunk = '';
    }
    chunk += segment;
  }
  return [...chunks, chunk].flatMap((eventText) =>
    createKeystrokeEvents({ keyCode: 0, modifiers: [] }, eventText),
  );
}

function createKeyEvent(
  keyCode: number,
  isDown: boolean,
  modifiers: readonly Modifier[],
  text = '',
): InputEvent {
  const codeUnits = Array.from({ length: text.length }, (_, index) => text.charCodeAt(index));
  return {
    action: { key: { keyCode, isDown, codeUnits } },
    flags: computeFlags(modifiers) | getKeyFlags(keyCode),
    delayAfterMs: 0,
  };
}
