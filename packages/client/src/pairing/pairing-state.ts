import type { PairingFailure } from '@remote-mac/protocol';

export type PairingStep =
  | { type: 'scanning' }
  /** The code names a paired host with another key. Nothing is dialled until the user confirms. */
  | { type: 'confirmingNewKey'; nickname: string }
  | { type: 'connecting'; hostName: string }
  | { type: 'awaitingApproval'; hostName: string; address: string; deadlineEpochMs: number }
  /** The host is saved under `nickname`, which the user can now change. */
  | { type: 'paired'; hostId: string; nickname: string }
  | { type: 'failed'; reason: PairingFailure };
