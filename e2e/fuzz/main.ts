import { Command } from 'commander';

import { loadFuzzTargets, runFuzzTarget } from './run-fuzz-target';

const options = new Command('npm run test:fuzz --')
  .option('--inputs <count>', 'inputs for each parser', '1000000')
  .option('--seed <integer>', 'seed of the generator', '1')
  .option('--only <text>', 'run the parsers whose name contains this', '')
  .parse()
  .opts<{ inputs: string; seed: string; only: string }>();

for (const target of await loadFuzzTargets()) {
  if (!target.name.includes(options.only)) continue;
  const startMs = performance.now();
  const { refusedCount } = runFuzzTarget(target, Number(options.inputs), Number(options.seed));
  const durationSeconds = Math.round((performance.now() - startMs) / 1000);
  const peakMegabytes = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(
    `${target.name}: ${options.inputs} inputs, ${refusedCount} refused, ${durationSeconds} s, peak memory ${peakMegabytes} MB`,
  );
}
