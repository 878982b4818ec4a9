import { describe, expect, it } from 'vitest';

import {
  FRENCH_LAYOUT,
  RUSSIAN_LAYOUT,
} from '../../../../../../dev/fakes/macos/fake-keyboard-layouts';
import { openTestMac } from '../../../../test/open-test-mac';

const CLICK = { point: { x: 100, y: 200 }, button: 'left', clickCount: 1, modifiers: [] } as const;

function listEvents(app) {
  return app.listRequests('postEvents').flatMap(({ events }) => events);
}

function listMouseActions(app) {
  return listEvents(app).flatMap(({ action }) => action.mouse ?? []);
}

function listKeyDowns(app) {
  return listEvents(app).flatMap(({ action: { key }, flags }) =>
    key?.isDown ? { ...key, flags } : [],
  );
}

describe('pointer', () => {
  it('lands in all four corners of a window on a display at a negative origin', async () => {
    const { desktop, fake, editorId } = await openTestMac();
    fake.editor.setFrame({ x: -1500, y: 400 });
    const corners = [
      { x: 1, y: 1 },
      { x: 899, y: 1 },
      { x: 1, y: 699 },
      { x: 899, y: 699 },
    ];
    for (const point of corners) {
      await desktop.focusWindow(editorId, point);
      await desktop.sendPointer(editorId, { ...CLICK, type: 'down', point });
      await desktop.sendPointer(editorId, { ...CLICK, type: 'up', point });
    }
    expect(fake.inputLog.filter(({ type }) => type === 'down')).toMatchObject(
      corners.map((point) => ({ windowId: editorId, point })),
    );
  });

  it("gives the events of one press one number, above the system's count", async () => {
    const { app, desktop, editorId } = await openTestMac();
    app.mouseDownCount = 500;
    for (const type of ['down', 'move', 'up', 'down', 'up'] as const)
      await desktop.sendPointer(editorId, { ...CLICK, type });
    expect(listMouseActions(app).map(({ type, eventNumber }) => `${type} ${eventNumber}`)).toEqual([
      'moved 0',
      'leftDown 501',
      'leftDragged 501',
      'leftUp 501',
      'moved 0',
      'leftDown 502',
      'leftUp 502',
    ]);
  });

  it('keeps the origin of a drag that moves its own window', async () => {
    const { app, desktop, fake, editorId } = await openTestMac();
    await desktop.sendPointer(editorId, { ...CLICK, type: 'down' });
    fake.editor.setFrame({ x: 150 });
    await desktop.sendPointer(editorId, { ...CLICK, type: 'move', point: { x: 130, y: 200 } });
    expect(listMouseActions(app).at(-1)).toMatchObject({
      location: { x: 250, y: 280 },
      deltaX: 30,
      deltaY: 0,
    });
  });

  it('tells the app how to release a held button and modifier after a crash', async () => {
    const { app, desktop, editorId } = await openTestMac();
    await desktop.sendPointer(editorId, { ...CLICK, type: 'down', modifiers: ['meta'] });
    expect(app.listRequests('postEvents')[0]!.releaseEvents).toMatchObject([
      { action: { mouse: { type: 'leftUp' } } },
      { action: { key: { keyCode: 55, isDown: false } }, flags: 0 },
    ]);
  });

  it('releases the button after the window has closed', async () => {
    const { app, desktop, fake, editorId } = await openTestMac();
    await desktop.sendPointer(editorId, { ...CLICK, type: 'down' });
    fake.editor.close();
    await desktop.sendPointer(editorId, { ...CLICK, type: 'up' });
    expect(listMouseActions(app).at(-1)!.type).toBe('leftUp');
  });

  it('carries scroll fractions over', async () => {
    const { desktop, fake, editorId } = await openTestMac();
    for (let count = 0; count < 4; count += 1)
      await desktop.sendScroll(editorId, CLICK.point, { x: 0, y: -0.75 });
    expect(fake.inputLog.map(({ delta }) => delta.y)).toEqual([-1, -1, -1]);
  });
});

