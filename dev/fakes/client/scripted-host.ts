import type { HostSocket } from '@remote-mac/client';
import {
  answerHandshake,
  decodeHello,
  decodePhoneMessage,
  encodeBase64,
  encodeMessage,
  encodeVideoFrame,
  generateKeyPair,
  OFFER_LIFETIME_MS,
  PROTOCOL_VERSION,
  SecureLink,
  type AuthenticationResult,
  type Clock,
  type Hello,
  type HostBlocker,
  type HostMessage,
  type PairingOffer,
  type PhoneMessage,
  type ResponderHandshake,
  type RunningWindow,
  type Size,
  type VideoFrame,
} from '@remote-mac/protocol';

import { nodeCryptoProvider } from '../node-crypto-provider';
import type { MemoryServer, ServerSocketListener } from './memory-network';

export const SCRIPTED_HOST_ADDRESS = '192.168.1.24';

export function createRunningWindow(overrides: Partial<RunningWindow> = {}): RunningWindow {
  return {
    windowId: 41,
    appName: 'Editor',
    bundleId: 'example.editor',
    title: 'Draft',
    width: 900,
    height: 700,
    isSimulator: false,
    isJustLaunched: false,
    ...overrides,
  };
}

/** A host that speaks the real protocol, records what it receives, and answers as a test tells it. */
export class ScriptedHost implements MemoryServer {
  readonly hellos: Hello[] = [];
  readonly messages: PhoneMessage[] = [];
  /** Replaces the default reply to a message type. Null leaves the request unanswered. */
  readonly replies = new Map<PhoneMessage['t'], HostMessage | null>();
  authenticationResult: AuthenticationResult = 'accepted';
  addresses = [SCRIPTED_HOST_ADDRESS];
  windows = [createRunningWindow()];
  sessionId = '';
  private readonly keyPair = generateKeyPair(nodeCryptoProvider);
  private blocker: HostBlocker | null = null;
  private link: SecureLink | null = null;

  constructor(private readonly clock: Clock) {}

  createCode(overrides: Partial<PairingOffer> = {}): string {
    return JSON.stringify({
      v: PROTOCOL_VERSION,
      hostId: 'host-1',
      hostName: 'MacBook Pro',
      addresses: this.addresses,
      port: 4800,
      hostPublicKey: encodeBase64(this.keyPair.publicKey),
      nonce: 'nonce-1',
      expiresAt: (this.clock.getEpochMs() + OFFER_LIFETIME_MS) / 1000,
      ...overrides,
    });
  }

  listMessages<Type extends PhoneMessage['t']>(type: Type): Extract<PhoneMessage, { t: Type }>[] {
    return this.messages.filter(
      (message): message is Extract<PhoneMessage, { t: Type }> => message.t === type,
    );
  }

  /** On the latest connection. */
  sendMessage(message: HostMessage): void {
    this.link?.sendMessage('control', encodeMessage(message));
  }

  sendAuthentication(result: AuthenticationResult): void {
    this.sendMessage({ t: 'authentication', result });
    if (result === 'accepted') this.setBlocker(this.blocker);
  }

  setBlocker(blocker: HostBlocker | null): void {
    this.blocker = blocker;
    this.sendMessage({
      t: 'host.status',
      hostName: 'MacBook Pro',
      platform: 'macos',
      addresses: this.addresses,
      blocker,
    });
  }

  setWindows(windows: RunningWindow[]): void {
    this.windows = windows;
    this.sendMessage({ t: 'windows', items: windows, isTruncated: false });
  }

  /** The frame's `data` is not H.264. */
  sendFrame(size: Size, overrides: Partial<VideoFrame> = {}): void {
    const geometry = { windowSize: size, pixelSize: size, captureRect: { x: 0, y: 0, ...size } };
    const frame = {
      windowId: this.getStreamedWindowId(),
      isKeyframe: true,
      geometryGeneration: 1,
      geometry,
      data: Uint8Array.of(0),
      ...overrides,
    };
    this.link?.sendMessage('video', encodeVideoFrame(frame));
  }

  closeConnection(): void {
    this.link?.close();
  }

  acceptSocket(socket: HostSocket): ServerSocketListener {
    let handshake: ResponderHandshake | null = null;
    let link: SecureLink | null = null;
    return {
      onMessage: (bytes) => {
        if (link) {
          link.receiveBytes(bytes);
        } else if (handshake) {
          link = this.openLink(socket, handshake, bytes);
        } else {
          handshake = answerHandshake(
            { cryptoProvider: nodeCryptoProvider, staticKeyPair: this.keyPair },
            bytes,
          );
          socket.send(handshake.message2);
        }
      },
      onClose: () => link?.close(),
    };
  }

  private openLink(
    socket: HostSocket,
    handshake: ResponderHandshake,
    message3: Uint8Array,
  ): SecureLink {
    const { payload, ciphers } = handshake.readMessage3(message3);
    this.hellos.push(decodeHello(payload));
    this.link = new SecureLink({
      ciphers,
      socket,
      clock: this.clock,
      listener: {
        onMessage: (_channel, bytes) => this.handlePayload(bytes),
        onFailure: () => undefined,
      },
    });
    this.sendAuthentication(this.authenticationResult);
    return this.link;
  }

  private handlePayload(payload: Uint8Array): void {
    const message = decodePhoneMessage(payload);
    if (!message) return;
    this.messages.push(message);
    if (!('requestId' in message)) return;

    const reply = this.replies.has(message.t)
      ? this.replies.get(message.t)
      : this.createDefaultReply(message);
    if (!reply) return;
    const replyWithId = { ...reply, requestId: message.requestId };
    this.sendMessage(replyWithId);
    if (reply.t === 'session.started') this.sendFirstFrame();
  }

  private getStreamedWindowId(): number {
    return this.listMessages('session.start').at(-1)?.windowId ?? 0;
  }

  private sendFirstFrame(): void {
    const streamedWindowId = this.getStreamedWindowId();
    const window = this.windows.find(({ windowId }) => windowId === streamedWindowId);
    if (window) this.sendFrame({ width: window.width, height: window.height });
  }

  private createDefaultReply(message: PhoneMessage): HostMessage {
    switch (message.t) {
      case 'list':
        return { t: 'windows', items: this.windows, isTruncated: false };
      case 'image.get':
        return { t: 'image', dataUri: null };
      case 'session.start':
        this.sessionId = `session-${this.listMessages('session.start').length}`;
        return { t: 'session.started', sessionId: this.sessionId };
      case 'session.resume':
        return { t: 'session.started', sessionId: message.sessionId };
      case 'menu.list':
        return { t: 'menu.items', items: [], isTruncated: false };
      case 'clip.get':
        return { t: 'clip.text', text: '' };
      default:
        return { t: 'ok' };
    }
  }
}
