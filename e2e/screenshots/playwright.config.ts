import { createBrowserConfig } from '../browser/support/create-config';

export default createBrowserConfig({
  testDir: import.meta.dirname,
  testMatch: '*-scenes.ts',
  timeout: 600_000,
  use: { deviceScaleFactor: 2, reducedMotion: 'reduce' },
});
