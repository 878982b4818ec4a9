import {
  OFFER_LIFETIME_MS,
  PROTOCOL_VERSION,
  type CancelTimer,
  type Clock,
  type PairingOffer,
} from '@remote-mac/protocol';
import { nanoid } from 'nanoid';

import type { OfferState } from '../companion-state';
import { isSameSecret } from '../is-same-secret';

/** 132 random bits. */
const NONCE_LENGTH = 22;

export type OfferHost = Omit<PairingOffer, 'v' | 'nonce' | 'expiresAt'>;

/** Holds the one pairing offer, whose nonce can be consumed once. */
export class OfferIssuer {
  state: OfferState = { type: 'none' };
  private nonce = '';
  private cancelExpiry: CancelTimer | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly onChange: () => void,
  ) {}

  createOffer(host: OfferHost): void {
    if (host.addresses.length === 0) {
      this.setState({ type: 'noNetwork' });
      return;
    }
    this.nonce = nanoid(NONCE_LENGTH);
    const expiresAtEpochMs = this.clock.getEpochMs() + OFFER_LIFETIME_MS;
    const offer: PairingOffer = {
      v: PROTOCOL_VERSION,
      ...host,
      nonce: this.nonce,
      expiresAt: Math.floor(expiresAtEpochMs / 1000),
    };
    this.setState({ type: 'valid', code: JSON.stringify(offer), expiresAtEpochMs });
    this.cancelExpiry = this.clock.startTimer(OFFER_LIFETIME_MS, () =>
      this.setState({ type: 'expired' }),
    );
  }

  cancelOffer(): void {
    this.setState({ type: 'none' });
  }

  isValidNonce(nonce: string): boolean {
    // Timers stand still while the computer sleeps, so the time is checked as well.
    if (this.state.type !== 'valid' || this.clock.getEpochMs() >= this.state.expiresAtEpochMs) {
      return false;
    }
    return isSameSecret(nonce, this.nonce);
  }

  consumeOffer(): void {
    this.setState({ type: 'used' });
  }

  private setState(state: OfferState): void {
    this.cancelExpiry?.();
    this.state = state;
    this.onChange();
  }
}
