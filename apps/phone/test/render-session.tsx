// The session screen on the real client, talking to a scripted host over an in-memory network.
import { openClient } from '@remote-mac/client';
import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import {
  createRunningWindow,
  SCRIPTED_HOST_ADDRESS,
  ScriptedHost,
} from '../../../dev/fakes/client/scripted-host';
import { createFakeServices } from '../../../dev/fakes/phone/fake-services';
import { SessionScreen } from '../src/features/session/session-screen';
import { flushUpdates, renderWithProviders } from './render';

const INPUT_TYPES = /^(input|scroll|text|key|simulator\..+)$/;

/** By default an 800×1000 window fits the 400×800 viewport at scale 0.5, 150 points from the top. */
export async function renderSession({
  window = {},
  settings = {},
  prepareHost = (_host: ScriptedHost): unknown => undefined,
} = {}) {
  const services = createFakeServices();
  const host = new ScriptedHost(services.clock);
  const runningWindow = createRunningWindow({ width: 800, height: 1000, ...window });
  host.windows = [runningWindow];
  prepareHost(host);
  services.network.endpoints.set(SCRIPTED_HOST_ADDRESS, host);

  const client = await openClient(services);
  await client.settings.updateSettings({ hasSeenGestureGuide: true, ...settings });
  client.createPairing().submitCode(host.createCode());
  await services.clock.advanceTime(0);
  const controller = client.connectToHost('host-1');
  await services.clock.advanceTime(0);
  const session = controller.startSession(runningWindow);

  /** Runs `change`, then lets its messages and renders finish. */
  async function applyChange(change: () => unknown) {
    await flushUpdates(change);
    await advanceTime(0);
  }

  function advanceTime(durationMs: number) {
    return flushUpdates(() => services.clock.advanceTime(durationMs));
  }

  function setViewportSize(layout) {
    const viewport = screen.getByTestId('viewport', { includeHiddenElements: true });
    return applyChange(() => fireEvent(viewport, 'layout', { nativeEvent: { layout } }));
  }

  const callbacks = { onExit: jest.fn(), onDisconnect: jest.fn(), onPairAgain: jest.fn() };
  const onRender = jest.fn();
  await renderWithProviders(
    <Profiler id="session" onRender={onRender}>
      <SessionScreen controller={controller} {...callbacks} />
    </Profiler>,
    { services, client },
  );
  await setViewportSize({ width: 400, height: 800 });

  return {
    services,
    client,
    host,
    controller,
    session,
    ...callbacks,
    onRender,
    applyChange,
    advanceTime,
    setViewportSize,
    pressControl: (name: string | RegExp, role = 'button') =>
      applyChange(() => void fireEvent.press(screen.getByRole(role, { name }))),
    listInput: () => host.messages.filter(({ t }) => INPUT_TYPES.test(t)),
  };
}
