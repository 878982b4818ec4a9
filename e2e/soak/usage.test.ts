import { expect, it } from 'vitest';

import { summarizeUsage } from './usage';

function summarizeSegments(counts) {
  const samples = counts.map((sharedMemorySegmentCount) => ({ sharedMemorySegmentCount }));
  return summarizeUsage(samples).find(({ metric }) => metric === 'sharedMemorySegmentCount');
}

it('ignores growth during the warm-up', () => {
  expect(summarizeSegments([0, 2, 2, 2])).toMatchObject({ baseline: 2, final: 2, isStable: true });
});

it('reports growth after the warm-up', () => {
  expect(summarizeSegments([2, 2, 3, 4])).toMatchObject({ baseline: 2, final: 4, isStable: false });
});
