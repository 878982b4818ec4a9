import { expect, it } from 'vitest';

import { coalesceCalls } from './coalesce-calls';

it('gives the calls made during a run one further run', async () => {
  let runCount = 0;
  const runTask = coalesceCalls(async () => (runCount += 1));
  expect(await Promise.all([runTask(), runTask(), runTask()])).toEqual([1, 2, 2]);
});

it('runs again after a failure', async () => {
  const results = [Promise.reject(new Error('Failed')), Promise.resolve('done')];
  const runTask = coalesceCalls(() => results.shift());
  await expect(runTask()).rejects.toThrow('Failed');
  expect(await runTask()).toBe('done');
});
