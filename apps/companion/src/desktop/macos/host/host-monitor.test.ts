import { describe, expect, it } from 'vitest';

import { MemorySecretStore } from '../../../../../../dev/fakes/companion/memory-secret-store';
import { FakeClock } from '../../../../../../dev/fakes/fake-clock';
import { waitUntil } from '../../../../../../dev/fakes/wait-until';
import { openTestMac } from '../../../../test/open-test-mac';
import { POLL_INTERVAL_MS } from './host-monitor';

async function openObservedMac() {
  const clock = new FakeClock();
  const mac = await openTestMac({ clock });
  const eventTypes = [];
  mac.desktop.subscribe(({ type }) => eventTypes.push(type));
  const waitForEvent = (type) => waitUntil(`${type} is emitted`, () => eventTypes.includes(type));
  return { ...mac, clock, waitForEvent };
}

describe('status', () => {
  it('reports sleep without waiting for a poll', async () => {
    const { app, desktop, waitForEvent } = await openObservedMac();
    app.sendEvent({ sleepChanged: { isAsleep: true } });
    await waitForEvent('statusChanged');
    expect(await desktop.getStatus()).toMatchObject({ isAsleep: true, isLocked: false });
  });

  it('reports a lock without waiting for a poll', async () => {
    const { app, desktop, fake, waitForEvent } = await openObservedMac();
    fake.setLocked(true);
    app.sendEvent({ loginSessionChanged: {} });
    await waitForEvent('statusChanged');
    expect(await desktop.getStatus()).toMatchObject({ isAsleep: false, isLocked: true });
  });

  it('counts another user at the screen as a lock', async () => {
    const { app, desktop } = await openObservedMac();
    app.handlers.getLoginSession = () => ({
      loginSession: { isLocked: false, isOnConsole: false },
    });
    expect((await desktop.getStatus()).isLocked).toBe(true);
  });

  it('notices a withdrawn permission at the next poll', async () => {
    const { clock, desktop, fake, waitForEvent } = await openObservedMac();
    fake.setPermission('accessibility', 'denied');
    await clock.advanceTime(POLL_INTERVAL_MS);
    await waitForEvent('statusChanged');
    expect((await desktop.getStatus()).permissions).toEqual({
      screenRecording: 'granted',
      accessibility: 'denied',
    });
  });

  it('notices a launched app at the next poll', async () => {
    const { clock, fake, waitForEvent } = await openObservedMac();
    fake.launchWindow();
    await clock.advanceTime(POLL_INTERVAL_MS);
    expect(await waitForEvent('windowsChanged')).toBe(true);
  });
});

describe('permissions', () => {
  async function openRebuiltMac() {
    const store = new MemorySecretStore();
    await (await openTestMac({ store, signatureId: 'build 1' })).close();
    return openTestMac({
      store,
      signatureId: 'build 2',
      prepareApp: (app) => app.desktop.setPermission('screenRecording', 'denied'),
    });
  }

  it('calls a grant stale when only an earlier signature held it', async () => {
    const { desktop } = await openRebuiltMac();
    expect((await desktop.getStatus()).permissions).toEqual({
      screenRecording: 'stale',
      accessibility: 'granted',
    });
  });

  it('resets a stale grant and opens its settings page', async () => {
    const { app, desktop } = await openRebuiltMac();
    await desktop.requestPermission('screenRecording', 'reset');
    expect(app.programCalls).toEqual([
      ['/usr/bin/tccutil', 'reset', 'ScreenCapture', 'app.remotemac.companion'],
      [
        '/usr/bin/open',
        'x-apple.systempreferences:com.apple.preference.security?Privacy_ScreenCapture',
      ],
    ]);
    expect((await desktop.getStatus()).permissions.screenRecording).toBe('denied');
  });

  it('captures one picture when Screen Recording is first granted', async () => {
    const { app, desktop } = await openTestMac();
    await waitUntil('a picture is captured', () => app.listRequests('captureThumbnail').length > 0);
    await desktop.getStatus();
    await desktop.listWindows();
    expect(app.listRequests('captureThumbnail')).toHaveLength(1);
  });
});

it('keeps the Mac awake only while it is on external power', async () => {
  const { app, clock, desktop } = await openObservedMac();
  const waitForMode = (mode) =>
    waitUntil(`the mode is ${mode}`, () => app.listRequests('setActivity').at(-1)?.mode === mode);
  desktop.setShouldKeepAwake(true);
  await waitForMode('keepAwake');
  app.isOnExternalPower = false;
  await clock.advanceTime(POLL_INTERVAL_MS);
  expect(await waitForMode('idle')).toBe(true);
});
