import type { CompanionSettings, CompanionState, HistoryEntry } from './companion-state';
import type { Desktop } from './desktop/desktop';

/** The owner's view of a running companion. A command that cannot save rejects with `StorageError`. */
export interface Companion {
  readonly port: number;
  getState(): CompanionState;
  /** Calls `listener` in a microtask after a change. The result unsubscribes. */
  subscribe(listener: () => void): () => void;

  /** Replaces the current offer. Video and input are suspended while it is valid. */
  createOffer(): void;
  /** Leaves a pending approval as it is. */
  cancelOffer(): void;
  /** Does nothing unless `approvalId` names the pending approval. */
  approveDevice(approvalId: string): Promise<void>;
  rejectDevice(approvalId: string): void;
  /** Takes effect at once, even if saving then fails. */
  revokeDevice(publicKey: string): Promise<void>;
  endSession(): void;

  /** The last 30 days, newest first. */
  listHistory(): HistoryEntry[];
  /** Keeps only the live session's entry. */
  clearHistory(): Promise<void>;
  requestPermission: Desktop['requestPermission'];
  updateSettings(patch: Partial<CompanionSettings>): Promise<void>;

  /** Ends the session, restores its window and saves. The caller then closes the `Desktop`. */
  close(): Promise<void>;
}
