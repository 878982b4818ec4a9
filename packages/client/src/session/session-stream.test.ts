import { describe, expect, it } from 'vitest';

import {
  createConnectedClient,
  createStreamingClient,
  startScriptedSession,
} from '../../../../dev/fakes/client/scripted-client';
import {
  createRunningWindow,
  SCRIPTED_HOST_ADDRESS,
} from '../../../../dev/fakes/client/scripted-host';

describe('start and end', () => {
  it("starts as the user's selection", async () => {
    const { session, host } = await createStreamingClient();
    expect(host.listMessages('session.start')).toMatchObject([
      { windowId: 41, isUserSelection: true },
    ]);
    expect(session.state.status).toEqual({ type: 'streaming' });
  });

  it.each([
    ['WINDOW_NOT_FOUND', 'windowClosed'],
    ['HOST_BUSY', 'hostBusy'],
    ['INTERNAL', 'captureFailed'],
  ] as const)('ends on %s with %s', async (code, reason) => {
    const setup = await createConnectedClient();
    setup.host.replies.set('session.start', { t: 'error', code });
    const { session } = await startScriptedSession(setup, createRunningWindow());
    expect(session.state.status).toEqual({ type: 'ended', reason });
  });

  it('repeats a blocked start without preempting', async () => {
    const setup = await createConnectedClient();
    setup.host.replies.set('session.start', { t: 'error', code: 'HOST_LOCKED' });
    await startScriptedSession(setup, createRunningWindow());
    setup.host.replies.clear();
    await setup.clock.advanceTime(500);
    expect(
      setup.host.listMessages('session.start').map((message) => message.isUserSelection),
    ).toEqual([true, false]);
  });

  it('names the device that preempted it', async () => {
    const { session, host, clock } = await createStreamingClient();
    host.sendMessage({
      t: 'session.ended',
      sessionId: host.sessionId,
      reason: 'preempted',
      deviceName: 'iPad',
    });
    await clock.advanceTime(0);
    expect(session.state.status).toEqual({
      type: 'ended',
      reason: 'preempted',
      deviceName: 'iPad',
    });
  });

  it('ignores the end of another session', async () => {
    const { session, host, clock } = await createStreamingClient();
    host.sendMessage({ t: 'session.ended', sessionId: 'other', reason: 'expired' });
    await clock.advanceTime(0);
    expect(session.state.status.type).toBe('streaming');
  });

  it('tells the host when the user disconnects', async () => {
    const { controller, host, clock } = await createStreamingClient();
    controller.endSession();
    await clock.advanceTime(0);
    expect(host.listMessages('session.end')).toEqual([
      { t: 'session.end', sessionId: 'session-1' },
    ]);
  });

  it('switches windows without ending the session on the host', async () => {
    const setup = await createStreamingClient();
    await startScriptedSession(setup, createRunningWindow({ windowId: 42 }));
    expect(setup.host.listMessages('session.end')).toEqual([]);
  });

  it("ends the previous window's session on the host when a switch fails", async () => {
    const setup = await createStreamingClient();
    setup.host.replies.set('session.start', { t: 'error', code: 'WINDOW_NOT_FOUND' });
    await startScriptedSession(setup, createRunningWindow({ windowId: 42 }));
    expect(setup.host.listMessages('session.end')).toMatchObject([{ sessionId: 'session-1' }]);
  });

  it("ends the previous window's session on the host when the user leaves mid-switch", async () => {
    const { controller, host, clock } = await createStreamingClient();
    controller.startSession(createRunningWindow({ windowId: 42 }));
    controller.endSession();
    await clock.advanceTime(0);
    expect(host.listMessages('session.end')).toMatchObject([{ sessionId: 'session-1' }]);
  });

  it('ends a session that the host starts after the request timed out', async () => {
    const setup = await createConnectedClient();
    setup.host.replies.set('session.start', null);
    await startScriptedSession(setup, createRunningWindow());
    await setup.clock.advanceTime(30_000);
    setup.host.sendMessage({ t: 'session.started', sessionId: 'late' });
    await setup.clock.advanceTime(0);
    expect(setup.host.listMessages('session.end')).toMatchObject([{ sessionId: 'late' }]);
  });

  it('leaves no timer when it is closed before repeating a blocked start', async () => {
    const setup = await createConnectedClient();
    setup.host.replies.set('session.start', { t: 'error', code: 'HOST_LOCKED' });
    await startScriptedSession(setup, createRunningWindow());
    setup.controller.close();
    await setup.clock.advanceTime(0);
    expect(setup.clock.pendingTimerCount).toBe(0);
  });

  it('reports its start and duration to diagnostics', async () => {
    const { controller, clock, services } = await createStreamingClient();
    await clock.advanceTime(12_000);
    controller.endSession();
    expect(services.diagnostics.events).toEqual([
      { event: 'session_started', props: { layoutMode: 'fitWidth' } },
      { event: 'session_ended', props: { durationSeconds: 12, layoutMode: 'fitWidth' } },
    ]);
  });

  it('continues by itself after the host unlocks', async () => {
    const { session, host, clock } = await createStreamingClient();
    host.setBlocker('HOST_LOCKED');
    await clock.advanceTime(0);
    expect(session.state.status).toEqual({ type: 'blocked', blocker: 'HOST_LOCKED' });
    host.setBlocker(null);
    await clock.advanceTime(0);
    expect(session.state.status).toEqual({ type: 'streaming' });
  });
});

