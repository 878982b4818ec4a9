import { expect, test as baseTest } from '@playwright/test';

import { startDevProcess } from '../dev/dev-process';
import { COMPANION_VIEWPORT, CompanionWindow } from './support/companion-window';
import { Phone } from './support/phone';
import { openSession } from './support/session-page';

const START_TIMEOUT_MS = 660_000;

const test = baseTest.extend({
  devProcess: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the dependencies from the pattern.
    async ({}, provideFixture) => {
      const devProcess = await startDevProcess(['--port', '0']);
      try {
        await provideFixture({ ...devProcess, ...(await devProcess.waitForUrls()) });
      } finally {
        await devProcess.pressControlC();
      }
    },
    { timeout: START_TIMEOUT_MS },
  ],
});

test('npm run dev takes a new user from pairing to typing, and stops on Ctrl-C', async ({
  devProcess,
  page,
  browser,
}) => {
  test.slow();
  const { windowUrl, previewUrl } = devProcess;
  const phone = new Phone(page);

  await test.step('pair and approve', async () => {
    await page.goto(previewUrl);
    await phone.getButton('Pair a desktop').tap();
    const windowPage = await browser.newPage({ viewport: COMPANION_VIEWPORT, isMobile: false });
    const companionWindow = new CompanionWindow(windowPage, windowUrl);
    await companionWindow.openWindow();
    await companionWindow.getButton('Approve').click();
    await phone.getButton('Save').tap();
    await windowPage.close();
  });

  await test.step('tap and type in the editor, then read its text back', async () => {
    const session = await openSession(phone, /^Editor, /);
    await phone.getButton('Got it').tap();
    await session.tapAt({ x: 300, y: 400 });
    await session.typeText('héllo 👋');
    for (const title of ['Select Line', 'Copy']) {
      await session.searchMenus(title);
      await session.getCommand(title).tap();
      await expect(page.getByRole('dialog')).toBeHidden();
    }
    await phone.getButton('Clipboard').tap();
    await phone.getButton('Get desktop text').tap();
    await expect(page.getByText('héllo 👋')).toBeVisible();
  });

  await test.step('stop', async () => {
    await devProcess.pressControlC();
    await expect(fetch(windowUrl)).rejects.toThrow();
    await expect(fetch(previewUrl)).rejects.toThrow();
  });
});
