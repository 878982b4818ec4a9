import { InputComposer, type Session } from '@remote-mac/client';
import { useEffect, useMemo } from 'react';
import { Platform } from 'react-native';

import { useServices } from '../../../contexts';

export function useInputComposer(session: Session): InputComposer {
  const { clock } = useServices();
  const composer = useMemo(
    () =>
      new InputComposer({
        clock,
        hasSmartQuotes: Platform.OS === 'ios',
        sendInput: (message) => session.sendInput(message),
      }),
    [clock, session],
  );

  useEffect(
    () =>
      session.subscribeToEvents((event) => {
        if (event.type === 'inputReset') composer.resetInput();
      }),
    [session, composer],
  );
  return composer;
}
