import { expect, it } from 'vitest';

import { listAddresses } from './list-addresses';

const createInterface = (...addresses) => addresses.map((address) => ({ address }));

it('lists the LAN first, then the VPN, IPv6 and the .local name', () => {
  const interfaces = {
    lo: createInterface('127.0.0.1', '::1'),
    tailscale0: createInterface('fd7a:115c:a1e0::1', '100.101.102.103'),
    en0: createInterface('fe80::1', '2001:db8::1', '192.168.1.24'),
    docker0: createInterface('172.17.0.1'),
  };
  expect(listAddresses('Studio.example.com', interfaces)).toEqual([
    '192.168.1.24',
    '100.101.102.103',
    'fd7a:115c:a1e0::1',
    'studio.local',
  ]);
});

it('lists nothing without a private address', () => {
  expect(listAddresses('studio', { eth0: createInterface('203.0.113.7') })).toEqual([]);
});

it('omits a host name that is not a valid label', () => {
  expect(listAddresses('my_pc', { eth0: createInterface('10.0.0.2') })).toEqual(['10.0.0.2']);
});

it('keeps room for the name among many addresses', () => {
  const eth0 = createInterface(...Array.from({ length: 12 }, (_, index) => `10.0.0.${index + 1}`));
  expect(listAddresses('studio', { eth0 }).slice(6)).toEqual(['10.0.0.7', 'studio.local']);
});
