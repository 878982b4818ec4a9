import type { HostController } from '@remote-mac/client';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useSnapshot } from 'valtio';

import { useRootNavigation } from '../../navigation/routes';

/** Opens the Session route for each new session: a user's choice, a resume or a relaunch. */
export function useSessionNavigation(controller: HostController, shouldResume: boolean): void {
  const navigation = useRootNavigation();
  const { session } = useSnapshot(controller.sessionState);
  const isListed = useSnapshot(controller.windows.state).items !== null;
  const isResumePendingRef = useRef(shouldResume);

  useEffect(() => {
    if (!isListed || !isResumePendingRef.current) return;
    isResumePendingRef.current = false;
    const window = controller.findResumableWindow();
    if (window) controller.startSession(window);
  }, [controller, isListed]);

  useEffect(() => {
    if (!session) return;
    Keyboard.dismiss();
    navigation.navigate('Session');
  }, [navigation, session]);
}
