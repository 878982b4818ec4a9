import { createPairingCode, revokeAllDevices } from '../browser/support/pairing';
import { expect, test } from './fixtures';
import { LONG_NAME, openWithThreeHosts, UNKNOWN_HOST_KEY } from './sample-hosts';

test('empty Hosts and setup steps', async ({ phone, captureScreen }) => {
  await phone.openApp();
  await expect(phone.getHeading('No desktops paired')).toBeVisible();
  await captureScreen('hosts-empty', { isMainScreen: true });

  await phone.getButton('Set up the companion app').click();
  await captureScreen('setup');
});

test('Hosts', async ({ phone, page, companion, captureScreen }) => {
  await openWithThreeHosts(phone, companion);
  await captureScreen('hosts', { isMainScreen: true });

  await phone.setHasLocalNetwork(false);
  await expect(page.getByText('Connect to your home network or VPN')).toBeVisible();
  await captureScreen('hosts-no-network');
});

test('host details', async ({ phone, page, companion, captureScreen }) => {
  await phone.openPaired(companion);
  await phone.getButton(/^Details of /).click();
  await phone.getButton('Add an address').click();
  await page.getByRole('textbox').fill('example.com');
  await phone.getButton('Save').click();
  await expect(page.getByText(/^Enter a private address/)).toBeVisible();
  await captureScreen('host-add-address-invalid');

  await page.getByRole('textbox').fill('macbook-pro.tail1234.ts.net');
  await phone.getButton('Save').click();
  await expect(page.getByText('Added by you')).toBeVisible();
  await captureScreen('host-details', { isMainScreen: true });

  await phone.getButton(/^Rename /).click();
  await page.getByRole('textbox').fill(LONG_NAME);
  await captureScreen('host-rename');
  await phone.getButton('Save').click();
  await expect(page.getByText('The desktop’s own name')).toBeVisible();
  await captureScreen('host-details-long-name');

  await phone.getButton('Back').click();
  await captureScreen('hosts-long-name');
});

test('swipe to remove', async ({ phone, page, companion, captureScreen }) => {
  await phone.openPaired(companion);
  await phone.getButton(/^Details of /).hover();
  const { y = 0 } = (await phone.getButton(/, Online, /).boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(120, y + 40, { steps: 12 });
  await captureScreen('hosts-swipe');
});

test('revoked', async ({ phone, companion, captureScreen }) => {
  await phone.openPaired(companion);
  await phone.openPicker();
  await revokeAllDevices(companion);
  await expect(phone.getHeading('Revoked')).toBeVisible();
  await captureScreen('picker-revoked');
});

test('identity changed', async ({ phone, page, companion, captureScreen }) => {
  await phone.openPaired(companion);
  await page.evaluate((otherKey) => {
    for (const [key, value] of Object.entries(localStorage)) {
      localStorage.setItem(key, value.replace(/(?<="hostPublicKey":")[^"]+/, otherKey));
    }
  }, UNKNOWN_HOST_KEY);
  await page.reload();
  await expect(phone.getButton(/, Host identity changed, /)).toBeVisible();
  await captureScreen('hosts-identity-changed');

  await phone.getButton(/, Host identity changed, /).click();
  await expect(phone.getHeading('Host identity changed')).toBeVisible();
  await captureScreen('picker-identity-changed');

  await phone.getButton('Pair again').click();
  await phone.showCode(createPairingCode(companion));
  await expect(phone.getHeading('Trust a new identity?')).toBeVisible();
  await captureScreen('pair-new-identity');
});
