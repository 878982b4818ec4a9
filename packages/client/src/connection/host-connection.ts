import {
  APPROVAL_TIMEOUT_MS,
  decodeHostMessage,
  decodeVideoFrame,
  encodeMessage,
  HANDSHAKE_TIMEOUT_MS,
  ProtocolError,
  SecureLink,
  type AuthenticationResult,
  type CancelTimer,
  type Channel,
  type HostMessage,
  type PhoneMessage,
  type VideoFrame,
} from '@remote-mac/protocol';

import type { ClientContext } from '../client-context';
import { AddressRace, type HostTarget, type RaceFailure, type RaceWinner } from './address-race';
import { PendingRequests, type ReplyTo, type HostRequest } from './pending-requests';
import { RequestError } from './request-error';

/** Lets an approval given in the host's last second arrive. */
const APPROVAL_GRACE_MS = 2000;

export type HostStatusMessage = Extract<HostMessage, { t: 'host.status' }>;

export type CloseReason =
  RaceFailure | 'noNetwork' | Exclude<AuthenticationResult, 'accepted' | 'pending'>;

export interface ConnectionListener {
  onApprovalPending?(address: string): void;
  onReady(address: string, hostStatus: HostStatusMessage): void;
  /** Every message after `onReady`, replies included. */
  onMessage?(message: HostMessage): void;
  onVideoFrame?(frame: VideoFrame): void;
  onClose(reason: CloseReason): void;
}

type Phase =
  | { type: 'dialling' | 'closed' }
  | { type: 'authenticating' | 'accepted' | 'ready'; link: SecureLink; address: string };

/** One attempt to reach a host, and the authenticated connection that results. */
export class HostConnection {
  private phase: Phase = { type: 'dialling' };
  private readonly race: AddressRace;
  private readonly requests: PendingRequests;
  private cancelTimeout: CancelTimer | null = null;

  /** With a `nonce`, the connection asks to be paired. */
  constructor(
    private readonly context: ClientContext,
    private readonly target: HostTarget & { nonce?: string },
    private readonly listener: ConnectionListener,
  ) {
    this.requests = new PendingRequests(context.services.clock, (message) =>
      this.sendMessage(message),
    );
    this.race = new AddressRace(context, target, {
      onWinner: (winner) => this.finishHandshake(winner),
      onFailure: (failure) => this.failConnection(failure),
      onMessage: (bytes) => {
        if ('link' in this.phase) this.phase.link.receiveBytes(bytes);
      },
      onClose: () => this.failConnection('unreachable'),
    });
  }

  /** Drops `message` unless the connection is ready. */
  sendMessage(message: PhoneMessage): void {
    if (this.phase.type !== 'ready') return;
    this.phase.link.sendMessage(
      message.t === 'clip.set' ? 'bulk' : 'control',
      encodeMessage(message),
    );
  }

  async sendRequest<Sent extends HostRequest>(request: Sent): Promise<ReplyTo<Sent>> {
    if (this.phase.type !== 'ready') throw new RequestError('DISCONNECTED');
    return this.requests.sendRequest(request);
  }

  /** No listener call follows. */
  close(): void {
    if ('link' in this.phase) this.phase.link.close();
    this.phase = { type: 'closed' };
    this.race.stop();
    this.cancelTimeout?.();
    this.requests.rejectAll();
  }

  private finishHandshake({ address, socket, handshake }: RaceWinner): void {
    const { services, identity, settings } = this.context;
    const { message3, ciphers } = handshake.writeMessage3(
      encodeMessage({
        t: 'hello',
        deviceId: identity.deviceId,
        displayName: settings.state.displayName,
        model: services.device.model,
        nonce: this.target.nonce,
      }),
    );
    socket.send(message3);
    const link = new SecureLink({
      ciphers,
      socket,
      clock: services.clock,
      listener: {
        onMessage: (channel, payload) => this.handlePayload(channel, payload),
        onFailure: () => this.failConnection('unreachable'),
      },
    });
    this.phase = { type: 'authenticating', link, address };
    this.restartTimeout(HANDSHAKE_TIMEOUT_MS, 'unreachable');
  }

  private handlePayload(channel: Channel, payload: Uint8Array): void {
    if (channel === 'video') {
      if (this.phase.type !== 'ready') throw new ProtocolError('Video preceded authentication');
      this.listener.onVideoFrame?.(decodeVideoFrame(payload));
      return;
    }
    const message = decodeHostMessage(payload);
    if (message) this.handleMessage(message);
  }

  private handleMessage(message: HostMessage): void {
    const { phase } = this;
    if (message.t === 'authentication') {
      this.handleAuthentication(message.result);
    } else if (phase.type === 'ready') {
      this.requests.handleMessage(message);
      this.listener.onMessage?.(message);
    } else if (phase.type === 'accepted' && message.t === 'host.status') {
      this.cancelTimeout?.();
      this.phase = { ...phase, type: 'ready' };
      this.listener.onReady(phase.address, message);
    }
  }

  private handleAuthentication(result: AuthenticationResult): void {
    const { phase } = this;
    if (result !== 'accepted' && result !== 'pending') {
      this.failConnection(result);
      return;
    }
    if (phase.type !== 'authenticating')
      throw new ProtocolError(`Result "${result}" followed acceptance`);
    if (result === 'pending') {
      this.restartTimeout(APPROVAL_TIMEOUT_MS + APPROVAL_GRACE_MS, 'timedOut');
      this.listener.onApprovalPending?.(phase.address);
    } else {
      this.phase = { ...phase, type: 'accepted' };
      this.restartTimeout(HANDSHAKE_TIMEOUT_MS, 'unreachable');
    }
  }

  private restartTimeout(timeoutMs: number, reason: CloseReason): void {
    this.cancelTimeout?.();
    this.cancelTimeout = this.context.services.clock.startTimer(timeoutMs, () =>
      this.failConnection(reason),
    );
  }

  private failConnection(reason: CloseReason): void {
    if (this.phase.type === 'closed') return;
    this.close();
    // A VPN over cellular can be invisible, so the network is blamed only after a failed attempt.
    const isOffline =
      reason === 'unreachable' && !this.context.services.networkStatus.hasLocalNetwork();
    this.listener.onClose(isOffline ? 'noNetwork' : reason);
  }
}
