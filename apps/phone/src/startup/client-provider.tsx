import { openClient, StorageError, type Client } from '@remote-mac/client';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { ClientContext, useServices } from '../contexts';
import { Screen } from '../ui/screen';
import { StorageErrorScreen } from './storage-error-screen';

type Startup =
  | { type: 'opening' }
  | { type: 'open'; client: Client }
  | { type: 'failed'; reason: StorageError['reason'] };

/** Opens the stored identity, hosts and settings before it renders `children`. */
export function ClientProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [startup, setStartup] = useState<Startup>({ type: 'opening' });

  useEffect(() => {
    if (startup.type !== 'opening') return;
    openClient(services).then(
      (client) => setStartup({ type: 'open', client }),
      (error: unknown) => {
        const reason = error instanceof StorageError ? error.reason : 'unavailable';
        setStartup({ type: 'failed', reason });
      },
    );
  }, [services, startup.type]);

  switch (startup.type) {
    case 'opening':
      return <Screen />;
    case 'open':
      return <ClientContext value={startup.client}>{children}</ClientContext>;
    case 'failed':
      return (
        <StorageErrorScreen
          reason={startup.reason}
          onRetry={() => setStartup({ type: 'opening' })}
        />
      );
  }
}
