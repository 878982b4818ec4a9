import { MAX_WINDOW_COUNT } from '@remote-mac/protocol';

import { expect, test } from './support/fixtures';

test('lists a launched app with a badge, without opening it', async ({
  phone,
  companion,
  desktop,
}) => {
  await phone.openPaired(companion);
  await phone.openPicker();

  desktop.launchWindow();

  await expect(phone.getButton(/^Trails, /)).toContainText('Just launched');
  expect(companion.getState().session).toBeNull();
});

test('recovers by itself when the desktop is unlocked', async ({ phone, companion, desktop }) => {
  await phone.openPaired(companion);
  await phone.openPicker();
  desktop.setLocked(true);
  await expect(phone.getHeading('The desktop is locked')).toBeVisible();

  desktop.setLocked(false);

  await expect(phone.getButton(/^Editor, /)).toBeVisible();
});

test('resumes the last app from Hosts after a restart', async ({ phone, companion, page }) => {
  await phone.openPaired(companion);
  await phone.openPicker();
  await phone.openWindow(/^Terminal, /);
  companion.endSession();
  await page.reload();

  await phone.openWindow('Resume Terminal');

  expect(companion.getState().session).toMatchObject({ appName: 'Terminal', status: 'streaming' });
});

test('finds the last of 500 windows, and renders only those in view', async ({
  phone,
  companion,
  desktop,
  page,
}) => {
  for (let index = desktop.windows.length; index < MAX_WINDOW_COUNT; index += 1) {
    desktop.launchWindow({ appName: `App ${index}`, bundleId: `app.${index}` });
  }
  await phone.openPaired(companion);
  await phone.openPicker();
  await expect(phone.getButton(/^App 499, /)).toBeVisible();
  expect(await phone.getButton(/^App /).count()).toBeLessThan(30);

  await page.getByRole('searchbox').pressSequentially('iphone');

  await expect(phone.getButton(/^Simulator, /)).toBeInViewport();
});

test('raises no error when a search removes cards that are being laid out', async ({
  phone,
  companion,
  page,
}) => {
  await phone.openPaired(companion);
  await phone.openPicker();
  await expect(phone.getButton(/^Editor, /)).toBeVisible();

  for (const query of ['zzz', '', 'zzz', 'e', 'zzz']) await page.getByRole('searchbox').fill(query);

  await expect(phone.getHeading('No match')).toBeVisible();
});

test.describe('when the streamed app quits', () => {
  test.beforeEach(async ({ phone, companion, desktop, page }) => {
    const window = desktop.launchWindow();
    await phone.openPaired(companion);
    await phone.openPicker();
    await phone.openWindow(/^Trails, /);
    window.close();
    await expect(page.getByText('Waiting for Trails to reopen')).toBeVisible();
  });

  test('reopens it when it relaunches', async ({ companion, desktop, page }) => {
    desktop.launchWindow();

    await expect(page.getByTestId('video-canvas')).toBeVisible();
    await expect
      .poll(() => companion.getState().session)
      .toMatchObject({ appName: 'Trails', status: 'streaming' });
  });

  test('stays in the picker after Cancel', async ({ phone, companion, desktop }) => {
    await phone.getButton('Cancel').click();

    desktop.launchWindow();

    await expect(phone.getButton(/^Trails, /)).toBeVisible();
    expect(companion.getState().session).toBeNull();
  });
});
