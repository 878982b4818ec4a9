import { defineConfig } from 'vitest/config';

const TIMEOUT_MS = 600_000;

export default defineConfig({
  test: {
    include: ['e2e/native/**/*.test.ts'],
    // Metro and the compilers each use every core.
    fileParallelism: false,
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
  },
});
