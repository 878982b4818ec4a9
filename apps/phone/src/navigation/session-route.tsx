import { useCallback, useEffect } from 'react';

import { SessionScreen } from '../features/session/session-screen';
import { DarkScheme } from '../ui/theme';
import { useHostController } from './host-connection';
import type { RouteProps } from './routes';

/** Leaving this route, by a control or by Android's back button, ends the session. */
export function SessionRoute({ navigation }: RouteProps<'Session'>) {
  const controller = useHostController();
  useEffect(() => () => controller?.endSession(), [controller]);

  const returnToPicker = useCallback(() => {
    if (navigation.isFocused()) navigation.goBack();
  }, [navigation]);

  function openPair() {
    navigation.popToTop();
    navigation.navigate('Pair');
  }

  if (!controller) return null;
  return (
    <DarkScheme>
      <SessionScreen
        controller={controller}
        onExit={returnToPicker}
        onDisconnect={navigation.popToTop}
        onPairAgain={openPair}
      />
    </DarkScheme>
  );
}
