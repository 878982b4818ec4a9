import type { HostController } from '@remote-mac/client';
import { createContext, useEffect, useMemo, useState, type PropsWithChildren } from 'react';

import { useClient, useRequiredContext } from '../contexts';

interface HostConnection {
  controller: HostController | null;
  setController(controller: HostController | null): void;
}

const HostConnectionContext = createContext<HostConnection | null>(null);

/** Shares the picker's connection with the Session route, because route params must be plain data. */
export function HostConnectionProvider({ children }: PropsWithChildren) {
  const [controller, setController] = useState<HostController | null>(null);
  const connection = useMemo(() => ({ controller, setController }), [controller]);
  return <HostConnectionContext value={connection}>{children}</HostConnectionContext>;
}

/** Stays connected to `hostId` while the calling component is mounted. Null on the first render. */
export function useHostConnection(hostId: string): HostController | null {
  const client = useClient();
  const { controller, setController } = useConnectionContext();
  useEffect(() => {
    const nextController = client.connectToHost(hostId);
    setController(nextController);
    return () => {
      nextController.close();
      setController(null);
    };
  }, [client, hostId, setController]);
  return controller;
}

export function useHostController(): HostController | null {
  return useConnectionContext().controller;
}

function useConnectionContext(): HostConnection {
  return useRequiredContext(HostConnectionContext, 'HostConnectionContext');
}
