import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useClient, useServices } from '../../contexts';
import { useAppState } from '../../use-app-state';

/** `prompting` asks once by itself. After a failed attempt, `locked` waits for the button. */
type LockStatus = 'unlocked' | 'prompting' | 'locked';

/** With the setting on, the app locks at launch and whenever it enters the background. */
export function useLock() {
  const services = useServices();
  const { settings } = useClient();
  const isActive = useAppState() === 'active';
  const [status, setStatus] = useState<LockStatus>(
    settings.state.biometricLockEnabled ? 'prompting' : 'unlocked',
  );
  const isAuthenticatingRef = useRef(false);

  useEffect(
    () =>
      services.appState.subscribe((appState) => {
        // Android's passcode prompt is another activity, which puts this app in the background.
        if (appState !== 'background' || isAuthenticatingRef.current) return;
        if (!settings.state.biometricLockEnabled) return;
        // An open keyboard would keep typing into the desktop from under the lock screen.
        Keyboard.dismiss();
        setStatus('prompting');
      }),
    [services, settings],
  );

  const authenticateUser = useCallback(() => {
    if (isAuthenticatingRef.current) return;
    isAuthenticatingRef.current = true;
    void services.biometrics
      .authenticateUser('Unlock Remote Mac')
      .then(
        // Removing the passcode takes the passcode, so `unavailable` is the owner's choice.
        (result) => setStatus(result === 'failed' ? 'locked' : 'unlocked'),
        () => setStatus('locked'),
      )
      .finally(() => {
        isAuthenticatingRef.current = false;
      });
  }, [services]);

  useEffect(() => {
    if (status === 'prompting' && isActive) authenticateUser();
  }, [status, isActive, authenticateUser]);

  return { isLocked: status !== 'unlocked', unlockApp: authenticateUser };
}
