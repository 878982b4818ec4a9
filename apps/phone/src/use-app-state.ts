import type { AppState } from '@remote-mac/client';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './contexts';

export function useAppState(): AppState {
  const { appState } = useServices();
  const subscribeToState = useCallback(
    (listener: () => void) => appState.subscribe(listener),
    [appState],
  );
  return useSyncExternalStore(subscribeToState, () => appState.getState());
}
