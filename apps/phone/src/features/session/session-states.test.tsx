import { screen } from '@testing-library/react-native';

import { createRunningWindow } from '../../../../../dev/fakes/client/scripted-host';
import { renderSession } from '../../../test/render-session';

const WINDOW_SIZE = { width: 800, height: 1000 };
const HIDDEN = { includeHiddenElements: true };

async function renderEndedSession(reason, deviceName = undefined) {
  const setup = await renderSession();
  const { sessionId } = setup.host;
  await setup.applyChange(() =>
    setup.host.sendMessage({ t: 'session.ended', sessionId, reason, deviceName }),
  );
  return setup;
}

describe('connecting', () => {
  it('names the app and can be cancelled', async () => {
    const { pressControl, onExit } = await renderSession({
      prepareHost: (host) => host.replies.set('session.start', null),
    });
    expect(screen.getByText('Opening Editor')).toBeOnTheScreen();
    await pressControl('Cancel');
    expect(onExit).toHaveBeenCalled();
  });
});

describe('streaming', () => {
  it('reports the viewport to the host and passes frames to the decoder', async () => {
    const { host, services } = await renderSession();
    expect(host.listMessages('session.start')).toMatchObject([
      { display: { viewportSize: { width: 400, height: 800 } } },
    ]);
    expect(services.decoders[0].frames).toHaveLength(1);
    expect(screen.getByLabelText('Live view of Editor')).toBeOnTheScreen();
  });

  it('does not render for a video frame', async () => {
    const { host, services, onRender, applyChange } = await renderSession();
    onRender.mockClear();
    for (let count = 0; count < 30; count += 1)
      await applyChange(() => host.sendFrame(WINDOW_SIZE));
    expect(services.decoders[0].frames).toHaveLength(31);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('asks for a keyframe when the decoder needs one', async () => {
    const { host, services, applyChange } = await renderSession();
    await applyChange(() => services.decoders[0].listener.onKeyframeNeeded());
    expect(host.listMessages('keyframe.request')).toHaveLength(1);
  });

  it.each([true, false])('follows the latency setting %s', async (showLatency) => {
    const { host, applyChange } = await renderSession({ settings: { showLatency } });
    await applyChange(() => host.sendMessage({ t: 'session.latency', latencyMs: 24 }));
    expect(screen.queryByText('24 ms') !== null).toBe(showLatency);
  });

  it('keeps the phone awake, protects the snapshot and holds a decoder until it closes', async () => {
    const { services } = await renderSession();
    expect(services).toMatchObject({ isKeptAwake: true, isSnapshotProtected: true });
    screen.unmount();
    expect(services).toMatchObject({ isKeptAwake: false, isSnapshotProtected: false });
    expect(services.decoders[0].isReleased).toBe(true);
  });

  it('says for five seconds that input was refused', async () => {
    const { host, services, applyChange, advanceTime } = await renderSession();
    await applyChange(() =>
      host.sendMessage({ t: 'input.refused', code: 'FOCUS_FAILED', inputEpoch: 1 }),
    );
    expect(screen.getByText(/Another window is in the way/)).toBeOnTheScreen();
    expect(services.haptics).toEqual(['error']);
    await advanceTime(5000);
    expect(screen.queryByText('Input not delivered')).toBeNull();
  });
});

describe('interrupted', () => {
  it.each(['inactive', 'background'])('covers the window while the app is %s', async (state) => {
    const { services, applyChange } = await renderSession();
    await applyChange(() => services.appState.setState(state));
    expect(screen.getByText('Paused')).toBeOnTheScreen();
    expect(screen.getByTestId('overlay')).toHaveStyle({ backgroundColor: '#F4F5F7' });
    await applyChange(() => services.appState.setState('active'));
    expect(screen.queryByTestId('overlay')).toBeNull();
  });

  it.each([
    ['HOST_LOCKED', 'The desktop is locked'],
    ['HOST_ASLEEP', 'The desktop is asleep'],
    ['SCREEN_RECORDING_DENIED', 'Screen Recording permission is missing'],
    ['ACCESSIBILITY_DENIED', 'Accessibility permission is missing'],
    ['PAIRING_IN_PROGRESS', 'The desktop is pairing a phone'],
  ])('explains %s and continues when it clears', async (blocker, title) => {
    const { host, applyChange } = await renderSession();
    await applyChange(() => host.setBlocker(blocker));
    expect(screen.getByText(title)).toBeOnTheScreen();
    await applyChange(() => host.setBlocker(null));
    await applyChange(() => host.sendFrame(WINDOW_SIZE));
    expect(screen.getByRole('button', { name: 'Keyboard' })).toBeOnTheScreen();
  });

  it('counts the retries over the last frame, then offers Reconnect', async () => {
    const { host, services, applyChange, advanceTime } = await renderSession();
    services.network.endpoints.clear();
    await applyChange(() => host.closeConnection());
    expect(screen.getByText(/Try 1 of 3/)).toBeOnTheScreen();
    expect(screen.getByTestId('video-view', HIDDEN)).toBeOnTheScreen();
    await advanceTime(1000);
    expect(screen.getByText(/Try 2 of 3/)).toBeOnTheScreen();
    await advanceTime(6000);
    expect(screen.getByText('Can’t reach this desktop')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
  });

  it('asks for the home network when the phone has none', async () => {
    const { services, applyChange, advanceTime } = await renderSession();
    services.network.endpoints.clear();
    await applyChange(() => services.networkStatus.changeNetwork(false));
    await advanceTime(20_000);
    expect(screen.getByText('Connect to your home network or VPN')).toBeOnTheScreen();
  });
});

describe('ended', () => {
  it.each(['windowClosed', 'expired'])('returns to the picker after %s', async (reason) => {
    const { onExit } = await renderEndedSession(reason);
    expect(onExit).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['preempted', 'Kitchen iPad took over'],
    ['endedByHost', 'The desktop ended this session'],
    ['captureFailed', 'Can’t capture this window'],
  ])('explains %s and lets the phone sleep', async (reason, title) => {
    const { services, onExit } = await renderEndedSession(reason, 'Kitchen iPad');
    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(services.isKeptAwake).toBe(false);
    expect(onExit).not.toHaveBeenCalled();
  });

  it('says when another phone is using the desktop', async () => {
    await renderSession({
      prepareHost: (host) => host.replies.set('session.start', { t: 'error', code: 'HOST_BUSY' }),
    });
    expect(screen.getByText('Another phone is using this desktop')).toBeOnTheScreen();
  });

  it('streams again on Reconnect', async () => {
    const { services, pressControl, setViewportSize } = await renderEndedSession('endedByHost');
    await pressControl('Reconnect');
    await setViewportSize({ width: 400, height: 800 });
    expect(services.decoders).toMatchObject([{ isReleased: true }, { isReleased: false }]);
    expect(screen.getByRole('button', { name: 'Keyboard' })).toBeOnTheScreen();
  });

  it('streams the new window of a rebuilt app on Reconnect', async () => {
    const { host, applyChange, pressControl, setViewportSize } =
      await renderEndedSession('preempted');
    await applyChange(() => host.setWindows([createRunningWindow({ windowId: 50 })]));
    await pressControl('Reconnect');
    await setViewportSize({ width: 400, height: 800 });
    expect(host.listMessages('session.start').at(-1)).toMatchObject({ windowId: 50 });
  });

  it('offers a revoked phone to pair again, and not to reconnect', async () => {
    const { host, applyChange, pressControl, onPairAgain } = await renderSession();
    await applyChange(() => host.sendAuthentication('revoked'));
    expect(screen.getByText('Revoked')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Reconnect' })).toBeNull();
    await pressControl('Pair again');
    expect(onPairAgain).toHaveBeenCalled();
  });
});

describe('just launched', () => {
  async function renderWithLaunch() {
    const setup = await renderSession();
    const launchedWindow = createRunningWindow({
      windowId: 7,
      appName: 'Trails',
      bundleId: 'example.trails',
      isJustLaunched: true,
    });
    await setup.applyChange(() => setup.host.setWindows([...setup.host.windows, launchedWindow]));
    return setup;
  }

  it('shows a banner and does not switch', async () => {
    const { host } = await renderWithLaunch();
    expect(screen.getByText('Trails just launched')).toBeOnTheScreen();
    expect(host.listMessages('session.start')).toHaveLength(1);
  });

  it('streams the app after one tap', async () => {
    const { host, pressControl, setViewportSize } = await renderWithLaunch();
    await pressControl('Show Trails');
    await setViewportSize({ width: 400, height: 800 });
    expect(host.listMessages('session.start').at(-1)).toMatchObject({ windowId: 7 });
  });

  it('can be dismissed', async () => {
    const { pressControl } = await renderWithLaunch();
    await pressControl('Dismiss');
    expect(screen.queryByText('Trails just launched')).toBeNull();
  });
});
