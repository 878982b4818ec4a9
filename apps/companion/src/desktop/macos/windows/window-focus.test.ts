import { expect, it } from 'vitest';

import { openTestMac } from '../../../../test/open-test-mac';

const POINT = { x: 100, y: 100 };
const FOCUS_FAILURE = { code: 'FOCUS_FAILED' };

function coverEditor(app, window, application) {
  app.server.overlays.push({
    window: {
      windowId: 7,
      processId: 70,
      ownerName: '',
      title: '',
      layer: 0,
      alpha: 1,
      isOnScreen: true,
      frame: app.desktop.editor.frame,
      ...window,
    },
    application: { processId: window.processId ?? 70, isRegular: false, ...application },
  });
}

it('does not raise a window that already receives the input', async () => {
  const { app, desktop, editorId } = await openTestMac();
  await desktop.focusWindow(editorId, POINT);
  expect(app.listRequests('activateApplication')).toEqual([]);
});

it.each([true, false])(
  'raises the window above one of its own app (window ids known: %s)',
  async (hasWindowIds) => {
    const { app, desktop, fake, editorId } = await openTestMac();
    app.accessibility.hasWindowIds = hasWindowIds;
    fake.launchEditor({ title: 'other.txt' });
    await desktop.focusWindow(editorId);
    expect(fake.windows[0]).toBe(fake.editor);
  },
);

it('refuses keys while another window of the app keeps the focus', async () => {
  const { app, desktop, fake, editorId } = await openTestMac();
  fake.launchEditor({ title: 'other.txt' });
  app.server.shouldRefuseRaise = true;
  await expect(desktop.focusWindow(editorId)).rejects.toMatchObject(FOCUS_FAILURE);
});

it.each([{ AXSubrole: 'AXDialog' }, { AXModal: true }, { AXIdentifier: 'open-panel' }])(
  'leaves the focus in a dialog of the app that has %o',
  async (attributes) => {
    const { app, desktop, fake, editorId } = await openTestMac();
    const dialog = fake.launchEditor({ title: 'Open' });
    app.accessibility.windowOverrides.set(dialog, attributes);
    await desktop.focusWindow(editorId);
    expect(fake.windows[0]).toBe(dialog);
  },
);

it('refuses keys when it cannot tell two windows of the app apart', async () => {
  const { app, desktop, fake, editorId } = await openTestMac();
  app.accessibility.hasWindowIds = false;
  fake.launchEditor();
  await expect(desktop.focusWindow(editorId)).rejects.toMatchObject(FOCUS_FAILURE);
});

it.each(['minimized', 'otherSpace'] as const)('brings back a window that is %s', async (reason) => {
  const { app, desktop, fake, editorId } = await openTestMac();
  app.server.offScreenReasons.set(fake.editor, reason);
  await desktop.focusWindow(editorId, POINT);
  expect(app.server.visibleWindows[0]).toBe(fake.editor);
});

it('reaches a window on another Space through the Window menu', async () => {
  const { app, desktop, fake, editorId } = await openTestMac();
  app.server.offScreenReasons.set(fake.editor, 'otherSpace');
  const run = () => app.server.offScreenReasons.clear();
  const sibling = fake.launchEditor({ title: 'other.txt' });
  sibling.customMenus = [{ title: 'Window', children: [{ title: fake.editor.title, run }] }];
  await desktop.focusWindow(editorId);
  expect(app.server.visibleWindows[0]).toBe(fake.editor);
});

it("refuses a press under another app's floating window", async () => {
  const { app, desktop, editorId } = await openTestMac();
  coverEditor(app, { layer: 3 }, { bundleId: 'dev.example.floating' });
  await expect(desktop.focusWindow(editorId, POINT)).rejects.toMatchObject(FOCUS_FAILURE);
});

it('refuses a press outside the window without raising it', async () => {
  const { app, desktop, editorId } = await openTestMac();
  await expect(desktop.focusWindow(editorId, { x: -5, y: 100 })).rejects.toMatchObject(
    FOCUS_FAILURE,
  );
  expect(app.listRequests('activateApplication')).toEqual([]);
});

it('accepts a press on the part of a context menu that is outside the window', async () => {
  const { desktop, fake, editorId } = await openTestMac();
  fake.editor.dispatchPointer({
    type: 'down',
    point: { x: 880, y: 300 },
    button: 'right',
    clickCount: 1,
    modifiers: [],
  });
  await expect(
    desktop.focusWindow(editorId, fake.editor.contextMenu!.getItemCenter('Paste')),
  ).resolves.toBeUndefined();
});

it('accepts a press on a Save panel', async () => {
  const { app, desktop, editorId } = await openTestMac();
  coverEditor(app, {}, { bundleId: 'com.apple.appkit.xpc.openAndSavePanelService' });
  await expect(desktop.focusWindow(editorId, POINT)).resolves.toBeUndefined();
});

it('refuses keys while Spotlight takes them', async () => {
  const { app, desktop, editorId } = await openTestMac();
  app.handlers.getFocusedProcessId = () => ({ processId: 70 });
  await expect(desktop.focusWindow(editorId)).rejects.toMatchObject(FOCUS_FAILURE);
});

it('refuses input at the lock screen before any poll has seen the lock', async () => {
  const { desktop, fake, editorId } = await openTestMac();
  fake.setLocked(true);
  await expect(desktop.focusWindow(editorId)).rejects.toMatchObject({ code: 'HOST_LOCKED' });
});
