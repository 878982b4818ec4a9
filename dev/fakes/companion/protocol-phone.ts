import { once } from 'node:events';

import {
  decodeHostMessage,
  decodeVideoFrame,
  encodeMessage,
  initiateHandshake,
  SecureLink,
  systemClock,
  type Channel,
  type Hello,
  type HostMessage,
  type KeyPair,
  type PhoneMessage,
  type TransportCiphers,
  type VideoFrame,
} from '@remote-mac/protocol';
import { WebSocket } from 'ws';

import { nodeCryptoProvider } from '../node-crypto-provider';

/** A phone that sends single protocol messages, including those that the real client never sends. */
export class ProtocolPhone {
  readonly messages: HostMessage[] = [];
  readonly channels = new Map<HostMessage, Channel>();
  readonly frames: VideoFrame[] = [];
  /** Every WebSocket message after the handshake, as sent. */
  readonly sentBytes: Uint8Array[] = [];
  readonly link: SecureLink;
  isClosed = false;

  constructor(
    readonly socket: WebSocket,
    readonly keyPair: KeyPair,
    readonly ciphers: TransportCiphers,
  ) {
    this.link = new SecureLink({
      ciphers,
      socket: {
        send: (bytes) => {
          this.sentBytes.push(bytes);
          socket.send(bytes);
        },
        close: () => socket.close(),
      },
      clock: systemClock,
      listener: {
        onMessage: (channel, payload) => this.recordPayload(channel, payload),
        onFailure: () => socket.terminate(),
      },
    });
    // The host's clock can be a fake one, which sends no heartbeat.
    this.link.setHeartbeatSuspended(true);
    socket.on('message', (bytes: Buffer) => this.link.receiveBytes(bytes));
    socket.on('close', () => {
      this.isClosed = true;
      this.link.close();
    });
  }

  sendMessage(message: PhoneMessage): void {
    this.link.sendMessage(message.t === 'clip.set' ? 'bulk' : 'control', encodeMessage(message));
  }

  listMessages<Type extends HostMessage['t']>(type: Type): Extract<HostMessage, { t: Type }>[] {
    return this.messages.filter(
      (message): message is Extract<HostMessage, { t: Type }> => message.t === type,
    );
  }

  private recordPayload(channel: Channel, payload: Uint8Array): void {
    if (channel === 'video') {
      this.frames.push(decodeVideoFrame(payload));
      return;
    }
    const message = decodeHostMessage(payload);
    if (!message) return;
    this.messages.push(message);
    this.channels.set(message, channel);
  }
}

export async function openWebSocket(port: number): Promise<WebSocket> {
  const socket = new WebSocket(`ws://127.0.0.1:${port}`);
  await once(socket, 'open');
  // A reset by the host is reported by the close event that follows.
  socket.on('error', () => socket.terminate());
  return socket;
}

/** Runs the handshake up to message 3, which it returns unsent. */
export async function prepareHandshake(port: number, keyPair: KeyPair, helloPayload: Uint8Array) {
  const socket = await openWebSocket(port);
  const handshake = initiateHandshake({
    cryptoProvider: nodeCryptoProvider,
    staticKeyPair: keyPair,
  });
  socket.send(handshake.message1);
  const [message2] = await once(socket, 'message');
  const answeredHandshake = handshake.readMessage2(message2);
  return {
    socket,
    message1: handshake.message1,
    hostPublicKey: answeredHandshake.remoteStaticKey,
    ...answeredHandshake.writeMessage3(helloPayload),
  };
}

export async function connectProtocolPhone(
  port: number,
  keyPair: KeyPair,
  hello: Hello,
): Promise<ProtocolPhone> {
  const { socket, message3, ciphers } = await prepareHandshake(port, keyPair, encodeMessage(hello));
  socket.send(message3);
  return new ProtocolPhone(socket, keyPair, ciphers);
}
