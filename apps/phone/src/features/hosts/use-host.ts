import type { Host } from '@remote-mac/client';
import { useSnapshot, type Snapshot } from 'valtio';

import { useClient } from '../../contexts';

export type HostSnapshot = Snapshot<Host>;

/** Undefined once the host has been removed. */
export function useHost(hostId: string): HostSnapshot | undefined {
  const { hosts } = useSnapshot(useClient().hosts.state);
  return hosts.find((host) => host.id === hostId);
}
