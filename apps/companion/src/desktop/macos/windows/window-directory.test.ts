import { expect, it } from 'vitest';

import { APP_PROCESS_ID } from '../../../../../../dev/fakes/macos/create-handlers';
import { openTestMac } from '../../../../test/open-test-mac';

const WINDOW = {
  windowId: 7,
  processId: 70,
  ownerName: 'demo',
  title: 'Demo',
  layer: 0,
  alpha: 1,
  isOnScreen: true,
  frame: { x: 0, y: 25, width: 400, height: 300 },
};
const APPLICATION = { processId: 70, bundleId: 'dev.example.demo', isRegular: true };

async function openMacWith(window, application) {
  const mac = await openTestMac();
  mac.app.server.overlays.push({
    window: { ...WINDOW, ...window },
    application: { ...APPLICATION, ...application },
  });
  const listedWindow = (await mac.desktop.listWindows()).find(
    ({ windowId }) => windowId === WINDOW.windowId,
  );
  return { ...mac, listedWindow };
}

it('lists windows front to back, each once', async () => {
  const { desktop } = await openTestMac();
  expect(
    (await desktop.listWindows()).map(({ appName, isSimulator }) => [appName, isSimulator]),
  ).toEqual([
    ['Editor', false],
    ['Terminal', false],
    ['Simulator', true],
  ]);
});

it('identifies a bare executable by its path', async () => {
  const { listedWindow } = await openMacWith(
    {},
    { bundleId: undefined, executablePath: '/project/.build/demo', isRegular: false },
  );
  expect(listedWindow).toMatchObject({ appName: 'demo', bundleId: '/project/.build/demo' });
});

it('marks a window that fills a display as full screen', async () => {
  const { listedWindow } = await openMacWith(
    { frame: { x: -1920, y: 200, width: 1920, height: 1080 } },
    {},
  );
  expect(listedWindow!.isFullScreen).toBe(true);
});

it.each([
  ['the sharing indicator', { frame: { x: 0, y: 0, width: 66, height: 20 } }, {}],
  ['a menu', { layer: 101 }, {}],
  ['an untitled window off screen', { title: '', isOnScreen: false }, {}],
  ["a background agent's window", {}, { isRegular: false }],
])('does not list %s', async (_, window, application) => {
  expect((await openMacWith(window, application)).listedWindow).toBeUndefined();
});

it.each([
  ['its own window', { processId: APP_PROCESS_ID }, { processId: APP_PROCESS_ID }],
  ['the window of another copy', {}, { bundleId: 'app.remotemac.companion' }],
])('neither lists nor reaches %s', async (_, window, application) => {
  const { desktop, listedWindow } = await openMacWith(window, application);
  expect(listedWindow).toBeUndefined();
  await expect(desktop.focusWindow(WINDOW.windowId)).rejects.toMatchObject({
    code: 'WINDOW_NOT_FOUND',
  });
  await expect(desktop.captureThumbnail(WINDOW.windowId, 100)).rejects.toMatchObject({
    code: 'WINDOW_NOT_FOUND',
  });
});
