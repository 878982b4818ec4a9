import { APPROVAL_TIMEOUT_MS, systemClock, type Clock } from '@remote-mac/protocol';
import QRCode from 'qrcode';

import { openNodeClient } from '../../dev/node-client/node-client';
import { waitUntil } from '../../dev/fakes/wait-until';
import { answerApproval, createPairingCode } from '../browser/support/pairing';
import type { Phone } from '../browser/support/phone';
import { failStorageWrites } from './fail-storage-writes';
import { expect, test } from './fixtures';
import { CLOSED_PORT, UNKNOWN_HOST_KEY } from './sample-hosts';

async function openScanner(phone: Phone): Promise<void> {
  await phone.openApp();
  await phone.getButton('Pair a desktop').click();
}

async function scanUntilHeading(
  phone: Phone,
  code: string,
  heading: string | RegExp,
): Promise<void> {
  await phone.showCode(code);
  await expect(phone.getHeading(heading)).toBeVisible();
  await phone.showCode(null);
}

test('camera', async ({ phone, captureScreen }) => {
  await phone.openApp({ cameraPermission: 'undetermined', hasCamera: false });
  await phone.getButton('Pair a desktop').click();
  await captureScreen('pair-permission');

  await phone.getButton('Continue').click();
  await expect(phone.getHeading('No camera available')).toBeVisible();
  await captureScreen('pair-no-camera');

  await phone.updateOptions({ cameraPermission: 'denied' });
  await phone.setAppState('active');
  await expect(phone.getHeading('Camera access is off')).toBeVisible();
  await captureScreen('pair-camera-denied');
});

test('scanning to nickname', async ({ phone, page, companion, captureScreen }) => {
  await openScanner(phone);
  const codeImage = await QRCode.toDataURL(createPairingCode(companion), { margin: 3 });
  await page.addStyleTag({
    content: `@media (width: 390px) { [data-testid="camera-scene"]::after {
      content: ''; position: absolute; inset: calc(50% - 134px) auto auto calc(50% - 92px);
      width: 184px; height: 184px; border-radius: 12px; rotate: -4deg;
      background: url(${codeImage}) center / cover;
    } }`,
  });
  await captureScreen('pair-scanning', { isMainScreen: true });

  await scanUntilHeading(phone, createPairingCode(companion), /^Waiting for approval/);
  await captureScreen('pair-waiting');

  await answerApproval(companion, 'approve');
  await expect(phone.getHeading('Paired')).toBeVisible();
  await captureScreen('pair-nickname', { isMainScreen: true });
});

test('refused codes', async ({ phone, companion, captureScreen }) => {
  const scenes = [
    ['pair-not-our-code', 'https://example.com', 'That isn’t a Remote Mac code'],
    [
      'pair-newer-version',
      createPairingCode(companion).replace('"v":1', '"v":2'),
      'Update Remote Mac',
    ],
    ['pair-expired', createPairingCode(companion, { expiresAt: 0 }), /^Code expired/],
    [
      'pair-public-address',
      createPairingCode(companion, { addresses: ['203.0.113.7'] }),
      /public address$/,
    ],
    ['pair-unreachable', createPairingCode(companion, { port: CLOSED_PORT }), /^Can’t reach/],
    [
      'pair-identity-changed',
      createPairingCode(companion, { hostPublicKey: UNKNOWN_HOST_KEY }),
      'Host identity changed',
    ],
  ] as const;
  await openScanner(phone);
  for (const [name, code, heading] of scenes) {
    await scanUntilHeading(phone, code, heading);
    await captureScreen(name);
    await phone.getButton('Try again').click();
  }
});

test('network problems', async ({ phone, companion, captureScreen }) => {
  await openScanner(phone);
  await phone.updateOptions({ isLocalNetworkDenied: true });
  // Pairing retries for as long as the system's Local Network prompt keeps the app inactive.
  await phone.setAppState('inactive');
  await scanUntilHeading(phone, createPairingCode(companion), 'Connecting…');
  await captureScreen('pair-connecting');

  await phone.setAppState('active');
  await expect(phone.getHeading('Local Network access is off')).toBeVisible();
  await captureScreen('pair-local-network-denied');

  await phone.getButton('Try again').click();
  await phone.updateOptions({ isLocalNetworkDenied: false });
  await phone.setHasLocalNetwork(false);
  await scanUntilHeading(phone, createPairingCode(companion), /^Connect to your home network/);
  await captureScreen('pair-no-network');
});

test('rejected and busy', async ({ phone, companion, captureScreen }) => {
  await openScanner(phone);
  await scanUntilHeading(phone, createPairingCode(companion), /^Waiting for approval/);
  await answerApproval(companion, 'reject');
  await expect(phone.getHeading('Pairing rejected')).toBeVisible();
  await captureScreen('pair-rejected');

  const code = createPairingCode(companion);
  const otherPairing = (await openNodeClient()).client.createPairing();
  otherPairing.submitCode(code);
  await waitUntil('the other phone is waiting', () => companion.getState().approval);
  await phone.getButton('Try again').click();
  await scanUntilHeading(phone, code, 'Another phone is waiting');
  await captureScreen('pair-busy');
  otherPairing.reset();
});

test('failed save', async ({ phone, page, companion, captureScreen }) => {
  await openScanner(phone);
  await scanUntilHeading(phone, createPairingCode(companion), /^Waiting for approval/);
  await failStorageWrites(page);
  await answerApproval(companion, 'approve');
  await expect(phone.getHeading('Couldn’t save this desktop')).toBeVisible();
  await captureScreen('pair-save-failed');
});

test.describe('with a short approval timeout', () => {
  const clock: Clock = {
    ...systemClock,
    startTimer: (delayMs, callback) =>
      systemClock.startTimer(delayMs === APPROVAL_TIMEOUT_MS ? 0 : delayMs, callback),
  };
  test.use({ companionOptions: { clock } });

  test('timed out', async ({ phone, companion, captureScreen }) => {
    await openScanner(phone);
    await scanUntilHeading(phone, createPairingCode(companion), 'Approval timed out');
    await captureScreen('pair-timed-out');
  });
});
