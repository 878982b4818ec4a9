import { useEffect, useState } from 'react';

import type { CompanionState } from '../../../src/companion-state';
import { isTokenRefused, openSocket } from './admin-api';

const RECONNECT_DELAY_MS = 1000;

type CompanionConnection =
  | { type: 'connecting' }
  | { type: 'connected'; state: CompanionState }
  | { type: 'disconnected'; reason: 'notRunning' | 'tokenRefused' };

/** The companion's live state. Reconnects for as long as the page is open. */
export function useCompanionConnection(): CompanionConnection {
  const [connection, setConnection] = useState<CompanionConnection>({ type: 'connecting' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const socket = openSocket('state');
    socket.onmessage = (event: MessageEvent<string>) => {
      setConnection({ type: 'connected', state: JSON.parse(event.data) });
    };
    socket.onclose = async () => {
      const reason = (await isTokenRefused()) ? 'tokenRefused' : 'notRunning';
      setConnection({ type: 'disconnected', reason });
      setTimeout(() => setAttemptCount(attemptCount + 1), RECONNECT_DELAY_MS);
    };
    return () => {
      socket.onclose = null;
      socket.close();
    };
  }, [attemptCount]);

  return connection;
}
