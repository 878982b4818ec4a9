import { hex } from '@scure/base';
import { expect, test } from 'vitest';

import { ProtocolError } from '../protocol-error';
import { decodeCounter, decodeFragment, encodeCounter, encodeFragment } from './fragment';

const FINAL_FRAGMENTS = [
  { type: 'control', wire: '80abcd' },
  { type: 'video', wire: '81abcd' },
  { type: 'bulk', wire: '82abcd' },
  { type: 'acknowledgement', wire: '83abcd' },
  { type: 'ping', wire: '84abcd' },
  { type: 'pong', wire: '85abcd' },
] as const;
const payload = hex.decode('abcd');

test.each(FINAL_FRAGMENTS)('encodes a final $type fragment as $wire', ({ type, wire }) => {
  expect(hex.encode(encodeFragment({ type, isFinal: true, payload }))).toBe(wire);
});

test.each(FINAL_FRAGMENTS)('decodes $wire as a final $type fragment', ({ type, wire }) => {
  expect(decodeFragment(hex.decode(wire))).toEqual({ type, isFinal: true, payload });
});

test('clears bit 7 of a fragment that is not final', () => {
  expect(hex.encode(encodeFragment({ type: 'video', isFinal: false, payload }))).toBe('01abcd');
});

test.each([
  { name: 'no header', wire: '' },
  { name: 'an unknown type', wire: '86' },
  { name: 'a payload above 8 KiB', wire: `81${'00'.repeat(8193)}` },
  { name: 'a short payload that is not final', wire: `01${'00'.repeat(511)}` },
])('rejects a fragment with $name', ({ wire }) => {
  expect(() => decodeFragment(hex.decode(wire))).toThrow(ProtocolError);
});

test('encodes a counter as a big-endian u32', () => {
  expect(hex.encode(encodeCounter(0xfe020304))).toBe('fe020304');
});

test('decodes a counter from a view at an offset', () => {
  expect(decodeCounter(hex.decode('83fe020304').subarray(1))).toBe(0xfe020304);
});

test('rejects a counter of 3 bytes', () => {
  expect(() => decodeCounter(hex.decode('010203'))).toThrow(ProtocolError);
});
