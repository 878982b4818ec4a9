import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

// `npm run screenshots` runs the same check on every state.
for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no serious violation on the main screens in ${colorScheme}`, async ({
    phone,
    companion,
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await phone.openPaired(companion);
    await expect(phone.getButton(/, Online, /)).toBeVisible();
    await expectNoSeriousViolations(page, 'Hosts');

    await phone.openPicker();
    await expect(phone.getButton(/^Editor, /)).toBeVisible();
    await expectNoSeriousViolations(page, 'App Picker');

    await phone.getButton('Back').click();
    await page.getByRole('tab', { name: 'Settings' }).click();
    await expect(phone.getHeading('Settings')).toBeVisible();
    await expectNoSeriousViolations(page, 'Settings');
  });
}
