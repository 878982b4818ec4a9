import { expect, it } from 'vitest';

import { summarizeUsage } from './usage';

function summarizeSegments(counts) {
  const samples = counts.map((sharedMemorySegmentCount) => ({ sharedMemorySegmentCount }));
  return summarizeUsage(samples).find(({ figure }) => figure === 'sharedMemorySegmentCount');
}

it('ignores growth during the warm-up', () => {
  expect(summarizeSegments([0, 2, 2, 2])).toMatchObject({ early: 2, late: 2, isFlat: true });
});

it('reports growth after the warm-up', () => {
  expect(summarizeSegments([2, 2, 3, 4])).toMatchObject({ early: 2, late: 4, isFlat: false });
});
