import { selectHostAddresses } from '@remote-mac/protocol';

import type { ClientContext } from '../client-context';
import type { Host } from '../hosts/host';
import type { ConnectionFailure } from './connection-state';
import {
  HostConnection,
  type CloseReason,
  type ConnectionListener,
  type HostStatusMessage,
} from './host-connection';

export interface PairedConnectionListener extends Omit<
  ConnectionListener,
  'onApprovalPending' | 'onClose'
> {
  onClose(failure: ConnectionFailure): void;
}

/** Connects to a paired host, and keeps its stored status and addresses current. */
export function openPairedConnection(
  context: ClientContext,
  host: Host,
  listener: PairedConnectionListener,
): HostConnection {
  const { id: hostId, port, hostPublicKey, pairedAt } = host;
  const addresses = [host.lastAddress, ...host.addresses, ...host.customAddresses];

  function recordObservation(patch: Partial<Host>): void {
    // An answer to a connection opened before the host was paired again is out of date.
    if (context.hosts.findHost(hostId)?.pairedAt === pairedAt)
      context.hosts.recordObservation(hostId, patch);
  }

  return new HostConnection(
    context,
    { addresses, port, hostPublicKey },
    {
      onReady(address, hostStatus) {
        recordObservation({
          ...selectHostFields(hostStatus),
          status: 'online',
          lastAddress: address,
        });
        listener.onReady(address, hostStatus);
      },
      onMessage(message) {
        if (message.t === 'host.status') recordObservation(selectHostFields(message));
        listener.onMessage?.(message);
      },
      onVideoFrame: listener.onVideoFrame,
      onClose(reason) {
        const failure = convertToFailure(reason);
        if (failure === 'revoked' || failure === 'identityChanged')
          recordObservation({ status: failure });
        else if (host.status !== 'revoked') recordObservation({ status: 'offline' });
        listener.onClose(failure);
      },
    },
  );
}

/** A host that is between networks reports no address; the stored ones are then kept. */
export function selectHostFields({
  hostName,
  platform,
  addresses,
}: HostStatusMessage): Pick<Host, 'hostName' | 'platform'> & Partial<Host> {
  const allowedAddresses = selectHostAddresses(addresses);
  return allowedAddresses.length > 0
    ? { hostName, platform, addresses: allowedAddresses }
    : { hostName, platform };
}

function convertToFailure(reason: CloseReason): ConnectionFailure {
  switch (reason) {
    case 'noNetwork':
    case 'localNetworkDenied':
    case 'identityChanged':
    case 'revoked':
      return reason;
    default:
      return 'unreachable';
  }
}
