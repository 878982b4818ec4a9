import { expectNoSeriousViolations } from './support/accessibility';
import { LANDSCAPE_VIEWPORT, PHONE_VIEWPORT } from './support/create-config';
import { expect, test } from './support/fixtures';
import { expectPressAt, listPresses } from './support/session-input';
import { openSession } from './support/session-page';

test('acceptance check 6: a picked editor window fills the screen and shows its latency', async ({
  phone,
  page,
  companion,
}) => {
  await phone.openPaired(companion);
  const session = await openSession(phone, /^Editor, /);
  await session.expectPictureSize(PHONE_VIEWPORT);
  expect(await session.measurePicture()).toMatchObject({ x: 0, y: 0 });
  await expect
    .poll(() => session.readPixel(0.9, 0.01))
    .not.toEqual(await session.readPixel(0.9, 0.9));
  await expect(session.latency).toBeVisible();
  await expectNoSeriousViolations(page, 'session');
});

test('acceptance check 7: a long press of 600 ms right-clicks at the mapped point', async ({
  phone,
  companion,
  desktop,
}) => {
  await phone.openPaired(companion, { settings: { shouldResizeWindow: false } });
  const session = await openSession(phone, /^Editor, /);
  const windowPoint = { x: 300, y: 200 };
  const position = await session.locatePoint(windowPoint, desktop.editor.frame);
  await expectPressAt(desktop, windowPoint, () => session.holdAt(position, 600));
  expect(listPresses(desktop)).toMatchObject([{ button: 'right' }]);
});

test('acceptance check 8: typed Unicode text appears in the window', async ({
  phone,
  page,
  companion,
  desktop,
}) => {
  desktop.editor.setText('');
  await phone.openPaired(companion);
  const session = await openSession(phone, /^Editor, /);
  await session.typeText('héllo 👋');
  await expect.poll(() => desktop.editor.text).toBe('héllo 👋');
  await expectNoSeriousViolations(page, 'key row');
});

test('acceptance check 9: the palette runs Save and not a disabled command', async ({
  phone,
  page,
  companion,
  desktop,
}) => {
  await phone.openPaired(companion);
  const session = await openSession(phone, /^Editor, /);
  await session.searchMenus('save');
  await expect(session.getCommand('Save All')).toBeDisabled();
  await expectNoSeriousViolations(page, 'menu palette');
  await session.getCommand('Save All').tap({ force: true });
  await session.getCommand('Save').tap();
  await expect(phone.getHeading('Editor menus')).toBeHidden();
  expect(desktop.commandLog).toEqual(['File > Save']);
});

for (const { name, shouldResizeWindow, windowSize } of [
  { name: 'with resizing off', shouldResizeWindow: false, windowSize: { width: 900, height: 700 } },
  // The editor's minimum height is 420 points.
  {
    name: 'with a clamped window',
    shouldResizeWindow: true,
    windowSize: { width: 844, height: 420 },
  },
]) {
  test(`acceptance check 10: fit-width to fit-height in landscape, ${name}`, async ({
    phone,
    page,
    companion,
    desktop,
  }) => {
    await phone.openPaired(companion, { settings: { shouldResizeWindow } });
    const session = await openSession(phone, /^Editor, /);
    await page.setViewportSize(LANDSCAPE_VIEWPORT);

    async function expectScale(scale: number, windowPoints: { x: number; y: number }[]) {
      await session.expectPictureSize({
        width: windowSize.width * scale,
        height: windowSize.height * scale,
      });
      for (const windowPoint of windowPoints) {
        const position = await session.locatePoint(windowPoint, windowSize);
        await expectPressAt(desktop, windowPoint, () => session.tapAt(position));
      }
    }

    await expectScale(LANDSCAPE_VIEWPORT.width / windowSize.width, [{ x: 200, y: 200 }]);
    await session.selectMode('Fit height');
    await expectScale(LANDSCAPE_VIEWPORT.height / windowSize.height, [
      { x: 20, y: 50 },
      { x: windowSize.width - 20, y: windowSize.height - 20 },
    ]);
  });
}

test('acceptance check 12: rotating the phone rotates the simulated app', async ({
  phone,
  page,
  companion,
  desktop,
}) => {
  await phone.openPaired(companion);
  const session = await openSession(phone, /^Simulator, /);
  await page.setViewportSize(LANDSCAPE_VIEWPORT);
  await expect.poll(() => desktop.simulator.orientation).toBe('landscape');
  await session.expectPictureSize({ width: 844, height: (402 * 844) / 874 });
  for (const x of [10, 864]) {
    for (const y of [10, 392]) {
      const position = await session.locatePoint({ x, y }, desktop.simulator.frame);
      await expectPressAt(desktop, { x, y }, () => session.tapAt(position));
    }
  }

  await page.setViewportSize(PHONE_VIEWPORT);
  await expect.poll(() => desktop.simulator.orientation).toBe('portrait');
});
