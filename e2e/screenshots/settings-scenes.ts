import { STORAGE_PREFIXES } from '../../dev/phone/preview-api';
import { failStorageWrites } from './fail-storage-writes';
import { expect, test } from './fixtures';

test('Settings and About', async ({ phone, page, captureScreen }) => {
  await phone.openApp();
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen('settings', { isMainScreen: true });

  await phone.getButton(/^Rename /).click();
  await captureScreen('settings-rename-phone');
  await phone.getButton('Back').click();

  await phone.getButton('About').click();
  await captureScreen('about');
  await phone.getButton('Back').click();

  await failStorageWrites(page);
  await page.getByRole('switch', { name: 'Show latency' }).click();
  await expect(page.getByText(/^Couldn’t save/)).toBeVisible();
  await captureScreen('settings-save-failed');
});

test('lock', async ({ phone, companion, captureScreen }) => {
  await phone.openPaired(companion, {
    settings: { biometricLockEnabled: true },
    biometricResult: 'failed',
  });
  await expect(phone.getHeading('Remote Mac is locked')).toBeVisible();
  await captureScreen('locked');
});

test('unreadable storage', async ({ phone, page, captureScreen }) => {
  await phone.openApp();
  await expect(phone.getHeading('Hosts')).toBeVisible();
  await page.evaluate(
    (key) => localStorage.removeItem(key),
    `${STORAGE_PREFIXES.secureStorage}identity`,
  );
  await page.reload();
  await expect(phone.getHeading('Can’t read your saved data')).toBeVisible();
  await captureScreen('storage-unreadable');
});

test('crash', async ({ phone, page, captureScreen }) => {
  await phone.openApp();
  await page.evaluate(() => {
    Object.defineProperty(window.preview.options, 'cameraPermission', {
      get() {
        throw new Error('The camera service failed');
      },
    });
  });
  await phone.getButton('Pair a desktop').click();
  await expect(phone.getHeading('Something went wrong')).toBeVisible();
  await captureScreen('crash');
});
