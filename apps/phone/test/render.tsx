import { openClient } from '@remote-mac/client';
import { act, render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createFakeServices } from '../../../dev/fakes/phone/fake-services';
import { ClientContext, ServicesContext } from '../src/contexts';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 54, right: 0, bottom: 34, left: 0 },
};

export function PhoneSafeArea({ children }: PropsWithChildren) {
  return <SafeAreaProvider initialMetrics={PHONE_METRICS}>{children}</SafeAreaProvider>;
}

/** Lets pending promises, and the renders that they cause, finish. */
export async function flushUpdates(change: () => unknown = () => undefined) {
  await act(async () => {
    await change();
  });
}

/** Renders `element` with fake Services and a real Client on their memory storage. */
export async function renderWithProviders(
  element: ReactElement,
  { services = createFakeServices(), client: providedClient = undefined } = {},
) {
  const client = providedClient ?? (await openClient(services));

  function Providers({ children }: PropsWithChildren) {
    return (
      <PhoneSafeArea>
        <GestureHandlerRootView>
          <ServicesContext value={services}>
            <ClientContext value={client}>{children}</ClientContext>
          </ServicesContext>
        </GestureHandlerRootView>
      </PhoneSafeArea>
    );
  }

  render(element, { wrapper: Providers });
  await flushUpdates();
  return { services, client };
}
