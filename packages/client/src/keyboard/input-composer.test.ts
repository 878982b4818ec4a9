import { beforeEach, describe, expect, it } from 'vitest';

import { FakeClock } from '../../../../dev/fakes/fake-clock';
import { InputComposer } from './input-composer';
import { createPasteMessage } from './paste-shortcut';

const TAP = { t: 'input', kind: 'tap', x: 1, y: 2 };
const BACKSPACE = { t: 'key', key: 'Backspace' };

let clock, composer, messages, fieldText, detachField;

function createComposer(hasSmartQuotes) {
  clock = new FakeClock();
  messages = [];
  composer = new InputComposer({
    clock,
    hasSmartQuotes,
    sendInput: (message) => messages.push(message),
  });
  detachField = composer.attachField((value) => (fieldText = value));
}

beforeEach(() => createComposer(true));

/** Replaces the last `deletedLength` code units of the field, as a keyboard does. */
function editField(deletedLength, insertedText = '') {
  composer.handleFieldChange(fieldText.slice(0, fieldText.length - deletedLength) + insertedText);
}

function typeText(text) {
  for (const character of text) editField(0, character);
}

/** The text of a window that receives `messages` with its caret at the end. */
function getWindowText() {
  const graphemes = [];
  for (const message of messages) {
    const deleteCount = message.key === 'Backspace' ? 1 : (message.deleteCount ?? 0);
    graphemes.splice(graphemes.length - deleteCount);
    graphemes.push(
      ...Array.from(new Intl.Segmenter().segment(message.s ?? ''), ({ segment }) => segment),
    );
  }
  return graphemes.join('');
}

describe('composition', () => {
  it('follows Hangul that keeps its length', () => {
    editField(0, 'ㅎ');
    editField(1, '하');
    editField(1, '한');
    expect(getWindowText()).toBe('한');
  });

  it('replaces pinyin with the chosen characters', () => {
    typeText('ni hao');
    editField(6, '你好');
    expect(messages.at(-1)).toEqual({ t: 'text', s: '你好', deleteCount: 6 });
  });

  it('composes a dead key, and sends nothing when the composition commits', () => {
    editField(0, '´');
    editField(1, 'é');
    editField(1, 'é');
    expect(messages).toEqual([
      { t: 'text', s: '´' },
      { t: 'text', s: 'é', deleteCount: 1 },
    ]);
  });

  it('appends a combining mark without a backspace', () => {
    typeText('कि');
    expect(messages.at(-1)).toEqual({ t: 'text', s: 'ि' });
  });

  it('follows dictation that revises earlier words', () => {
    editField(0, 'wreck a nice');
    editField(12, 'recognize speech');
    expect(getWindowText()).toBe('recognize speech');
  });
});

describe('deletion', () => {
  it('sends one backspace for an emoji with a skin tone', () => {
    editField(0, '👍🏽');
    editField('👍🏽'.length);
    expect(messages.slice(1)).toEqual([BACKSPACE]);
  });

  it('sends one backspace for each press in an empty field, however many', () => {
    for (let count = 0; count < 100; count += 1) editField(1);
    expect(messages).toEqual(Array(100).fill(BACKSPACE));
  });

  it('sends one backspace when the keyboard deletes the padding as a word', () => {
    editField(fieldText.length);
    expect(messages).toEqual([BACKSPACE]);
  });

  it('never sends padding, even with the caret inside it', () => {
    typeText('a');
    composer.handleFieldChange(`${fieldText.slice(0, 5)}x${fieldText.slice(5)}`);
    expect(getWindowText()).toBe('xa');
  });
});

describe('smart punctuation', () => {
  it('types a command line with the same bytes', () => {
    typeText('x= -');
    editField(1, '—');
    typeText('flag “a” ‘b’ ');
    editField(1, '. ');
    expect(getWindowText()).toBe(`x= --flag "a" 'b'  `);
  });

  it('reverts a period that replaces the space in two changes', () => {
    typeText('a ');
    editField(1);
    editField(0, '. ');
    expect(getWindowText()).toBe('a  ');
  });

  it('keeps a period that the user types after deleting a space', () => {
    typeText('a ');
    editField(1);
    typeText('. ');
    expect(getWindowText()).toBe('a. ');
  });

  it('keeps curly quotes and dashes in pasted text', () => {
    editField(0, '“quoted” — text');
    expect(getWindowText()).toBe('“quoted” — text');
  });

  it('keeps a typed curly quote where the keyboard does not substitute', () => {
    createComposer(false);
    typeText('“');
    expect(getWindowText()).toBe('“');
  });
});

