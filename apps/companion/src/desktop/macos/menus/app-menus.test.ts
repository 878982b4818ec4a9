import { MAX_MENU_ITEM_COUNT } from '@remote-mac/protocol';
import { expect, it } from 'vitest';

import { FakePlatformError } from '../../../../../../dev/fakes/macos/fake-platform-error';
import { openTestMac } from '../../../../test/open-test-mac';
import { listCommands } from './read-menu-bar';

async function findReference(desktop, windowId, title) {
  const { generation, menus } = await desktop.readMenus(windowId);
  return {
    generation,
    index: listCommands(menus).find((node) => node.title === title)!.index,
    title,
  };
}

it('omits the Apple menu', async () => {
  const { desktop, editorId } = await openTestMac();
  const { menus } = await desktop.readMenus(editorId);
  expect(menus.map(({ title }) => title)).toEqual(['File', 'Edit', 'View', 'Editor']);
});

it('reads shortcuts, check marks and nested menus', async () => {
  const { desktop, editorId } = await openTestMac();
  expect(listCommands((await desktop.readMenus(editorId)).menus)).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ title: 'Save As…', shortcut: '⇧⌘S', isChecked: false }),
      expect.objectContaining({ title: 'Line Numbers', shortcut: null, isChecked: true }),
      expect.objectContaining({ title: 'Revert to Saved', isEnabled: false }),
    ]),
  );
});

it('truncates a menu bar past the item limit', async () => {
  const { desktop, fake, editorId } = await openTestMac();
  const children = Array.from({ length: 600 }, (_, index) => ({ title: `Bookmark ${index}` }));
  fake.editor.customMenus = Array.from({ length: 12 }, (_, index) => ({
    title: `Menu ${index}`,
    children,
  }));
  const { menus, isTruncated } = await desktop.readMenus(editorId);
  expect(isTruncated).toBe(true);
  expect(menus.length + listCommands(menus).length).toBeLessThanOrEqual(MAX_MENU_ITEM_COUNT);
});

it('refuses an item of an earlier read', async () => {
  const { desktop, editorId } = await openTestMac();
  const reference = await findReference(desktop, editorId, 'Save');
  await desktop.readMenus(editorId);
  await expect(desktop.runMenuItem(editorId, reference)).rejects.toMatchObject({
    code: 'MENU_ITEM_STALE',
  });
});

it("refuses another app's item", async () => {
  const { desktop, fake, editorId } = await openTestMac();
  const reference = await findReference(desktop, editorId, 'Save');
  await expect(desktop.runMenuItem(fake.terminal.windowId, reference)).rejects.toMatchObject({
    code: 'MENU_ITEM_STALE',
  });
});

it('presses a command that opens a modal dialog once, and reports success', async () => {
  const { app, desktop, editorId } = await openTestMac();
  const reference = await findReference(desktop, editorId, 'Save As…');
  app.handlers.performAction = () => Promise.reject(new FakePlatformError(-25204));
  await desktop.runMenuItem(editorId, reference);
  expect(app.listRequests('performAction')).toHaveLength(1);
});