describe('keyboard', () => {
  it('types French digits with Shift on the main keys', async () => {
    const { app, desktop, editorId } = await openTestMac();
    app.input.layout = FRENCH_LAYOUT;
    await desktop.typeText(editorId, 'a1');
    expect(listKeyDowns(app).map(({ keyCode, flags }) => [keyCode, flags])).toEqual([
      [12, 0],
      [56, 0x2_0002],
      [18, 0x2_0002],
    ]);
  });

  it.each([
    ['French', FRENCH_LAYOUT],
    ['Russian', RUSSIAN_LAYOUT],
  ])('types any text and selects all on a %s layout', async (_, layout) => {
    const { app, desktop, fake, editorId } = await openTestMac();
    app.input.layout = layout;
    fake.editor.setText('');
    for (const word of ['Azerty ', '123 ', '^é ', 'Привет']) await desktop.typeText(editorId, word);
    await desktop.pressKey(editorId, 'a', ['meta']);
    expect(fake.editor.selectedText).toBe('Azerty 123 ^é Привет');
  });

  it('finds Control-C on a layout without Latin letters', async () => {
    const { app, desktop, editorId } = await openTestMac();
    app.input.layout = RUSSIAN_LAYOUT;
    await desktop.pressKey(editorId, 'c', ['control']);
    expect(listKeyDowns(app).at(-1)).toEqual({
      keyCode: 8,
      isDown: true,
      codeUnits: [],
      flags: 0x4_0001,
    });
  });

  it('adds Shift to a shortcut whose character needs it', async () => {
    const { app, desktop, editorId } = await openTestMac();
    await desktop.pressKey(editorId, '?', ['meta']);
    expect(listKeyDowns(app).at(-1)).toMatchObject({ keyCode: 44, flags: 0x12_000a });
  });

  it('marks an arrow key with the numeric pad flag', async () => {
    const { app, desktop, editorId } = await openTestMac();
    await desktop.pressKey(editorId, 'ArrowUp', []);
    expect(listKeyDowns(app)).toMatchObject([{ keyCode: 126, flags: 0x20_0000 }]);
  });

  it('leaves no modifier down after a shortcut', async () => {
    const { app, desktop, editorId } = await openTestMac();
    await desktop.pressKey(editorId, 'Tab', ['shift', 'alt']);
    expect(
      listEvents(app).map(({ action: { key }, flags }) => [key.keyCode, key.isDown, flags]),
    ).toEqual([
      [56, true, 0x2_0002],
      [58, true, 0xa_0022],
      [48, true, 0xa_0022],
      [48, false, 0xa_0022],
      [58, false, 0x2_0002],
      [56, false, 0],
    ]);
  });

  it('refuses a shortcut that no key can type', async () => {
    const { desktop, editorId } = await openTestMac();
    await expect(desktop.pressKey(editorId, '你', ['meta'])).rejects.toMatchObject({
      code: 'UNSUPPORTED',
    });
  });

  it('inserts long text into a text field in events of up to 20 code units', async () => {
    const { app, desktop, editorId } = await openTestMac();
    await desktop.typeText(editorId, 'abcПривет你好'.repeat(5));
    expect(listKeyDowns(app).map(({ codeUnits }) => codeUnits.length)).toEqual([20, 20, 15]);
  });

  it('keeps each grapheme of inserted text in one event', async () => {
    const { app, desktop, editorId } = await openTestMac();
    await desktop.typeText(editorId, `${'a'.repeat(18)}👍🏽`);
    expect(listKeyDowns(app).map(({ codeUnits }) => codeUnits.length)).toEqual([18, 4]);
  });

  it('types long text with real keys outside a text field', async () => {
    const { app, desktop, fake } = await openTestMac();
    await desktop.focusWindow(fake.terminal.windowId);
    await desktop.typeText(fake.terminal.windowId, 'npm run build');
    expect(listKeyDowns(app).map(({ codeUnits }) => codeUnits)).toEqual(Array(13).fill([]));
  });

  it('splits a grapheme of over 20 code units between code points', async () => {
    const { app, desktop, editorId } = await openTestMac();
    await desktop.typeText(editorId, `e${'\u{1D167}'.repeat(12)}`);
    expect(listKeyDowns(app).map(({ codeUnits }) => codeUnits.length)).toEqual([19, 6]);
  });
});
