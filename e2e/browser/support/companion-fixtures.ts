import path from 'node:path';

import { test as baseTest, expect } from '@playwright/test';

import { buildCompanionUi } from '../../../apps/companion/ui/build-ui';
import { startCompanionHost, type CompanionHost, type HostOptions } from './companion-host';
import { COMPANION_VIEWPORT, CompanionWindow } from './companion-window';

interface Fixtures {
  /** Set it with `test.use`. */
  hostOptions: HostOptions;
  host: CompanionHost;
  companionWindow: CompanionWindow;
}

export const test = baseTest.extend<Fixtures, { uiDirectory: string }>({
  viewport: COMPANION_VIEWPORT,
  isMobile: false,
  hasTouch: false,
  hostOptions: [{}, { option: true }],

  uiDirectory: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
    async ({}, provideFixture, { project, workerIndex }) => {
      const uiDirectory = path.join(project.outputDir, `companion-ui-${workerIndex}`);
      await buildCompanionUi(uiDirectory);
      await provideFixture(uiDirectory);
    },
    { scope: 'worker' },
  ],

  async host({ uiDirectory, hostOptions }, provideFixture) {
    const host = await startCompanionHost(uiDirectory, hostOptions);
    await provideFixture(host);
    await host.close();
  },

  // Fails the test on an uncaught error, a policy violation or a dialog that WKWebView would ignore.
  async companionWindow({ page, host }, provideFixture) {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    page.on('dialog', (dialog) => pageErrors.push(`window.${dialog.type()} was called`));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) pageErrors.push(message.text());
    });
    await provideFixture(new CompanionWindow(page, host.adminServer.url));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
