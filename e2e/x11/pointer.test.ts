import { describe, expect } from 'vitest';

import { waitUntil } from '../../dev/fakes/wait-until';
import { launchEditor } from './support/editors';
import { launchEventWindow } from './support/event-window';
import { test } from './support/fixtures';
import { openX11Desktop } from './support/open-desktop';
import {
  activateWindow,
  addWindowState,
  moveWindow,
  readClientOffset,
  resizeWindow,
  runTool,
} from './support/x-tools';

const SHIFT_MASK = 0x1;

const pointerTest = test.extend({
  /** A streamed xev window. Positions are in its client area, as xev reports them. */
  async target({ virtualDesktop, desktop, startSession }, provideFixture) {
    const window = await launchEventWindow(virtualDesktop, desktop);
    const phone = await startSession(window.windowId);
    const offset = await readClientOffset(virtualDesktop, window.windowId);
    const toWindowPoint = (x, y) => ({ x: x + offset.x, y: y + offset.y });
    await provideFixture({
      ...window,
      ...phone,
      sendPointer: (kind, x, y, modifiers) =>
        phone.session.sendInput({ t: 'input', kind, ...toWindowPoint(x, y), modifiers }),
      sendScroll: (deltaX, deltaY) =>
        phone.session.sendInput({ t: 'scroll', ...toWindowPoint(200, 200), deltaX, deltaY }),
      listPresses: () => window.listEvents(/ButtonPress/).map(({ button, x, y }) => [button, x, y]),
    });
  },
});

async function expectCornerTaps(target, { width, height }) {
  const corners = [
    [0, 0],
    [width - 1, 0],
    [0, height - 1],
    [width - 1, height - 1],
  ];
  for (const [x, y] of corners) target.sendPointer('tap', x, y);
  await expect.poll(target.listPresses).toEqual(corners.map(([x, y]) => [1, x, y]));
}

describe('buttons', () => {
  pointerTest('clicks once at a tap that follows a drag', async ({ target }) => {
    target.sendPointer('down', 100, 100);
    target.sendPointer('move', 150, 120);
    target.sendPointer('up', 150, 120);
    target.sendPointer('tap', 300, 250);
    await expect
      .poll(() => target.listEvents(/Button/).map(({ type, x, y }) => [type, x, y]))
      .toEqual([
        ['ButtonPress', 100, 100],
        ['ButtonRelease', 150, 120],
        ['ButtonPress', 300, 250],
        ['ButtonRelease', 300, 250],
      ]);
  });

  pointerTest('presses the right button for a long-press', async ({ target }) => {
    target.sendPointer('rightClick', 120, 80);
    await expect.poll(target.listPresses).toEqual([[3, 120, 80]]);
  });

  pointerTest('holds a modifier for a click', async ({ target }) => {
    target.sendPointer('tap', 120, 80, ['shift']);
    await expect
      .poll(() => target.listEvents(/ButtonPress/))
      .toMatchObject([{ state: SHIFT_MASK }]);
  });

  test('selects a word by a double-tap, and only moves the caret by a quick tap elsewhere', async ({
    virtualDesktop,
    desktop,
    startSession,
  }) => {
    const word = 'w'.repeat(30);
    const editor = await launchEditor(virtualDesktop, desktop, 'mousepad', `${word}\n`.repeat(10));
    const { session } = await startSession(editor.windowId);
    const sendTap = (x, y) => session.sendInput({ t: 'input', kind: 'tap', x, y });
    const readSelection = () => runTool(virtualDesktop, 'xclip', '-o').catch(() => null);

    sendTap(30, 100);
    sendTap(32, 101);
    await expect.poll(readSelection).toBe(word);
    sendTap(230, 100);
    session.sendInput({ t: 'text', s: '!' });
    await expect.poll(editor.readText).toMatch(/^w+!w+$/m);
  });
});

describe('scrolling', () => {
  pointerTest(
    'turns 200 points into four wheel steps, carrying fractions over',
    async ({ target, desktop }) => {
      for (let count = 0; count < 16; count++)
        await desktop.sendScroll(target.windowId, { x: 200, y: 200 }, { x: 0, y: -12.5 });
      target.sendPointer('tap', 100, 100);
      await expect
        .poll(() => target.listPresses().map(([button]) => button))
        .toEqual([5, 5, 5, 5, 1]);
    },
  );

  pointerTest('scrolls with the content in both axes, without a click', async ({ target }) => {
    target.sendScroll(-50, 100);
    await expect.poll(() => target.listPresses().map(([button]) => button)).toEqual([4, 4, 7]);
  });
});

