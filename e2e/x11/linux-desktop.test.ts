import { pino } from 'pino';
import { describe, expect, onTestFinished } from 'vitest';

import { openLinuxDesktop } from '../../apps/companion/src/linux/open-linux-desktop';
import { launchEventWindow } from './support/event-window';
import { startFakeLogind } from './support/fake-logind';
import { test as baseTest } from './support/fixtures';
import { VirtualDesktop } from './support/virtual-desktop';
import { renameWindow } from './support/x-tools';

const logger = pino({ level: 'silent' });

const test = baseTest.extend({
  async logind({ virtualDesktop }, provideFixture) {
    const busAddress = await virtualDesktop.startBus('system-bus');
    const logind = await startFakeLogind(busAddress);
    await provideFixture({ ...logind, busAddress });
    logind.close();
  },

  async desktop({ virtualDesktop, logind }, provideFixture) {
    const environment = {
      ...virtualDesktop.environment,
      DBUS_SYSTEM_BUS_ADDRESS: logind.busAddress,
    };
    const desktop = await openLinuxDesktop({ environment, logger });
    await provideFixture(desktop);
    await desktop.close();
  },
});

describe('logind', () => {
  test('blocks a session while the desktop is locked', async ({
    virtualDesktop,
    desktop,
    logind,
    startSession,
  }) => {
    const { windowId } = await launchEventWindow(virtualDesktop, desktop);
    const { session } = await startSession(windowId);
    logind.setSessionProperty('LockedHint', true);
    await expect
      .poll(() => session.state.status)
      .toEqual({ type: 'blocked', blocker: 'HOST_LOCKED' });
    logind.setSessionProperty('LockedHint', false);
    await expect.poll(() => session.state.status).toEqual({ type: 'streaming' });
  });

  test('counts a switch to another user as locked', async ({ desktop, logind }) => {
    logind.setSessionProperty('Active', false);
    await expect.poll(() => desktop.getStatus()).toMatchObject({ isLocked: true });
  });

  test('reports sleep and waking', async ({ desktop, logind }) => {
    logind.setPreparingForSleep(true);
    await expect.poll(() => desktop.getStatus()).toMatchObject({ isAsleep: true });
    logind.setPreparingForSleep(false);
    await expect.poll(() => desktop.getStatus()).toMatchObject({ isAsleep: false });
  });
});

describe("a browser window that shows the companion's page", () => {
  const TITLE = 'Remote Mac Companion - Chromium';

  test('is not listed', async ({ virtualDesktop, desktop }) => {
    const { windowId } = await launchEventWindow(virtualDesktop, desktop);
    await renameWindow(virtualDesktop, windowId, TITLE);
    await expect.poll(() => desktop.listWindows()).toEqual([]);
  });

  test('takes no input from a session that began on another tab', async ({
    virtualDesktop,
    desktop,
  }) => {
    const { windowId } = await launchEventWindow(virtualDesktop, desktop);
    await desktop.focusWindow(windowId);
    await renameWindow(virtualDesktop, windowId, TITLE);
    await expect(desktop.focusWindow(windowId, { x: 100, y: 100 })).rejects.toMatchObject({
      code: 'FOCUS_FAILED',
    });
  });
});

baseTest('explains a display without a window manager', async () => {
  const virtualDesktop = await VirtualDesktop.start({
    hasWindowManager: false,
    hasSessionBus: false,
  });
  onTestFinished(() => virtualDesktop.close());
  await expect(
    openLinuxDesktop({ environment: virtualDesktop.environment, logger }),
  ).rejects.toThrow(/No EWMH window manager is running/);
});
