import type { Page } from '@playwright/test';
import { MAX_WINDOW_COUNT } from '@remote-mac/protocol';

import { expect, test } from './fixtures';
import { listBlockers } from './list-blockers';
import { LONG_NAME, openWithThreeHosts } from './sample-hosts';

async function waitForImages(page: Page, imageCount: number): Promise<void> {
  await expect.poll(() => page.locator('img').count()).toBeGreaterThanOrEqual(imageCount);
}

test('windows', async ({ phone, page, companion, desktop, captureScreen }) => {
  desktop.launchEditor({ title: 'trail-map.tsx' }).launchedAtEpochMs = 0;
  await phone.openPaired(companion);
  await phone.openPicker();
  desktop.launchWindow();
  await waitForImages(page, 9);
  await captureScreen('picker', { isMainScreen: true });

  await page.getByRole('searchbox').fill('trail');
  await captureScreen('picker-search');
  await page.getByRole('searchbox').fill('spreadsheet');
  await captureScreen('picker-no-match');

  await phone.getButton('Clear search').click();
  for (const window of desktop.windows) window.close();
  await expect(phone.getHeading('No open windows')).toBeVisible();
  await captureScreen('picker-no-windows');

  desktop.launchWindow({ appName: LONG_NAME, bundleId: 'long.single', title: LONG_NAME });
  for (let index = 0; index < 5; index += 1) {
    desktop.launchWindow({
      appName: LONG_NAME,
      bundleId: 'long.group',
      title: LONG_NAME,
    }).launchedAtEpochMs = 0;
  }
  await waitForImages(page, 7);
  await captureScreen('picker-long-names');
});

test('relaunch and resume', async ({ phone, page, companion, desktop, captureScreen }) => {
  const window = desktop.launchWindow();
  await phone.openPaired(companion);
  await phone.openPicker();
  await phone.openWindow(/^Trails, /);
  window.close();
  await expect(page.getByText('Waiting for Trails to reopen')).toBeVisible();
  await waitForImages(page, 6);
  await captureScreen('picker-waiting-for-relaunch');

  await phone.getButton('Cancel').click();
  desktop.launchWindow();
  await waitForImages(page, 9);
  await captureScreen('picker-resume', { isMainScreen: true });
});

test('blockers', async ({ phone, companion, desktop, captureScreen }) => {
  await phone.openPaired(companion);
  await phone.openPicker();
  for (const { name, heading, setActive } of listBlockers(companion, desktop)) {
    setActive(true);
    await expect(phone.getHeading(heading)).toBeVisible();
    await captureScreen(`picker-${name}`);
    setActive(false);
  }
});

test('connection problems', async ({ phone, companion, captureScreen }) => {
  await openWithThreeHosts(phone, companion);
  await phone.getButton(/, Offline, /).click();
  await expect(phone.getHeading('Can’t reach this desktop')).toBeVisible();
  await captureScreen('picker-unreachable', { isMainScreen: true });

  await phone.updateOptions({ isLocalNetworkDenied: true });
  await phone.getButton('Retry').click();
  await expect(phone.getHeading('Local Network access is off')).toBeVisible();
  await captureScreen('picker-local-network-denied');

  await phone.updateOptions({ isLocalNetworkDenied: false });
  await phone.setHasLocalNetwork(false);
  await expect(phone.getHeading(/^Connect to your home network/)).toBeVisible();
  await captureScreen('picker-no-network');
});

test('loading and a failed list', async ({ phone, page, companion, desktop, captureScreen }) => {
  await phone.openPaired(companion);
  let rejectList = (_error: Error): void => undefined;
  const pendingList = new Promise<never>((_resolve, reject) => (rejectList = reject));
  desktop.listWindows = () => pendingList;
  await phone.getButton(/, Online, /).click();
  await expect(page.getByRole('progressbar', { name: 'Loading apps' })).toBeVisible();
  await captureScreen('picker-connecting');

  rejectList(new Error('The window server does not answer'));
  await expect(phone.getHeading('Couldn’t list the windows')).toBeVisible();
  await captureScreen('picker-list-failed');
});

test('an app that is no longer open', async ({
  phone,
  page,
  companion,
  desktop,
  captureScreen,
}) => {
  const window = desktop.launchWindow();
  await phone.openPaired(companion);
  await phone.openPicker();
  await phone.openWindow(/^Trails, /);
  await phone.getButton('Disconnect').click();
  window.close();
  await phone.getButton(/^Resume/).click();
  await expect(page.getByText(/^Trails isn’t open/)).toBeVisible();
  await waitForImages(page, 6);
  await captureScreen('picker-app-not-open');
});

test('a truncated list', async ({ phone, page, companion, desktop, captureScreen }) => {
  for (let index = 0; index < MAX_WINDOW_COUNT; index += 1) {
    desktop.launchWindow({ title: `Trail ${index}` }).launchedAtEpochMs = 0;
  }
  await phone.openPaired(companion);
  await phone.openPicker();
  await page.getByRole('searchbox').fill('Trail 499');
  await expect(page.getByText(/^Only the first 500 windows/)).toBeVisible();
  await waitForImages(page, 2);
  await captureScreen('picker-truncated');
});

test('reconnecting', async ({ phone, page, companion, captureScreen }) => {
  await phone.openPaired(companion);
  await phone.openPicker();
  await waitForImages(page, 6);
  // With the page's timers stopped, the first retry never comes.
  await page.evaluate('window.originalSetTimeout = setTimeout; window.setTimeout = () => 0;');
  await phone.changeNetwork();
  await page.evaluate('void (window.setTimeout = window.originalSetTimeout)');
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await captureScreen('picker-reconnecting');
});
