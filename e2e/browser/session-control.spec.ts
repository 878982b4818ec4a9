import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test as baseTest } from './support/fixtures';
import { expectPressAt, listPresses } from './support/session-input';
import { openSession, type SessionPage } from './support/session-page';

// The editor is resized to the 390×844 page, so a page point is also a window point.
const test = baseTest.extend<{ session: SessionPage }>({
  async session({ phone, companion }, provideFixture) {
    await phone.openPaired(companion);
    await provideFixture(await openSession(phone, /^Editor, /));
  },
});

test('a double tap selects a word, and a drag selects a range', async ({ session, desktop }) => {
  const { editor } = desktop;
  editor.setText('first\nsecond\nthird word here');
  await session.tapAt(editor.view.getPointAtOffset(21), 2);
  await expect.poll(() => editor.selectedText).toBe('word');

  await session.dragBetween(editor.view.getPointAtOffset(6), editor.view.getPointAtOffset(18));
  await expect.poll(() => editor.selectedText).toBe('second\nthird');
});

test('two fingers scroll without clicking', async ({ session, desktop }) => {
  desktop.editor.setText('line\n'.repeat(200));
  const startOffset = desktop.editor.view.scrollOffset.y;
  await session.scrollAt({ x: 200, y: 300 }, 100);
  await expect.poll(() => startOffset - desktop.editor.view.scrollOffset.y).toBeCloseTo(100, 0);
  expect(listPresses(desktop)).toEqual([]);
});

test('a pinch zooms and sharpens, and taps land after the minimap pans', async ({
  session,
  page,
  desktop,
}) => {
  await session.pinchAt({ x: 200, y: 400 }, 3);
  await expect(page.getByTestId('video-canvas')).toHaveJSProperty('width', 780);

  const minimap = (await page.getByRole('img', { name: 'Minimap' }).boundingBox())!;
  const center = { x: minimap.x + minimap.width / 2, y: minimap.y + minimap.height / 2 };
  await session.dragBetween(center, { x: minimap.x, y: minimap.y });
  expect(await session.measurePicture()).toMatchObject({
    x: expect.closeTo(0),
    y: expect.closeTo(0),
  });

  const position = await session.locatePoint({ x: 60, y: 90 }, desktop.editor.frame);
  await expectPressAt(desktop, { x: 60, y: 90 }, () => session.tapAt(position));
});

test('a context menu that extends past the window is visible and tappable', async ({
  session,
  desktop,
}) => {
  await session.holdAt({ x: 370, y: 300 });
  await expect.poll(() => desktop.editor.contextMenu).not.toBeNull();
  const menu = desktop.editor.contextMenu!;
  const capturedSize = { width: menu.rect.x + menu.rect.width, height: 844 };
  await session.expectPictureSize({ width: 390, height: (844 * 390) / capturedSize.width });

  await session.tapAt(await session.locatePoint(menu.getItemCenter('Select All'), capturedSize));
  await expect.poll(() => desktop.commandLog).toEqual(['Context Menu > Select All']);
  await session.expectPictureSize({ width: 390, height: 844 });
});

test('the trackpad clicks at its pointer', async ({ session, desktop }) => {
  await session.selectMode('Trackpad');
  await session.dragBetween({ x: 100, y: 600 }, { x: 150, y: 500 });
  await expectPressAt(desktop, { x: 245, y: 322 }, () => session.tapAt({ x: 20, y: 100 }));
});

test('composition, deletion and a shortcut reach the editor', async ({
  session,
  page,
  desktop,
}) => {
  desktop.editor.setText('old');
  await session.openKeyboard();
  await page.keyboard.press('Backspace');
  for (const text of ['ㅎ', '하', '한']) await session.composeText(text);
  await page.keyboard.insertText('한');
  await page.keyboard.type('\nx');
  await session.tapModifier('Command');
  await page.keyboard.type('a');
  await expect.poll(() => desktop.editor.selectedText).toBe('ol한\nx');
});

test('typing continues at a tapped caret', async ({ session, desktop }) => {
  const { editor } = desktop;
  editor.setText('\n'.repeat(12));
  await session.typeText('one');
  await session.tapAt(await session.locatePoint(editor.view.getPointAtOffset(10), editor.frame));
  await session.typeText('two');
  await expect.poll(() => editor.text).toBe(`${'\n'.repeat(10)}two\n\none`);
});

test('the clipboard travels in both directions', async ({ session, phone, page, desktop }) => {
  await session.expectPictureSize({ width: 390, height: 844 });
  desktop.editor.setText('');
  desktop.clipboard = 'git switch -c taller-rows';
  await phone.getButton('Clipboard').tap();
  await phone.getButton('Get desktop text').tap();
  await phone.getButton('Copy').tap();
  await phone.getButton(/^Paste from/).tap();
  await expect(page.getByLabel('Text to send')).toHaveValue('git switch -c taller-rows');
  await expectNoSeriousViolations(page, 'clipboard');

  await page.getByLabel('Text to send').fill('from the phone 👋');
  await phone.getButton('Send and paste').tap();
  await expect.poll(() => desktop.editor.text).toBe('from the phone 👋');
});

test('the collapsed toolbar can be dragged away and reopened', async ({ session, phone }) => {
  await phone.getButton('Hide toolbar').tap();
  const handle = phone.getButton('Show toolbar');
  const start = (await handle.boundingBox())!;
  await session.dragBetween({ x: start.x + 22, y: start.y + 22 }, { x: 60, y: 300 });
  await expect.poll(async () => (await handle.boundingBox())!.y).toBeLessThan(400);
  await handle.tap();
  await expect(phone.getButton('Keyboard')).toBeVisible();
});

test('a just-launched app is one tap away', async ({ session, phone, page, desktop }) => {
  await expect(session.latency).toBeVisible();
  desktop.launchWindow();
  await phone.getButton('Show Trails').tap();
  await expect(page.getByRole('img', { name: 'Live view of Trails' })).toBeVisible();
});
