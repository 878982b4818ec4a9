import { OFFER_LIFETIME_MS } from '@remote-mac/protocol';

import { FakeClock } from '../../dev/fakes/fake-clock';
import { expect, test } from './support/fixtures';
import { answerApproval, createPairingCode, revokeAllDevices } from './support/pairing';

async function scanCode(phone, code) {
  await phone.getButton('Pair a desktop').click();
  await phone.showCode(code);
}

async function expectNoSavedHost(phone) {
  await phone.page.reload();
  await expect(phone.getHeading('No desktops paired')).toBeVisible();
}

test('acceptance check 1: a fresh install shows the empty state and the Pair button', async ({
  phone,
}) => {
  await phone.openApp();

  await expect(phone.getHeading('No desktops paired')).toBeVisible();
  await expect(phone.getButton('Pair a desktop')).toBeVisible();
  await expect(phone.getButton('Set up the companion app')).toBeVisible();
});

test('acceptance check 2: a denied camera shows an explanation and Open settings', async ({
  phone,
}) => {
  await phone.openApp({ cameraPermission: 'denied' });
  await phone.getButton('Pair a desktop').click();

  await expect(phone.page.getByText('Remote Mac needs the camera')).toBeVisible();
  await phone.getButton('Open settings').click();
  expect((await phone.readRecord()).hasOpenedSystemSettings).toBe(true);
});

test.describe('with a companion that made its code 121 s ago', () => {
  test.use({ companionOptions: { clock: new FakeClock(Date.now() - OFFER_LIFETIME_MS - 1000) } });

  test('acceptance check 3: a code older than 120 s is expired and saves no host', async ({
    phone,
    companion,
  }) => {
    await phone.openApp();
    await scanCode(phone, createPairingCode(companion));

    await expect(phone.getHeading('Code expired, refresh on desktop')).toBeVisible();
    await expectNoSavedHost(phone);
  });
});

test('acceptance check 4: a rejection on the host shows "Pairing rejected" and saves no host', async ({
  phone,
  companion,
}) => {
  await phone.openApp();
  await scanCode(phone, createPairingCode(companion));
  await expect(phone.getHeading('Waiting for approval on your desktop')).toBeVisible();
  await answerApproval(companion, 'reject');

  await expect(phone.getHeading('Pairing rejected')).toBeVisible();
  expect(companion.getState().devices).toEqual([]);
  await expectNoSavedHost(phone);
});

test('acceptance check 5: a code with a public address is refused before any connection', async ({
  phone,
  companion,
}) => {
  await phone.openApp();
  await scanCode(phone, createPairingCode(companion, { addresses: ['203.0.113.7'] }));

  await expect(phone.getHeading('This code has a public address')).toBeVisible();
  expect((await phone.readRecord()).dialledAddresses).toEqual([]);
});

test('acceptance check 11: a revoked phone shows "Revoked" and can pair again', async ({
  phone,
  companion,
}) => {
  await phone.openPaired(companion);
  await expect(phone.getButton(/^Studio Mac, Online/)).toBeVisible();
  await revokeAllDevices(companion);

  await phone.getButton(/^Studio Mac, /).click();
  await expect(phone.getHeading('Revoked')).toBeVisible();
  await phone.getButton('Pair again').click();
  await phone.showCode(createPairingCode(companion));
  await answerApproval(companion, 'approve');
  await phone.getButton('Save').click();

  await expect(phone.getButton(/^Studio Mac, Online/)).toBeVisible();
  await expect(phone.getButton(/^Studio Mac, /)).toHaveCount(1);
});

test('keeps an approved host and its nickname across a restart', async ({ phone, companion }) => {
  await phone.openApp();
  await scanCode(phone, createPairingCode(companion));
  await answerApproval(companion, 'approve');
  await phone.page.getByLabel('Nickname').fill('Work Mac');
  await phone.getButton('Save').click();
  await expect(phone.getHeading('Hosts')).toBeVisible();

  await phone.page.reload();

  await expect(phone.getButton(/^Work Mac, Online, 192\.168\.1\.24/)).toBeVisible();
});

async function swipeHostLeft(phone) {
  const { mouse } = phone.page;
  const card = await phone.getButton(/^Studio Mac, Online/).boundingBox();
  await mouse.move(card.x + card.width - 10, card.y + 30);
  await mouse.down();
  await mouse.move(card.x + 40, card.y + 30, { steps: 12 });
  await mouse.up();
}

test('declining the confirmation after a swipe keeps the host in the list', async ({
  phone,
  companion,
  page,
}) => {
  await phone.openPaired(companion);
  const dismissal = page.waitForEvent('dialog').then((dialog) => dialog.dismiss());

  await swipeHostLeft(phone);
  await dismissal;

  await expect(phone.getButton(/^Studio Mac, Online/)).toBeVisible();
});

test('swiping a host left removes it and revokes the phone on the host', async ({
  phone,
  companion,
  page,
}) => {
  await phone.openPaired(companion);
  page.once('dialog', (dialog) => dialog.accept());

  await swipeHostLeft(phone);

  await expect(phone.getHeading('No desktops paired')).toBeVisible();
  await expect.poll(() => companion.getState().devices).toEqual([]);
});
