import type { CancelTimer, HostMessage, PhoneMessage, VideoFrame } from '@remote-mac/protocol';

import type { ClientContext } from '../client-context';
import type { ConnectionFailure, ConnectionStatus } from './connection-state';
import type { HostConnection } from './host-connection';
import { openPairedConnection } from './paired-connection';
import type { ReplyTo, HostRequest } from './pending-requests';
import { RequestError } from './request-error';

const RETRY_DELAYS_MS = [1000, 2000, 4000];
/** How often a failed connection checks whether the host has recovered. */
const RECOVERY_INTERVAL_MS = 3000;

/** The part of a connection that its users need. */
export interface HostChannel {
  /** Drops `message` while disconnected. */
  sendMessage(message: PhoneMessage): void;
  /** Rejects with `RequestError`. */
  sendRequest<Sent extends HostRequest>(request: Sent): Promise<ReplyTo<Sent>>;
}

interface ReconnectingListener {
  onStatusChange(status: ConnectionStatus): void;
  /** Each connection's first `host.status` precedes the `connected` status. */
  onMessage(message: HostMessage): void;
  onVideoFrame(frame: VideoFrame): void;
}

/** Keeps a connection to one paired host across network changes. */
export class ReconnectingConnection implements HostChannel {
  private status: ConnectionStatus = { type: 'connecting' };
  private connection: HostConnection | null = null;
  private cancelTimer: CancelTimer | null = null;
  /** Whether a failure starts the retries. A host that has not answered yet fails at once. */
  private shouldRetry = false;
  private isSuspended = false;

  constructor(
    private readonly context: ClientContext,
    private readonly hostId: string,
    private readonly listener: ReconnectingListener,
  ) {}

  connectNow(): void {
    this.isSuspended = false;
    this.openConnection();
    this.setStatus({ type: 'connecting' });
  }

  /** Disconnects until the next `connectNow`. */
  suspendConnection(): void {
    this.isSuspended = true;
    this.closeConnection();
    if (this.status.type !== 'failed') this.setStatus({ type: 'connecting' });
  }

  handleNetworkChange(): void {
    if (this.isSuspended) return;
    if (this.status.type === 'connected') this.handleFailure('unreachable');
    else this.openConnection();
  }

  sendMessage(message: PhoneMessage): void {
    this.connection?.sendMessage(message);
  }

  async sendRequest<Sent extends HostRequest>(request: Sent): Promise<ReplyTo<Sent>> {
    if (!this.connection) throw new RequestError('DISCONNECTED');
    return this.connection.sendRequest(request);
  }

  private openConnection(): void {
    this.closeConnection();
    const host = this.context.hosts.findHost(this.hostId);
    if (!host) return;
    this.connection = openPairedConnection(this.context, host, {
      onReady: (address, hostStatus) => {
        this.shouldRetry = true;
        this.listener.onMessage(hostStatus);
        this.setStatus({ type: 'connected', address });
      },
      onMessage: (message) => this.listener.onMessage(message),
      onVideoFrame: (frame) => this.listener.onVideoFrame(frame),
      onClose: (failure) => this.handleFailure(failure),
    });
  }

  private handleFailure(failure: ConnectionFailure): void {
    this.closeConnection();
    const failedAttemptCount = this.status.type === 'reconnecting' ? this.status.attempt : 0;
    const retryDelayMs = RETRY_DELAYS_MS[failedAttemptCount];
    if (this.shouldRetry && failure !== 'revoked' && retryDelayMs !== undefined) {
      this.scheduleConnection(retryDelayMs);
      this.setStatus({
        type: 'reconnecting',
        attempt: failedAttemptCount + 1,
        maxAttemptCount: RETRY_DELAYS_MS.length,
      });
      return;
    }
    this.shouldRetry = false;
    if (failure !== 'revoked') this.scheduleConnection(RECOVERY_INTERVAL_MS);
    this.setStatus({ type: 'failed', reason: failure });
  }

  private scheduleConnection(delayMs: number): void {
    this.cancelTimer = this.context.services.clock.startTimer(delayMs, () => this.openConnection());
  }

  private closeConnection(): void {
    this.cancelTimer?.();
    this.connection?.close();
    this.connection = null;
  }

  private setStatus(status: ConnectionStatus): void {
    this.status = status;
    this.listener.onStatusChange(status);
  }
}
