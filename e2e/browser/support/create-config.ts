import path from 'node:path';

import { defineConfig, type PlaywrightTestConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';

export const PHONE_VIEWPORT = { width: 390, height: 844 };
export const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };

/** The configuration of a suite that drives the phone preview in the system's Chromium. */
export function createBrowserConfig({ use, ...overrides }: PlaywrightTestConfig) {
  return defineConfig({
    testMatch: '*.spec.ts',
    globalSetup: path.join(import.meta.dirname, 'global-setup.ts'),
    outputDir: path.join(import.meta.dirname, '../../../test-results'),
    reporter: 'list',
    forbidOnly: true,
    // Each test encodes and decodes video, which already takes two cores.
    workers: 1,
    timeout: 120_000,
    expect: { timeout: 30_000 },
    use: {
      viewport: PHONE_VIEWPORT,
      isMobile: true,
      hasTouch: true,
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
      launchOptions: getChromiumLaunchOptions(),
      ...use,
    },
    ...overrides,
  });
}
