// The whole app on the real client, against a scripted host and a fake clock.
import { openClient } from '@remote-mac/client';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { SCRIPTED_HOST_ADDRESS, ScriptedHost } from '../../../dev/fakes/client/scripted-host';
import { createFakeServices } from '../../../dev/fakes/phone/fake-services';
import { App } from '../src/app';
import { flushUpdates, PhoneSafeArea } from './render';

// The navigators and the list start timers of their own, which would render after a test's end.
beforeEach(() => jest.useFakeTimers());

/** A fresh install, on a network with one host: "MacBook Pro". */
export function createPhone() {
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
    async launchApp() {
      render(<App services={services} />, { wrapper: PhoneSafeArea });
      await advanceTime();
      await advanceTime();
    },
    pressControl: (name: string | RegExp, role = 'button') => {
      const control = screen.getByRole(role, { name });
      return applyChange(() => fireEvent.press(control));
    },
    /** A session starts streaming once its video area has a size. */
    layOutSession: () => {
      const viewport = screen.getByTestId('viewport', { includeHiddenElements: true });
      const layout = { x: 0, y: 0, width: 390, height: 756 };
      return applyChange(() => fireEvent(viewport, 'layout', { nativeEvent: { layout } }));
    },
    typeText: (label: string, text: string) => {
      const input = screen.getByLabelText(label);
      return applyChange(() => fireEvent.changeText(input, text));
    },
  };
}

/** Paired with the host, and not launched yet. `client` edits what the app will find stored. */
export async function createPairedPhone() {
  const phone = createPhone();
  const client = await openClient(phone.services);
  client.createPairing().submitCode(phone.host.createCode());
  await phone.services.clock.advanceTime(0);
  return { ...phone, client };
}

export async function launchPairedPhone() {
  const phone = await createPairedPhone();
  await phone.launchApp();
  return phone;
}

export function getHeading(name: string | RegExp) {
  return screen.getByRole('heading', { name });
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}
