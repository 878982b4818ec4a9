import type { AppState, AppStateSource } from '@remote-mac/client';
import { AppState as NativeAppState } from 'react-native';

export const appState: AppStateSource = {
  getState: () => convertAppState(NativeAppState.currentState),
  subscribe(listener) {
    const subscription = NativeAppState.addEventListener('change', (state) =>
      listener(convertAppState(state)),
    );
    return () => subscription.remove();
  },
};

/** iOS reports `unknown` during launch. */
function convertAppState(state: string | null | undefined): AppState {
  return state === 'active' || state === 'background' ? state : 'inactive';
}
