import { expect, it } from 'vitest';

import { encodeUtf8 } from '../bytes';
import { ProtocolError } from '../protocol-error';
import { decodeHello, decodeHostMessage, decodePhoneMessage, encodeMessage } from './codec';

it.each([
  '{"t":"list"}',
  '{"t":"input","kind":"tap","x":120.5,"y":80}',
  '{"t":"text","s":"héllo"}',
  '{"t":"menu.run","id":"file.save"}',
  '{"t":"clip.set","s":"..."}',
])('reads the phone message %s', (text) => {
  expect(decodePhoneMessage(encodeUtf8(text))).toEqual(JSON.parse(text));
});

it.each([
  '{"t":"error","code":"HOST_LOCKED"}',
  '{"t":"windows","items":[{"windowId":41,"appName":"Notes","title":"Draft","width":900,"height":700,"isSimulator":false}]}',
])('reads the host message %s', (text) => {
  expect(decodeHostMessage(encodeUtf8(text))).toMatchObject(JSON.parse(text));
});

it('reads a minimal hello', () => {
  const hello = decodeHello(encodeUtf8('{"t":"hello","deviceId":"k3Fz9","pub":"..."}'));
  expect(hello).toEqual({ t: 'hello', deviceId: 'k3Fz9', displayName: '', model: '' });
});

it('writes UTF-8 JSON', () => {
  expect(Buffer.from(encodeMessage({ t: 'text', s: 'é' })).toString('latin1')).toBe(
    '{"t":"text","s":"\xc3\xa9"}',
  );
});

it('ignores an unknown type', () => {
  expect(decodePhoneMessage(encodeUtf8('{"t":"future"}'))).toBeNull();
});

it('ignores an unknown field', () => {
  expect(decodePhoneMessage(encodeUtf8('{"t":"list","future":1}'))).toEqual({ t: 'list' });
});

it('reads an unknown error code as INTERNAL', () => {
  expect(decodeHostMessage(encodeUtf8('{"t":"error","code":"FUTURE"}'))).toEqual({
    t: 'error',
    code: 'INTERNAL',
  });
});

it.each([
  '',
  '[]',
  '{"t":1}',
  '{"t":"input","kind":"tap","x":"1","y":2}',
  '{"t":"key","key":"ab"}',
])('refuses %j', (text) => {
  expect(() => decodePhoneMessage(encodeUtf8(text))).toThrow(ProtocolError);
});

it('refuses an image that is a URL', () => {
  const payload = encodeUtf8('{"t":"image","dataUri":"https://example.com/a.png"}');
  expect(() => decodeHostMessage(payload)).toThrow(ProtocolError);
});

it('keeps the payload out of its error', () => {
  expect(() => decodePhoneMessage(encodeUtf8('password'))).toThrow(
    /^Message of 8 bytes is not UTF-8 JSON$/,
  );
});