describe('coordinates', () => {
  pointerTest(
    'lands in all four corners after the window moved',
    async ({ target, virtualDesktop }) => {
      await moveWindow(virtualDesktop, target.windowId, { x: 700, y: 500 });
      await expectCornerTaps(target, { width: 400, height: 300 });
    },
  );

  pointerTest(
    'lands in all four corners of a window at a negative origin',
    async ({ target, virtualDesktop }) => {
      await moveWindow(virtualDesktop, target.windowId, { x: -150, y: -80 });
      await expectCornerTaps(target, { width: 400, height: 300 });
    },
  );

  pointerTest(
    'lands in all four corners after the window was resized',
    async ({ target, virtualDesktop }) => {
      await resizeWindow(virtualDesktop, target.windowId, { width: 641, height: 333 });
      await waitUntil(
        'the phone has the new size',
        () => target.screen.geometry.windowSize.width > 641,
      );
      await expectCornerTaps(target, { width: 641, height: 333 });
    },
  );

  test('counts two pixels per point on a 192 dpi display', async ({ virtualDesktop }) => {
    await runTool(
      virtualDesktop,
      'xprop',
      '-root',
      '-f',
      'RESOURCE_MANAGER',
      '8s',
      '-set',
      'RESOURCE_MANAGER',
      'Xft.dpi: 192',
    );
    const desktop = await openX11Desktop(virtualDesktop);
    const { windowId, listEvents } = await launchEventWindow(virtualDesktop, desktop);
    const offset = await readClientOffset(virtualDesktop, windowId);
    const point = { x: 150, y: 100 };
    await desktop.focusWindow(windowId, point);
    await desktop.sendPointer(windowId, {
      type: 'down',
      point,
      button: 'left',
      clickCount: 1,
      modifiers: [],
    });
    await expect
      .poll(() => listEvents(/ButtonPress/))
      .toMatchObject([{ x: 300 - offset.x, y: 200 - offset.y }]);
    await desktop.close();
  });
});

describe("another app's window", () => {
  pointerTest(
    'gets no tap when it covers the streamed window',
    async ({ target, virtualDesktop, desktop }) => {
      const cover = await launchEventWindow(virtualDesktop, desktop, { title: 'Cover' });
      await activateWindow(virtualDesktop, cover.windowId);
      target.sendPointer('tap', 100, 100);
      await expect.poll(target.listPresses).toEqual([[1, 100, 100]]);
      expect(cover.listEvents(/Button/)).toEqual([]);
    },
  );

  pointerTest(
    'makes the host refuse a tap when it stays on top',
    async ({ target, virtualDesktop, desktop }) => {
      const cover = await launchEventWindow(virtualDesktop, desktop, { title: 'Cover' });
      await addWindowState(virtualDesktop, cover.windowId, 'above');
      target.sendPointer('tap', 100, 100);
      await expect
        .poll(() => target.events)
        .toContainEqual({ type: 'inputRefused', code: 'FOCUS_FAILED' });
      expect([...cover.listEvents(/Button/), ...target.listEvents(/Button/)]).toEqual([]);
    },
  );
});

describe('a window titled like the Android emulator', () => {
  const emulatorTest = test.extend({
    async emulator({ virtualDesktop, desktop, startSession }, provideFixture) {
      const options = { title: 'Android Emulator - Pixel_8:5554', geometry: '360x760+200+100' };
      const window = await launchEventWindow(virtualDesktop, desktop, options);
      const phone = await startSession(window.windowId);
      const listKeys = () => window.listEvents(/KeyPress/).map(({ key }) => key);
      await provideFixture({ ...window, ...phone, listKeys });
    },
  });

  emulatorTest(
    'is cropped to its client area, where touches land directly',
    async ({ emulator }) => {
      expect(emulator.screen.geometry.windowSize).toEqual({ width: 360, height: 760 });
      emulator.session.sendInput({ t: 'input', kind: 'tap', x: 359, y: 0 });
      await expect.poll(() => emulator.listEvents(/ButtonPress/)).toMatchObject([{ x: 359, y: 0 }]);
    },
  );

  emulatorTest(
    'gets the rotate shortcut only when its orientation differs',
    async ({ emulator }) => {
      emulator.session.sendInput({ t: 'simulator.rotate', orientation: 'portrait' });
      emulator.session.sendInput({ t: 'simulator.home' });
      emulator.session.setViewportSize({ width: 760, height: 390 });
      await expect.poll(emulator.listKeys).toEqual(['Control_L', 'h', 'Control_L', 'Left']);
    },
  );
});
