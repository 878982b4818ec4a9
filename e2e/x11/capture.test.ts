import { describe, expect } from 'vitest';

import { waitUntil } from '../../dev/fakes/wait-until';
import { computeLumaPsnrDb } from '../../dev/node-client/luma-psnr';
import { countGreenPixels } from './support/count-green-pixels';
import { launchEditor } from './support/editors';
import { test } from './support/fixtures';
import { launchColorWindow } from './support/terminal';
import {
  activateWindow,
  addWindowState,
  captureScreen,
  findPopupRect,
  minimizeWindow,
  moveWindow,
  readWindowInfo,
  readWindowState,
  renameWindow,
  runTool,
} from './support/x-tools';

const MIN_PSNR_DB = 35;
const DOCUMENT = 'const answer = computeAnswer(42);\n'.repeat(12);

const editorTest = test.extend({
  async editor({ virtualDesktop, desktop }, provideFixture) {
    const editor = await launchEditor(virtualDesktop, desktop, 'mousepad', DOCUMENT);
    await moveWindow(virtualDesktop, editor.windowId, { x: 100, y: 100 });
    await provideFixture({ ...editor, frame: await desktop.getWindowFrame(editor.windowId) });
  },
});

/** Waits until the phone shows what the desktop shows in `rect`, given in window points. */
async function expectPictureToMatch(
  virtualDesktop,
  screen,
  frame,
  rect = { ...frame, x: 0, y: 0 },
) {
  const measurePsnr = async () => {
    const pixels = await captureScreen(virtualDesktop, {
      ...rect,
      x: frame.x + rect.x,
      y: frame.y + rect.y,
    });
    const { picture, geometry } = screen;
    const offset =
      (rect.y - geometry.captureRect.y) * picture.stride + (rect.x - geometry.captureRect.x) * 4;
    const shown = { pixels: picture.pixels.subarray(offset), stride: picture.stride };
    return computeLumaPsnrDb(
      shown,
      { pixels, stride: rect.width * 4 },
      { rect: { ...rect, x: 0, y: 0 }, format: 'rgba' },
    );
  };
  await expect.poll(measurePsnr).toBeGreaterThan(MIN_PSNR_DB);
}

/** Opens Mousepad's context menu near the window's bottom-right corner. Resolves with its rectangle in window points. */
async function openContextMenu(virtualDesktop, session, frame) {
  session.sendInput({ t: 'input', kind: 'rightClick', x: frame.width - 60, y: frame.height - 80 });
  const rect = await waitUntil('the menu opens', () => findPopupRect(virtualDesktop, 'mousepad'));
  return { ...rect, x: rect.x - frame.x, y: rect.y - frame.y };
}

