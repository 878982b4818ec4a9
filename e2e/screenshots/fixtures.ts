import path from 'node:path';

import type { Page } from '@playwright/test';

import { expectNoSeriousViolations } from '../browser/support/accessibility';
import { LANDSCAPE_VIEWPORT } from '../browser/support/create-config';
import { test as browserTest } from '../browser/support/fixtures';
import { Phone } from '../browser/support/phone';
import { enlargeText } from './enlarge-text';

interface CaptureOptions {
  /** Also captures the screen at 320 points, in landscape, on a tablet and with large text. */
  isMainScreen?: boolean;
}

type CaptureScreen = (name: string, options?: CaptureOptions) => Promise<void>;

const VIEWPORT_VARIANTS = {
  '320': { width: 320, height: 568 },
  landscape: LANDSCAPE_VIEWPORT,
  tablet: { width: 820, height: 1180 },
};
const MAX_SETTLE_ATTEMPT_COUNT = 6;

export const test = browserTest.extend<{ captureScreen: CaptureScreen }>({
  companionOptions: { hostName: 'MacBook Pro' },

  async phone({ phone }, provideFixture) {
    await provideFixture(new Phone(phone.page, { hasSystemBars: true }));
  },

  async captureScreen({ page }, provideFixture) {
    await provideFixture(async (name, { isMainScreen = false } = {}) => {
      for (const colorScheme of ['dark', 'light'] as const) {
        await page.emulateMedia({ colorScheme });
        await writeScreenshot(page, `${name}-${colorScheme}`);
        await expectNoSeriousViolations(page, `${name}-${colorScheme}`);
      }
      if (isMainScreen) await captureVariants(page, name);
    });
  },
});

export { expect } from '@playwright/test';

async function captureVariants(page: Page, name: string): Promise<void> {
  const restoreText = await enlargeText(page);
  await writeScreenshot(page, `${name}-large-text`);
  await restoreText();

  const originalViewport = page.viewportSize();
  for (const [variant, viewport] of Object.entries(VIEWPORT_VARIANTS)) {
    await page.setViewportSize(viewport);
    await writeScreenshot(page, `${name}-${variant}`);
  }
  if (originalViewport) await page.setViewportSize(originalViewport);
}

/** Repeats until two screenshots are equal, so that layout and video have settled. */
async function writeScreenshot(page: Page, name: string): Promise<void> {
  const filePath = path.join(process.env.SCREENSHOT_DIRECTORY ?? 'screenshots', `${name}.png`);
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_SETTLE_ATTEMPT_COUNT; attempt += 1) {
    const image = await page.screenshot({ path: filePath, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
  }
}
