import { mergeTests } from '@playwright/test';
import { APPROVAL_TIMEOUT_MS, OFFER_LIFETIME_MS } from '@remote-mac/protocol';

import { test as companionTest } from '../browser/support/companion-fixtures';
import { createHistoryEntry } from '../browser/support/companion-host';
import { expect, test as screenshotTest } from './fixtures';

const test = mergeTests(screenshotTest, companionTest);

const HOUR_MS = 3_600_000;
const LONG_NAME = 'Accessibility-and-localization lab’s second iPhone for tests';
const SMALLEST_VIEWPORT = { width: 640, height: 480 };

const HISTORY_ROWS = [
  { hoursAgo: 2, deviceName: 'Work phone', appNames: ['Editor', 'Terminal', 'Trails'] },
  { hoursAgo: 4.3, deviceName: 'Kitchen iPad', appNames: ['Simulator'] },
  { hoursAgo: 23.6, deviceName: 'Work phone', appNames: ['Terminal'] },
  { hoursAgo: 26.2, deviceName: LONG_NAME, appNames: ['Editor', 'Simulator'] },
  { hoursAgo: 75, deviceName: 'Work phone', appNames: ['Editor'] },
];

test('companion pairing', async ({ host, companionWindow, captureScreen }) => {
  await companionWindow.openWindow();
  const code = await companionWindow.scanCode();
  await captureScreen('companion-pair');

  await host.requestPairing(code);
  await expect(companionWindow.dialog).toBeVisible();
  await captureScreen('companion-approval');

  await companionWindow.getButton('Approve').click();
  await expect(companionWindow.getButton('Done')).toBeVisible();
  await captureScreen('companion-pair-success');
});

test('companion pairing failures', async ({ host, companionWindow, captureScreen }) => {
  const requestApproval = async () => {
    const pairing = await host.requestPairing(await companionWindow.scanCode());
    await expect(companionWindow.dialog).toBeVisible();
    return pairing;
  };
  const captureFailure = async (name: string, retryLabel = 'Try again') => {
    await expect(companionWindow.getButton(retryLabel)).toBeVisible();
    await captureScreen(`companion-pair-${name}`);
    host.network.addresses = ['192.168.1.24'];
    await companionWindow.getButton(retryLabel).click();
    await expect(companionWindow.qrCode).toBeVisible();
  };

  host.network.addresses = [];
  await companionWindow.openWindow();
  await captureFailure('no-network');

  host.clock.fireTimers(OFFER_LIFETIME_MS);
  await captureFailure('expired', 'Refresh');

  await requestApproval();
  await companionWindow.getButton('Reject').click();
  await captureFailure('rejected');

  await requestApproval();
  host.clock.fireTimers(APPROVAL_TIMEOUT_MS);
  await captureFailure('timed-out');

  (await requestApproval()).reset();
  await captureFailure('abandoned');

  await requestApproval();
  host.secretStore.writeError = new Error('The keychain is locked');
  await companionWindow.getButton('Approve').click();
  await captureFailure('not-saved');
});

test('companion devices', async ({ host, companionWindow, captureScreen }) => {
  await companionWindow.openWindow('devices');
  await expect(companionWindow.getHeading('No devices paired')).toBeVisible();
  await captureScreen('companion-devices-empty');

  const phone = await host.pairPhone();
  await host.pairPhone({ name: 'Kitchen iPad', model: 'iPad Air' });
  await host.pairPhone({ name: 'Test phone', model: 'Pixel 10' });
  await host.streamEditor(phone);
  await expect(companionWindow.getRows('Live session')).toContainText('ms');
  await captureScreen('companion-devices');

  await companionWindow.getButton('Revoke Kitchen iPad').click();
  await captureScreen('companion-devices-revoke');
});

test('companion at its smallest size', async ({ host, companionWindow, captureScreen, page }) => {
  await page.setViewportSize(SMALLEST_VIEWPORT);
  await host.streamEditor(await host.pairPhone({ name: LONG_NAME }));
  await companionWindow.openWindow();
  await expect(companionWindow.getRows('Live session')).toBeVisible();
  await captureScreen('companion-small-devices');

  await companionWindow.getButton('Pair a phone').click();
  const code = await companionWindow.scanCode();
  await captureScreen('companion-small-pair');

  await host.requestPairing(code, { name: LONG_NAME });
  await expect(companionWindow.dialog).toBeVisible();
  await captureScreen('companion-small-approval');
});

test.describe('with a history', () => {
  const history = HISTORY_ROWS.map(({ hoursAgo, ...overrides }) =>
    createHistoryEntry(new Date(Date.now() - hoursAgo * HOUR_MS), overrides),
  );
  test.use({ hostOptions: { history } });

  test('companion history', async ({ companionWindow, captureScreen, page }) => {
    await page.route('**/api/history?*', (route) => route.abort(), { times: 1 });
    await companionWindow.openWindow('history');
    await expect(companionWindow.getButton('Try again')).toBeVisible();
    await captureScreen('companion-history-failed');

    await companionWindow.getButton('Try again').click();
    await expect(companionWindow.getButton('Clear')).toBeVisible();
    await captureScreen('companion-history');

    await companionWindow.getButton('Clear').click();
    await captureScreen('companion-history-clear');

    await companionWindow.dialog.getByRole('button', { name: 'Clear' }).click();
    await expect(companionWindow.getHeading('No sessions yet')).toBeVisible();
    await captureScreen('companion-history-empty');
  });
});

test('companion permissions', async ({ host, companionWindow, captureScreen }) => {
  host.desktop.setPermission('accessibility', 'denied');
  await companionWindow.openWindow();
  await expect(companionWindow.getButton('Allow Accessibility')).toBeVisible();
  await captureScreen('companion-permissions-first-launch');

  await host.pairPhone();
  host.desktop.setPermission('accessibility', 'stale');
  await expect(companionWindow.getButton('Review')).toBeVisible();
  await captureScreen('companion-devices-needs-permission');

  await companionWindow.getButton('Review').click();
  await captureScreen('companion-permissions-stale');
});

test.describe('on Linux', () => {
  test.use({ hostOptions: { platform: 'linux' } });

  test('companion permissions', async ({ companionWindow, captureScreen }) => {
    await companionWindow.openWindow('permissions');
    await expect(companionWindow.getHeading('Permissions')).toBeVisible();
    await captureScreen('companion-permissions-linux');
  });
});

test('companion unavailable', async ({ host, companionWindow, captureScreen, page }) => {
  await page.goto(host.adminServer.url.replace(/token=.*/, 'token=earlier'));
  await expect(companionWindow.getHeading('This link is out of date')).toBeVisible();
  await captureScreen('companion-link-out-of-date');

  await host.adminServer.close();
  await expect(companionWindow.getHeading('The companion isn’t running')).toBeVisible();
  await captureScreen('companion-not-running');
});
