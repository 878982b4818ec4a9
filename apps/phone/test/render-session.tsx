// The session screen on the real client, talking to a scripted host over an in-memory network.
import { Profiler } from 'react';

import { createRunningWindow, type ScriptedHost } from '../../../dev/fakes/client/scripted-host';
import { SessionScreen } from '../src/features/session/session-screen';
import { renderWithProviders } from './render';
import { createScriptedPhone } from './scripted-phone';

const INPUT_TYPES = /^(input|scroll|text|key|simulator\..+)$/;

/** By default an 800×1000 window fits the 400×800 viewport at scale 0.5, 150 points from the top. */
export async function renderSession({
  window = {},
  settings = {},
  prepareHost = (_host: ScriptedHost): unknown => undefined,
} = {}) {
  const phone = createScriptedPhone();
  const { services, host } = phone;
  const runningWindow = createRunningWindow({ width: 800, height: 1000, ...window });
  host.windows = [runningWindow];
  prepareHost(host);

  const client = await phone.openPairedClient();
  await client.settings.updateSettings({ hasSeenGestureGuide: true, ...settings });
  const controller = client.connectToHost('host-1');
  await services.clock.advanceTime(0);
  const session = controller.startSession(runningWindow);

  const callbacks = { onExit: jest.fn(), onDisconnect: jest.fn(), onPairAgain: jest.fn() };
  const onRender = jest.fn();
  await renderWithProviders(
    <Profiler id="session" onRender={onRender}>
      <SessionScreen controller={controller} {...callbacks} />
    </Profiler>,
    { services, client },
  );
  await phone.setViewportSize({ width: 400, height: 800 });

  return {
    ...phone,
    ...callbacks,
    client,
    controller,
    session,
    onRender,
    listInput: () => host.messages.filter(({ t }) => INPUT_TYPES.test(t)),
  };
}
