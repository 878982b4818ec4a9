import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/companion-fixtures';
import { createHistoryEntry } from './support/companion-host';

function getDateDaysAgo(dayCount: number, hour: number) {
  const date = new Date();
  date.setDate(date.getDate() - dayCount);
  date.setHours(hour, 0, 0, 0);
  return date;
}

test.describe('Devices', () => {
  test('opens first once a device is paired, and creates no code', async ({
    host,
    companionWindow,
  }) => {
    await host.pairPhone();
    await companionWindow.openWindow();
    await expect(companionWindow.getRows('Paired devices')).toHaveText([
      /Work phone.*iPhone 17 Pro · Paired .*Last seen just now/,
    ]);
    expect(host.companion.getState().offer.type).toBe('none');
  });

  test('leads from its empty state to a code', async ({ companionWindow }) => {
    await companionWindow.openWindow('devices');
    await expect(companionWindow.getHeading('No devices paired')).toBeVisible();
    await companionWindow.getButton('Show pairing code').click();
    await expect(companionWindow.qrCode).toBeVisible();
  });

  test('revokes the chosen device after a confirmation', async ({ host, companionWindow }) => {
    await host.pairPhone();
    await host.pairPhone({ name: 'Kitchen iPad' });
    await companionWindow.openWindow();
    await companionWindow.getButton('Revoke Work phone').click();
    await companionWindow.getButton('Revoke').click();
    await expect(companionWindow.getRows('Paired devices')).toHaveText([/Kitchen iPad/]);
  });

  test('keeps a device when the confirmation is canceled', async ({ host, companionWindow }) => {
    await host.pairPhone();
    await companionWindow.openWindow();
    await companionWindow.getButton('Revoke Work phone').click();
    await companionWindow.getButton('Cancel').click();
    await expect(companionWindow.getButton('Revoke Work phone')).toBeFocused();
    expect(host.companion.getState().devices).toHaveLength(1);
  });

  test('shows a session as it starts', async ({ host, companionWindow, page }) => {
    const phone = await host.pairPhone();
    await companionWindow.openWindow();
    await host.streamEditor(phone);
    await expect(companionWindow.getRows('Live session')).toHaveText(
      /Work phone is viewing Editor.*\d ms/,
    );
    await expectNoSeriousViolations(page);
  });

  test('Disconnect ends the session', async ({ host, companionWindow }) => {
    const controller = await host.streamEditor(await host.pairPhone());
    await companionWindow.openWindow();
    await companionWindow.getButton('Disconnect').click();
    await expect(companionWindow.getRows('Live session')).toBeHidden();
    await expect.poll(() => controller.sessionState.session.state.status.type).toBe('ended');
  });
});

test.describe('History', () => {
  test('replaces its empty state with a live session', async ({ host, companionWindow, page }) => {
    const phone = await host.pairPhone();
    await companionWindow.openWindow('history');
    await expect(companionWindow.getHeading('No sessions yet')).toBeVisible();
    await host.streamEditor(phone);
    await expect(page.getByRole('listitem')).toHaveText(/^Work phoneEditor.* – now$/);
  });

  test('offers a retry when it fails to load', async ({ companionWindow, page }) => {
    await page.route('**/api/history?*', (route) => route.abort(), { times: 1 });
    await companionWindow.openWindow('history');
    await companionWindow.getButton('Try again').click();
    await expect(companionWindow.getHeading('No sessions yet')).toBeVisible();
  });

  test.describe('with entries', () => {
    const dates = [
      getDateDaysAgo(2, 15),
      getDateDaysAgo(2, 9),
      getDateDaysAgo(5, 9),
      getDateDaysAgo(31, 9),
    ];
    test.use({
      locale: 'en-GB',
      hostOptions: { history: dates.map((date) => createHistoryEntry(date)) },
    });

    test('lists the last 30 days by day, with device, apps and times only', async ({
      companionWindow,
      page,
    }) => {
      await companionWindow.openWindow('history');
      await expect(page.getByRole('region')).toHaveCount(2);
      await expect(page.getByRole('region').first().getByRole('listitem')).toHaveText([
        'Work phoneEditor, Terminal15:00 – 15:25',
        'Work phoneEditor, Terminal09:00 – 09:25',
      ]);
      await expectNoSeriousViolations(page);
    });

    test('Clear empties it after a confirmation', async ({ host, companionWindow }) => {
      await companionWindow.openWindow('history');
      await companionWindow.getButton('Clear').click();
      await companionWindow.dialog.getByRole('button', { name: 'Clear' }).click();
      await expect(companionWindow.getHeading('No sessions yet')).toBeVisible();
      expect(host.companion.listHistory()).toEqual([]);
    });
  });

  test.describe('with many entries', () => {
    const history = Array.from({ length: 100 }, (_, index) =>
      createHistoryEntry(new Date(Date.now() - (index + 1) * 3_600_000), {
        deviceName: `Phone ${index}`,
      }),
    );
    test.use({ hostOptions: { history } });

    test('reaches the oldest entry by keyboard', async ({ companionWindow, page }) => {
      await companionWindow.openWindow('history');
      await companionWindow.getButton('Clear').focus();
      await expect(async () => {
        await page.keyboard.press('End');
        expect(await page.getByText('Phone 99').count()).toBe(1);
      }).toPass({ timeout: 30_000 });
    });
  });
});

test.describe('Permissions', () => {
  test('opens on first launch, and continues to Pair once both are allowed', async ({
    host,
    companionWindow,
    page,
  }) => {
    host.desktop.setPermission('screenRecording', 'denied');
    host.desktop.setPermission('accessibility', 'denied');
    await companionWindow.openWindow();
    await expect(companionWindow.getRows('Permissions')).toHaveText([/Not allowed/, /Not allowed/]);
    await expectNoSeriousViolations(page);
    await companionWindow.getButton('Allow Screen Recording').click();
    await companionWindow.getButton('Allow Accessibility').click();
    await expect(companionWindow.qrCode).toBeVisible();
  });

  test('offers Reset for a stale grant', async ({ host, companionWindow }) => {
    await host.pairPhone();
    host.desktop.setPermission('accessibility', 'stale');
    await companionWindow.openWindow();
    await companionWindow.getButton('Review').click();
    await companionWindow.getButton('Reset Accessibility').click();
    await expect(companionWindow.getRows('Permissions')).toHaveText([/Allowed/, /Allowed/]);
    expect(host.desktop.permissionRequests).toEqual([
      { permission: 'accessibility', action: 'reset' },
    ]);
  });
});

test.describe('on Linux', () => {
  test.use({ hostOptions: { platform: 'linux' } });

  test('no page calls the computer a Mac', async ({ host, companionWindow, page }) => {
    await host.pairPhone();
    await companionWindow.openWindow();
    for (const pageTitle of ['Pair a phone', 'Devices', 'History', 'Permissions']) {
      await companionWindow.getButton(pageTitle).click();
      await expect(companionWindow.getHeading(pageTitle)).toBeVisible();
      await expect(page.getByRole('main')).not.toContainText(/this Mac|macOS|System Settings/);
    }
  });
});
