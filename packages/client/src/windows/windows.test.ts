import type { RunningWindow } from '@remote-mac/protocol';
import { describe, expect, it } from 'vitest';

import {
  createConnectedClient,
  createStreamingClient,
  startScriptedSession,
  type ConnectedClient,
} from '../../../../dev/fakes/client/scripted-client';
import { PHONE_SCREEN, RecordingSink } from '../../../../dev/fakes/client/recording-sink';
import { createRunningWindow } from '../../../../dev/fakes/client/scripted-host';

const editor = createRunningWindow();
const relaunchedEditor = createRunningWindow({ windowId: 50, isJustLaunched: true });
const otherApp = createRunningWindow({
  windowId: 60,
  bundleId: 'example.trails',
  appName: 'Trails',
  isJustLaunched: true,
});

async function pushWindows({ host, clock }: ConnectedClient, windows: RunningWindow[]) {
  host.setWindows(windows);
  await clock.advanceTime(0);
}

async function closeStreamedWindow(setup: ConnectedClient, remainingWindows: RunningWindow[] = []) {
  setup.host.sendMessage({
    t: 'session.ended',
    sessionId: setup.host.sessionId,
    reason: 'windowClosed',
  });
  await pushWindows(setup, remainingWindows);
  setup.controller.endSession();
}

describe('relaunch', () => {
  it('waits for the app by name', async () => {
    const setup = await createStreamingClient();
    await closeStreamedWindow(setup);
    expect(setup.controller.relaunch.state.appName).toBe('Editor');
  });

  it('reopens the new window with the same layout', async () => {
    const setup = await createStreamingClient();
    setup.session.setView({ layoutMode: 'readable', zoom: 2 });
    await closeStreamedWindow(setup);
    await pushWindows(setup, [relaunchedEditor]);
    expect(setup.controller.sessionState.session?.state).toMatchObject({
      window: { windowId: 50 },
      view: { layoutMode: 'readable', zoom: 2 },
    });
  });

  it('does not resize the new window when resizing was switched off', async () => {
    const setup = await createStreamingClient();
    setup.session.setShouldResizeWindow(false);
    await closeStreamedWindow(setup, [relaunchedEditor]);
    expect(setup.controller.sessionState.session?.state).toMatchObject({
      window: { windowId: 50 },
      shouldResizeWindow: false,
    });
  });

  it('does not preempt another phone when it reopens', async () => {
    const setup = await createStreamingClient();
    await closeStreamedWindow(setup, [relaunchedEditor]);
    setup.controller.sessionState.session?.attachDisplay({
      ...PHONE_SCREEN,
      sink: new RecordingSink(),
    });
    await setup.clock.advanceTime(0);
    expect(setup.host.listMessages('session.start').at(-1)).toMatchObject({
      windowId: 50,
      isUserSelection: false,
    });
  });

  it('never opens a sibling window', async () => {
    const setup = await createStreamingClient();
    const sibling = createRunningWindow({ windowId: 42 });
    await pushWindows(setup, [editor, sibling]);
    await closeStreamedWindow(setup, [sibling]);
    expect(setup.controller.sessionState.session).toBeNull();
  });

  it('never opens another app', async () => {
    const setup = await createStreamingClient();
    await closeStreamedWindow(setup, [otherApp]);
    expect(setup.controller.sessionState.session).toBeNull();
  });

  it('stops waiting after 2 minutes', async () => {
    const setup = await createStreamingClient();
    await closeStreamedWindow(setup);
    await setup.clock.advanceTime(120_000);
    await pushWindows(setup, [relaunchedEditor]);
    expect(setup.controller.sessionState.session).toBeNull();
  });

  it('stops waiting when the user chooses another window', async () => {
    const setup = await createStreamingClient();
    await closeStreamedWindow(setup, [otherApp]);
    await startScriptedSession(setup, otherApp);
    expect(setup.controller.relaunch.state.appName).toBeNull();
  });
});

describe('resume', () => {
  it('offers another window of the same app', async () => {
    const setup = await createStreamingClient();
    await pushWindows(setup, [otherApp, relaunchedEditor]);
    expect(setup.controller.findResumableWindow()?.windowId).toBe(50);
  });

  it('does not take two windows without a bundle id for the same app', async () => {
    const setup = await createStreamingClient({ ...editor, bundleId: '' });
    await pushWindows(setup, [{ ...otherApp, bundleId: '' }]);
    expect(setup.controller.findResumableWindow()).toBeNull();
  });
});

describe('launched apps', () => {
  it('announces a new app without switching to it', async () => {
    const setup = await createStreamingClient();
    await pushWindows(setup, [editor, otherApp]);
    expect(setup.controller.windows.state.launchedWindow?.appName).toBe('Trails');
    expect(setup.controller.sessionState.session).toBe(setup.session);
  });

  it('does not announce a second window of a running app', async () => {
    const setup = await createStreamingClient();
    await pushWindows(setup, [editor, relaunchedEditor]);
    expect(setup.controller.windows.state.launchedWindow).toBeNull();
  });

  it('withdraws the announcement when the window closes', async () => {
    const setup = await createStreamingClient();
    await pushWindows(setup, [editor, otherApp]);
    await pushWindows(setup, [editor]);
    expect(setup.controller.windows.state.launchedWindow).toBeNull();
  });
});

describe('images', () => {
  const dataUri = 'data:image/png;base64,AAAA';

  it('requests one icon for two windows of an app', async () => {
    const { controller, host, clock } = await createConnectedClient();
    controller.images.loadIcon(editor);
    controller.images.loadIcon(relaunchedEditor);
    await clock.advanceTime(0);
    expect(host.listMessages('image.get')).toHaveLength(1);
  });

  it('loads a thumbnail after the connection that lost it is replaced', async () => {
    const { controller, host, services, clock } = await createConnectedClient();
    host.replies.set('image.get', null);
    controller.images.loadThumbnail(editor);
    await clock.advanceTime(0);
    host.replies.set('image.get', { t: 'image', dataUri });
    services.networkStatus.changeNetwork();
    await clock.advanceTime(1000);
    expect(controller.images.state.thumbnails).toEqual({ 41: dataUri });
  });

  it("releases a closed window's thumbnail", async () => {
    const setup = await createConnectedClient();
    setup.host.replies.set('image.get', { t: 'image', dataUri });
    setup.controller.images.loadThumbnail(editor);
    await setup.clock.advanceTime(0);
    await pushWindows(setup, []);
    expect(setup.controller.images.state.thumbnails).toEqual({});
  });
});
