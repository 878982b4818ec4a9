import {
  encodeBase64,
  HANDSHAKE_TIMEOUT_MS,
  initiateHandshake,
  isPrivateIpAddress,
  isResolvableName,
  ProtocolError,
  type AnsweredHandshake,
  type CancelTimer,
} from '@remote-mac/protocol';

import type { ClientContext } from '../client-context';
import type { HostSocket, SocketCloseReason } from '../client-services';

/** The delay between dialling one address and the next (RFC 8305's connection attempt delay). */
const ATTEMPT_DELAY_MS = 150;
const MAX_RESOLVED_ADDRESS_COUNT = 3;

export interface HostTarget {
  /** In order of preference. */
  addresses: readonly string[];
  port: number;
  hostPublicKey: string;
}

export type RaceFailure = 'unreachable' | 'localNetworkDenied' | 'identityChanged';

export interface RaceWinner {
  /** As in `HostTarget.addresses`, so possibly a name. */
  address: string;
  socket: HostSocket;
  handshake: AnsweredHandshake;
}

export interface RaceListener {
  onWinner(winner: RaceWinner): void;
  onFailure(failure: RaceFailure): void;
  /** Later events of the winning socket. */
  onMessage(bytes: Uint8Array): void;
  onClose(): void;
}

/**
 * Dials a host's addresses and runs the handshake through message 2, which reveals nothing about
 * the phone. The first socket that proves the expected host key wins.
 */
export class AddressRace {
  private readonly undialledAddresses: string[];
  private readonly dialledIpAddresses = new Set<string>();
  private readonly competingSockets = new Set<HostSocket>();
  private readonly failures = new Set<RaceFailure>();
  private pendingResolutionCount = 0;
  private winningSocket: HostSocket | null = null;
  private isFinished = false;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly context: ClientContext,
    private readonly target: HostTarget,
    private readonly listener: RaceListener,
  ) {
    this.undialledAddresses = [...new Set(target.addresses)];
    // Deferred, so that the listener is never called from the constructor.
    void Promise.resolve().then(() => this.dialNextAddress());
  }

  /** Closes every socket but the winner's. No `onWinner` or `onFailure` call follows. */
  stop(): void {
    this.isFinished = true;
    this.cancelTimer?.();
    for (const socket of this.competingSockets) socket.close();
    this.competingSockets.clear();
  }

  private dialNextAddress(): void {
    if (this.isFinished) return;
    const address = this.undialledAddresses.shift();
    if (address !== undefined) {
      const { clock } = this.context.services;
      this.cancelTimer?.();
      this.cancelTimer =
        this.undialledAddresses.length > 0
          ? clock.startTimer(ATTEMPT_DELAY_MS, () => this.dialNextAddress())
          : clock.startTimer(HANDSHAKE_TIMEOUT_MS, () => this.failRace());
      if (isResolvableName(address)) void this.dialName(address);
      else this.dialIpAddress(address, address);
    }
    this.continueIfIdle();
  }

  private continueIfIdle(): void {
    if (this.isFinished || this.competingSockets.size + this.pendingResolutionCount > 0) return;
    if (this.undialledAddresses.length > 0) this.dialNextAddress();
    else this.failRace();
  }

  private async dialName(name: string): Promise<void> {
    this.pendingResolutionCount += 1;
    // A name that does not resolve is one more address that does not answer.
    const results = await this.context.services.network.resolveName(name).catch(() => []);
    this.pendingResolutionCount -= 1;
    if (this.isFinished) return;
    const ipAddresses = results.filter(isPrivateIpAddress).slice(0, MAX_RESOLVED_ADDRESS_COUNT);
    for (const ipAddress of ipAddresses) this.dialIpAddress(ipAddress, name);
    this.continueIfIdle();
  }

  private dialIpAddress(ipAddress: string, address: string): void {
    if (!isPrivateIpAddress(ipAddress) || this.dialledIpAddresses.has(ipAddress)) return;
    this.dialledIpAddresses.add(ipAddress);

    const { services, identity } = this.context;
    const handshake = initiateHandshake({
      cryptoProvider: services.cryptoProvider,
      staticKeyPair: identity.keyPair,
    });
    const socket = services.network.openSocket(ipAddress, this.target.port, {
      onOpen: () => socket.send(handshake.message1),
      onMessage: (bytes) => {
        if (socket === this.winningSocket) this.listener.onMessage(bytes);
        else this.handleMessage2(socket, address, () => handshake.readMessage2(bytes));
      },
      onClose: (reason) => this.handleClose(socket, reason),
    });
    this.competingSockets.add(socket);
  }

  private handleMessage2(
    socket: HostSocket,
    address: string,
    readMessage2: () => AnsweredHandshake,
  ): void {
    if (!this.competingSockets.has(socket)) return;
    let handshake: AnsweredHandshake;
    try {
      handshake = readMessage2();
    } catch (error) {
      if (!(error instanceof ProtocolError)) throw error;
      this.dropSocket(socket, 'unreachable');
      return;
    }
    if (encodeBase64(handshake.remoteStaticKey) !== this.target.hostPublicKey) {
      this.dropSocket(socket, 'identityChanged');
      return;
    }
    this.competingSockets.delete(socket);
    this.winningSocket = socket;
    this.stop();
    this.listener.onWinner({ address, socket, handshake });
  }

  private handleClose(socket: HostSocket, reason: SocketCloseReason): void {
    if (socket === this.winningSocket) this.listener.onClose();
    else this.dropSocket(socket, reason === 'localNetworkDenied' ? reason : 'unreachable');
  }

  private dropSocket(socket: HostSocket, failure: RaceFailure): void {
    this.competingSockets.delete(socket);
    socket.close();
    this.failures.add(failure);
    this.continueIfIdle();
  }

  private failRace(): void {
    this.stop();
    const failuresByPriority: RaceFailure[] = ['identityChanged', 'localNetworkDenied'];
    this.listener.onFailure(
      failuresByPriority.find((failure) => this.failures.has(failure)) ?? 'unreachable',
    );
  }
}
