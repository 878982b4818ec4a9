// The whole app on the real client, against a scripted host and a fake clock.
import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/app';
import { PhoneSafeArea } from './render';
import { createScriptedPhone } from './scripted-phone';

// The navigators and the list start timers of their own, which would render after a test's end.
beforeEach(() => jest.useFakeTimers());

/** Unpaired, and not launched yet. */
export function createPhone() {
  const phone = createScriptedPhone();
  return {
    ...phone,
    async launchApp() {
      render(<App services={phone.services} />, { wrapper: PhoneSafeArea });
      await phone.advanceTime();
      await phone.advanceTime();
    },
    layOutSession: () => phone.setViewportSize({ width: 390, height: 756 }),
    typeText: (label: string, text: string) => {
      const input = screen.getByLabelText(label);
      return phone.applyChange(() => fireEvent.changeText(input, text));
    },
  };
}

/** Paired with the host, and not launched yet. `client` edits what the app will find stored. */
export async function createPairedPhone() {
  const phone = createPhone();
  return { ...phone, client: await phone.openPairedClient() };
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
