import { APPROVAL_TIMEOUT_MS, OFFER_LIFETIME_MS } from '@remote-mac/protocol';

import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/companion-fixtures';

async function requestApproval(host, companionWindow, identity = {}) {
  await companionWindow.openWindow('pair');
  const pairing = await host.requestPairing(await companionWindow.scanCode(), identity);
  await expect(companionWindow.dialog).toBeVisible();
  return pairing;
}

test.describe('pairing code', () => {
  test('counts down from two minutes', async ({ companionWindow, page }) => {
    await companionWindow.openWindow();
    await expect(page.getByRole('timer')).toHaveText(/Expires in 1:\d\d/);
    await expectNoSeriousViolations(page);
  });

  test('scans in dark mode at the smallest window size', async ({
    host,
    companionWindow,
    page,
  }) => {
    host.network.addresses = [
      '192.168.1.24',
      '100.88.12.7',
      'fd7a:115c:a1e0::1234:5678',
      'studio-mac.local',
    ];
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.setViewportSize({ width: 640, height: 480 });
    await companionWindow.openWindow();
    expect(await companionWindow.scanCode()).toBe(host.companion.getState().offer.code);
  });

  test('is replaced by Refresh once expired', async ({ host, companionWindow }) => {
    await companionWindow.openWindow();
    const firstCode = await companionWindow.scanCode();
    host.clock.fireTimers(OFFER_LIFETIME_MS);
    await expect(companionWindow.getHeading('Code expired')).toBeVisible();
    await companionWindow.getButton('Refresh').click();
    expect(await companionWindow.scanCode()).not.toBe(firstCode);
  });

  test('stops working when another page opens', async ({ host, companionWindow }) => {
    await companionWindow.openWindow();
    const code = await companionWindow.scanCode();
    await companionWindow.getButton('Devices').click();
    await expect.poll(() => host.companion.getState().offer.type).toBe('none');
    const pairing = await host.requestPairing(code);
    await expect.poll(() => pairing.state.step).toEqual({ type: 'failed', reason: 'expired' });
  });

  test('ends when the window closes', async ({ host, companionWindow, page }) => {
    await companionWindow.openWindow();
    await expect(companionWindow.qrCode).toBeVisible();
    await page.close();
    await expect.poll(() => host.companion.getState().offer.type).toBe('none');
  });

  test('waits for a private network', async ({ host, companionWindow }) => {
    host.network.addresses = [];
    await companionWindow.openWindow();
    await expect(companionWindow.getHeading('No private network')).toBeVisible();
    host.network.addresses = ['192.168.1.24'];
    await companionWindow.getButton('Try again').click();
    await expect(companionWindow.qrCode).toBeVisible();
  });
});

test.describe('approval', () => {
  test('shows the name, model, address and remaining time', async ({
    host,
    companionWindow,
    page,
  }) => {
    await requestApproval(host, companionWindow);
    const { dialog } = companionWindow;
    await expect(dialog.getByRole('definition')).toHaveText([
      'Work phone',
      'iPhone 17 Pro',
      '127.0.0.1',
    ]);
    await expect(dialog.getByRole('timer')).toHaveText(/Rejects by itself in \d\d s/);
    await expectNoSeriousViolations(page);
  });

  test('Approve pairs the phone that scanned the displayed code', async ({
    host,
    companionWindow,
  }) => {
    const pairing = await requestApproval(host, companionWindow);
    await companionWindow.getButton('Approve').click();
    await expect(companionWindow.getHeading('Work phone is paired')).toBeVisible();
    await expect.poll(() => pairing.state.step.type).toBe('paired');
  });

  test('Reject saves nothing', async ({ host, companionWindow }) => {
    const pairing = await requestApproval(host, companionWindow);
    await companionWindow.getButton('Reject').click();
    await expect(companionWindow.getHeading('Phone rejected')).toBeVisible();
    await expect.poll(() => pairing.state.step).toEqual({ type: 'failed', reason: 'rejected' });
    expect(host.companion.getState().devices).toEqual([]);
  });

  test('ignores a stray Enter or Space, and rejects on Escape', async ({
    host,
    companionWindow,
    page,
  }) => {
    await requestApproval(host, companionWindow);
    const postedCommands = [];
    page.on('request', (request) => postedCommands.push(request.postDataJSON()?.type));
    for (const key of ['Enter', 'Space', 'Escape']) await page.keyboard.press(key);
    await expect(companionWindow.getHeading('Phone rejected')).toBeVisible();
    expect(postedCommands.filter(Boolean)).toEqual(['rejectDevice']);
  });

  test('can be given with the keyboard', async ({ host, companionWindow, page }) => {
    await requestApproval(host, companionWindow);
    for (const key of ['Tab', 'Tab', 'Enter']) await page.keyboard.press(key);
    await expect(companionWindow.getHeading('Work phone is paired')).toBeVisible();
  });

  test('closes when the phone cancels', async ({ host, companionWindow }) => {
    const pairing = await requestApproval(host, companionWindow);
    pairing.reset();
    await expect(companionWindow.dialog).toBeHidden();
    await expect(companionWindow.getHeading('The phone stopped waiting')).toBeVisible();
  });

  test('closes after 60 s', async ({ host, companionWindow }) => {
    await requestApproval(host, companionWindow);
    host.clock.fireTimers(APPROVAL_TIMEOUT_MS);
    await expect(companionWindow.dialog).toBeHidden();
    await expect(companionWindow.getHeading('The request timed out')).toBeVisible();
  });

  test('leaves no code behind when the page reloads meanwhile', async ({
    host,
    companionWindow,
    page,
  }) => {
    await requestApproval(host, companionWindow);
    await page.reload();
    await companionWindow.getButton('Approve').click();
    await expect(companionWindow.getHeading('Work phone is paired')).toBeVisible();
    expect(host.companion.getState().blocker).toBeNull();
  });

  test('names the cause when it cannot be saved', async ({ host, companionWindow, page }) => {
    await requestApproval(host, companionWindow);
    host.secretStore.writeError = new Error('The keychain is locked');
    await companionWindow.getButton('Approve').click();
    await expect(companionWindow.getHeading('The phone wasn’t paired')).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('keychain');
  });

  test('shows a name with HTML, newlines and bidirectional overrides as plain text', async ({
    host,
    companionWindow,
    page,
  }) => {
    await requestApproval(host, companionWindow, {
      name: '<i>A</i>\n\u202eB',
      model: '<img src=x>\u202e\nC',
    });
    const definitions = companionWindow.dialog.getByRole('definition');
    expect(await definitions.allTextContents()).toEqual([
      '<i>A</i> B',
      '<img src=x> C',
      '127.0.0.1',
    ]);
    await companionWindow.getButton('Approve').click();
    await companionWindow.getButton('Done').click();
    await expect(page.getByRole('main').getByText('<i>A</i> B', { exact: true })).toBeVisible();
  });

  test('is followed by an offer to keep the Mac awake', async ({ host, companionWindow, page }) => {
    await requestApproval(host, companionWindow);
    await companionWindow.getButton('Approve').click();
    const keepAwakeSwitch = page.getByRole('switch', { name: 'Keep this Mac awake' });
    await keepAwakeSwitch.click();
    await expect(keepAwakeSwitch).toBeChecked();
    expect(host.companion.getState().settings.shouldKeepAwake).toBe(true);
  });
});
