import type { HostController } from '@remote-mac/client';
import { useEffect, useState } from 'react';
import { subscribe } from 'valtio';

import { useServices } from '../../contexts';
import { SessionContent } from './session-content';
import type { SessionNavigation } from './session-navigation';

interface Props extends SessionNavigation {
  controller: HostController;
}

/** Shows the controller's session. Each new session starts with a new decoder, view and keyboard. */
export function SessionScreen({ controller, ...navigation }: Props) {
  const services = useServices();
  const { sessionState } = controller;
  const [current, setCurrent] = useState({ session: sessionState.session, key: 0 });

  useEffect(() => {
    // The last session stays on screen while the route animates out.
    function showCurrentSession() {
      const { session } = sessionState;
      setCurrent((previous) =>
        !session || session === previous.session ? previous : { session, key: previous.key + 1 },
      );
    }
    showCurrentSession();
    return subscribe(sessionState, showCurrentSession);
  }, [sessionState]);

  useEffect(() => {
    services.setSnapshotProtection(true);
    return () => services.setSnapshotProtection(false);
  }, [services]);

  if (!current.session) return null;
  return (
    <SessionContent
      key={current.key}
      controller={controller}
      session={current.session}
      {...navigation}
    />
  );
}
