import { describe, expect, it } from 'vitest';

import {
  isAllowedHostAddress,
  isAllowedSourceAddress,
  isPrivateAddress,
  normalizeAddress,
} from './addresses';

describe('isPrivateAddress', () => {
  it.each([
    '10.0.0.0',
    '10.255.255.255',
    '172.16.0.1',
    '172.31.255.255',
    '192.168.1.24',
    '100.64.0.0',
    '100.127.255.255',
    '169.254.3.4',
    'fc00::1',
    'FD7A:115C:A1E0::1',
    'fe80::1',
    'febf::1',
    'fe80::1%en0',
    '::ffff:192.168.1.24',
    '::ffff:c0a8:118',
    'studio.local',
    'Studio-Mac.LOCAL',
    'studio.local.',
  ])('accepts %s', (address) => {
    expect(isPrivateAddress(address)).toBe(true);
  });

  it.each([
    '8.8.8.8',
    '9.255.255.255',
    '11.0.0.0',
    '172.15.255.255',
    '172.32.0.0',
    '192.169.0.1',
    '100.63.255.255',
    '100.128.0.0',
    '127.0.0.1',
    '0.0.0.0',
    '224.0.0.251',
    '::1',
    '::',
    '2001:db8::1',
    'fec0::1',
    '::ffff:8.8.8.8',
    '::10.0.0.1',
    '64:ff9b::10.0.0.1',
    'example.com',
    'localhost',
    'studio.local.example.com',
    '10.0.0.1.example.com',
    'studio.example.ts.net',
  ])('refuses the non-private address %s', (address) => {
    expect(isPrivateAddress(address)).toBe(false);
  });

  it.each([
    '',
    ' ',
    '10.0.0',
    '10.1',
    '167772161',
    '0x0a.0.0.1',
    '012.0.0.1',
    '010.0.0.1',
    '10.0.0.256',
    '10.0.0.1:80',
    '10.0.0.1/8',
    '10.0.0.1\n',
    '[fe80::1]',
    'fe80:::1',
    '.local',
    'local',
    'a..local',
    '-a.local',
    'a b.local',
    'example.com/a.local',
    'example.com#.local',
    'user@a.local',
    `${'a'.repeat(64)}.local`,
  ])('refuses the malformed address %j', (address) => {
    expect(isPrivateAddress(address)).toBe(false);
  });
});

describe('isAllowedHostAddress', () => {
  it('accepts a MagicDNS name', () => {
    expect(isAllowedHostAddress('studio.tail1234.ts.net')).toBe(true);
  });

  it('refuses a name that only ends like one', () => {
    expect(isAllowedHostAddress('hosts.net')).toBe(false);
  });
});

describe('isAllowedSourceAddress', () => {
  it.each(['127.0.0.1', '::1', '::ffff:127.0.0.1', '::ffff:10.0.0.7'])('accepts %s', (address) => {
    expect(isAllowedSourceAddress(address)).toBe(true);
  });

  it.each(['203.0.113.9', '::ffff:203.0.113.9', 'studio.local'])('refuses %s', (address) => {
    expect(isAllowedSourceAddress(address)).toBe(false);
  });
});

describe('normalizeAddress', () => {
  it.each([
    ['  Studio.Tail1234.TS.net. ', 'studio.tail1234.ts.net'],
    ['192. 168. 1. 24', '192.168.1.24'],
    ['[FD7A::1]', 'fd7a::1'],
  ])('reads %j as %s', (text, expected) => {
    expect(normalizeAddress(text)).toBe(expected);
  });
});
