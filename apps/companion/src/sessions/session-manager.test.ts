import { describe, expect, it, vi } from 'vitest';

import { DISPLAY, startStreamingHost, startTestHost } from '../../test/test-host';

async function resumeOnNewConnection(host, keyPair, sessionId) {
  const phone = await host.connectPhone({ keyPair });
  const reply = await host.sendRequest(phone, { t: 'session.resume', sessionId, display: DISPLAY });
  return { nextPhone: phone, reply };
}

async function pauseSession(host, phone, sessionId) {
  phone.sendMessage({ t: 'session.pause', sessionId });
  await host.waitUntil('the session pauses', () => host.state.session.status === 'paused');
}

async function startWithSecondPhone() {
  const host = await startTestHost();
  const phone = await host.pairPhone();
  const tablet = await host.pairPhone({ displayName: 'Kitchen iPad' });
  return { host, phone, tablet, sessionId: await host.startSession(phone) };
}

describe('start and end', () => {
  it('streams the window and reports the latency', async () => {
    const { host, phone } = await startStreamingHost();
    const { latencyMs } = await host.waitForMessage(phone, 'session.latency');
    expect(phone.frames[0].geometry.windowSize).toEqual({ width: 900, height: 700 });
    expect(host.state.session).toMatchObject({
      deviceName: 'Work phone',
      appName: 'Editor',
      status: 'streaming',
      latencyMs,
    });
  });

  it('keeps the running session when the requested window does not exist', async () => {
    const { host, phone } = await startStreamingHost();
    const reply = await host.requestSession(phone, { window: { windowId: 1 } });
    expect(reply).toMatchObject({ code: 'WINDOW_NOT_FOUND' });
    expect(host.state.session.appName).toBe('Editor');
  });

  it('ends when the window closes', async () => {
    const { host, phone, desktop, sessionId } = await startStreamingHost();
    desktop.editor.close();
    const message = await host.waitForMessage(phone, 'session.ended');
    expect(message).toEqual({ t: 'session.ended', sessionId, reason: 'windowClosed' });
  });

  it('ends when the owner disconnects it, and leaves the phone connected', async () => {
    const { host, phone } = await startStreamingHost();
    host.companion.endSession();
    await host.waitForRoundTrip(phone);
    expect(phone.listMessages('session.ended')).toMatchObject([{ reason: 'endedByHost' }]);
    await host.waitForClosedCapture();
  });

  it('sends a keyframe of a static window on request', async () => {
    const { host, phone } = await startStreamingHost();
    const frameCount = phone.frames.length;
    phone.sendMessage({ t: 'keyframe.request' });
    expect(await host.waitForKeyframe(phone, frameCount)).toBeDefined();
  });

  it('raises the resolution after display.update', async () => {
    const { host, phone } = await startStreamingHost();
    phone.sendMessage({ t: 'display.update', display: { ...DISPLAY, pixelsPerPoint: 1 } });
    const keyframe = await host.waitForKeyframe(phone, 1);
    expect(keyframe.geometry.pixelSize).toEqual({ width: 900, height: 700 });
  });

  it('switches windows with one capture and one history entry', async () => {
    const { host, phone, desktop, sessionId } = await startStreamingHost();
    await host.startSession(phone, { window: desktop.terminal });
    phone.sendMessage({ t: 'session.end', sessionId });
    await host.waitForRoundTrip(phone);

    expect(desktop.openCaptureCount).toBe(1);
    expect(host.companion.listHistory()).toMatchObject([
      { appNames: ['Editor', 'Terminal'], endedAt: null },
    ]);
  });

  it('continues the history entry when the phone ends its session to choose another window', async () => {
    const { host, phone, desktop, sessionId } = await startStreamingHost();
    phone.sendMessage({ t: 'session.end', sessionId });
    await host.startSession(phone, { window: desktop.terminal });

    expect(host.companion.listHistory()).toMatchObject([
      { appNames: ['Editor', 'Terminal'], endedAt: null },
    ]);
  });

  it("does not continue another device's history entry", async () => {
    const { host, phone, tablet } = await startWithSecondPhone();
    host.companion.endSession();
    await host.startSession(tablet);
    await host.startSession(phone);

    const deviceNames = host.companion.listHistory().map(({ deviceName }) => deviceName);
    expect(deviceNames).toEqual(['Work phone', 'Kitchen iPad', 'Work phone']);
  });

  it('leaves no timer or capture behind when the companion closes', async () => {
    const { host, phone, desktop } = await startStreamingHost();
    await host.close();
    await host.waitForClose(phone);
    expect(phone.listMessages('session.ended')).toMatchObject([{ reason: 'endedByHost' }]);
    expect([desktop.openCaptureCount, host.clock.pendingTimerCount]).toEqual([0, 0]);
  });
});