describe('the picture', () => {
  editorTest(
    'matches the window, title bar included, after typing',
    async ({ virtualDesktop, editor, startSession }) => {
      const { session, screen } = await startSession(editor.windowId);
      session.sendInput({ t: 'text', s: 'A new first line\n' });
      await expect.poll(editor.readText).toContain('A new first line\n');
      await expectPictureToMatch(virtualDesktop, screen, editor.frame);
    },
  );

  editorTest(
    'shows a context menu that extends past the window',
    async ({ virtualDesktop, editor, startSession }) => {
      const { session, screen } = await startSession(editor.windowId);
      const menuRect = await openContextMenu(virtualDesktop, session, editor.frame);
      expect(menuRect.y + menuRect.height).toBeGreaterThan(editor.frame.height);
      await expectPictureToMatch(virtualDesktop, screen, editor.frame, menuRect);
    },
  );

  editorTest(
    'takes a tap on a menu item outside the window, and then shrinks again',
    async ({ virtualDesktop, editor, startSession }) => {
      const { session, screen } = await startSession(editor.windowId);
      const menuRect = await openContextMenu(virtualDesktop, session, editor.frame);
      await expectPictureToMatch(virtualDesktop, screen, editor.frame, menuRect);
      // "Select All" is the ninth of 14 rows.
      const point = { x: menuRect.x + 100, y: menuRect.y + (menuRect.height * 8.5) / 14 };
      expect(point.x).toBeGreaterThan(editor.frame.width);
      session.sendInput({ t: 'input', kind: 'tap', ...point });
      await expect
        .poll(() => runTool(virtualDesktop, 'xclip', '-o').catch(() => null))
        .toBe(DOCUMENT);
      await expect
        .poll(() => screen.geometry.captureRect.height)
        .toBeLessThanOrEqual(editor.frame.height + 1);
    },
  );

  editorTest(
    "shows the window's dialog, which takes keys and is not listed",
    async ({ virtualDesktop, desktop, editor, startSession }) => {
      const { session, screen, events } = await startSession(editor.windowId);
      session.sendInput({ t: 'key', key: 'l', modifiers: ['control'] });
      const findDialog = () =>
        runTool(virtualDesktop, 'xdotool', 'search', '--onlyvisible', '--name', '^Go To$').catch(
          () => null,
        );
      await waitUntil('the dialog opens', findDialog);
      await expectPictureToMatch(virtualDesktop, screen, editor.frame);
      expect(await desktop.listWindows()).toHaveLength(1);
      session.sendInput({ t: 'key', key: 'Escape' });
      await expect.poll(findDialog).toBeNull();
      expect(events).toEqual([]);
    },
  );

  test('has the colors of the window within 4 levels', async ({
    virtualDesktop,
    desktop,
    startSession,
  }) => {
    const { windowId } = await launchColorWindow(virtualDesktop, desktop, '#3080d0', '40x12');
    const { screen } = await startSession(windowId);
    const measureError = () =>
      Math.max(
        ...screen
          .getColor({ x: 120, y: 100 })
          .map((value, index) => Math.abs(value - [0x30, 0x80, 0xd0][index])),
      );
    await expect.poll(measureError).toBeLessThanOrEqual(4);
  });
});

describe("another app's pixels", () => {
  function createGreenCounter() {
    const counter = { frameCount: 0, greenPixelCount: 0 };
    const onFrame = ({ picture }) => {
      counter.frameCount++;
      counter.greenPixelCount += countGreenPixels(picture, picture.pixelSize);
    };
    return { counter, onFrame };
  }

  editorTest(
    'are in no frame while its window covers the streamed one',
    async ({ virtualDesktop, desktop, editor, startSession }) => {
      const { counter, onFrame } = createGreenCounter();
      const { screen } = await startSession(editor.windowId, { onFrame });
      const cover = await launchColorWindow(virtualDesktop, desktop, 'lime', '60x20+150+150');
      await activateWindow(virtualDesktop, cover.windowId);
      expect(
        countGreenPixels(
          {
            pixels: await captureScreen(virtualDesktop, editor.frame),
            stride: editor.frame.width * 4,
          },
          editor.frame,
        ),
      ).toBeGreaterThan(0);
      const { frameCount } = counter;
      await renameWindow(virtualDesktop, editor.windowId, 'Renamed');
      await waitUntil('a frame arrives', () => counter.frameCount > frameCount);
      expect(screen.geometry.windowSize).toMatchObject({ width: editor.frame.width });
      expect(counter.greenPixelCount).toBe(0);
    },
  );

  // Qt gives its windows no background, so they keep what the screen showed until the app draws.
  test('are not in the first frame of a covered app that does not redraw', async ({
    virtualDesktop,
    desktop,
    startSession,
  }) => {
    const editor = await launchEditor(virtualDesktop, desktop, 'featherpad');
    const cover = await launchColorWindow(virtualDesktop, desktop, 'lime', '250x80+0+0');
    await addWindowState(virtualDesktop, cover.windowId, 'above');
    editor.child.kill('SIGSTOP');
    const { counter, onFrame } = createGreenCounter();
    await startSession(editor.windowId, { onFrame });
    expect(counter.greenPixelCount).toBe(0);
  });

  test('are not in a window that grows over them before it redraws', async ({
    virtualDesktop,
    desktop,
    startSession,
  }) => {
    await launchColorWindow(virtualDesktop, desktop, 'lime', '250x80+0+0');
    const editor = await launchEditor(virtualDesktop, desktop, 'featherpad');
    const { counter, onFrame } = createGreenCounter();
    const { screen } = await startSession(editor.windowId, { onFrame });
    editor.child.kill('SIGSTOP');
    await desktop.setWindowFrame(editor.windowId, { x: 0, y: 0, width: 1000, height: 800 });
    await waitUntil('the phone has the new size', () => screen.geometry.windowSize.width === 1000);
    expect(counter.greenPixelCount).toBe(0);
  });

  editorTest(
    'are not beside a context menu',
    async ({ virtualDesktop, desktop, editor, startSession }) => {
      await launchColorWindow(virtualDesktop, desktop, 'lime', '250x80+0+0');
      const { counter, onFrame } = createGreenCounter();
      const { session, screen } = await startSession(editor.windowId, { onFrame });
      const menuRect = await openContextMenu(virtualDesktop, session, editor.frame);
      await expectPictureToMatch(virtualDesktop, screen, editor.frame, menuRect);
      expect(counter.greenPixelCount).toBe(0);
    },
  );
});

