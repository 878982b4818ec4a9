// The phone's UI in Chromium, with real touch events, against real apps.
import { computeLumaPsnrDb } from '../../dev/node-client/luma-psnr';
import { PHONE_VIEWPORT } from '../browser/support/create-config';
import { expect, test as baseTest } from '../browser/support/fixtures';
import { openSession } from '../browser/support/session-page';
import { launchEditor } from './support/editors';
import { openX11Desktop } from './support/open-desktop';
import { launchRecordingTerminal } from './support/terminal';
import { VirtualDesktop } from './support/virtual-desktop';
import { captureScreen, findPopupRect, readPointerPosition } from './support/x-tools';

const LANDSCAPE_VIEWPORT = { width: 844, height: 390 };
const MIN_PSNR_DB = 35;

const test = baseTest.extend({
  screenSize: [{ width: 1600, height: 1200 }, { option: true }],
  editorName: ['mousepad', { option: true }],
  shouldResizeWindow: [true, { option: true }],

  async virtualDesktop({ screenSize }, provideFixture) {
    const virtualDesktop = await VirtualDesktop.start({ screenSize });
    await provideFixture(virtualDesktop);
    await virtualDesktop.close();
  },

  async desktop({ virtualDesktop }, provideFixture) {
    await provideFixture(await openX11Desktop(virtualDesktop));
  },

  async editor({ virtualDesktop, desktop, editorName }, provideFixture) {
    const editor = await launchEditor(virtualDesktop, desktop, editorName);
    await provideFixture({ ...editor, getFrame: () => desktop.getWindowFrame(editor.windowId) });
  },

  async session({ phone, companion, editor, shouldResizeWindow }, provideFixture) {
    await phone.openPaired(companion, { settings: { shouldResizeWindow } });
    await provideFixture(await openSession(phone, new RegExp(editor.fileName)));
  },
});

/** The pointer stays where the host injected the latest press. */
async function expectPointerAt(virtualDesktop, frame, windowPoint) {
  const measureDistance = async () => {
    const { x, y } = await readPointerPosition(virtualDesktop);
    return Math.hypot(x - frame.x - windowPoint.x, y - frame.y - windowPoint.y);
  };
  await expect.poll(measureDistance).toBeLessThan(4);
}

async function readCanvas(page) {
  const { base64, stride } = await page.getByTestId('video-canvas').evaluate((canvas) => {
    const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height);
    const bytes = Array.from(data, (byte) => String.fromCharCode(byte)).join('');
    return { base64: btoa(bytes), stride: canvas.width * 4 };
  });
  return { pixels: Buffer.from(base64, 'base64'), stride };
}

for (const editorName of ['mousepad', 'featherpad']) {
  test.describe(editorName, () => {
    test.use({ editorName });

    test('acceptance check 6: the window fills the screen and shows its latency', async ({
      session,
      editor,
    }) => {
      await expect.poll(editor.getFrame).toMatchObject({ height: PHONE_VIEWPORT.height });
      // An editor's minimum width can exceed the phone's.
      const scale = PHONE_VIEWPORT.width / (await editor.getFrame()).width;
      await session.expectPictureSize({
        width: PHONE_VIEWPORT.width,
        height: PHONE_VIEWPORT.height * scale,
      });
      await expect(session.latency).toBeVisible();
    });

    test.describe('with resizing off', () => {
      test.use({ shouldResizeWindow: false });

      test('acceptance check 7: a long press opens the context menu at the mapped point', async ({
        session,
        editor,
        virtualDesktop,
      }) => {
        const frame = await editor.getFrame();
        const windowPoint = { x: 200, y: 250 };
        await session.holdAt(await session.locatePoint(windowPoint, frame), 600);
        await expect.poll(() => findPopupRect(virtualDesktop, editorName)).not.toBeNull();
        await expectPointerAt(virtualDesktop, frame, windowPoint);
      });

      test('acceptance check 8: "héllo 👋" reaches the saved file, and the picture matches', async ({
        page,
        session,
        editor,
        virtualDesktop,
      }) => {
        await session.typeText('héllo 👋');
        await session.tapModifier('Ctrl');
        await session.typeText('s');
        // FeatherPad ends a file with a newline.
        await expect.poll(editor.readSavedText).toMatch(/^héllo 👋\n?$/u);

        const frame = await editor.getFrame();
        const measurePsnr = async () => {
          const screen = {
            pixels: await captureScreen(virtualDesktop, frame),
            stride: frame.width * 4,
          };
          const rect = { ...frame, x: 0, y: 0 };
          return computeLumaPsnrDb(await readCanvas(page), screen, { rect, format: 'rgba' });
        };
        await expect.poll(measurePsnr).toBeGreaterThan(MIN_PSNR_DB);
      });
    });

    test('acceptance check 9: the palette runs Save and not a disabled command', async ({
      page,
      session,
      editor,
    }) => {
      await session.typeText('1234');
      await session.searchMenus('Redo');
      await expect(session.getCommand('Redo')).toBeDisabled();
      await page.getByRole('searchbox', { name: 'Search commands' }).fill('save');
      await session.getCommand('Save').tap();
      await expect.poll(editor.readSavedText).toMatch(/^1234\n?$/);
    });

    // The small screen clamps the window's width, so the two layouts have different scales.
    for (const { name, options } of [
      { name: 'with resizing off', options: { shouldResizeWindow: false } },
      { name: 'with a clamped window', options: { screenSize: { width: 720, height: 900 } } },
    ]) {
      test.describe(name, () => {
        test.use(options);

        test('acceptance check 10: fit-width to fit-height in landscape', async ({
          page,
          session,
          editor,
          virtualDesktop,
          shouldResizeWindow,
        }) => {
          await page.setViewportSize(LANDSCAPE_VIEWPORT);
          if (shouldResizeWindow)
            await expect.poll(editor.getFrame).toMatchObject({ width: 720, height: 390 });
          const frame = await editor.getFrame();

          async function expectScale(scale, windowPoint) {
            await session.expectPictureSize({
              width: frame.width * scale,
              height: frame.height * scale,
            });
            await session.tapAt(await session.locatePoint(windowPoint, frame));
            await expectPointerAt(virtualDesktop, frame, windowPoint);
          }

          await expectScale(LANDSCAPE_VIEWPORT.width / frame.width, { x: 200, y: 190 });
          await session.selectMode('Fit height');
          await expectScale(LANDSCAPE_VIEWPORT.height / frame.height, {
            x: 100,
            y: frame.height - 80,
          });
        });
      });
    }
  });
}

test('the palette says that xterm has no menus', async ({
  phone,
  companion,
  virtualDesktop,
  desktop,
}) => {
  await launchRecordingTerminal(virtualDesktop, desktop);
  await phone.openPaired(companion);
  await openSession(phone, /^XTerm, Recording/);
  await phone.getButton('Menus').tap();
  await expect(phone.getHeading('No menus')).toBeVisible();
});