describe('network changes', () => {
  it('resumes the same session on a new connection', async () => {
    const { session, host, services, clock } = await createStreamingClient();
    services.networkStatus.changeNetwork();
    await clock.advanceTime(1000);
    expect(host.listMessages('session.resume')).toMatchObject([{ sessionId: 'session-1' }]);
    expect(session.state.status.type).toBe('streaming');
  });

  it('ends after the third failed retry', async () => {
    const { session, network, services, clock } = await createStreamingClient();
    network.endpoints.delete(SCRIPTED_HOST_ADDRESS);
    services.networkStatus.changeNetwork();
    await clock.advanceTime(7000);
    expect(session.state.status).toEqual({ type: 'ended', reason: 'unreachable' });
  });

  it('expires when the host has lost the session', async () => {
    const { session, host, clock } = await createStreamingClient();
    host.replies.set('session.resume', { t: 'error', code: 'SESSION_NOT_FOUND' });
    host.closeConnection();
    await clock.advanceTime(1000);
    expect(session.state.status).toEqual({ type: 'ended', reason: 'expired' });
  });
});

describe('background', () => {
  it('pauses the stream', async () => {
    const { session, host, services, clock } = await createStreamingClient();
    services.appState.setState('background');
    await clock.advanceTime(0);
    expect(session.state.status).toEqual({ type: 'paused' });
    expect(host.listMessages('session.pause')).toHaveLength(1);
  });

  it('resumes with the same zoom after 10 s', async () => {
    const { session, services, clock } = await createStreamingClient();
    session.setView({ layoutMode: 'readable', zoom: 2 });
    services.appState.setState('background');
    await clock.advanceTime(10_000);
    services.appState.setState('active');
    await clock.advanceTime(0);
    expect(session.state).toMatchObject({ status: { type: 'streaming' }, view: { zoom: 2 } });
  });

  it('expires after 60 s in which no timer ran, and offers the window again', async () => {
    const { session, controller, services, clock } = await createStreamingClient();
    services.appState.setState('background');
    await clock.advanceTime(0);
    clock.skipTime(60_000);
    services.appState.setState('active');
    expect(session.state.status).toEqual({ type: 'ended', reason: 'expired' });
    expect(controller.findResumableWindow()?.windowId).toBe(41);
  });

  it('keeps streaming under a system prompt', async () => {
    const { session, services } = await createStreamingClient();
    services.appState.setState('inactive');
    expect(session.state.status.type).toBe('streaming');
  });
});
