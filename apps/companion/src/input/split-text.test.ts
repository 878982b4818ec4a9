import { expect, it } from 'vitest';

import { splitText } from './split-text';

const createKey = (key, pressCount = 1) => ({ type: 'key', key, pressCount });
const createText = (text) => ({ type: 'text', text });

it('sends newlines and tabs as keys', () => {
  expect(splitText('a\r\nb\n\tc\r', 0)).toEqual([
    createText('a'),
    createKey('Enter'),
    createText('b'),
    createKey('Enter'),
    createKey('Tab'),
    createText('c'),
    createKey('Enter'),
  ]);
});

it('drops other control characters and unpaired surrogates', () => {
  expect(splitText('a\u001b[2J\u0000\ud83db', 0)).toEqual([createText('a[2Jb')]);
});

it('never splits a grapheme', () => {
  const family = '👨‍👩‍👧‍👦';
  expect(splitText('a'.repeat(60) + family, 0)).toEqual([
    createText('a'.repeat(60)),
    createText(family),
  ]);
});

it('deletes before it types, in bounded steps', () => {
  expect(splitText('é', 70)).toEqual([
    createKey('Backspace', 64),
    createKey('Backspace', 6),
    createText('é'),
  ]);
});

it('has no step for an empty message', () => {
  expect(splitText('', 0)).toEqual([]);
});
