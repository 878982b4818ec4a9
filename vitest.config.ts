import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps,dev,e2e,bench}/**/*.test.ts'],
    // Jest runs the phone's tests; the X11 and native suites have their own commands.
    exclude: ['**/node_modules/**', 'apps/phone/{src,modules}/**', 'e2e/{x11,native}/**'],
    // The default leaves one core free, which on two cores means one worker.
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