describe('baseline', () => {
  it.each([
    ['a tap', () => composer.sendGesture(TAP)],
    ['an arrow key', () => composer.pressKey('ArrowLeft')],
    ['Return', () => typeText('\n')],
    ['discarded input', () => composer.resetInput()],
  ])('deletes and repeats nothing after %s', (_name, moveCaret) => {
    typeText('one');
    moveCaret();
    expect(fieldText).not.toContain('one');
    messages.length = 0;
    typeText('t');
    expect(messages).toEqual([{ t: 'text', s: 't' }]);
  });

  it('repeats nothing when a keystroke overtakes the reset of the field', () => {
    typeText('one');
    const staleText = fieldText;
    composer.sendGesture(TAP);
    composer.handleFieldChange(`${staleText}t`);
    typeText('wo');
    expect(getWindowText()).toBe('onetwo');
  });

  it('deletes nothing at the new caret when a composition overtakes the reset', () => {
    typeText('ni');
    const staleText = fieldText;
    composer.sendGesture(TAP);
    composer.handleFieldChange(`${staleText.slice(0, -2)}你`);
    expect(messages.at(-1)).toEqual({ t: 'text', s: '你' });
  });

  it('keeps a composition through a scroll', () => {
    typeText('ㅎ');
    composer.sendGesture({ t: 'scroll', x: 1, y: 1, deltaX: 0, deltaY: 5 });
    expect(fieldText).toContain('ㅎ');
  });

  it('sends 2,000 mixed-script characters and a following tap in order', () => {
    const text = 'aé한你😀\tя\nש '.repeat(200);
    editField(0, text);
    composer.sendGesture(TAP);
    expect(messages).toEqual([{ t: 'text', s: text }, TAP]);
  });
});

describe('modifiers', () => {
  it('applies a one-shot modifier to one character', () => {
    composer.cycleModifier('control');
    typeText('cx');
    expect(messages).toEqual([
      { t: 'key', key: 'c', modifiers: ['control'] },
      { t: 'text', s: 'x' },
    ]);
  });

  it('applies a locked modifier until it is tapped again', () => {
    composer.cycleModifier('shift');
    composer.cycleModifier('shift');
    composer.pressKey('Tab');
    composer.pressKey('Tab');
    composer.cycleModifier('shift');
    composer.pressKey('Tab');
    expect(messages.map(({ modifiers }) => modifiers)).toEqual([['shift'], ['shift'], undefined]);
  });

  it('names a shortcut by its character, which the host finds on its own layout', () => {
    composer.cycleModifier('meta');
    composer.cycleModifier('shift');
    typeText('a');
    expect(messages).toEqual([{ t: 'key', key: 'a', modifiers: ['meta', 'shift'] }]);
  });

  it('modifies a click', () => {
    composer.cycleModifier('meta');
    composer.sendGesture(TAP);
    expect(messages).toEqual([{ ...TAP, modifiers: ['meta'] }]);
  });

  it('modifies Backspace and Return of the system keyboard', () => {
    composer.cycleModifier('alt');
    composer.cycleModifier('alt');
    editField(1);
    typeText('\n');
    expect(messages).toEqual([
      { ...BACKSPACE, modifiers: ['alt'] },
      { t: 'key', key: 'Enter', modifiers: ['alt'] },
    ]);
  });

  it.each([
    ['the connection is lost', () => composer.resetInput()],
    ['the keyboard closes', () => detachField()],
  ])('switches a locked modifier off when %s', (_name, interruptInput) => {
    composer.cycleModifier('control');
    composer.cycleModifier('control');
    interruptInput();
    expect(composer.modifiers.control).toBe('off');
  });
});

describe('key repeat', () => {
  it('repeats a held key with its one-shot modifier', async () => {
    composer.cycleModifier('shift');
    composer.startKeyRepeat('ArrowLeft');
    await clock.advanceTime(200);
    expect(messages).toEqual(Array(5).fill({ t: 'key', key: 'ArrowLeft', modifiers: ['shift'] }));
  });

  it.each([
    ['release', () => composer.stopKeyRepeat()],
    ['disconnect', () => composer.resetInput()],
  ])('stops on %s', async (_name, stopRepeat) => {
    composer.startKeyRepeat('ArrowUp');
    stopRepeat();
    await clock.advanceTime(1000);
    expect(messages).toHaveLength(1);
  });
});

it.each([
  ['macos', 'com.apple.Terminal', ['meta']],
  ['linux', '/usr/bin/mousepad', ['control']],
  ['linux', '/usr/libexec/gnome-terminal-server', ['control', 'shift']],
  ['linux', '/opt/long-term/editor', ['control']],
])('pastes on %s in %s with %j', (platform, bundleId, modifiers) => {
  expect(createPasteMessage(platform, bundleId)).toEqual({ t: 'key', key: 'v', modifiers });
});
