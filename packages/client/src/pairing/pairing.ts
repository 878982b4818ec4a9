import {
  APPROVAL_TIMEOUT_MS,
  parsePairingOffer,
  type CancelTimer,
  type PairingFailure,
  type PairingOffer,
} from '@remote-mac/protocol';
import { proxy } from 'valtio/vanilla';

import type { ClientContext } from '../client-context';
import {
  HostConnection,
  type CloseReason,
  type HostStatusMessage,
} from '../connection/host-connection';
import { selectHostFields } from '../connection/paired-connection';
import type { Host } from '../hosts/host';
import { StorageError } from '../storage/storage-error';
import type { PairingStep } from './pairing-state';

const RETRY_DELAY_MS = 1000;
/** Failures within this time of the scan, or of a system prompt, are retried. */
const RETRY_WINDOW_MS = 2500;
const RETRYABLE_REASONS: readonly CloseReason[] = ['unreachable', 'localNetworkDenied'];
const FALLBACK_NICKNAME = 'Desktop';

/** Takes a scanned code to a saved host. */
export class Pairing {
  readonly state: { step: PairingStep } = proxy({ step: { type: 'scanning' } });
  private unconfirmedOffer: PairingOffer | null = null;
  private connection: HostConnection | null = null;
  private cancelRetry: CancelTimer | null = null;
  private retryDeadlineMs = 0;

  constructor(private readonly context: ClientContext) {}

  /** Ignored unless scanning, because a camera reports one code many times. */
  submitCode(text: string): void {
    if (this.state.step.type !== 'scanning') return;
    const result = parsePairingOffer(text, this.context.services.clock.getEpochMs());
    if (result.type === 'invalid') {
      this.failPairing(result.reason);
      return;
    }
    const knownHost = this.context.hosts.findHost(result.offer.hostId);
    if (knownHost && knownHost.hostPublicKey !== result.offer.hostPublicKey) {
      this.unconfirmedOffer = result.offer;
      this.state.step = { type: 'confirmingNewKey', nickname: knownHost.nickname };
      return;
    }
    this.startPairing(result.offer);
  }

  confirmNewKey(): void {
    const offer = this.unconfirmedOffer;
    this.unconfirmedOffer = null;
    if (offer) this.startPairing(offer);
  }

  /** Cancels whatever is in progress, and returns to scanning. */
  reset(): void {
    this.connection?.close();
    this.connection = null;
    this.cancelRetry?.();
    this.unconfirmedOffer = null;
    this.state.step = { type: 'scanning' };
  }

  private startPairing(offer: PairingOffer): void {
    this.state.step = { type: 'connecting', hostName: offer.hostName };
    this.extendRetryDeadline();
    this.openConnection(offer);
  }

  private openConnection(offer: PairingOffer): void {
    const { clock } = this.context.services;
    this.connection = new HostConnection(this.context, offer, {
      onApprovalPending: (address) => {
        const deadlineEpochMs = clock.getEpochMs() + APPROVAL_TIMEOUT_MS;
        this.state.step = {
          type: 'awaitingApproval',
          hostName: offer.hostName,
          address,
          deadlineEpochMs,
        };
      },
      onReady: (address, hostStatus) => {
        this.connection?.close();
        void this.saveHost(this.createHost(offer, address, hostStatus));
      },
      onClose: (reason) => this.handleClose(offer, reason),
    });
  }

  private handleClose(offer: PairingOffer, reason: CloseReason): void {
    const { clock, appState } = this.context.services;
    // On iOS the app is inactive, and connections fail, while the Local Network prompt is open.
    const isCodeValid = clock.getEpochMs() < offer.expiresAt * 1000;
    if (appState.getState() === 'inactive' && isCodeValid) this.extendRetryDeadline();

    const shouldRetry =
      this.state.step.type === 'connecting' &&
      RETRYABLE_REASONS.includes(reason) &&
      clock.getMonotonicMs() < this.retryDeadlineMs;
    if (shouldRetry)
      this.cancelRetry = clock.startTimer(RETRY_DELAY_MS, () => this.openConnection(offer));
    else this.failPairing(reason === 'revoked' ? 'rejected' : reason);
  }

  private extendRetryDeadline(): void {
    this.retryDeadlineMs = this.context.services.clock.getMonotonicMs() + RETRY_WINDOW_MS;
  }

  private createHost(offer: PairingOffer, address: string, hostStatus: HostStatusMessage): Host {
    const knownHost = this.context.hosts.findHost(offer.hostId);
    const pairedAt = new Date(this.context.services.clock.getEpochMs()).toISOString();
    return {
      id: offer.hostId,
      nickname: knownHost?.nickname ?? (offer.hostName || FALLBACK_NICKNAME),
      addresses: offer.addresses,
      customAddresses: knownHost?.customAddresses ?? [],
      lastAddress: address,
      port: offer.port,
      hostPublicKey: offer.hostPublicKey,
      pairedAt,
      lastConnectedAt: pairedAt,
      lastWindow: knownHost?.lastWindow ?? null,
      status: 'online',
      ...selectHostFields(hostStatus),
    };
  }

  private async saveHost(host: Host): Promise<void> {
    // A `reset` during the save keeps the approved host, but the step is no longer this attempt's.
    const { connection } = this;
    try {
      await this.context.hosts.saveHost(host);
      if (this.connection !== connection) return;
      this.state.step = { type: 'paired', hostId: host.id, nickname: host.nickname };
    } catch (error) {
      if (!(error instanceof StorageError)) throw error;
      if (this.connection === connection) this.failPairing('saveFailed');
    }
  }

  private failPairing(reason: PairingFailure): void {
    this.state.step = { type: 'failed', reason };
    this.context.services.diagnostics.track('pairing_failed', { reason });
  }
}