describe('a minimized window', () => {
  editorTest('is listed without a thumbnail', async ({ virtualDesktop, desktop, editor }) => {
    await minimizeWindow(virtualDesktop, editor.windowId);
    expect(await desktop.listWindows()).toMatchObject([{ windowId: editor.windowId }]);
    expect(await desktop.captureThumbnail(editor.windowId, 200)).toBeNull();
  });

  editorTest('is restored when it is picked', async ({ virtualDesktop, editor, startSession }) => {
    await minimizeWindow(virtualDesktop, editor.windowId);
    const { screen } = await startSession(editor.windowId);
    expect(await readWindowInfo(virtualDesktop, editor.windowId)).toMatchObject({
      isViewable: true,
    });
    await expectPictureToMatch(virtualDesktop, screen, editor.frame);
  });

  editorTest('ends its session with a reason', async ({ virtualDesktop, editor, startSession }) => {
    const { session } = await startSession(editor.windowId);
    await minimizeWindow(virtualDesktop, editor.windowId);
    await expect
      .poll(() => session.state.status)
      .toMatchObject({ type: 'ended', reason: 'endedByHost' });
  });
});

describe('resizing to the phone', () => {
  editorTest(
    'restores a maximized window to its maximized state',
    async ({ virtualDesktop, desktop, editor, startSession }) => {
      await addWindowState(virtualDesktop, editor.windowId, 'maximized_vert,maximized_horz');
      const { controller, screen } = await startSession(editor.windowId, {
        shouldResizeWindow: true,
      });
      await expect.poll(() => screen.geometry.windowSize.height).toBe(760);
      controller.endSession();
      await expect
        .poll(() => readWindowState(virtualDesktop, editor.windowId))
        .toContain('MAXIMIZED_HORZ');
      await expect
        .poll(() => desktop.getWindowFrame(editor.windowId))
        .toMatchObject({ width: 1600, height: 1200 });
    },
  );

  editorTest(
    'restores a frame that was partly off the screen',
    async ({ virtualDesktop, desktop, editor }) => {
      await moveWindow(virtualDesktop, editor.windowId, { x: -150, y: 100 });
      const originalFrame = await desktop.getWindowFrame(editor.windowId);
      await desktop.setWindowFrame(editor.windowId, { ...originalFrame, height: 760 });
      expect(await desktop.setWindowFrame(editor.windowId, originalFrame)).toEqual(originalFrame);
    },
  );

  editorTest('follows every rotation with the picture', async ({ editor, startSession }) => {
    const { session, screen } = await startSession(editor.windowId, { shouldResizeWindow: true });
    for (const height of [390, 844, 390, 844, 390, 844]) {
      session.setViewportSize({ width: 390 + 844 - height, height });
      await expect.poll(() => screen.geometry.windowSize.height).toBe(height);
    }
  });

  editorTest('keeps the window on the screen', async ({ desktop, editor }) => {
    const frame = await desktop.setWindowFrame(editor.windowId, {
      x: 1400,
      y: 900,
      width: 200,
      height: 2000,
    });
    expect([frame.x + frame.width, frame.y, frame.height]).toEqual([1600, 0, 1200]);
  });
});
