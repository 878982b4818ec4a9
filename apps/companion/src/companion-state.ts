// Plain JSON, so that the companion window can receive it unchanged.
import type { HostBlocker, HostPlatform } from '@remote-mac/protocol';

import type { DesktopStatus } from './desktop/desktop';

export interface CompanionState {
  hostName: string;
  platform: HostPlatform;
  /** Private addresses, the preferred one first. Empty without a private network. */
  addresses: string[];
  desktopStatus: DesktopStatus;
  blocker: HostBlocker | null;
  offer: OfferState;
  approval: PendingApproval | null;
  /** How the latest approval ended. Creating or cancelling an offer clears it. */
  pairingOutcome: PairingOutcome | null;
  /** Devices that are not revoked, in the order of their approval. */
  devices: DeviceSummary[];
  session: SessionSummary | null;
  settings: CompanionSettings;
  /** Increments whenever the history changes. */
  historyRevision: number;
  /** A sentence for the owner while a change is unsaved. The save is retried. */
  storageFailure: string | null;
}

export type OfferState =
  | { type: 'none' }
  | { type: 'noNetwork' }
  /** `code` is the text of the QR code. */
  | { type: 'valid'; code: string; expiresAtEpochMs: number }
  | { type: 'expired' }
  | { type: 'used' };

export interface PendingApproval {
  approvalId: string;
  displayName: string;
  model: string;
  address: string;
  expiresAtEpochMs: number;
}

export interface PairingOutcome {
  /** `abandoned`: the phone disconnected. `failed`: the approval could not be saved. */
  result: 'accepted' | 'rejected' | 'timedOut' | 'abandoned' | 'failed';
  displayName: string;
}

export interface DeviceSummary {
  /** Base64. It identifies the device. */
  publicKey: string;
  displayName: string;
  model: string;
  /** ISO 8601. */
  approvedAt: string;
  /** ISO 8601, accurate to a minute. */
  lastSeenAt: string;
  isConnected: boolean;
}

export interface SessionSummary {
  devicePublicKey: string;
  deviceName: string;
  appName: string;
  /** ISO 8601. A switch of windows keeps it. */
  startedAt: string;
  status: 'streaming' | 'blocked' | 'paused' | 'disconnected';
  latencyMs: number | null;
}

export interface CompanionSettings {
  shouldKeepAwake: boolean;
}

export interface HistoryEntry {
  deviceId: string;
  deviceName: string;
  /** ISO 8601. */
  startedAt: string;
  /** ISO 8601, or null for the live session. After a crash it is accurate to a minute. */
  endedAt: string | null;
  appNames: string[];
}
