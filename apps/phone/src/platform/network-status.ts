import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkStatus } from '@remote-mac/client';

const NON_LOCAL_NETWORK_TYPES: readonly string[] = ['none', 'cellular'];

export function createNetworkStatus(): NetworkStatus {
  // On iOS netinfo otherwise polls a Google URL to test for Internet access.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<() => void>();
  let currentState: NetInfoState | null = null;

  NetInfo.addEventListener((state) => {
    // netinfo also reports the initial state, and changes of signal strength or link speed.
    const hasChanged = currentState !== null && getIdentity(state) !== getIdentity(currentState);
    currentState = state;
    if (hasChanged) for (const listener of [...listeners]) listener();
  });

  return {
    hasLocalNetwork: () => !NON_LOCAL_NETWORK_TYPES.includes(currentState?.type ?? 'unknown'),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

function getIdentity({ type, details }: NetInfoState): string {
  const ipAddress = details && 'ipAddress' in details ? details.ipAddress : null;
  return `${type} ${ipAddress}`;
}
