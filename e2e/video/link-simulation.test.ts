import { describe, expect, test } from 'vitest';

import { computeMedian } from '../../bench/measurement';
import { getBytesPerMs, type LinkConditions } from '../../dev/link-proxy/delay-line';
import { StreamSimulation, type ReceivedFrame } from './stream-simulation';

/** Takes whatever the link offers, like a video that plays in the window. */
const HEAVY_MOTION = { fullBytes: 150_000, minBytes: 3_000 };
const LIGHT_MOTION = { fullBytes: 1_500, minBytes: 800 };
const PAGE_CHANGE = { fullBytes: 80_000, minBytes: 20_000 };

const LINKS = [1, 10, 100].flatMap((megabitsPerSecond) =>
  [2, 150].flatMap((roundTripMs) =>
    [0, 10].map((jitterMs) => ({ megabitsPerSecond, roundTripMs, jitterMs })),
  ),
);

const findMaxAgeMs = (frames: ReceivedFrame[]) => Math.max(...frames.map((frame) => frame.ageMs));
const sumBytes = (frames: ReceivedFrame[]) =>
  frames.reduce((sum, frame) => sum + frame.byteCount, 0);
const countKeyframes = ({ frames }: StreamSimulation) =>
  frames.filter((frame) => frame.isKeyframe).length;

function findMaxControlReplyMs(simulation: StreamSimulation, startMs: number): number {
  const replies = simulation.controlReplies.filter((reply) => reply.sentAtMs >= startMs);
  expect(replies.length).toBeGreaterThan(10);
  return Math.max(...replies.map((reply) => reply.durationMs));
}

