import { describe, expect, onTestFinished } from 'vitest';

import { startTestCompanion } from '../../dev/fakes/companion/start-test-companion';
import { waitUntil } from '../../dev/fakes/wait-until';
import { startLinkProxy } from '../../dev/link-proxy/link-proxy';
import {
  connectNodeClient,
  openNodeClient,
  pairNodeClient,
  pairWithCode,
  streamWindow,
} from '../../dev/node-client/node-client';
import { CaptureRecorder } from '../desktop-contract/capture-recorder';
import { countSharedMemorySegments } from './support/count-shared-memory-segments';
import { launchEditor } from './support/editors';
import { launchEventWindow } from './support/event-window';
import { test } from './support/fixtures';
import { startScript } from './support/start-script';
import { stopProcess } from './support/virtual-desktop';
import { listHeldInput, runTool } from './support/x-tools';

const SHIFT_PRESS = { t: 'input', kind: 'down', x: 100, y: 100, modifiers: ['shift'] };

async function streamFromPhone(phone, windowId) {
  const controller = await connectNodeClient(phone);
  onTestFinished(() => controller.close());
  return streamWindow(controller, (window) => window.windowId === windowId);
}

describe('when the streamed app is killed', () => {
  test('the session ends because its window closed', async ({
    virtualDesktop,
    desktop,
    startSession,
  }) => {
    const editor = await launchEditor(virtualDesktop, desktop, 'mousepad');
    const { session } = await startSession(editor.windowId);
    await editor.close();
    await expect
      .poll(() => session.state.status)
      .toMatchObject({ type: 'ended', reason: 'windowClosed' });
  });

  test('a held button and modifier are released', async ({
    virtualDesktop,
    desktop,
    startSession,
  }) => {
    const { windowId, child } = await launchEventWindow(virtualDesktop, desktop);
    const { session } = await startSession(windowId);
    session.sendInput(SHIFT_PRESS);
    await expect.poll(() => listHeldInput(virtualDesktop)).toHaveLength(2);
    await stopProcess(child);
    await expect.poll(() => listHeldInput(virtualDesktop)).toEqual([]);
  });

  test('its relaunched window is streamed again', async ({
    virtualDesktop,
    desktop,
    startSession,
  }) => {
    const editor = await launchEditor(virtualDesktop, desktop, 'mousepad');
    const { controller, session } = await startSession(editor.windowId);
    await editor.close();
    await waitUntil('the session ends', () => session.state.status.type === 'ended');
    controller.endSession();
    const relaunched = await launchEditor(virtualDesktop, desktop, 'mousepad');
    await expect
      .poll(() => controller.sessionState.session?.state.window.title)
      .toContain(relaunched.fileName);
  });
});

test('a lost connection releases a held button and modifier', async ({
  virtualDesktop,
  desktop,
}) => {
  const { windowId } = await launchEventWindow(virtualDesktop, desktop);
  const { companion, close } = await startTestCompanion({ desktop });
  const proxy = await startLinkProxy({ targetPort: companion.port });
  const phone = await pairNodeClient(companion);
  phone.network.selectPort = () => proxy.port;
  const session = await streamFromPhone(phone, windowId);
  session.sendInput(SHIFT_PRESS);
  await expect.poll(() => listHeldInput(virtualDesktop)).toHaveLength(2);
  await proxy.close();
  await expect.poll(() => listHeldInput(virtualDesktop)).toEqual([]);
  await close();
});

test('a stopped X server ends the session as a capture failure', async ({
  virtualDesktop,
  desktop,
  startSession,
}) => {
  const { windowId } = await launchEventWindow(virtualDesktop, desktop);
  const { session } = await startSession(windowId);
  await virtualDesktop.stopXServer();
  await expect
    .poll(() => session.state.status)
    .toMatchObject({ type: 'ended', reason: expect.stringMatching(/captureFailed|windowClosed/) });
  await expect(desktop.listWindows()).rejects.toMatchObject({ name: 'DesktopError' });
});

test('captures, resizes and thumbnails leave no shared memory', async ({
  virtualDesktop,
  desktop,
}) => {
  const { windowId } = await launchEventWindow(virtualDesktop, desktop);
  for (const width of [420, 440, 460]) {
    const recorder = await CaptureRecorder.open(desktop, windowId);
    await recorder.waitForFrame();
    await desktop.setWindowFrame(windowId, { x: 0, y: 0, width, height: 300 });
    await recorder.waitForFrame(
      'the size changes',
      ({ geometry }) => geometry.windowSize.width === width,
    );
    expect(await countSharedMemorySegments(process.pid)).toBeGreaterThan(0);
    await recorder.capture.close();
    await desktop.captureThumbnail(windowId, 100);
  }
  await expect.poll(() => countSharedMemorySegments(process.pid)).toBe(0);
});

describe('when the companion is killed', () => {
  const childTest = test.extend({
    async target({ virtualDesktop, desktop }, provideFixture) {
      const { windowId } = await launchEventWindow(virtualDesktop, desktop);
      const originalFrame = await desktop.getWindowFrame(windowId);
      const startCompanion = () =>
        startScript(virtualDesktop, 'e2e/x11/support/main-companion.ts', [
          virtualDesktop.homeDirectory,
        ]);
      const { child, waitForOutput } = startCompanion();
      const phone = await pairWithCode(
        await openNodeClient(),
        (await waitForOutput(/.+\n/)).trim(),
        async () => undefined,
      );
      const controller = await connectNodeClient(phone);
      const session = await streamWindow(controller, (window) => window.windowId === windowId);
      await provideFixture({ windowId, originalFrame, child, session, startCompanion });
      controller.close();
    },
  });

  childTest(
    'its keys, buttons, keycodes and shared memory are freed without a restart',
    async ({ virtualDesktop, target }) => {
      const readKeymap = () => runTool(virtualDesktop, 'xmodmap', '-pke');
      target.session.sendInput({ t: 'text', s: '你' });
      target.session.sendInput(SHIFT_PRESS);
      await expect.poll(() => listHeldInput(virtualDesktop)).toHaveLength(2);
      expect(await readKeymap()).toContain('U4F60');
      await stopProcess(target.child);
      await expect.poll(() => listHeldInput(virtualDesktop)).toEqual([]);
      await expect.poll(readKeymap).not.toContain('U4F60');
      await expect.poll(() => countSharedMemorySegments(target.child.pid)).toBe(0);
    },
  );

  childTest('its next start restores the resized window', async ({ desktop, target }) => {
    await expect
      .poll(() => desktop.getWindowFrame(target.windowId))
      .toMatchObject({ width: 390, height: 760 });
    await stopProcess(target.child);
    await target.startCompanion().waitForOutput(/.+\n/);
    await expect.poll(() => desktop.getWindowFrame(target.windowId)).toEqual(target.originalFrame);
  });
});
