import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useClient, useServices } from '../../contexts';
import { useAppState } from '../../use-app-state';
import { useCurrentTime } from '../../use-current-time';

const PROBE_INTERVAL_MS = 10_000;

/** Keeps each host's status current while the screen is visible. */
export function useHostProbes() {
  const client = useClient();
  const { networkStatus } = useServices();
  const isFocused = useIsFocused();
  const isActive = useAppState() === 'active';
  const nowEpochMs = useCurrentTime(PROBE_INTERVAL_MS, isFocused);
  // A new object for each change, so that a move between two Wi-Fi networks also probes.
  const [network, setNetwork] = useState({ isLocal: networkStatus.hasLocalNetwork() });

  useEffect(
    () => networkStatus.subscribe(() => setNetwork({ isLocal: networkStatus.hasLocalNetwork() })),
    [networkStatus],
  );

  useEffect(() => {
    if (isFocused && isActive) void client.probeHosts();
  }, [client, isFocused, isActive, network, nowEpochMs]);

  return { nowEpochMs, hasLocalNetwork: network.isLocal };
}
