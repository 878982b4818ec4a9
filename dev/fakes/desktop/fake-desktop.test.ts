import { describe, expect, it } from 'vitest';

import { FakeClock } from '../fake-clock';
import { FakeDesktop } from './fake-desktop';
import { FakePictureSource } from './fake-picture-source';

function createDesktop() {
  const clock = new FakeClock();
  return { clock, desktop: new FakeDesktop({ clock }) };
}

function sendPointer(desktop, window, type, point, options = {}) {
  const action = { type, point, button: 'left', clickCount: 1, modifiers: [], ...options };
  return desktop.sendPointer(window.windowId, action);
}

async function clickPoint(desktop, window, point, options = {}) {
  await sendPointer(desktop, window, 'down', point, options);
  await sendPointer(desktop, window, 'up', point, options);
}

function openPictureSource(window) {
  return new FakePictureSource(window, { onContentChanged() {}, onStopped() {} }, () => {});
}

function findTrailsWindow(desktop) {
  return desktop.windows.find((window) => window.options.appName === 'Trails');
}

it('starts no timer by itself', () => {
  expect(createDesktop().clock.pendingTimerCount).toBe(0);
});

describe('editor', () => {
  function createEditor(text) {
    const { desktop } = createDesktop();
    desktop.editor.setText(text);
    return { desktop, editor: desktop.editor, view: desktop.editor.view };
  }

  it('puts the caret at a click that follows a wide character', async () => {
    const { desktop, editor, view } = createEditor('a👋bc');
    await clickPoint(desktop, editor, view.getPointAtOffset('a👋b'.length));
    await desktop.typeText(editor.windowId, '-');
    expect(editor.text).toBe('a👋b-c');
  });

  it('selects by dragging', async () => {
    const { desktop, editor, view } = createEditor('one\ntwo');
    await sendPointer(desktop, editor, 'down', view.getPointAtOffset(1));
    await sendPointer(desktop, editor, 'move', view.getPointAtOffset(6));
    expect(editor.selectedText).toBe('ne\ntw');
  });

  it.each([
    [2, 'two'],
    [3, 'one two\n'],
  ])('selects by a click count of %i', async (clickCount, expectedText) => {
    const { desktop, editor, view } = createEditor('one two\nthree');
    await clickPoint(desktop, editor, view.getPointAtOffset(5), { clickCount });
    expect(editor.selectedText).toBe(expectedText);
  });

  it('deletes one grapheme cluster for Backspace', async () => {
    const { desktop, editor } = createEditor('a👍🏽');
    await desktop.pressKey(editor.windowId, 'Backspace', []);
    expect(editor.text).toBe('a');
  });

  it('undoes an edit', async () => {
    const { desktop, editor } = createEditor('a');
    await desktop.typeText(editor.windowId, 'b');
    await desktop.pressKey(editor.windowId, 'z', ['meta']);
    expect(editor.text).toBe('a');
  });

  it('saves for Command-S', async () => {
    const { desktop, editor } = createEditor('a');
    await desktop.typeText(editor.windowId, 'b');
    await desktop.pressKey(editor.windowId, 's', ['meta']);
    expect(editor.savedText).toBe('ab');
    expect(desktop.commandLog).toEqual(['File > Save']);
  });

  it('scrolls down for a negative delta', async () => {
    const { desktop } = createDesktop();
    const { editor } = desktop;
    await desktop.sendScroll(editor.windowId, { x: 100, y: 100 }, { x: 0, y: -40 });
    expect(editor.view.scrollOffset).toEqual({ x: 0, y: 40 });
  });

  it('runs a context menu item that lies outside the window', async () => {
    const { desktop, editor } = createEditor('abc');
    await clickPoint(desktop, editor, { x: 890, y: 690 }, { button: 'right' });
    const point = editor.contextMenu.getItemCenter('Select All');
    await desktop.focusWindow(editor.windowId, point);
    await clickPoint(desktop, editor, point);
    expect(point.x).toBeGreaterThan(editor.frame.width);
    expect(editor.selectedText).toBe('abc');
  });
});

