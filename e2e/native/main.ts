// `npm run test:native [-- FILTER]`: what can be checked of the native apps without their SDKs.
import { spawnSync } from 'node:child_process';

import { REPOSITORY_DIRECTORY } from './support/paths';
import { listMissingToolchains } from './support/toolchains';

const missingToolchains = listMissingToolchains();
if (missingToolchains.length > 0) {
  console.error(`Missing toolchains (see docs/phone.md):\n${missingToolchains.join('\n')}`);
  process.exit(1);
}

const { status } = spawnSync(
  'npx',
  [
    '--no',
    '--',
    'vitest',
    'run',
    '--config',
    'e2e/native/vitest.config.ts',
    ...process.argv.slice(2),
  ],
  { cwd: REPOSITORY_DIRECTORY, stdio: 'inherit' },
);
process.exitCode = status ?? 1;
