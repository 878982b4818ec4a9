// Fake services and a scripted host on one in-memory network, and the user's actions on a render.
import { openClient } from '@remote-mac/client';
import type { Size } from '@remote-mac/protocol';
import { fireEvent, screen } from '@testing-library/react-native';

import { SCRIPTED_HOST_ADDRESS, ScriptedHost } from '../../../dev/fakes/client/scripted-host';
import { createFakeServices } from '../../../dev/fakes/phone/fake-services';
import { flushUpdates } from './render';

/** A fresh install, on a network with one host: "MacBook Pro". */
export function createScriptedPhone() {
  const services = createFakeServices();
  const host = new ScriptedHost(services.clock);
  services.network.endpoints.set(SCRIPTED_HOST_ADDRESS, host);

  /** Delivers pending messages, fires the timers due within `durationMs`, and renders. */
  async function advanceTime(durationMs = 0) {
    await flushUpdates(() => services.clock.advanceTime(durationMs));
    // The render can start an effect that sends a request.
    await flushUpdates(() => services.clock.advanceTime(0));
  }

  /** Runs `change` as an event from outside the app, and waits for its effects. */
  async function applyChange(change: () => unknown) {
    await flushUpdates(change);
    await advanceTime();
  }

  return {
    services,
    host,
    advanceTime,
    applyChange,
    /** Opens a client on the phone's storage, and pairs it with `host` as `host-1`. */
    async openPairedClient() {
      const client = await openClient(services);
      client.createPairing().submitCode(host.createCode());
      await services.clock.advanceTime(0);
      return client;
    },
    pressControl(name: string | RegExp, role = 'button') {
      const control = screen.getByRole(role, { name });
      // The handler's promise is not awaited, because it can wait for the fake clock.
      return applyChange(() => void fireEvent.press(control));
    },
    /** A session starts streaming once its video area has a size. */
    setViewportSize(layout: Size) {
      const viewport = screen.getByTestId('viewport', { includeHiddenElements: true });
      return applyChange(() => fireEvent(viewport, 'layout', { nativeEvent: { layout } }));
    },
  };
}
