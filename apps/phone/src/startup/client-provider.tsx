import { openClient, StorageError, type Client } from '@remote-mac/client';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { ClientContext, useServices } from '../contexts';
import { AppLock } from '../features/lock/app-lock';
import { BiometricLock } from '../features/lock/biometric-lock';
import { Screen } from '../ui/screen';
import { StorageErrorScreen } from './storage-error-screen';

type Startup =
  | { type: 'opening' }
  | { type: 'open'; client: Client; lock: AppLock }
  | { type: 'failed'; reason: StorageError['reason'] };

/** Opens the stored identity, hosts and settings, then renders `children` behind the lock. */
export function ClientProvider({ children }: PropsWithChildren) {
  const services = useServices();
  const [startup, setStartup] = useState<Startup>({ type: 'opening' });

  useEffect(() => {
    if (startup.type !== 'opening') return;
    const lock = new AppLock(services);
    openClient({ ...services, appState: lock }).then(
      (client) => {
        if (client.settings.state.biometricLockEnabled) lock.lockApp();
        setStartup({ type: 'open', client, lock });
      },
      (error: unknown) => {
        const reason = error instanceof StorageError ? error.reason : 'unavailable';
        setStartup({ type: 'failed', reason });
      },
    );
  }, [services, startup.type]);

  // Android remounts the app in the same JavaScript runtime when it recreates the activity.
  useEffect(() => {
    if (startup.type === 'open') return startup.lock.startWatching(startup.client.settings.state);
  }, [startup]);

  switch (startup.type) {
    case 'opening':
      return <Screen />;
    case 'open':
      return (
        <ClientContext value={startup.client}>
          <BiometricLock lock={startup.lock}>{children}</BiometricLock>
        </ClientContext>
      );
    case 'failed':
      return (
        <StorageErrorScreen
          reason={startup.reason}
          onRetry={() => setStartup({ type: 'opening' })}
        />
      );
  }
}
