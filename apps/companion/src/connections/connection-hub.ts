import type { PhoneMessage } from '@remote-mac/protocol';

import type { Context } from '../context';
import { runInBackground } from '../errors';
import type { HostStatus } from '../host-status';
import type { IdentifiedPeer } from '../network/accept-handshake';
import type { SessionManager } from '../sessions/session-manager';
import type { PairedDevices } from '../trust/paired-devices';
import { Pairing } from '../trust/pairing';
import { WindowImages } from '../windows/window-images';
import { WindowListPublisher } from '../windows/window-list-publisher';
import { answerRequest, type PhoneRequest } from './answer-request';
import { PhoneConnection } from './phone-connection';

const MAX_CONNECTIONS_PER_DEVICE = 8;

interface ConnectionHubOptions {
  context: Context;
  hostName: string;
  hostStatus: HostStatus;
  devices: PairedDevices;
  sessions: SessionManager;
}

/** Decides which peers are admitted, and routes the messages of those that are. */
export class ConnectionHub {
  readonly pairing: Pairing;
  readonly windowList: WindowListPublisher;
  private readonly images: WindowImages;
  /** Oldest first. */
  private readonly connections = new Set<PhoneConnection>();

  constructor(private readonly options: ConnectionHubOptions) {
    const { context, hostStatus, devices } = options;
    this.pairing = new Pairing({
      context,
      hostStatus,
      devices,
      onAccepted: (connection) => this.acceptIfTrusted(connection),
    });
    this.windowList = new WindowListPublisher(context, hostStatus);
    this.images = new WindowImages(context.desktop, hostStatus);
    hostStatus.on('addressesChanged', () => this.broadcastStatus());
    hostStatus.on('blockerChanged', () => {
      this.broadcastStatus();
      options.sessions.handleBlockerChange();
      this.windowList.publishChanges();
    });
  }

  admitPeer(peer: IdentifiedPeer): void {
    this.evictExcessConnection(peer.publicKey);
    const connection = new PhoneConnection(this.options.context, peer, {
      onMessage: (source, message) => this.routeMessage(source, message),
      onClose: (source) => this.handleDisconnection(source),
    });
    this.connections.add(connection);
    const { nonce } = peer.hello;
    if (nonce === undefined) this.acceptIfTrusted(connection);
    else this.pairing.requestApproval(connection, nonce);
  }

  isDeviceConnected(publicKey: string): boolean {
    return this.listConnections(publicKey).some(({ state }) => state === 'accepted');
  }

  /** Disconnects the device before the save starts. `onRevoked` runs while it is still connected. */
  revokeDevice(publicKey: string, onRevoked?: () => void): Promise<void> {
    const saving = this.options.devices.revokeDevice(publicKey);
    onRevoked?.();
    for (const connection of this.listConnections(publicKey)) {
      connection.refuseAuthentication('revoked');
    }
    this.options.sessions.endDeviceSession(publicKey);
    this.options.context.logger.info('Device revoked');
    return saving;
  }

  close(): void {
    this.pairing.cancelOffer();
    for (const connection of this.connections) connection.close();
  }

  private acceptIfTrusted(connection: PhoneConnection): void {
    const { context, devices, hostStatus } = this.options;
    if (!devices.findTrustedDevice(connection.device.publicKey)) {
      connection.refuseAuthentication('revoked');
      return;
    }
    hostStatus.refreshAddresses();
    connection.acceptAuthentication();
    this.sendStatus(connection);
    devices.recordContact(connection.device);
    context.notifyChange();
  }

  private routeMessage(connection: PhoneConnection, message: PhoneMessage): void {
    const { context, sessions } = this.options;
    switch (message.t) {
      case 'list':
        return this.windowList.answerList(connection, message);
      case 'image.get':
        return answerRequest(context.logger, connection, message, async () => ({
          t: 'image',
          dataUri: await this.images.loadImage(connection, message),
        }));
      case 'device.revoke':
        return this.revokeOwnDevice(connection, message);
      default:
        return sessions.handleMessage(connection, message);
    }
  }

  private revokeOwnDevice(connection: PhoneConnection, { requestId }: PhoneRequest): void {
    const saving = this.revokeDevice(connection.device.publicKey, () =>
      connection.sendMessage({ t: 'ok', requestId }),
    );
    runInBackground(this.options.context.logger, 'Saving a revocation', saving);
  }

  private handleDisconnection(connection: PhoneConnection): void {
    const { context, devices, sessions } = this.options;
    this.connections.delete(connection);
    this.pairing.handleDisconnection(connection);
    this.windowList.removeSubscriber(connection);
    sessions.handleDisconnection(connection);
    const device = devices.findTrustedDevice(connection.device.publicKey);
    if (!device) return;
    // The stored name is kept, because an old connection can carry an outdated one.
    devices.recordContact(device);
    context.notifyChange();
  }

  private evictExcessConnection(publicKey: string): void {
    const connections = this.listConnections(publicKey);
    if (connections.length < MAX_CONNECTIONS_PER_DEVICE) return;
    connections.find((connection) => !this.options.sessions.isSessionOwner(connection))?.close();
  }

  private listConnections(publicKey: string): PhoneConnection[] {
    return [...this.connections].filter(({ device }) => device.publicKey === publicKey);
  }

  private broadcastStatus(): void {
    for (const connection of this.connections) {
      if (connection.state === 'accepted') this.sendStatus(connection);
    }
  }

  private sendStatus(connection: PhoneConnection): void {
    const { context, hostName, hostStatus } = this.options;
    const { addresses, blocker } = hostStatus;
    const { platform } = context.desktop;
    connection.sendMessage({ t: 'host.status', hostName, platform, addresses, blocker });
  }
}