describe('pictures', () => {
  it('extends to a context menu outside the window', async () => {
    const { desktop } = createDesktop();
    await clickPoint(desktop, desktop.editor, { x: 890, y: 100 }, { button: 'right' });
    const picture = await openPictureSource(desktop.editor).readPicture();
    expect(picture.windowSize).toEqual({ width: 900, height: 700 });
    expect(picture.pixelSize).toEqual({ width: 2132, height: 1400 });
  });

  it('reports only the rows of the edited line as changed', async () => {
    const { desktop } = createDesktop();
    await desktop.typeText(desktop.editor.windowId, 'a');
    const source = openPictureSource(desktop.editor);
    await source.readPicture();
    await desktop.typeText(desktop.editor.windowId, 'b');
    expect((await source.readPicture()).changedRows).toEqual({ top: 84, bottom: 122 });
  });

  it('draws an emoji in color', async () => {
    const { desktop } = createDesktop();
    desktop.editor.setText('🟥');
    const { pixels, stride } = await openPictureSource(desktop.editor).readPicture();
    const { x, y } = desktop.editor.view.getPointAtOffset(0);
    const pixelOffset = y * 2 * stride + (x + 7) * 2 * 4;
    const [red, green] = pixels.subarray(pixelOffset);
    expect(red).toBeGreaterThan(green + 100);
  });
});

describe('terminal', () => {
  it('launches the app once the prompt is accepted', async () => {
    const { desktop, clock } = createDesktop();
    await desktop.pressKey(desktop.terminal.windowId, 'Enter', []);
    await clock.advanceTime(3000);
    expect(findTrailsWindow(desktop)).toBeDefined();
  });

  it('relaunches the app in a new window after the second build', async () => {
    const { desktop, clock } = createDesktop();
    await desktop.typeText(desktop.terminal.windowId, '1');
    await clock.advanceTime(3000);
    const firstWindow = findTrailsWindow(desktop);
    await clock.advanceTime(20_000);
    expect(desktop.windows).not.toContain(firstWindow);
    expect(findTrailsWindow(desktop)).toBeDefined();
  });

  it('stops the build for Control-C', async () => {
    const { desktop, clock } = createDesktop();
    await desktop.pressKey(desktop.terminal.windowId, 'Enter', []);
    await desktop.pressKey(desktop.terminal.windowId, 'c', ['control']);
    expect(clock.pendingTimerCount).toBe(0);
  });

  it('runs a typed command after the prompt is declined', async () => {
    const { desktop } = createDesktop();
    await desktop.pressKey(desktop.terminal.windowId, 'Escape', []);
    await desktop.typeText(desktop.terminal.windowId, 'echo héllo 👋');
    await desktop.pressKey(desktop.terminal.windowId, 'Enter', []);
    expect(desktop.terminal.text.split('\n')).toContain('héllo 👋');
  });
});

describe('simulator', () => {
  it('scrolls with a dragged touch', async () => {
    const { desktop } = createDesktop();
    await sendPointer(desktop, desktop.simulator, 'down', { x: 200, y: 600 });
    await sendPointer(desktop, desktop.simulator, 'move', { x: 200, y: 480 });
    expect(desktop.simulator.list.scrollOffset).toBe(120);
  });

  it('swaps its width and height when rotated', async () => {
    const { desktop } = createDesktop();
    await desktop.sendSimulatorCommand(desktop.simulator.windowId, {
      type: 'rotate',
      orientation: 'landscape',
    });
    expect(desktop.simulator.frame).toMatchObject({ width: 874, height: 402 });
  });

  it('leaves the app for Home', async () => {
    const { desktop } = createDesktop();
    await desktop.sendSimulatorCommand(desktop.simulator.windowId, { type: 'home' });
    expect(desktop.simulator.screen).toBe('home');
  });
});
