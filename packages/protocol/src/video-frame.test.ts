import { expect, it } from 'vitest';

import { ProtocolError } from './protocol-error';
import { decodeVideoFrame, encodeVideoFrame } from './video-frame';

const FRAME = {
  windowId: Number.MAX_SAFE_INTEGER,
  isKeyframe: true,
  geometryGeneration: 7,
  geometry: {
    pixelSize: { width: 256, height: 128 },
    windowSize: { width: 100, height: 64 },
    captureRect: { x: -2, y: 0, width: 128, height: 64 },
  },
  data: Uint8Array.of(0, 0, 0, 1, 0x65),
};
const FRAME_HEX = [
  '0101',
  '00000007',
  '01000080',
  '42c8000042800000',
  'c0000000000000004300000042800000',
  '433fffffffffffff',
  '0000000165',
].join('');

function parseHex(text: string) {
  return new Uint8Array(Buffer.from(text, 'hex'));
}

it('writes the documented bytes', () => {
  expect(Buffer.from(encodeVideoFrame(FRAME)).toString('hex')).toBe(FRAME_HEX);
});

it('reads the documented bytes from a view with an offset', () => {
  expect(decodeVideoFrame(parseHex(`ff${FRAME_HEX}`).subarray(1))).toEqual(FRAME);
});

it.each([
  ['no access unit', FRAME_HEX.slice(0, 84)],
  ['an unknown codec', `02${FRAME_HEX.slice(2)}`],
  ['a window width that is not a number', FRAME_HEX.replace('42c80000', '7fc00000')],
])('refuses a frame with %s', (_description, frameHex) => {
  expect(() => decodeVideoFrame(parseHex(frameHex))).toThrow(ProtocolError);
});
