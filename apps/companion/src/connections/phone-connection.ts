import {
  decodePhoneMessage,
  encodeMessage,
  ProtocolError,
  SecureLink,
  type AuthenticationResult,
  type HostMessage,
  type PhoneMessage,
} from '@remote-mac/protocol';

import type { Context } from '../context';
import { logFailure } from '../errors';
import type { IdentifiedPeer } from '../network/accept-handshake';
import type { DeviceIdentity } from '../trust/paired-devices';

const DEFAULT_DEVICE_NAME = 'Phone';
/** The channel depends on the type and not the size, so a newer list never overtakes an older one. */
const BULK_MESSAGE_TYPES = new Set<HostMessage['t']>([
  'windows',
  'image',
  'menu.items',
  'clip.text',
]);

interface ConnectionListener {
  onMessage(connection: PhoneConnection, message: PhoneMessage): void;
  /** Called once, whichever side closed. */
  onClose(connection: PhoneConnection): void;
}

/** The encrypted messages of one socket. */
export class PhoneConnection {
  readonly link: SecureLink;
  readonly device: DeviceIdentity;
  readonly address: string;
  state: 'authenticating' | 'accepted' | 'closed' = 'authenticating';

  constructor(
    private readonly context: Context,
    { socket, publicKey, hello, ciphers }: IdentifiedPeer,
    private readonly listener: ConnectionListener,
  ) {
    const { deviceId, model } = hello;
    const displayName = hello.displayName || model || DEFAULT_DEVICE_NAME;
    this.device = { publicKey, deviceId, displayName, model };
    this.address = socket.address;
    this.link = new SecureLink({
      ciphers,
      socket,
      clock: context.clock,
      listener: {
        onMessage: (_channel, payload) => this.handlePayload(payload),
        onFailure: (failure) => {
          const reason = failure.type === 'protocolError' ? failure.error.message : failure.type;
          context.logger.info({ reason }, 'Connection dropped');
          this.close();
        },
      },
    });
    socket.listener = {
      onMessage: (bytes) => this.receiveBytes(bytes),
      onClose: () => this.close(),
    };
  }

  /** `onAcknowledged` applies to bulk messages only. */
  sendMessage(message: HostMessage, onAcknowledged?: () => void): void {
    const channel = BULK_MESSAGE_TYPES.has(message.t) ? 'bulk' : 'control';
    this.link.sendMessage(channel, encodeMessage(message), onAcknowledged);
  }

  acceptAuthentication(): void {
    if (this.state !== 'authenticating') return;
    this.state = 'accepted';
    this.sendMessage({ t: 'authentication', result: 'accepted' });
  }

  refuseAuthentication(result: Exclude<AuthenticationResult, 'accepted' | 'pending'>): void {
    this.sendMessage({ t: 'authentication', result });
    this.close();
  }

  close(): void {
    if (this.state === 'closed') return;
    this.state = 'closed';
    this.link.close();
    this.listener.onClose(this);
  }

  private receiveBytes(bytes: Uint8Array): void {
    try {
      this.link.receiveBytes(bytes);
    } catch (error) {
      // A defect that one peer's message triggers must not end the other connections.
      logFailure(this.context.logger, 'Handling a message', error);
      this.close();
    }
  }

  private handlePayload(payload: Uint8Array): void {
    if (this.state !== 'accepted') throw new ProtocolError('Message arrived before acceptance');
    const message = decodePhoneMessage(payload);
    if (message) this.listener.onMessage(this, message);
  }
}
