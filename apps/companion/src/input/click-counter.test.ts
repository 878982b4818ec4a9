import { expect, it } from 'vitest';

import { ClickCounter } from './click-counter';

function countClicks(taps) {
  const counter = new ClickCounter();
  return taps.map(([x, timeMs]) => counter.countClick({ x, y: 0 }, timeMs).clickCount);
}

it('counts a triple click whose taps are each within 500 ms', () => {
  expect(countClicks([0, 500, 1000, 1501].map((timeMs) => [0, timeMs]))).toEqual([1, 2, 3, 1]);
});

it('measures the distance from the first tap, so that taps cannot drift', () => {
  expect(countClicks([0, 16, 32].map((x) => [x, 0]))).toEqual([1, 2, 1]);
});
