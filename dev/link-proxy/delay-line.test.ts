import { expect, test } from 'vitest';

import { FakeClock } from '../fakes/fake-clock';
import { createRandom } from '../fakes/seeded-random';
import { DelayLine } from './delay-line';

/** Sends packets of 1,250 bytes at once, and returns their index and arrival time in order of arrival. */
async function sendPackets(packetCount, conditions) {
  const clock = new FakeClock();
  const line = new DelayLine({ clock, getConditions: () => conditions, getRandom: createRandom() });
  const arrivals = [];
  for (let index = 0; index < packetCount; index += 1) {
    line.sendPacket(1250, () => arrivals.push({ index, timeMs: clock.getMonotonicMs() }));
  }
  await clock.advanceTime(1000);
  return arrivals;
}

test('spaces packets by the rate and delays them by half the round trip', async () => {
  const arrivals = await sendPackets(3, { megabitsPerSecond: 10, roundTripMs: 20 });

  expect(arrivals.map(({ timeMs }) => timeMs)).toEqual([11, 12, 13]);
});

test('carries nothing during a stall', async () => {
  const stalls = { intervalMs: 100, durationMs: 98 };
  const arrivals = await sendPackets(3, { megabitsPerSecond: 10, roundTripMs: 0, stalls });

  expect(arrivals.map(({ timeMs }) => timeMs)).toEqual([1, 2, 101]);
});

test('keeps the order under jitter', async () => {
  const arrivals = await sendPackets(5, { megabitsPerSecond: 10, roundTripMs: 0, jitterMs: 50 });

  expect(arrivals.map(({ index }) => index)).toEqual([0, 1, 2, 3, 4]);
});
