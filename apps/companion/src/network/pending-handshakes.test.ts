import { expect, it } from 'vitest';

import { FakeClock } from '../../../../dev/fakes/fake-clock';
import { PendingHandshakes } from './pending-handshakes';

function addSockets(addresses) {
  const clock = new FakeClock();
  const pending = new PendingHandshakes(clock);
  const destroyedIndexes = [];
  const sockets = addresses.map((remoteAddress, index) => ({
    remoteAddress,
    destroy: () => destroyedIndexes.push(index),
  }));
  for (const socket of sockets) pending.addSocket(socket);
  return { clock, pending, sockets, destroyedIndexes };
}

it.each(['203.0.113.7', '::ffff:203.0.113.7', '172.32.0.1', '2001:db8::1', undefined])(
  'refuses the source %s',
  (address) => expect(addSockets([address]).destroyedIndexes).toEqual([0]),
);

it.each(['192.168.1.57', '::ffff:10.0.0.2', '100.64.0.1', 'fd7a::1', 'fe80::1%en0', '::1'])(
  'admits the source %s',
  (address) => expect(addSockets([address]).destroyedIndexes).toEqual([]),
);

it('evicts the oldest of five sockets from one address, and no other', () => {
  const addresses = ['10.0.0.1', ...Array(5).fill('10.0.0.2')];
  expect(addSockets(addresses).destroyedIndexes).toEqual([1]);
});

it('evicts the oldest sockets past 64 in all', () => {
  const addresses = Array.from({ length: 66 }, (_, index) => `10.0.0.${index + 1}`);
  expect(addSockets(addresses).destroyedIndexes).toEqual([0, 1]);
});

it('closes after 5 s the sockets that were not admitted', async () => {
  const { clock, pending, sockets, destroyedIndexes } = addSockets(['10.0.0.1', '10.0.0.2']);
  pending.removeSocket(sockets[0]);
  await clock.advanceTime(4999);
  expect(destroyedIndexes).toEqual([]);
  await clock.advanceTime(1);
  expect(destroyedIndexes).toEqual([1]);
});
