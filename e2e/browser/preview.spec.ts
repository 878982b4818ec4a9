import { expect, test } from './support/fixtures';
import { createPairingCode } from './support/pairing';

test('the scanner reads a pasted code', async ({ phone, companion, page }) => {
  await phone.openApp();
  await phone.getButton('Pair a desktop').click();
  await expect(page.getByTestId('camera-scene')).toBeAttached();

  await page.evaluate((code) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text', code);
    document.dispatchEvent(new ClipboardEvent('paste', { clipboardData }));
  }, createPairingCode(companion));

  await expect(phone.getHeading('Waiting for approval on your desktop')).toBeVisible();
});

test.describe('in a desktop browser', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

  test('the app runs in a phone-sized frame that rotates', async ({ phone, page }) => {
    await phone.openApp();
    const title = page.frameLocator('iframe').getByRole('heading', { name: 'Hosts' });
    const readWindowSize = () => title.evaluate(() => [innerWidth, innerHeight]);
    expect(await readWindowSize()).toEqual([390, 844]);

    await phone.getButton('Rotate').click();

    await expect.poll(readWindowSize).toEqual([844, 390]);
  });
});
