import type { NamedKey } from '@remote-mac/protocol';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

/** UTF-16 code units, or backspaces, between two checks of the focus. */
const MAX_STEP_LENGTH = 64;
/** Control characters and unpaired surrogates. */
const UNTYPABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/gu;

export type TypingStep =
  { type: 'text'; text: string } | { type: 'key'; key: NamedKey; pressCount: number };

/** Turns a `text` message into steps, each short enough to follow one check of the focus. */
export function splitText(text: string, deleteCount: number): TypingStep[] {
  const steps: TypingStep[] = [];
  for (let remaining = deleteCount; remaining > 0; remaining -= MAX_STEP_LENGTH) {
    steps.push({ type: 'key', key: 'Backspace', pressCount: Math.min(remaining, MAX_STEP_LENGTH) });
  }
  for (const grapheme of splitGraphemes(text)) appendGrapheme(steps, grapheme);
  return steps;
}

function appendGrapheme(steps: TypingStep[], grapheme: string): void {
  // CR LF is one grapheme.
  if (/^[\r\n\t]/.test(grapheme)) {
    steps.push({ type: 'key', key: grapheme === '\t' ? 'Tab' : 'Enter', pressCount: 1 });
    return;
  }
  const text = grapheme.replace(UNTYPABLE_CHARACTERS, '');
  if (text === '') return;
  const lastStep = steps.at(-1);
  if (lastStep?.type === 'text' && lastStep.text.length + text.length <= MAX_STEP_LENGTH) {
    lastStep.text += text;
  } else {
    steps.push({ type: 'text', text });
  }
}
