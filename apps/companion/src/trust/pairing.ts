import { APPROVAL_TIMEOUT_MS, type CancelTimer } from '@remote-mac/protocol';
import { nanoid } from 'nanoid';

import type { OfferState, PairingOutcome, PendingApproval } from '../companion-state';
import type { PhoneConnection } from '../connections/phone-connection';
import type { Context } from '../context';
import type { HostStatus } from '../host-status';
import { OfferIssuer, type OfferHost } from './offer-issuer';
import type { DeviceIdentity, PairedDevices } from './paired-devices';

interface ApprovalRequest {
  summary: PendingApproval;
  device: DeviceIdentity;
  nonce: string;
  /** One phone can reach the host on several addresses. */
  connections: Set<PhoneConnection>;
  cancelTimeout: CancelTimer;
  /** The owner has approved, and nothing else can settle the request. */
  isSaving: boolean;
}

interface PairingOptions {
  context: Context;
  hostStatus: HostStatus;
  devices: PairedDevices;
  onAccepted(connection: PhoneConnection): void;
}

/** Takes a phone from a scanned offer, through the owner's approval, to saved trust. */
export class Pairing {
  outcome: PairingOutcome | null = null;
  private readonly offers: OfferIssuer;
  private request: ApprovalRequest | null = null;
  private lastAccepted: { publicKey: string; nonce: string } | null = null;

  constructor(private readonly options: PairingOptions) {
    this.offers = new OfferIssuer(options.context.clock, () => this.updateSuspension());
  }

  get offer(): OfferState {
    return this.offers.state;
  }

  get approval(): PendingApproval | null {
    return this.request?.summary ?? null;
  }

  createOffer(host: OfferHost): void {
    this.outcome = null;
    this.offers.createOffer(host);
  }

  cancelOffer(): void {
    this.outcome = null;
    this.offers.cancelOffer();
  }

  /** Answers a `hello` that carries a nonce. */
  requestApproval(connection: PhoneConnection, nonce: string): void {
    const { request } = this;
    const { publicKey } = connection.device;
    if (request?.nonce === nonce && request.device.publicKey === publicKey) {
      this.addWaitingConnection(request, connection);
    } else if (this.isAcceptedPairing(publicKey, nonce)) {
      this.options.onAccepted(connection);
    } else if (request && (request.nonce === nonce || this.offers.isValidNonce(nonce))) {
      connection.refuseAuthentication('busy');
    } else if (this.offers.isValidNonce(nonce)) {
      this.startApproval(connection, nonce);
    } else {
      connection.refuseAuthentication('expired');
    }
  }

  async approveDevice(approvalId: string): Promise<void> {
    const request = this.findUndecidedRequest(approvalId);
    if (!request) return;
    request.isSaving = true;
    request.cancelTimeout();
    try {
      await this.options.devices.trustDevice(request.device);
    } catch (error) {
      this.refuseRequest(request, 'failed');
      throw error;
    }
    this.lastAccepted = { publicKey: request.device.publicKey, nonce: request.nonce };
    this.finishRequest(request, 'accepted');
    for (const connection of request.connections) this.options.onAccepted(connection);
  }

  rejectDevice(approvalId: string): void {
    const request = this.findUndecidedRequest(approvalId);
    if (request) this.refuseRequest(request, 'rejected');
  }

  handleDisconnection(connection: PhoneConnection): void {
    const { request } = this;
    if (!request?.connections.delete(connection)) return;
    if (request.connections.size === 0 && !request.isSaving) {
      this.finishRequest(request, 'abandoned');
    }
  }

  private startApproval(connection: PhoneConnection, nonce: string): void {
    const { clock } = this.options.context;
    const { device, address } = connection;
    const request: ApprovalRequest = {
      summary: {
        approvalId: nanoid(),
        displayName: device.displayName,
        model: device.model,
        address,
        expiresAtEpochMs: clock.getEpochMs() + APPROVAL_TIMEOUT_MS,
      },
      device,
      nonce,
      connections: new Set(),
      cancelTimeout: clock.startTimer(APPROVAL_TIMEOUT_MS, () =>
        this.refuseRequest(request, 'timedOut'),
      ),
      isSaving: false,
    };
    // Set before the offer is consumed, so that the suspension has no gap.
    this.request = request;
    this.offers.consumeOffer();
    this.addWaitingConnection(request, connection);
  }

  private addWaitingConnection(request: ApprovalRequest, connection: PhoneConnection): void {
    request.connections.add(connection);
    connection.sendMessage({ t: 'authentication', result: 'pending' });
  }

  /** True for a phone that repeats its request because it missed the result. */
  private isAcceptedPairing(publicKey: string, nonce: string): boolean {
    return this.lastAccepted?.publicKey === publicKey && this.lastAccepted.nonce === nonce;
  }

  private findUndecidedRequest(approvalId: string): ApprovalRequest | null {
    const { request } = this;
    return request?.summary.approvalId === approvalId && !request.isSaving ? request : null;
  }

  private refuseRequest(
    request: ApprovalRequest,
    result: 'rejected' | 'timedOut' | 'failed',
  ): void {
    this.finishRequest(request, result);
    for (const connection of request.connections) {
      connection.refuseAuthentication(result === 'timedOut' ? 'timedOut' : 'rejected');
    }
  }

  private finishRequest(request: ApprovalRequest, result: PairingOutcome['result']): void {
    request.cancelTimeout();
    this.request = null;
    this.outcome = { result, displayName: request.device.displayName };
    this.options.context.logger.info({ result }, 'Pairing finished');
    this.updateSuspension();
  }

  /** A streaming phone could otherwise read the code, or press Approve for another phone. */
  private updateSuspension(): void {
    this.options.hostStatus.setPairing(this.offer.type === 'valid' || this.request !== null);
  }
}
