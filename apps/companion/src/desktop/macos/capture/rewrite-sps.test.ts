import { expect, it } from 'vitest';

import { convertToBits, convertToNalUnit } from './bit-string';
import { rewriteKeyframeSps } from './rewrite-sps';

const START_CODE = '00000001';
const PPS_AND_SLICE = `${START_CODE}28ee3cb0${START_CODE}25b820`;
// The NAL header, High profile, level 4, SPS 0, 4:2:0 and 8 bits.
const HEAD_BITS = '00100111 01100100 00000000 00101000 1 010 1 1 0';
// Two reference frames, no gaps, 1x1 macroblocks, progressive, no cropping.
const SIZE_BITS = '011 0 1 1 1 1 0';
// VUI with only a restriction: no reordering and two buffered frames. Then the stop bit.
const RESTRICTED_VUI_BITS = '1 00000000 1 1 011 010 000010000 000010000 1 011 1';

function createKeyframe(...spsBits: string[]): Buffer {
  const sps = Buffer.from(convertToNalUnit(spsBits.join('').replaceAll(' ', '')));
  return Buffer.from(START_CODE + sps.toString('hex') + PPS_AND_SLICE, 'hex');
}

it('adds the restriction to an SPS with color tags, and keeps the other NAL units', () => {
  const keyframe = Buffer.from(
    `${START_CODE}27640028ac56c0780227e59a80808081${PPS_AND_SLICE}`,
    'hex',
  );
  expect(rewriteKeyframeSps(keyframe).toString('hex')).toBe(
    `${START_CODE}27640028ac56c0780227e59a80808083682010b8${PPS_AND_SLICE}`,
  );
});

it.each([
  ['no scaling matrix', '0 1 011'],
  ['a scaling list that ends early', '1 1 010 000010011 0000000 1 011'],
  ['a complete scaling list', `1 1 ${'1'.repeat(16)} 0000000 1 011`],
  ['picture order type 0', '0 1 1 00101'],
  ['picture order type 1', '0 1 010 0 1 1 011 010 011'],
])('adds VUI to an SPS with %s', (_, bits) => {
  expect(rewriteKeyframeSps(createKeyframe(HEAD_BITS, bits, SIZE_BITS, '0 1'))).toEqual(
    createKeyframe(HEAD_BITS, bits, SIZE_BITS, RESTRICTED_VUI_BITS),
  );
});

it('replaces a restriction that allows reordering', () => {
  const reorderingVuiBits = '1 00000000 1 0 1 1 1 1 011 00101 1';
  expect(
    rewriteKeyframeSps(createKeyframe(HEAD_BITS, '0 1 011', SIZE_BITS, reorderingVuiBits)),
  ).toEqual(createKeyframe(HEAD_BITS, '0 1 011', SIZE_BITS, RESTRICTED_VUI_BITS));
});

it('refuses a keyframe without an SPS', () => {
  expect(() => rewriteKeyframeSps(Buffer.from(PPS_AND_SLICE, 'hex'))).toThrow('has no SPS');
});

it('refuses a truncated SPS', () => {
  expect(() => rewriteKeyframeSps(createKeyframe(HEAD_BITS))).toThrow(/NAL unit/);
});

it.each([
  ['000001', '00000301'],
  ['0000000003', '00000300000303'],
  ['000004', '000004'],
])('escapes the bytes %s as %s, and back', (rawHex, escapedHex) => {
  const bits = BigInt(`0x${rawHex}`)
    .toString(2)
    .padStart(rawHex.length * 4, '0');
  expect(Buffer.from(convertToNalUnit(bits)).toString('hex')).toBe(escapedHex);
  expect(convertToBits(Buffer.from(escapedHex, 'hex'))).toBe(bits);
});
