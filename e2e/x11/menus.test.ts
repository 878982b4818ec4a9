import { expect } from 'vitest';

import { waitUntil } from '../../dev/fakes/wait-until';
import { findMenuItem } from '../desktop-contract/menu-checks';
import { launchEditor } from './support/editors';
import { test } from './support/fixtures';
import { launchRecordingTerminal } from './support/terminal';

test.for([
  { editorName: 'mousepad', title: 'Save As...' },
  { editorName: 'featherpad', title: 'Save As' },
])(
  'reports a shortcut with two modifiers in $editorName',
  async ({ editorName, title }, { virtualDesktop, desktop }) => {
    const { windowId } = await launchEditor(virtualDesktop, desktop, editorName);
    const { item } = await findMenuItem({ desktop, windowId }, title);
    expect(item).toMatchObject({ shortcut: 'Ctrl+Shift+S', isEnabled: true });
  },
);

// Mousepad draws its own check marks, which AT-SPI does not report.
test.for([
  { editorName: 'geany', title: 'Show Line Numbers' },
  { editorName: 'featherpad', title: 'Line Numbers' },
])(
  'toggles a check mark in $editorName',
  async ({ editorName, title }, { virtualDesktop, desktop }) => {
    const { windowId } = await launchEditor(virtualDesktop, desktop, editorName);
    const findItem = () => findMenuItem({ desktop, windowId }, title);
    const { item, reference } = await findItem();
    await desktop.runMenuItem(windowId, reference);
    await expect.poll(async () => (await findItem()).item.isChecked).toBe(!item.isChecked);
  },
);

test('reads the menus of the streamed window, not of its sibling', async ({
  virtualDesktop,
  desktop,
}) => {
  const editor = await launchEditor(virtualDesktop, desktop, 'mousepad');
  await desktop.focusWindow(editor.windowId);
  await desktop.typeText(editor.windowId, 'edited');
  await desktop.pressKey(editor.windowId, 'N', ['control']);
  const sibling = await waitUntil('a second window opens', async () =>
    (await desktop.listWindows()).find(({ windowId }) => windowId !== editor.windowId),
  );
  const canUndo = async ({ windowId }) =>
    (await findMenuItem({ desktop, windowId }, 'Undo')).item.isEnabled;
  await expect
    .poll(async () => [await canUndo(editor), await canUndo(sibling)])
    .toEqual([true, false]);
});

test('returns no menus for xterm', async ({ virtualDesktop, desktop }) => {
  const { windowId } = await launchRecordingTerminal(virtualDesktop, desktop);
  expect(await desktop.readMenus(windowId)).toMatchObject({ menus: [], isTruncated: false });
});
