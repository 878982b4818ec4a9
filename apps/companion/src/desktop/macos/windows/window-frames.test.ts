import { expect, it } from 'vitest';

import { openTestMac } from '../../../../test/open-test-mac';

const PHONE_FRAME = { x: 120, y: 80, width: 402, height: 778 };

it('leaves a full-screen window as it is', async () => {
  const { desktop, fake, editorId } = await openTestMac();
  fake.editor.isFullScreen = true;
  expect(await desktop.setWindowFrame(editorId, PHONE_FRAME)).toMatchObject({
    width: 900,
    height: 700,
  });
});

it('resizes a window that is on another Space', async () => {
  const { app, desktop, fake, editorId } = await openTestMac();
  app.server.offScreenReasons.set(fake.editor, 'otherSpace');
  expect(await desktop.setWindowFrame(editorId, PHONE_FRAME)).toEqual(PHONE_FRAME);
});

it("switches the app's animation off for the change, and back on", async () => {
  const { app, desktop, editorId } = await openTestMac();
  const { readAttributes } = app.handlers;
  app.handlers.readAttributes = (params, payload) =>
    params.names[0] === 'AXEnhancedUserInterface'
      ? { values: [[true]] }
      : readAttributes(params, payload);
  await desktop.setWindowFrame(editorId, PHONE_FRAME);
  expect(
    app
      .listRequests('writeAttribute')
      .map(({ name, value }) => (typeof value === 'boolean' ? value : name)),
  ).toEqual([false, 'AXSize', 'AXPosition', 'AXSize', true]);
});