describe.each(['budget', 'bitrate'] as const)('with a %s encoder', (encoderName) => {
  async function startMotion(conditions: LinkConditions, durationMs: number, cost = HEAVY_MOTION) {
    const simulation = new StreamSimulation(conditions, encoderName);
    await simulation.start();
    await simulation.playMotion(durationMs, cost);
    return simulation;
  }

  /** Plays motion at 50 Mbit/s, then at 2 Mbit/s until 3 s after the bytes in flight have drained. */
  async function playRateDrop(roundTripMs: number) {
    const simulation = await startMotion({ megabitsPerSecond: 50, roundTripMs }, 1500);
    const slowLink = { megabitsPerSecond: 2, roundTripMs };
    simulation.link.conditions = slowLink;
    // The host cannot notice the drop before one round trip has passed.
    await simulation.playMotion(roundTripMs + 50, HEAVY_MOTION);
    const drainMs = simulation.link.downstream.queuedBytes / getBytesPerMs(slowLink);
    const drainedAtMs = simulation.nowMs + drainMs;
    await simulation.playMotion(drainMs + 3000, HEAVY_MOTION);
    return { simulation, drainedAtMs };
  }

  test.each(LINKS)(
    'bounds frame age and control delay at $megabitsPerSecond Mbit/s, $roundTripMs ms, jitter $jitterMs ms',
    async (conditions) => {
      const simulation = await startMotion(conditions, 3500);

      const updates = simulation.listUpdatesSince(1500);
      expect(updates.length).toBeGreaterThan(2 * 25);
      expect(findMaxAgeMs(updates)).toBeLessThan(conditions.roundTripMs + 200);
      expect(findMaxControlReplyMs(simulation, 0)).toBeLessThan(conditions.roundTripMs + 100);
    },
  );

  test('bounds control delay when jitter inflates the first bandwidth sample', async () => {
    const conditions = { megabitsPerSecond: 1.5, roundTripMs: 2, jitterMs: 10 };
    const simulation = await startMotion(conditions, 1000);

    expect(findMaxControlReplyMs(simulation, 0)).toBeLessThan(conditions.roundTripMs + 100);
  });

  test.each([2, 10, 50])('lowers quality, not the frame rate, to fit %d Mbit/s', async (rate) => {
    const conditions = { megabitsPerSecond: rate, roundTripMs: 20 };
    const simulation = await startMotion(conditions, 3500);

    const updates = simulation.listUpdatesSince(1500);
    expect(updates.length).toBeGreaterThan(2 * 50);
    expect(sumBytes(updates)).toBeGreaterThan(0.6 * 2000 * getBytesPerMs(conditions));
  });

  test.each([10, 150])(
    'recovers from a drop from 50 to 2 Mbit/s at a round trip of %d ms',
    async (roundTripMs) => {
      const { simulation, drainedAtMs } = await playRateDrop(roundTripMs);

      const updates = simulation.listUpdatesSince(drainedAtMs + 1000);
      expect(updates.length).toBeGreaterThan(2 * 40);
      expect(findMaxAgeMs(updates)).toBeLessThan(roundTripMs + 200);
      expect(findMaxControlReplyMs(simulation, drainedAtMs + 1000)).toBeLessThan(roundTripMs + 100);
    },
  );

  test('bounds frame age during a rate drop by the bytes that were in flight', async () => {
    const { simulation } = await playRateDrop(10);

    // 60 ms of 50 Mbit/s take 1.5 s at 2 Mbit/s.
    expect(findMaxAgeMs(simulation.frames)).toBeLessThan(1500 + 200);
  });

  test('sends no keyframe and keeps the connection through a rate drop', async () => {
    const { simulation } = await playRateDrop(10);

    expect(countKeyframes(simulation)).toBe(1);
    expect(simulation.link.failures).toEqual([]);
  });

  test('uses a link that becomes faster within 2 s', async () => {
    const simulation = await startMotion({ megabitsPerSecond: 2, roundTripMs: 20 }, 2000);
    simulation.link.conditions = { megabitsPerSecond: 50, roundTripMs: 20 };
    await simulation.playMotion(2500, HEAVY_MOTION);

    const frameBytes = simulation.listUpdatesSince(4000).map((frame) => frame.byteCount);
    expect(computeMedian(frameBytes)).toBeGreaterThan(50_000);
  });

  test('recovers when the round trip grows from 10 to 150 ms', async () => {
    const simulation = await startMotion({ megabitsPerSecond: 10, roundTripMs: 10 }, 1000);
    simulation.link.conditions = { megabitsPerSecond: 10, roundTripMs: 150 };
    await simulation.playMotion(7000, HEAVY_MOTION);

    const updates = simulation.listUpdatesSince(7000);
    expect(updates.length).toBeGreaterThan(55);
    expect(sumBytes(updates)).toBeGreaterThan(0.6 * 1_250_000);
  });

  test.each([
    { name: 'heavy', cost: HEAVY_MOTION },
    { name: 'light', cost: LIGHT_MOTION },
  ])(
    'keeps its connection and bitrate through a 100 ms stall every 500 ms in $name motion',
    async ({ cost }) => {
      const conditions = { megabitsPerSecond: 20, roundTripMs: 10 };
      const steady = await startMotion(conditions, 6000, cost);
      const stalls = { intervalMs: 500, durationMs: 100 };
      const stalling = await startMotion({ ...conditions, stalls }, 6000, cost);

      expect(stalling.link.failures).toEqual([]);
      expect(countKeyframes(stalling)).toBe(1);
      // The stalls themselves take a fifth of the time.
      expect(sumBytes(stalling.listUpdatesSince(1000))).toBeGreaterThan(
        0.7 * sumBytes(steady.listUpdatesSince(1000)),
      );
    },
  );

  test.each([1, 100])('delivers the last change at %d Mbit/s', async (megabitsPerSecond) => {
    const simulation = await startMotion({ megabitsPerSecond, roundTripMs: 20 }, 1000);
    const paintedAtMs = simulation.nowMs;
    simulation.paintContent(HEAVY_MOTION);
    await simulation.clock.advanceTime(300);

    expect(simulation.frames.at(-1)?.paintedAtMs).toBe(paintedAtMs);
  });

  test.each([
    { megabitsPerSecond: 10, roundTripMs: 20, limitMs: 500 },
    { megabitsPerSecond: 2, roundTripMs: 60, limitMs: 1000 },
  ])(
    'finishes refining within $limitMs ms at $megabitsPerSecond Mbit/s, then sends nothing',
    async (link) => {
      const simulation = await startMotion(link, 0);
      await simulation.clock.advanceTime(3000);
      simulation.paintContent(PAGE_CHANGE);
      await simulation.clock.advanceTime(5000);

      expect(simulation.frames.at(-1)?.purpose).toBe('refine');
      expect(simulation.frames.at(-1)?.ageMs).toBeLessThan(link.limitMs);
    },
  );

  test('interrupts refinement for new content', async () => {
    const simulation = await startMotion({ megabitsPerSecond: 2, roundTripMs: 20 }, 0);
    await simulation.clock.advanceTime(3000);
    simulation.paintContent(PAGE_CHANGE);
    await simulation.clock.advanceTime(170);
    expect(simulation.frames.at(-1)?.purpose).toBe('refine');

    const paintedAtMs = simulation.nowMs;
    simulation.paintContent(LIGHT_MOTION);
    await simulation.clock.advanceTime(1000);

    expect(findMaxAgeMs(simulation.listUpdatesSince(paintedAtMs))).toBeLessThan(20 + 60);
  });
});