describe('outliving the socket', () => {
  it('resumes on a new connection with a keyframe and the same history entry', async () => {
    const { host, phone, sessionId } = await startStreamingHost();
    await host.dropConnection(phone);
    await host.jumpTime(20_000);
    const { nextPhone, reply } = await resumeOnNewConnection(host, phone.keyPair, sessionId);
    await host.waitForKeyframe(nextPhone);
    await host.jumpTime(30_000);

    expect(reply).toMatchObject({ t: 'session.started', sessionId });
    expect(host.companion.listHistory()).toMatchObject([{ endedAt: null }]);
  });

  it('ends 30 s after the disconnection', async () => {
    const { host, phone, sessionId } = await startStreamingHost();
    await host.dropConnection(phone);
    await host.jumpTime(29_000);
    expect(host.state.session).not.toBeNull();
    await host.jumpTime(1000);
    const { reply } = await resumeOnNewConnection(host, phone.keyPair, sessionId);
    expect(reply).toMatchObject({ code: 'SESSION_NOT_FOUND' });
  });

  it('treats 5 s of silence as a disconnection', async () => {
    const { host, phone } = await startStreamingHost();
    phone.socket.pause();
    await host.clock.advanceTime(6000);
    expect(host.state.session.status).toBe('disconnected');
  });

  it('closes the capture during a pause, and expects no heartbeat', async () => {
    const { host, phone, sessionId } = await startStreamingHost();
    await pauseSession(host, phone, sessionId);
    await host.clock.advanceTime(10_000);
    await host.waitForClosedCapture();
    expect(host.state.session.status).toBe('paused');

    const frameCount = phone.frames.length;
    await host.sendRequest(phone, { t: 'session.resume', sessionId, display: DISPLAY });
    await host.waitForKeyframe(phone, frameCount);
  });

  it('counts the 30 s from the pause, not from a later disconnection', async () => {
    const { host, phone, sessionId } = await startStreamingHost();
    await pauseSession(host, phone, sessionId);
    await host.jumpTime(20_000);
    await host.dropConnection(phone);
    await host.jumpTime(10_000);
    expect(host.state.session).toBeNull();
  });

  it('drops the silent socket of a paused session after the session expires', async () => {
    const { host, phone, sessionId } = await startStreamingHost();
    await pauseSession(host, phone, sessionId);
    await host.clock.advanceTime(36_000);
    await host.waitForClose(phone);
    expect(phone.listMessages('session.ended')).toMatchObject([{ reason: 'expired' }]);
  });

  it('reports a window that closed during the pause', async () => {
    const { host, phone, desktop, sessionId } = await startStreamingHost();
    await pauseSession(host, phone, sessionId);
    desktop.editor.close();
    const { nextPhone } = await resumeOnNewConnection(host, phone.keyPair, sessionId);
    expect((await host.waitForMessage(nextPhone, 'session.ended')).reason).toBe('windowClosed');
  });

  it('lets a stale socket change nothing', async () => {
    const { host, phone, desktop, sessionId } = await startStreamingHost();
    const { nextPhone } = await resumeOnNewConnection(host, phone.keyPair, sessionId);
    const setWindowFrame = vi.spyOn(desktop, 'setWindowFrame');
    await host.sendInput(
      phone,
      { t: 'text', s: 'stale' },
      { t: 'display.update', display: { ...DISPLAY, shouldResizeWindow: true } },
      { t: 'session.pause', sessionId },
      { t: 'session.end', sessionId },
    );
    phone.socket.close();
    await host.waitForClose(phone);
    await host.sendInput(nextPhone, { t: 'text', s: 'current' });

    expect(desktop.editor.text).toBe('current');
    expect(setWindowFrame).not.toHaveBeenCalled();
    expect(host.state.session.status).toBe('streaming');
  });
});

describe('two phones', () => {
  it('preempts on a selection, and names the preempting device', async () => {
    const { host, phone, tablet, sessionId } = await startWithSecondPhone();
    await host.startSession(tablet);
    expect(await host.waitForMessage(phone, 'session.ended')).toEqual({
      t: 'session.ended',
      sessionId,
      reason: 'preempted',
      deviceName: 'Kitchen iPad',
    });
    expect(host.companion.listHistory()).toMatchObject([
      { deviceName: 'Kitchen iPad', endedAt: null },
      { deviceName: 'Work phone', endedAt: expect.any(String) },
    ]);
  });

  it('does not preempt for an automatic start', async () => {
    const { host, tablet } = await startWithSecondPhone();
    const reply = await host.requestSession(tablet, { isUserSelection: false });
    expect(reply).toMatchObject({ code: 'HOST_BUSY' });
    expect(host.state.session.deviceName).toBe('Work phone');
  });

  it('tells a phone that was disconnected who preempted it', async () => {
    const { host, phone, tablet, sessionId } = await startWithSecondPhone();
    await host.dropConnection(phone);
    await host.startSession(tablet);
    const { nextPhone } = await resumeOnNewConnection(host, phone.keyPair, sessionId);
    expect(nextPhone.messages.slice(-2)).toMatchObject([
      { reason: 'preempted', deviceName: 'Kitchen iPad' },
      { code: 'SESSION_NOT_FOUND' },
    ]);
  });

  it("does not let one device resume, end or type into another's session", async () => {
    const { host, tablet, sessionId } = await startWithSecondPhone();
    await host.sendInput(tablet, { t: 'session.end', sessionId }, { t: 'text', s: 'a' });
    const { reply } = await resumeOnNewConnection(host, tablet.keyPair, sessionId);
    expect(reply).toMatchObject({ code: 'SESSION_NOT_FOUND' });
    expect(host.state.session.deviceName).toBe('Work phone');
    expect(host.desktop.inputLog).toEqual([]);
  });
});
