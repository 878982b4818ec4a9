import { expect, it } from 'vitest';

import { loadFuzzTargets, runFuzzTarget } from './run-fuzz-target';

const INPUT_COUNT = 1000;
const SEED = 1;

it.each(await loadFuzzTargets())('$name parses or refuses every input', (target) => {
  const { refusedCount } = runFuzzTarget(target, INPUT_COUNT, SEED);
  // A target that refuses everything exercises only its first check.
  expect(refusedCount).toBeLessThan(INPUT_COUNT);
});
